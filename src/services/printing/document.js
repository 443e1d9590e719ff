import { buildDocumentStyles } from "./documentStyles";
import { html } from "./html";
import { PAGES } from "./pages";

/**
 * Returns a complete HTML document as a string.
 * @param {{ title: string, body: object, styles?: object, pageName?: string }} document `body` is
 *   an `html` template, `styles` a `css` template and `pageName` a key of `PAGES`.
 */
export const renderDocument = ({ title, body, styles, pageName = "A4" }) =>
  String(
    html`<!doctype html>
      <html>
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          <style>
            ${[buildDocumentStyles(PAGES[pageName]), styles]}
          </style>
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );

const renderDetailLines = (lines) =>
  lines.filter(Boolean).map((line) => html`<p class="secondary">${line}</p>`);

/** Renders the business on the left and the title on the right, each above its lines of text. */
export const renderLetterhead = ({ businessName, businessLines = [], title, titleLines = [] }) =>
  html`<header class="letterhead">
    <div>
      <p class="business-name">${businessName}</p>
      ${renderDetailLines(businessLines)}
    </div>
    <div>
      <h1>${title}</h1>
      ${renderDetailLines(titleLines)}
    </div>
  </header>`;

/** Renders the addressee of a document: a small label, the name and its lines of text. */
export const renderParty = ({ label, name, lines }) =>
  html`<div class="party">
    <p class="label">${label}</p>
    <p class="party-name strong">${name}</p>
    ${renderDetailLines(lines)}
  </div>`;

/** Renders a row of summary cards from `{ label, value }` items. */
export const renderFigures = (figures) =>
  html`<section class="figures">
    ${figures.map(
      ({ label, value }) =>
        html`<div>
          <p class="secondary">${label}</p>
          <p class="strong nowrap">${value}</p>
        </div>`,
    )}
  </section>`;

const getCellClass = ({ isNumeric, isUnbroken, isWide }) => {
  if (isWide) return "wide";
  if (isNumeric) return "number";
  return isUnbroken && "nowrap";
};

const renderRow = (columns, { cells, emphasis }) =>
  html`<tr class="${emphasis}">
    ${cells.map((cell, index) => html`<td class="${getCellClass(columns[index])}">${cell}</td>`)}
  </tr>`;

/**
 * Renders a table whose header repeats on every page and whose rows never split across pages.
 * @param {object} table
 * @param {object[]} table.columns A `label`, and at most one of `isNumeric`, `isUnbroken`, `isWide`.
 * @param {{ cells: Array, emphasis?: "strong" | "total" }[]} table.rows A cell is text or `html`.
 */
export const renderTable = ({ columns, rows }) =>
  html`<table>
    <thead>
      <tr>
        ${columns.map((column) => html`<th class="${getCellClass(column)}">${column.label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => renderRow(columns, row))}
    </tbody>
  </table>`;
