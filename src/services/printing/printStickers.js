import { sharePdf } from "../sharing/shareFiles";
import { getPrinterSettings } from "./printerSettings";
import { printSlips } from "./printSlips";
import { getStickers } from "./stickers";
import { renderStickerSheet, SHEET_PAGE_NAME } from "./stickerSheet";
import { encodeTspl } from "./tspl";

const layOutStickerSlip = ({ rows, tagCode, tagText }) => [
  ...rows.map(({ text, value }, index) => ({
    text,
    values: value && [value],
    isBold: index === 0,
    isTall: index === 0,
  })),
  { barcode: tagCode },
  { text: tagText, isCentered: true, isBold: true },
];

/**
 * Prints stickers in this phone's sticker format. `input` is that of `getStickers`.
 * @returns {Promise<object | undefined>} The Bluetooth printer, if one was used.
 */
export const printStickers = async (context, input) => {
  const { title, stickers } = await getStickers(context, input);
  const { stickerFormat } = await getPrinterSettings(context);
  if (stickerFormat === "sheet") {
    return context.printer.printHtml(renderStickerSheet({ title, stickers }), SHEET_PAGE_NAME);
  }
  if (stickerFormat === "label") {
    return context.printer.printTspl(await encodeTspl(stickers, context));
  }
  return printSlips(context, () => stickers.map(layOutStickerSlip));
};

/**
 * Shares stickers as a PDF of A4 sheets. `input` is that of `getStickers`.
 * @param {{ orderId: string, tagCode?: string }} input
 */
export const shareStickersPdf = async (context, input) => {
  const sheet = await getStickers(context, input);
  await sharePdf(context, {
    html: renderStickerSheet(sheet),
    fileName: `${sheet.title}.pdf`,
    pageName: SHEET_PAGE_NAME,
  });
};
