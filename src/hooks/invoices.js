import { getInvoiceContent } from "../services/invoices/invoiceContent";
import { useServiceQuery } from "./services";

export const useInvoiceContent = (input) =>
  useServiceQuery("invoiceContent", getInvoiceContent, input);
