import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";

import { useToast } from "../context/ToastContext";
import {
  getMonthlyRevenue,
  listServiceRevenue,
  listTopCustomers,
} from "../services/reports/analytics";
import { getBalanceSheet } from "../services/reports/balanceSheet";
import { getCustomerDues } from "../services/reports/customerDues";
import { shareReport } from "../services/reports/export/shareReport";
import { getReportOverview } from "../services/reports/overview";
import { getProfitAndLoss } from "../services/reports/profitAndLoss";
import { getSalesReport } from "../services/reports/sales";
import { listSalesDocuments } from "../services/reports/salesDocuments";
import { getTaxReport } from "../services/reports/taxReport";
import { getTrialBalance } from "../services/reports/trialBalance";
import { usePeriod } from "./period";
import { useProgressMutation } from "./progress";
import { useServicePages, useServiceQuery } from "./services";

/** Prevents a layout shift while another period or store loads. */
const KEEP_PREVIOUS = { placeholderData: keepPreviousData };

export const useReportOverview = (input) =>
  useServiceQuery("reportOverview", getReportOverview, input, KEEP_PREVIOUS);

export const useSalesReport = (input) => useServiceQuery("salesReport", getSalesReport, input);

export const useSalesDocuments = (input) =>
  useServicePages("salesDocuments", listSalesDocuments, input);

export const useTaxReport = (input) => useServiceQuery("taxReport", getTaxReport, input);

export const useProfitAndLoss = (input) =>
  useServiceQuery("profitAndLoss", getProfitAndLoss, input);

export const useTrialBalance = (input) => useServiceQuery("trialBalance", getTrialBalance, input);

export const useBalanceSheet = (input) => useServiceQuery("balanceSheet", getBalanceSheet, input);

/** The report is a single page, so that `PagedList` can virtualize it. */
export const useCustomerDues = (input) => useServicePages("customerDues", getCustomerDues, input);

export const useMonthlyRevenue = (input) =>
  useServiceQuery("monthlyRevenue", getMonthlyRevenue, input, KEEP_PREVIOUS);

export const useServiceRevenue = (input) =>
  useServiceQuery("serviceRevenue", listServiceRevenue, input, KEEP_PREVIOUS);

export const useTopCustomers = (input) =>
  useServiceQuery("topCustomers", listTopCustomers, input, KEEP_PREVIOUS);

/**
 * State of a report's period and store. `filter` is `{ periodName, fromDate, toDate, storeId }`:
 * the input of every report, and the route parameters that carry it to the next screen.
 */
export const useReportFilter = ({ periodName = "month", fromDate, toDate, storeId = null }) => {
  const [period, setPeriod] = usePeriod(periodName);
  const [selectedStoreId, setStoreId] = useState(storeId);
  const filter = { fromDate, toDate, ...period, storeId: selectedStoreId };
  return { filter, setPeriod, setStoreId };
};

/** A failure is shown as a toast. */
export const useShareReport = () => {
  const { showErrorToast } = useToast();
  return useProgressMutation(shareReport, { onError: (error) => showErrorToast(error) });
};
