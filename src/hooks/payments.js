import { refundOrder, voidPayment, writeOffBalance } from "../services/payments/amendPayments";
import { getPaymentDue } from "../services/payments/paymentDue";
import { recordCustomerPayment, recordPayment } from "../services/payments/recordPayment";
import { useServiceMutation, useServiceQuery } from "./services";

export const usePaymentDue = (input) => useServiceQuery("paymentDue", getPaymentDue, input);

/** Pays one order, or without an `orderId` a customer's orders, oldest first. */
export const useRecordPayment = ({ orderId }) =>
  useServiceMutation(orderId ? recordPayment : recordCustomerPayment);

export const useRefundOrder = () => useServiceMutation(refundOrder);

export const useWriteOffBalance = () => useServiceMutation(writeOffBalance);

export const useVoidPayment = () => useServiceMutation(voidPayment);
