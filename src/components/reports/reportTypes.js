import BalanceSheetReport from "./BalanceSheetReport";
import CustomerDuesReport from "./CustomerDuesReport";
import ProfitAndLossReport from "./ProfitAndLossReport";
import SalesReport from "./SalesReport";
import TaxReport from "./TaxReport";
import TrialBalanceReport from "./TrialBalanceReport";

/** By `reportName`. A list scrolls by itself; a snapshot is for one date instead of a period. */
export const REPORT_TYPES = {
  sales: { Report: SalesReport, icon: "receipt-text-outline", tone: "primary", isList: true },
  profitAndLoss: { Report: ProfitAndLossReport, icon: "trending-up", tone: "success" },
  customerDues: {
    Report: CustomerDuesReport,
    icon: "account-clock-outline",
    tone: "coral",
    isList: true,
    isSnapshot: true,
  },
  tax: { Report: TaxReport, icon: "percent-outline", tone: "sky" },
  balanceSheet: {
    Report: BalanceSheetReport,
    icon: "bank-outline",
    tone: "warning",
    isSnapshot: true,
  },
  trialBalance: { Report: TrialBalanceReport, icon: "scale-balance", tone: "neutral" },
};
