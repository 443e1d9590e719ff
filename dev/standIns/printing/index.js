import { Platform } from "react-native";
import { createStore } from "zustand";

import { pdf, printHtml } from "../../../src/adapters/printing/pages";
import { createRasterizer } from "../../../src/adapters/printing/rasterizer";
import { sharing } from "../../../src/adapters/printing/sharing";
import { PAPERS } from "../../../src/services/printing/papers";
import { readPrinterSettings } from "../../../src/services/printing/printerSettings";
import { createFakePrinter } from "../../../test/fakes/printing/fakePrinter";
import { createFakeSharing } from "../../../test/fakes/printing/fakeSharing";
import { decodePrintJob } from "../../../test/fakes/printing/printouts";
import { openInBrowser } from "./browserDocuments";

const MAX_ITEM_COUNT = 10;
const CHANNEL_TITLES = {
  shareSheet: "Share sheet",
  phone: "Call",
  whatsApp: "WhatsApp",
  sms: "SMS",
  email: "E-mail",
};

/**
 * On a phone only the Bluetooth printer is replaced. `printingPanelStore` holds the dev panel's
 * switches and the latest output, newest first.
 */
export const createPrintingStandIns = ({ storage }) => {
  const store = createStore(() => ({ items: [], fault: null, areAppsMissing: false }));

  const recordItem = (item) => {
    if (item.file) openInBrowser(item.file);
    store.setState(({ items }) => ({
      items: [{ ...item, id: (items[0]?.id ?? 0) + 1 }, ...items].slice(0, MAX_ITEM_COUNT),
    }));
  };

  const recordJob = async (job) => {
    if (job.html) {
      recordItem({ title: "Print dialog", file: { ...job, fileName: `${job.pageName} page` } });
      return;
    }
    const { widthDots } = PAPERS[(await readPrinterSettings(storage)).paperName];
    const title = `Printed ${job.bytes.length} bytes`;
    recordItem({ title, printouts: decodePrintJob(job, widthDots) });
  };

  const recordShare = ({ channel, phone, email, subject, text, file }) => {
    const title = [CHANNEL_TITLES[channel], phone, email, subject].filter(Boolean).join(" · ");
    recordItem({ title, text, file });
  };

  const printer = createFakePrinter({ storage, onJob: recordJob });
  const browserStandIns = createFakeSharing({ onShare: recordShare });
  store.subscribe(({ fault, areAppsMissing }) => {
    printer.setFault(fault);
    browserStandIns.sharing.setMissingChannels(areAppsMissing ? ["whatsApp", "sms", "email"] : []);
  });

  return {
    printingPanelStore: store,
    rasterizer: createRasterizer(),
    ...(Platform.OS === "web"
      ? { printer, ...browserStandIns }
      : { printer: { ...printer, printHtml }, pdf, sharing }),
  };
};
