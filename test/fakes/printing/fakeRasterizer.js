import { createBitmap } from "../../../src/services/printing/bitmaps";

/** Draws any text as one black square, and records each request in `requests`. */
export const createFakeRasterizer = () => {
  const requests = [];
  return {
    Host: () => null,
    requests,
    renderText: async (request) => {
      requests.push(request);
      const { widthDots, fontSizeDots } = request;
      return createBitmap({
        width: widthDots,
        height: fontSizeDots,
        isDark: (x) => x < fontSizeDots,
      });
    },
  };
};
