import { PAGES } from "../../../src/services/printing/pages";

const buildScreenStyles = ({ widthPt, heightPt, marginPt }) => `<style>
  @media screen {
    html { background: #e2e8f0; }
    body { width: ${widthPt}pt; min-height: ${heightPt}pt; margin: 16px auto;
           padding: ${marginPt}pt; background: white; }
  }
</style>`;

const followLink = (attributes) => Object.assign(document.createElement("a"), attributes).click();

/** Opens a document as a printable page in a new tab, and downloads any other file. */
export const openInBrowser = ({ fileName, html, pageName, content, sourceUri }) => {
  if (html) {
    const page = new Blob([html, buildScreenStyles(PAGES[pageName])], { type: "text/html" });
    followLink({ href: URL.createObjectURL(page), target: "_blank" });
  } else {
    followLink({ href: sourceUri ?? URL.createObjectURL(new Blob([content])), download: fileName });
  }
};
