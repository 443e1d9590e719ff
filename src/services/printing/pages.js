/** Page formats by `pageName`, in points (1/72 inch). */
export const PAGES = {
  A4: { widthPt: 595, heightPt: 842, marginPt: 36, fontSizePt: 9.5 },
  A5: { widthPt: 420, heightPt: 595, marginPt: 24, fontSizePt: 8 },
  // A sheet of die-cut labels positions its own content.
  A4Labels: { widthPt: 595, heightPt: 842, marginPt: 0, fontSizePt: 8 },
};
