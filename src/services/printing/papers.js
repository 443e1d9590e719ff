/** Thermal paper by `paperName`. Some 80 mm printers have the narrower print head. */
export const PAPERS = {
  "58mm": { widthDots: 384, columnCount: 32 },
  "80mm": { widthDots: 576, columnCount: 48 },
  "80mmNarrow": { widthDots: 512, columnCount: 42 },
};
