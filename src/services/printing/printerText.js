import { normalizeLine } from "../../utils/text";

const ASCII_SUBSTITUTES = {
  "₹": "Rs. ",
  "×": "x",
  "·": "-",
  "−": "-",
  "–": "-",
  "—": "-",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "…": "...",
};
const SUBSTITUTED_SYMBOL = new RegExp(`[${Object.keys(ASCII_SUBSTITUTES).join("")}]`, "g");

/** Replaces the rupee sign and typographic punctuation with ASCII. */
export const substituteSymbols = (text) =>
  text.replace(SUBSTITUTED_SYMBOL, (symbol) => ASCII_SUBSTITUTES[symbol]);

/**
 * Returns `text` as one line of the bytes 20 to 7E, or null if it has to be printed as a raster.
 * Commands share the byte stream with text, so no other byte of a user's text may reach a printer.
 */
export const convertToPrinterText = (text) => {
  const line = substituteSymbols(normalizeLine(text));
  return /^[ -~]*$/.test(line) ? line : null;
};

/** Returns `rasterizer.renderText` with a cache, since an order's stickers repeat their text. */
export const cacheRasterizer = (rasterizer) => {
  const bitmaps = new Map();
  return async (request) => {
    const key = JSON.stringify(request);
    if (!bitmaps.has(key)) bitmaps.set(key, await rasterizer.renderText(request));
    return bitmaps.get(key);
  };
};
