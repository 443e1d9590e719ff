import ReceiptPrinterEncoder from "@point-of-sale/receipt-printer-encoder";

import { concatenateBytes } from "../../utils/bytes";
import { yieldToEventLoop } from "../../utils/eventLoop";
import { createBitmap } from "./bitmaps";
import { encodeBarcode, encodeQrCode } from "./codes";
import { cacheRasterizer, convertToPrinterText } from "./printerText";

/**
 * @typedef {object} ReceiptBlock `RULE`, `EMPTY_LINE`, `{ barcode }`, `{ qrCode }`, or text:
 * @property {string} text Wraps to the paper.
 * @property {string[]} [values] ASCII amounts, set to the right of `text`.
 * @property {number[]} [valueWidths] Column widths in characters, to align several blocks.
 * @property {boolean} [isCentered] Applies to text without `values`.
 * @property {boolean} [isIndented]
 * @property {boolean} [isBold]
 * @property {boolean} [isTall]
 */
export const RULE = { isRule: true };
export const EMPTY_LINE = { isEmpty: true };

const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0x00];
/** Low-cost printers have a small buffer, so a raster is sent in bands. */
const BAND_ROW_COUNT = 72;
const BARCODE_HEIGHT_DOTS = 66;
const BARCODE_GAP_DOTS = 6;
const MAX_BAR_WIDTH_DOTS = 3;
const MAX_QR_MODULE_DOTS = 6;
const FONT_SIZE_DOTS = 24;
const TALL_FONT_SIZE_DOTS = 34;
const INDENT_COLUMN_COUNT = 2;
const INDENT_DOTS = 24;
/** Brings the last line past the tear bar of a printer that has no cutter. */
const FEED_LINE_COUNT = 4;
/** Encoding yields to the event loop, so that hundreds of stickers do not block touches. */
const SLIPS_PER_TASK = 10;

// The encoder's image() takes RGBA pixels, 32 times the data of these packed rows.
const writeBitmap = (encoder, bitmap) => {
  for (let rowIndex = 0; rowIndex < bitmap.length; rowIndex += BAND_ROW_COUNT) {
    const band = bitmap.slice(rowIndex, rowIndex + BAND_ROW_COUNT);
    encoder.raw(concatenateBytes([RASTER_COMMAND, [band[0].length, 0, band.length, 0], ...band]));
  }
};

const centerCode = (matrix, maxModuleDots, { widthDots }) => {
  const scaleX = Math.min(Math.floor(widthDots / matrix.width), maxModuleDots);
  return { scaleX, scaleY: scaleX, leftDots: Math.floor((widthDots - matrix.width * scaleX) / 2) };
};

// Codes are rasters because many printers have no barcode or QR command.
const drawQrCode = (text, paper) => {
  const matrix = encodeQrCode(text);
  return createBitmap(matrix, centerCode(matrix, MAX_QR_MODULE_DOTS, paper));
};

const drawBarcode = (text, paper) => {
  const matrix = encodeBarcode(text);
  const position = centerCode(matrix, MAX_BAR_WIDTH_DOTS, paper);
  const bars = createBitmap(matrix, { ...position, scaleY: BARCODE_HEIGHT_DOTS });
  return [...bars, ...Array(BARCODE_GAP_DOTS).fill(new Uint8Array(bars[0].length))];
};

const writeText = (encoder, text, block) => {
  const values = (block.values ?? []).map(convertToPrinterText);
  const textColumn = {
    width: "auto",
    align: block.isCentered ? "center" : "left",
    marginLeft: block.isIndented ? INDENT_COLUMN_COUNT : 0,
  };
  const valueColumns = values.map((value, index) => ({
    width: block.valueWidths?.[index] ?? value.length,
    align: "right",
    marginLeft: 1,
  }));
  encoder
    .bold(Boolean(block.isBold))
    .height(block.isTall ? 2 : 1)
    .table([textColumn, ...valueColumns], [[text, ...values]])
    .height(1)
    .bold(false);
};

const writeTextBlock = async (encoder, block, { paper, renderText }) => {
  const text = convertToPrinterText(block.text);
  if (text === null) {
    const indentDots = block.isIndented ? INDENT_DOTS : 0;
    const bitmap = await renderText({
      text: block.text,
      widthDots: paper.widthDots - indentDots,
      fontSizeDots: block.isTall ? TALL_FONT_SIZE_DOTS : FONT_SIZE_DOTS,
      isBold: block.isBold,
      isCentered: block.isCentered,
    });
    const indent = new Uint8Array(indentDots / 8);
    const rows = bitmap.map((row) => concatenateBytes([indent, row]));
    writeBitmap(encoder, rows);
  }
  if (text !== null || block.values) writeText(encoder, text ?? "", block);
};

const encodeSlip = async (blocks, { paper, renderText }) => {
  const encoder = new ReceiptPrinterEncoder({
    columns: paper.columnCount,
    newline: "\n",
    feedBeforeCut: FEED_LINE_COUNT,
  }).initialize();
  for (const block of blocks) {
    if (block.isRule) encoder.line("-".repeat(paper.columnCount));
    else if (block.isEmpty) encoder.newline();
    else if (block.barcode) writeBitmap(encoder, drawBarcode(block.barcode, paper));
    else if (block.qrCode) writeBitmap(encoder, drawQrCode(block.qrCode, paper));
    else await writeTextBlock(encoder, block, { paper, renderText });
  }
  return encoder.cut("partial").encode();
};

/**
 * Encodes slips of paper as ESC/POS, with a cut after each.
 * @param {ReceiptBlock[][]} slips
 * @param {{ paper: object, rasterizer: object }} options `paper` is an entry of `PAPERS`.
 * @returns {Promise<Uint8Array>}
 */
export const encodeEscPos = async (slips, { paper, rasterizer }) => {
  const renderText = cacheRasterizer(rasterizer);
  const parts = [];
  for (const blocks of slips) {
    parts.push(await encodeSlip(blocks, { paper, renderText }));
    if (parts.length % SLIPS_PER_TASK === 0) await yieldToEventLoop();
  }
  return concatenateBytes(parts);
};
