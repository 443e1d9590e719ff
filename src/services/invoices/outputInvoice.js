// Each function's `input` selects a document as in `getInvoiceContent`.
import { getTranslator } from "../../locales/documentText";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { printSlips } from "../printing/printSlips";
import { buildMessage, getCorrespondents, sendMessage } from "../sharing/messages";
import { createPdfFile, sharePdf } from "../sharing/shareFiles";
import { getInvoiceContent } from "./invoiceContent";
import { layOutInvoiceMessage } from "./invoiceMessage";
import { renderInvoicePage } from "./invoicePage";
import { layOutInvoiceReceipt } from "./invoiceReceipt";

const buildPdfInput = async (context, input) => {
  const content = await getInvoiceContent(context, input);
  return { html: renderInvoicePage(content), fileName: `${content.number}.pdf` };
};

/**
 * Prints on the thermal printer, and resolves to that printer.
 * @param {object} input As for `getInvoiceContent`.
 */
export const printInvoiceReceipt = async (context, input) => {
  const content = await getInvoiceContent(context, input);
  return printSlips(context, (paper) => [layOutInvoiceReceipt(content, paper)]);
};

/**
 * Opens the system's print dialog. `pageName` is "A4" or "A5".
 * @param {object} input As for `getInvoiceContent`, with `pageName`.
 */
export const printInvoicePage = async (context, { pageName, ...input }) => {
  const content = await getInvoiceContent(context, input);
  await context.printer.printHtml(renderInvoicePage(content, pageName), pageName);
};

/**
 * Opens the share sheet with an A4 PDF.
 * @param {object} input As for `getInvoiceContent`.
 */
export const shareInvoicePdf = async (context, input) =>
  sharePdf(context, await buildPdfInput(context, input));

/**
 * Opens `channel` with a summary in `language` for the customer. E-mail also attaches the PDF.
 * @param {object} input As for `getInvoiceContent`, with the `channel` of `sendMessage`.
 */
export const sendInvoice = async (context, { channel, language, ...input }) => {
  const t = getTranslator(language);
  const content = await getInvoiceContent(context, { ...input, language });
  const correspondents = await runRead(context, PERMISSIONS.serveCustomers, (reader) =>
    getCorrespondents(reader, content),
  );
  const layout = layOutInvoiceMessage(content, { t, isBrief: channel === "sms" });
  const attachmentUri =
    channel === "email"
      ? await createPdfFile(context, await buildPdfInput(context, input))
      : undefined;
  const message = buildMessage(t, correspondents, layout);
  await sendMessage(context, { channel, message, attachmentUri });
};
