// An export goes to an accountant, so it is in English whatever the app's language.
import { runReport } from "../scope";
import { formatExportDate } from "./columns";
import { buildDuesLayout } from "./duesLayout";
import {
  buildBalanceSheetLayout,
  buildProfitAndLossLayout,
  buildTrialBalanceLayout,
} from "./ledgerLayouts";
import { buildSalesLayout } from "./salesLayout";
import { buildTaxLayout } from "./taxLayout";

/**
 * @typedef {object} ReportTable
 * @property {string} [title]
 * @property {object[]} [columns] From `column`.
 * @property {object[]} [rows] A row may have an `emphasis`, "strong" or "total".
 * @property {(onBatch: Function) => Promise<void>} [readRows] In a CSV, may replace `rows`.
 * @property {object} [totals]
 * @property {string} [note]
 *
 * @typedef {{ title: string, business: object, storeName: string, periodLabel: string,
 *   figures?: { label: string, amountPaise: number }[], tables: ReportTable[] }} ReportLayout
 */

const REPORTS = {
  sales: { title: "Sales", buildLayout: buildSalesLayout },
  tax: { title: "Tax", buildLayout: buildTaxLayout },
  profitAndLoss: { title: "Profit & Loss", buildLayout: buildProfitAndLossLayout },
  trialBalance: { title: "Trial balance", buildLayout: buildTrialBalanceLayout },
  balanceSheet: { title: "Balance sheet", buildLayout: buildBalanceSheetLayout, isSnapshot: true },
  customerDues: { title: "Customer dues", buildLayout: buildDuesLayout, isSnapshot: true },
};

const formatPeriodLabel = ({ fromDate, toDate }, isSnapshot) => {
  if (isSnapshot) return `As on ${formatExportDate(toDate)}`;
  return [...new Set([fromDate, toDate])].map(formatExportDate).join(" to ");
};

/**
 * Reads a report and arranges it in tables for `renderReportHtml` or `writeReportCsv`.
 * @param {{ reportName: string, format: "pdf" | "csv", fromDate: string, toDate: string,
 *   storeId?: ?string, onProgress?: (fraction: number) => void }} input
 * @returns {Promise<ReportLayout>}
 */
export const getReportLayout = async (context, input) => {
  const { title, buildLayout, isSnapshot } = REPORTS[input.reportName];
  const { storeName, ...business } = await runReport(context, input, (reader, scope) =>
    reader.get(
      "SELECT name, gstin, (SELECT name FROM stores WHERE id = $storeId) store_name FROM business",
      scope,
    ),
  );
  return {
    title,
    business,
    storeName: storeName ?? "All stores",
    periodLabel: formatPeriodLabel(input, isSnapshot),
    ...(await buildLayout(context, input)),
  };
};
