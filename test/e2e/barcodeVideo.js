import fs from "node:fs";

import { encodeBarcode } from "../../src/services/printing/codes";

const WIDTH_PX = 640;
const HEIGHT_PX = 480;
const MODULE_WIDTH_PX = 4;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame Y4M video of a Code 128 barcode, which Chromium can play as its camera. */
export const writeBarcodeVideo = (filePath, text) => {
  const { isDark } = encodeBarcode(text);
  const lumaRow = Uint8Array.from({ length: WIDTH_PX }, (_, x) =>
    isDark(Math.floor(x / MODULE_WIDTH_PX)) ? 0 : 255,
  );
  const pixelCount = WIDTH_PX * HEIGHT_PX;
  fs.writeFileSync(
    filePath,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH_PX} H${HEIGHT_PX} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
      Buffer.alloc(pixelCount, lumaRow),
      Buffer.alloc(pixelCount / 2, NEUTRAL_CHROMA),
    ]),
  );
};
