import { getTranslator } from "../../locales/documentText";
import { formatTagCode } from "../../utils/tagCodes";
import { encodeBarcode, encodeQrCode, renderCodeSvg } from "../printing/codes";
import { renderDocument, renderLetterhead, renderParty, renderTable } from "../printing/document";
import { html } from "../printing/html";
import { INVOICE_STYLES } from "./invoiceStyles";

const t = getTranslator();

const renderNotices = ({ stamp, notices }) =>
  html`<section class="notices ${stamp && "stamped"}">
    <p class="stamp">${stamp}</p>
    ${notices.map((notice) => html`<p>${notice}</p>`)}
  </section>`;

const renderBuyer = ({ kind, buyer, pickup, gst }) => {
  const label = t(`documents:invoice.${kind === "creditNote" ? "creditedTo" : "billedTo"}`);
  const fields = [
    pickup && { label: t("documents:invoice.readyBy"), value: pickup.dueDate },
    pickup && { label: t("documents:invoice.received"), value: pickup.pieces },
    ...(gst?.supplyFields ?? []),
  ];
  const renderField = (field) =>
    html`<tr>
      <td class="secondary nowrap">${field.label}</td>
      <td>${field.value}</td>
    </tr>`;
  return html`<section class="columns">
    ${renderParty({ label, ...buyer })}
    <table class="fields">
      ${fields.filter(Boolean).map(renderField)}
    </table>
  </section>`;
};

const renderLines = ({ lines, gst }) => {
  const columns = [
    { name: "index", isUnbroken: true },
    { name: "description", isWide: true },
    gst && { name: "sac", isUnbroken: true },
    { name: "quantity", isNumeric: true },
    { name: "rate", isNumeric: true },
    { name: "amount", isNumeric: true },
  ].filter(Boolean);
  const buildRow = (line, lineIndex) => {
    const notes = line.notes.map((note) => html`<p class="line-note secondary">${note}</p>`);
    const cells = { ...line, index: lineIndex + 1, description: [line.description, notes] };
    return { cells: columns.map(({ name }) => cells[name]) };
  };
  return renderTable({
    columns: columns.map((column) => ({
      ...column,
      label: t(`documents:invoice.columns.${column.name}`),
    })),
    rows: lines.map(buildRow),
  });
};

const renderUpi = ({ link, caption, upiId }) =>
  html`<div class="upi">
    <p class="strong">${caption}</p>
    <p class="secondary">${upiId}</p>
    ${renderCodeSvg(encodeQrCode(link), "qr-code")}
  </div>`;

const renderAmountRow = ({ label, value, role }) =>
  html`<tr class="${role}">
    <td>${label}</td>
    <td class="number">${value}</td>
  </tr>`;

const renderAmounts = ({ totalInWords, upi, amountRows }) =>
  html`<section class="columns">
    <div>
      <p class="label">${t("documents:invoice.totalInWords")}</p>
      <p>${totalInWords}</p>
      ${upi && renderUpi(upi)}
    </div>
    <table>
      ${amountRows.map(renderAmountRow)}
    </table>
  </section>`;

const renderPickup = ({ tagCode }) =>
  html`${renderCodeSvg(encodeBarcode(tagCode), "barcode")}
    <p class="secondary">${formatTagCode(tagCode)} · ${t("documents:invoice.collect")}</p>`;

const renderClosing = ({ pickup, seller }) =>
  html`<section class="columns closing">
    <div>${pickup && renderPickup(pickup)}</div>
    <div class="signature">
      <p class="strong">${t("documents:invoice.signedFor", { name: seller.name })}</p>
      <p class="secondary">${t("documents:invoice.signatory")}</p>
    </div>
  </section>`;

const renderFooter = ({ footerLines }) =>
  html`<footer class="note">${footerLines.map((line) => html`<p>${line}</p>`)}</footer>`;

/**
 * Lays out an invoice's content as an HTML document.
 * @param {import("./invoiceContent").InvoiceContent} content
 * @param {"A4" | "A5"} [pageName]
 */
export const renderInvoicePage = (content, pageName) => {
  const { seller, title, number, date } = content;
  const summary = [
    renderAmounts(content),
    renderClosing(content),
    content.footerLines.length > 0 && renderFooter(content),
  ];
  const body = [
    renderLetterhead({
      businessName: seller.name,
      businessLines: [seller.storeName, ...seller.lines],
      title,
      titleLines: [html`<span class="strong">${number}</span>`, date],
    }),
    content.notices.length > 0 && renderNotices(content),
    renderBuyer(content),
    renderLines(content),
    html`<div class="summary">${summary}</div>`,
  ];
  return renderDocument({ title: `${title} ${number}`, body, styles: INVOICE_STYLES, pageName });
};
