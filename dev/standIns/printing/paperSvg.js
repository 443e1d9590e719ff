import { html } from "../../../src/services/printing/html";
import { listDarkRuns } from "../../../test/fakes/printing/printouts";

/** The strip at each edge of the paper that the print head does not reach. */
const MARGIN_DOTS = 20;
/** The advance of a monospace character, as a fraction of the font size. */
const ADVANCE_RATIO = 0.6;
const CELL_HEIGHT_RATIO = 1.1;

/** Returns the SVG attributes that draw a printout: its view box, its dots and each word. */
export const layOutPaper = (printout) => {
  const width = printout.widthDots + 2 * MARGIN_DOTS;
  const height = printout.heightDots + 2 * MARGIN_DOTS;
  const words = printout.texts.flatMap(({ x, y, text, characterWidthDots, heightDots, isBold }) => {
    const fontSize = characterWidthDots / ADVANCE_RATIO;
    const scaleY = heightDots / fontSize / CELL_HEIGHT_RATIO;
    return [...text.matchAll(/\S+/g)].map((word) => ({
      text: word[0],
      fontSize,
      fontWeight: isBold ? "bold" : "normal",
      transform: `translate(${x + word.index * characterWidthDots} ${y + heightDots * 0.8}) scale(1 ${scaleY})`,
    }));
  });
  const path = listDarkRuns(printout)
    .map(({ x, y, length }) => `M${x} ${y}h${length}v1H${x}z`)
    .join("");
  return {
    width,
    height,
    viewBox: `${-MARGIN_DOTS} ${-MARGIN_DOTS} ${width} ${height}`,
    path,
    words,
  };
};

/** Draws a printout as an SVG element, one pixel for each printer dot. */
export const renderPaperSvg = (printout) => {
  const { width, height, viewBox, path, words } = layOutPaper(printout);
  const renderWord = ({ text, fontSize, fontWeight, transform }) =>
    html`<text font-size="${fontSize}" font-weight="${fontWeight}" transform="${transform}">
      ${text}
    </text>`;
  return html`<svg width="${width}" height="${height}" viewBox="${viewBox}" font-family="monospace">
    <path d="${path}" />
    ${words.map(renderWord)}
  </svg>`;
};
