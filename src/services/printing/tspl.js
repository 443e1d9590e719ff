// TSPL, the command language of label printers, for 50 × 25 mm labels: 400 × 200 dots.
import { concatenateBytes } from "../../utils/bytes";
import { cacheRasterizer, convertToPrinterText } from "./printerText";

const LEFT_DOTS = 12;
const RIGHT_DOTS = 388;
const SETUP_COMMANDS = ["SIZE 50 mm,25 mm", "GAP 2 mm,0 mm", "DIRECTION 1"];
const LARGE_FONT = { name: "3", widthDots: 16, heightDots: 24 };
const MEDIUM_FONT = { name: "2", widthDots: 12, heightDots: 20 };
const SMALL_FONT = { name: "1", widthDots: 8, heightDots: 12 };
const DETAIL_ROW = { heightDots: 23, fonts: [MEDIUM_FONT, SMALL_FONT], fontSizeDots: 16 };
/** A sticker's rows. `fonts` are the printer's own, largest first; `fontSizeDots` is for rasters. */
const ROW_LAYOUTS = [
  { y: 4, heightDots: 32, fonts: [LARGE_FONT, MEDIUM_FONT], fontSizeDots: 22 },
  { y: 36, ...DETAIL_ROW },
  { y: 59, ...DETAIL_ROW },
  { y: 82, ...DETAIL_ROW },
];

const encodeAscii = (text) => new TextEncoder().encode(text);
const encodeCommand = (command) => encodeAscii(`${command}\r\n`);

// A backslash starts an escape sequence, and "~!" starts a command that runs even inside a string.
const escapeText = (text) =>
  text
    .replace(/\\/g, "/")
    .replace(/~/g, "-")
    .replace(/"/g, String.raw`\["]`);

const encodeText = (text, font, { x, y, heightDots }) => {
  const top = y + Math.floor((heightDots - font.heightDots) / 2);
  return encodeCommand(`TEXT ${x},${top},"${font.name}",0,1,1,"${escapeText(text)}"`);
};

/** Sets `text` in the largest font that fits the box, and truncates it if none does. */
const encodeFittedText = (text, box) => {
  const font =
    box.fonts.find(({ widthDots }) => text.length * widthDots <= box.widthDots) ?? box.fonts.at(-1);
  return encodeText(text.slice(0, Math.floor(box.widthDots / font.widthDots)), font, box);
};

// In a TSPL bitmap, 0 is black.
const encodeBitmap = (bitmap, { x, y }) =>
  concatenateBytes([
    encodeAscii(`BITMAP ${x},${y},${bitmap[0].length},${bitmap.length},0,`),
    ...bitmap.map((row) => row.map((byte) => ~byte)),
    encodeCommand(""),
  ]);

const encodeRow = async ({ text, value = "" }, layout, renderText) => {
  const valueX = RIGHT_DOTS - value.length * MEDIUM_FONT.widthDots;
  const box = { ...layout, x: LEFT_DOTS, widthDots: valueX - LEFT_DOTS - (value ? 8 : 0) };
  const { widthDots, fontSizeDots } = box;
  const printerText = convertToPrinterText(text);
  const request = { text, widthDots, fontSizeDots, isBold: true, isSingleLine: true };
  return concatenateBytes([
    printerText === null
      ? encodeBitmap(await renderText(request), box)
      : encodeFittedText(printerText, box),
    value ? encodeText(value, MEDIUM_FONT, { ...layout, x: valueX }) : [],
  ]);
};

/**
 * Encodes one label for each sticker.
 * @param {import("./stickers").Sticker[]} stickers
 * @returns {Promise<Uint8Array>}
 */
export const encodeTspl = async (stickers, { rasterizer }) => {
  const renderText = cacheRasterizer(rasterizer);
  const parts = SETUP_COMMANDS.map(encodeCommand);
  for (const { rows, tagCode, tagText } of stickers) {
    parts.push(encodeCommand("CLS"));
    for (const [index, row] of rows.entries()) {
      parts.push(await encodeRow(row, ROW_LAYOUTS[index], renderText));
    }
    parts.push(
      encodeCommand(`BARCODE 77,108,"128",58,0,0,2,2,"${tagCode}"`),
      encodeText(tagText, LARGE_FONT, { x: 128, y: 170, heightDots: 24 }),
      encodeCommand("PRINT 1,1"),
    );
  }
  return concatenateBytes(parts);
};
