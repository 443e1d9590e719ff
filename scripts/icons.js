// Renders the icon and splash images in assets/ from the logo. Usage: npx tsx scripts/icons.js
import path from "node:path";

import { LOGO } from "../src/styles/logo";
import { launchBrowser } from "./support/browser";

const SIZE_PX = 1024;
// Android crops an adaptive icon's layers to their central two thirds.
const ADAPTIVE_VIEW_BOX = "-25 -25 150 150";

const MARK = `
  <path d="${LOGO.hangerPath}" fill="none" stroke="white" stroke-width="${LOGO.strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round" />
  <path d="${LOGO.sparklePath}" fill="white" />`;

const drawBackground = (cornerRadius) => `
  <linearGradient id="gradient" x2="1" y2="1">
    <stop offset="0" stop-color="${LOGO.gradientColors[0]}" />
    <stop offset="1" stop-color="${LOGO.gradientColors[1]}" />
  </linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#gradient)" />`;

const IMAGES = [
  { name: "icon", viewBox: LOGO.viewBox, content: drawBackground(0) + MARK },
  { name: "adaptive-icon", viewBox: ADAPTIVE_VIEW_BOX, content: MARK },
  { name: "splash-icon", viewBox: LOGO.viewBox, content: drawBackground(LOGO.cornerRadius) + MARK },
];

const renderIcons = async () => {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const { name, viewBox, content } of IMAGES) {
    await page.setContent(`<body style="margin:0"><svg viewBox="${viewBox}">${content}</svg>`);
    const outputPath = path.join(__dirname, "../assets", `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
};

renderIcons();
