// Each exported function's `input` is that of `getDaySummary`.
import { createLocale } from "../../locales/documentText";
import { formatPaise, formatPaiseWithoutSymbol } from "../../utils/money";
import { getBusiness } from "../business/getBusiness";
import { getDaySummary } from "../drawer/daySummary";
import { sharePdf } from "../sharing/shareFiles";
import { renderDocument, renderLetterhead, renderTable } from "./document";
import { RULE } from "./escPos";
import { css } from "./html";
import { printSlips } from "./printSlips";

const STYLES = css`
  table {
    margin-bottom: 1.2rem;
  }
  th {
    font-size: 1rem;
  }
`;

const DIFFERENCE_KEYS = { [-1]: "short", 0: "difference", 1: "over" };

const createRow = (label, amountPaise) => [label, formatPaiseWithoutSymbol(amountPaise)];

const buildCountRows = ({ expectedPaise, countedPaise, differencePaise, staffName }, getLabel) => [
  createRow(getLabel("expected"), expectedPaise),
  createRow(getLabel("counted", { staffName }), countedPaise),
  createRow(getLabel(DIFFERENCE_KEYS[Math.sign(differencePaise)]), Math.abs(differencePaise)),
];

/** Returns sections of `[label, value]` rows. The first row of each is its heading. */
const buildSections = (summary, { t, formatTime }) => {
  const getLabel = (key, parameters) => t(`documents:daySummary.${key}`, parameters);
  const getMethodName = (method) => t(`common.methods.${method}`);
  const describePayment = ({ createdAt, method, customerName }) =>
    `${formatTime(createdAt)} ${getMethodName(method)}, ${customerName}`;
  const sections = [
    [
      [getLabel("sales"), formatPaise(summary.salesPaise)],
      [getLabel("orders"), String(summary.orderCount)],
      [getLabel("pieces"), String(summary.pieceCount)],
    ],
    [
      [getLabel("takings"), formatPaise(summary.takingsPaise)],
      ...summary.methods.map((row) => createRow(getMethodName(row.method), row.amountPaise)),
    ],
    [[getLabel("people")], ...summary.people.map((row) => createRow(row.name, row.amountPaise))],
    [
      [getLabel("bankPayments")],
      ...summary.bankPayments.map((row) => createRow(describePayment(row), row.amountPaise)),
    ],
    [
      [getLabel("expenses"), formatPaise(summary.expensesPaise)],
      ...summary.expenses.map(({ name, paidFrom, amountPaise }) =>
        createRow(`${name} (${getMethodName(paidFrom)})`, amountPaise),
      ),
    ],
    [
      [getLabel("drawer"), formatPaise(summary.closingCashPaise)],
      createRow(getLabel("openingCash"), summary.openingCashPaise),
      ...(summary.closingCount ? buildCountRows(summary.closingCount, getLabel) : []),
    ],
  ];
  return sections.filter((rows) => rows.length > 1);
};

const getSummaryContent = async (context, input) => {
  const summary = await getDaySummary(context, input);
  const locale = createLocale(summary.businessDate);
  return {
    businessName: (await getBusiness(context)).name,
    storeName: summary.storeName,
    title: locale.t("documents:daySummary.title"),
    date: locale.formatFullDate(summary.businessDate),
    sections: buildSections(summary, locale),
  };
};

const layOutSection = (rows) => [
  RULE,
  ...rows.map(([text, ...values], index) => ({
    text,
    values,
    isBold: index === 0,
    isIndented: index > 0,
  })),
];

const renderSection = ([[heading, total], ...rows]) =>
  renderTable({
    columns: [{ label: heading }, { label: total, isNumeric: true }],
    rows: rows.map((cells) => ({ cells })),
  });

/**
 * Prints on the thermal printer, and resolves to that printer.
 * @param {{ businessDate?: string, storeId?: string }} input As for `getDaySummary`.
 */
export const printDaySummary = async (context, input) => {
  const { businessName, storeName, title, date, sections } = await getSummaryContent(
    context,
    input,
  );
  const blocks = [
    { text: businessName, isCentered: true, isBold: true, isTall: true },
    { text: storeName, isCentered: true },
    { text: `${title} · ${date}`, isCentered: true, isBold: true },
    ...sections.flatMap(layOutSection),
  ];
  return printSlips(context, () => [blocks]);
};

/**
 * Opens the share sheet with an A4 PDF.
 * @param {{ businessDate?: string, storeId?: string }} input As for `getDaySummary`.
 */
export const shareDaySummaryPdf = async (context, input) => {
  const { businessName, storeName, title, date, sections } = await getSummaryContent(
    context,
    input,
  );
  const body = [
    renderLetterhead({ businessName, businessLines: [storeName], title, titleLines: [date] }),
    sections.map(renderSection),
  ];
  await sharePdf(context, {
    html: renderDocument({ title, body, styles: STYLES }),
    fileName: `${title} ${date}.pdf`,
  });
};
