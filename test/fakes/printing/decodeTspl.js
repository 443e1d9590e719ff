import JsBarcode from "jsbarcode";

import { createBitmap } from "../../../src/services/printing/bitmaps";

const DOTS_PER_MM = 8;
const FONT_SIZES = { 1: [8, 12], 2: [12, 20], 3: [16, 24] };

/**
 * Interprets TSPL as a label printer does. Throws on any command that Kalaf does not send.
 * @returns {import("./printouts").Printout[]} One printout for each label.
 */
export const decodeTspl = (bytes) => {
  const source = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
  const printouts = [];
  let size;
  let printout;
  let offset = 0;

  const setSize = (widthMm, heightMm) => {
    size = { widthDots: widthMm * DOTS_PER_MM, heightDots: heightMm * DOTS_PER_MM };
  };

  const clearLabel = () => {
    printout = { ...size, texts: [], rasters: [] };
  };

  const drawText = (x, y, fontName, escapedText) => {
    const [characterWidthDots, heightDots] = FONT_SIZES[fontName];
    const text = escapedText.replace(/\\\["\]/g, '"');
    printout.texts.push({ x: Number(x), y: Number(y), text, characterWidthDots, heightDots });
  };

  const drawBarcode = (x, y, heightDots, text) => {
    const target = {};
    JsBarcode(target, text, { format: "CODE128" });
    const modules = target.encodings[0].data;
    const matrix = { width: modules.length, height: 1, isDark: (index) => modules[index] === "1" };
    const rows = createBitmap(matrix, { scaleX: 2, scaleY: Number(heightDots) });
    printout.rasters.push({ x: Number(x), y: Number(y), rows });
  };

  const drawBitmap = (x, y, widthBytes, heightDots) => {
    const rows = Array.from({ length: heightDots }, (_, index) =>
      bytes
        .slice(offset + index * widthBytes, offset + (index + 1) * widthBytes)
        .map((byte) => ~byte),
    );
    offset += widthBytes * heightDots + "\r\n".length;
    printout.rasters.push({ x: Number(x), y: Number(y), rows });
  };

  const commands = [
    [/SIZE (\d+) mm,(\d+) mm\r\nGAP 2 mm,0 mm\r\nDIRECTION 1\r\n/y, setSize],
    [/CLS\r\n/y, clearLabel],
    [/TEXT (\d+),(\d+),"(\d)",0,1,1,"((?:\\\["\]|[ !#-[\]-}])*)"\r\n/y, drawText],
    [/BARCODE (\d+),(\d+),"128",(\d+),0,0,2,2,"(\w+)"\r\n/y, drawBarcode],
    [/BITMAP (\d+),(\d+),(\d+),(\d+),0,/y, drawBitmap],
    [/PRINT 1,1\r\n/y, () => printouts.push(printout)],
  ];

  const runNextCommand = () => {
    for (const [pattern, runCommand] of commands) {
      pattern.lastIndex = offset;
      const match = pattern.exec(source);
      if (!match) continue;
      offset = pattern.lastIndex;
      runCommand(...match.slice(1));
      return;
    }
    throw new Error(`Unexpected command ${JSON.stringify(source.slice(offset, offset + 40))}`);
  };

  while (offset < source.length) runNextCommand();
  return printouts;
};
