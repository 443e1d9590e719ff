import { canRequest, hasStoreAccess, PERMISSIONS } from "../permissions";

/**
 * Tells which actions to offer `staff` on an order, so that a screen shows no control that its
 * service would refuse.
 * @param {object} order As `getOrderDetail` returns it.
 * @returns {Record<string, boolean>}
 */
export const getOrderActions = (staff, order) => {
  const isStoreAllowed = hasStoreAccess(staff, order.storeId);
  const canServe = isStoreAllowed && canRequest(staff, PERMISSIONS.serveCustomers);
  const canAmend = isStoreAllowed && canRequest(staff, PERMISSIONS.amendRecords);
  const isOpen = order.status === "open";
  const hasValidInvoice = isOpen || order.status === "delivered";

  return {
    canTrack: isOpen,
    canDeliver: canServe && isOpen,
    canChangeDueDate: canServe && isOpen,
    canEditNote: canServe && hasValidInvoice,
    canTakePayment: canServe && order.isInActiveStore && order.balancePaise > 0,
    canRefund: canAmend && order.isInActiveStore && order.refundDuePaise > 0,
    canWriteOff: canAmend && order.balancePaise > 0,
    canVoidPayment: canAmend && order.payments.length > 0,
    canAmendInvoice: canAmend && hasValidInvoice,
  };
};
