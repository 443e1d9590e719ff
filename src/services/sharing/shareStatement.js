import { createLocale } from "../../locales/documentText";
import { formatPaise, formatPaiseWithoutSymbol } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { getCustomerStatement } from "../customers/customerStatement";
import { runRead } from "../database/runService";
import { formatPartyLines } from "../invoices/parties";
import { PERMISSIONS } from "../permissions";
import {
  renderDocument,
  renderFigures,
  renderLetterhead,
  renderParty,
  renderTable,
} from "../printing/document";
import { css, html } from "../printing/html";
import { getSender } from "./messages";
import { sharePdf } from "./shareFiles";

const COLUMNS = [
  { name: "date", isUnbroken: true },
  { name: "details", isWide: true },
  { name: "charged", isNumeric: true },
  { name: "credited", isNumeric: true },
  { name: "balance", isNumeric: true },
];

const STYLES = css`
  .party {
    margin-bottom: 1.4rem;
  }
`;

const buildTableRows = (statement, { t, formatFullDate }) => {
  const buildRow = ({ businessDate, details, amountPaise, balancePaise }) => ({
    cells: [
      formatFullDate(businessDate),
      joinDetails(details),
      amountPaise > 0 && formatPaiseWithoutSymbol(amountPaise),
      amountPaise < 0 && formatPaiseWithoutSymbol(-amountPaise),
      formatPaiseWithoutSymbol(balancePaise),
    ],
  });
  const openingRow = {
    businessDate: statement.fromDate,
    details: [t("customers.statement.opening")],
    amountPaise: 0,
    balancePaise: statement.openingPaise,
  };
  const rows = statement.rows.map(({ kind, method, numbers, ...row }) => {
    const methodName = method && t(`common.methods.${method}`);
    return { ...row, details: [t(`customers.statement.kinds.${kind}`), methodName, ...numbers] };
  });
  return (statement.fromDate ? [openingRow, ...rows] : rows).map(buildRow);
};

const formatPeriod = ({ fromDate, toDate }, { t, today, formatFullDate }) =>
  t(fromDate ? "documents:statement.period" : "documents:statement.upTo", {
    fromDate: fromDate && formatFullDate(fromDate),
    toDate: formatFullDate(toDate && toDate < today ? toDate : today),
  });

const renderTotals = ({ chargedPaise, creditedPaise, closingPaise }, { t }) =>
  renderFigures([
    { label: t("customers.statement.charged"), value: formatPaise(chargedPaise) },
    { label: t("customers.statement.credited"), value: formatPaise(creditedPaise) },
    {
      label: t(closingPaise < 0 ? "common.refundDue" : "common.balanceDue"),
      value: formatPaise(Math.abs(closingPaise)),
    },
  ]);

const renderStatementBody = (statement, sender, locale) => {
  const { t } = locale;
  const { customer } = statement;
  const isUpiShown = Boolean(sender.upiId) && statement.closingPaise > 0;
  return [
    renderLetterhead({
      businessName: sender.businessName,
      businessLines: [sender.storeName, ...formatPartyLines(sender)],
      title: t("customers.statement.title"),
      titleLines: [formatPeriod(statement, locale)],
    }),
    renderParty({
      label: t("documents:statement.customer"),
      name: customer.name,
      lines: formatPartyLines(customer),
    }),
    renderTotals(statement, locale),
    renderTable({
      columns: COLUMNS.map((column) => ({
        ...column,
        label: t(`documents:statement.columns.${column.name}`),
      })),
      rows: buildTableRows(statement, locale),
    }),
    isUpiShown && html`<p class="note">${t("invoices.messages.payByUpi", sender)}</p>`,
  ];
};

/**
 * Opens the share sheet with a PDF. `input` is that of `getCustomerStatement`.
 * @param {{ customerId: string, fromDate?: string, toDate?: string }} input
 */
export const shareStatementPdf = async (context, input) => {
  const statement = await getCustomerStatement(context, input);
  const { sender, locale } = await runRead(context, PERMISSIONS.serveCustomers, async (reader) => ({
    sender: await getSender(reader, reader.storeId),
    locale: createLocale(reader.today),
  }));
  const title = locale.t("documents:statement.title", { name: statement.customer.name });
  const body = renderStatementBody(statement, sender, locale);
  await sharePdf(context, {
    html: renderDocument({ title, body, styles: STYLES }),
    fileName: `${title}.pdf`,
  });
};
