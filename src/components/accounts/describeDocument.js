import { translateName } from "../../locales/translateName";
import { PAYMENT_METHOD_ICONS } from "../../styles/theme";

export const EXPENSE_APPEARANCE = { icon: "receipt-text-minus-outline", tone: "coral" };
export const TRANSFER_APPEARANCE = { icon: "swap-horizontal", tone: "sky" };

const describePayment = (t, { customerName, kind, method, isAdvance }) => {
  if (kind === "write_off") {
    return {
      title: customerName,
      label: t("accounts.documents.writeOff"),
      icon: "eraser",
      tone: "error",
    };
  }
  const labelKey = isAdvance ? "advance" : kind;
  return {
    title: customerName,
    label: t(`accounts.documents.${labelKey}`, {
      method: t(`common.methods.${method}`),
      context: method,
    }),
    icon: kind === "refund" ? "cash-refund" : PAYMENT_METHOD_ICONS[method],
    tone: kind === "refund" ? "coral" : "success",
  };
};

const DESCRIBERS = {
  payment: describePayment,
  invoice: (t, { customerName }) => ({
    title: customerName,
    label: t("accounts.documents.invoice"),
    icon: "file-document-outline",
    tone: "primary",
  }),
  opening_balance: (t, { customerName }) => ({
    title: customerName,
    label: t("customers.oldDues.title"),
    icon: "history",
    tone: "primary",
  }),
  expense: (t, { categoryName, method }) => ({
    title: translateName(t, categoryName),
    label: t(`accounts.documents.expense.${method}`),
    ...EXPENSE_APPEARANCE,
  }),
  transfer: (t, { kind, method, isStartingBalance }) => ({
    title: t(
      isStartingBalance
        ? `accounts.documents.startingBalance.${method}`
        : `accounts.transfer.kinds.${kind}`,
    ),
    label: t(`accounts.documents.transfer.${method ?? "internal"}`),
    ...TRANSFER_APPEARANCE,
  }),
  drawer_count: (t, { kind, amountPaise }) => ({
    title: t(amountPaise < 0 ? "accounts.documents.drawerShort" : "accounts.documents.drawerOver"),
    label: t(`accounts.drawer.${kind}.count`),
    icon: "cash-register",
    tone: "warning",
  }),
};

/**
 * Words a `DocumentDetail` for a list: who or what it is about, and what kind of document it is.
 * @returns {{ title: string, label: string, icon: string, tone: string }}
 */
export const describeDocument = (t, document) => DESCRIBERS[document.sourceType](t, document);
