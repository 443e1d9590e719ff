import { encodeBarcode, renderCodeSvg } from "./codes";
import { renderDocument } from "./document";
import { css, html } from "./html";

export const SHEET_PAGE_NAME = "A4Labels";
const STICKERS_PER_SHEET = 24;

// The common sheet of 3 × 8 labels, each 63.5 × 33.9 mm.
const STYLES = css`
  .sheet {
    display: grid;
    grid-auto-rows: 33.9mm;
    grid-template-columns: repeat(3, 63.5mm);
    column-gap: 2.5mm;
    padding: 12.9mm 0 0 7.2mm;
  }
  .sheet + .sheet {
    break-before: page;
  }
  .sticker {
    display: flex;
    flex-direction: column;
    padding: 1.8mm 3mm 1.2mm;
    border: 0.25pt dashed lightgray;
    border-radius: 2mm;
    line-height: 1.3;
  }
  .sticker p {
    display: flex;
    justify-content: space-between;
    gap: 2mm;
    white-space: nowrap;
  }
  .sticker p:first-child {
    font-size: 1.25rem;
    font-weight: 700;
  }
  .sticker p:nth-child(4) {
    font-size: 0.85rem;
  }
  .sticker p :first-child {
    overflow: hidden;
    text-overflow: ellipsis;
  }
  .barcode {
    width: 100%;
    height: 10mm;
    margin-top: auto;
  }
  .tag {
    font-size: 1.1rem;
    letter-spacing: 0.12em;
    text-align: center;
  }
`;

const renderSticker = ({ rows, tagCode, tagText }) =>
  html`<div class="sticker">
    ${rows.map(({ text, value }) => html`<p><span>${text}</span><span>${value}</span></p>`)}
    ${renderCodeSvg(encodeBarcode(tagCode), "barcode")}
    <div class="tag strong">${tagText}</div>
  </div>`;

/** Lays out the result of `getStickers` on A4 label sheets, as an HTML document. */
export const renderStickerSheet = ({ title, stickers }) => {
  const sheets = [];
  for (let index = 0; index < stickers.length; index += STICKERS_PER_SHEET) {
    const sheetStickers = stickers.slice(index, index + STICKERS_PER_SHEET);
    sheets.push(html`<section class="sheet">${sheetStickers.map(renderSticker)}</section>`);
  }
  return renderDocument({ title, body: sheets, styles: STYLES, pageName: SHEET_PAGE_NAME });
};
