import { readFileSync } from "node:fs";
import { TextDecoder } from "node:util";

import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

import { listDarkRuns } from "../fakes/printing/printouts";

const BYTES_PER_PIXEL = 4;

// The phone presets install a UTF-8 TextDecoder, and zxing-wasm also needs UTF-16.
globalThis.TextDecoder = TextDecoder;

// Without the local binary, zxing-wasm downloads it.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm")) },
});

/** Draws a printout's dots, clipped to the paper, and returns the text of each code in the image. */
export const scanPrintout = async (printout, format = "Code128") => {
  const { widthDots: width, heightDots: height } = printout;
  const data = new Uint8ClampedArray(width * height * BYTES_PER_PIXEL).fill(255);
  for (const run of listDarkRuns(printout)) {
    for (let x = run.x; x < Math.min(run.x + run.length, width); x += 1) {
      const offset = (run.y * width + x) * BYTES_PER_PIXEL;
      data.fill(0, offset, offset + 3);
    }
  }
  const results = await readBarcodes({ data, width, height }, { formats: [format] });
  return results.map((result) => result.text);
};
