import UPNG from "upng-js";

import { createBitmap } from "../../src/services/printing/bitmaps";
import { html } from "../../src/services/printing/html";

/** The `rasterizer` adapter for scripts: it draws text in a Playwright page. */
export const createPageRasterizer = (page) => ({
  renderText: async ({ text, widthDots, fontSizeDots, isBold, isCentered, isSingleLine }) => {
    const style = [
      `width: ${widthDots}px`,
      `font: ${isBold ? "bold" : "normal"} ${fontSizeDots}px/1.45 sans-serif`,
      `text-align: ${isCentered ? "center" : "left"}`,
      `white-space: ${isSingleLine ? "nowrap" : "normal"}`,
    ].join(";");
    await page.setContent(String(html`<div style="${style}">${text}</div>`));
    const image = UPNG.decode(await page.locator("div").screenshot());
    const pixels = new Uint8Array(UPNG.toRGBA8(image)[0]);
    return createBitmap({ ...image, isDark: (x, y) => pixels[(y * image.width + x) * 4] < 160 });
  },
});
