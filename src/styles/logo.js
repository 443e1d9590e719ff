/** The Kalaf mark, a hanger with a sparkle, as SVG paths. The app icons are rendered from it. */
export const LOGO = {
  viewBox: "0 0 100 100",
  strokeWidth: 5.5,
  hangerPath:
    "M41.5 33a8.5 8.5 0 1 1 12.6 7.4C51.5 41.9 50 43.6 50 47L23.5 65.5c-3.6 2.5-1.9 7.5 2.4 7.5h48.2c4.3 0 6-5 2.4-7.5L50 47",
  sparklePath: "M74 27q1.3 7.7 9 9-7.7 1.3-9 9-1.3-7.7-9-9 7.7-1.3 9-9Z",
  gradientColors: ["#0f766e", "#14b8a6"],
  cornerRadius: 28,
};
