import JsBarcode from "jsbarcode";
import createQrCode from "qrcode-generator";

import { html } from "./html";

const BARCODE_QUIET_ZONE = "0".repeat(10);
const QR_QUIET_ZONE_MODULES = 4;

/** @returns {import("./bitmaps").Matrix} One row of Code 128 modules, with its quiet zones. */
export const encodeBarcode = (text) => {
  const target = {};
  JsBarcode(target, text, { format: "CODE128B" });
  const modules = BARCODE_QUIET_ZONE + target.encodings[0].data + BARCODE_QUIET_ZONE;
  return { width: modules.length, height: 1, isDark: (x) => modules[x] === "1" };
};

/** @returns {import("./bitmaps").Matrix} The modules of a QR code, with its quiet zone. */
export const encodeQrCode = (text) => {
  const code = createQrCode(0, "M");
  code.addData(text);
  code.make();
  const moduleCount = code.getModuleCount();
  const width = moduleCount + 2 * QR_QUIET_ZONE_MODULES;
  const isDark = (x, y) => {
    const column = x - QR_QUIET_ZONE_MODULES;
    const row = y - QR_QUIET_ZONE_MODULES;
    const isInside = Math.min(column, row) >= 0 && Math.max(column, row) < moduleCount;
    return isInside && code.isDark(row, column);
  };
  return { width, height: width, isDark };
};

/**
 * @param {import("./bitmaps").Matrix} code
 * @returns {string} SVG path data of the dark modules, one unit a module.
 */
export const buildCodePath = ({ width, height, isDark }) => {
  let path = "";
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      // One rectangle for each run, because adjacent rectangles leave hairlines in some viewers.
      const startX = x;
      while (isDark(x, y)) x += 1;
      if (x > startX) path += `M${startX} ${y}H${x}v1H${startX}z`;
    }
  }
  return path;
};

/** Renders a code as an SVG element that stretches to the size that `className` gives it. */
export const renderCodeSvg = (code, className) => {
  const { width, height } = code;
  return html`<svg class="${className}" viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">
    <path d="${buildCodePath(code)}" />
  </svg>`;
};
