import { useTranslation } from "react-i18next";

import { useToast } from "../context/ToastContext";
import { sendInvoice, shareInvoicePdf } from "../services/invoices/outputInvoice";
import { PERMISSIONS } from "../services/permissions";
import { sendMessage } from "../services/sharing/messages";
import { getDuesReminder, getOrderReminder } from "../services/sharing/reminders";
import { shareFile } from "../services/sharing/shareFiles";
import { sharePhoto } from "../services/sharing/sharePhoto";
import { shareStatementPdf } from "../services/sharing/shareStatement";
import { usePermission, useServiceCall, useServiceQuery } from "./services";

/** Returns `(input) => Promise<boolean>`. A failure is shown as a toast and resolves to false. */
export const useShareAction = (service) => {
  const callService = useServiceCall(service);
  const { showErrorToast } = useToast();
  return async (input) => {
    try {
      await callService(input);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
};

export const useShareFile = () => useShareAction(shareFile);

export const useShareInvoicePdf = () => useShareAction(shareInvoicePdf);

export const useShareStatement = () => useShareAction(shareStatementPdf);

export const useSharePhoto = () => useShareAction(sharePhoto);

export const useSendMessage = () => useShareAction(sendMessage);

export const useSendInvoice = () => {
  const { language } = useTranslation().i18n;
  const runShareAction = useShareAction(sendInvoice);
  return (input) => runShareAction({ ...input, language });
};

const useReminder = (key, service, input) => {
  const { language } = useTranslation().i18n;
  const enabled = usePermission(PERMISSIONS.serveCustomers);
  return useServiceQuery(key, service, { ...input, language }, { enabled });
};

export const useOrderReminder = (orderId) =>
  useReminder("orderReminder", getOrderReminder, { orderId });

export const useDuesReminder = (customerId) =>
  useReminder("duesReminder", getDuesReminder, { customerId });
