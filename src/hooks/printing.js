import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { useRunPrintJob } from "../context/PrintingContext";
import {
  printInvoicePage,
  printInvoiceReceipt,
  shareInvoicePdf,
} from "../services/invoices/outputInvoice";
import { printDaySummary, shareDaySummaryPdf } from "../services/printing/printDaySummary";
import {
  findPrinters,
  getPrinterSettings,
  pairPrinter,
  updatePrinterSettings,
} from "../services/printing/printerSettings";
import { printStickers, shareStickersPdf } from "../services/printing/printStickers";
import { printTestPage } from "../services/printing/testPage";
import { useServiceCall, useServiceMutation, useServiceQuery } from "./services";
import { useShareAction } from "./sharing";

const SETTINGS_KEY = "printerSettings";
const SEARCH_DURATION_MS = 15_000;

/** Returns `(input) => Promise<boolean>`. `pdfService` shares the same document if printing fails. */
const usePrintAction = (printService, pdfService) => {
  const runPrintJob = useRunPrintJob();
  const runPrintService = useServiceCall(printService);
  const sharePdf = useShareAction(pdfService);
  return (input) =>
    runPrintJob({
      print: () => runPrintService(input),
      sharePdf: pdfService && (() => sharePdf(input)),
    });
};

export const usePrintReceipt = () => usePrintAction(printInvoiceReceipt, shareInvoicePdf);

export const usePrintInvoicePage = () => usePrintAction(printInvoicePage, shareInvoicePdf);

export const usePrintStickers = () => usePrintAction(printStickers, shareStickersPdf);

export const usePrintDaySummary = () => usePrintAction(printDaySummary, shareDaySummaryPdf);

export const usePrintTestPage = () => usePrintAction(printTestPage);

export const usePrinterSettings = () => useServiceQuery(SETTINGS_KEY, getPrinterSettings);

// The settings are not in the database, so no commit invalidates their query.
const useSettingsMutation = (service) => {
  const queryClient = useQueryClient();
  return useServiceMutation(service, {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [SETTINGS_KEY] }),
  });
};

export const useUpdatePrinterSettings = () => useSettingsMutation(updatePrinterSettings);

export const usePairPrinter = () => useSettingsMutation(pairPrinter);

/** Prints a new order's receipt and stickers once, if this phone is set to. */
export const usePrintOnSave = ({ orderId, isNew }) => {
  const settings = usePrinterSettings().data;
  const printOrderReceipt = usePrintReceipt();
  const printOrderStickers = usePrintStickers();

  const printOrder = useEffectEvent(async () => {
    if (settings.printsReceiptOnSave) await printOrderReceipt({ orderId });
    if (settings.printsStickersOnSave) await printOrderStickers({ orderId });
  });
  const isDue = Boolean(isNew && settings);
  useEffect(() => {
    if (isDue) printOrder();
  }, [isDue]);
};

/** Searches for Bluetooth printers from mount until `SEARCH_DURATION_MS`, `stop()` or unmount. */
export const usePrinterSearch = () => {
  const searchPrinters = useServiceCall(findPrinters);
  const [controller] = useState(() => new AbortController());
  const [devices, setDevices] = useState([]);
  const [outcome, setOutcome] = useState({ isSearching: true, error: null });

  useEffect(() => {
    const onDevice = (device) =>
      setDevices((known) =>
        known.some(({ id }) => id === device.id) ? known : [...known, device],
      );
    const timer = setTimeout(() => controller.abort(), SEARCH_DURATION_MS);
    searchPrinters({ onDevice, signal: controller.signal }).then(
      () => setOutcome({ isSearching: false, error: null }),
      (error) => setOutcome({ isSearching: false, error }),
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [searchPrinters, controller]);

  return { ...outcome, devices, stop: () => controller.abort() };
};
