import { refundOrder, voidPayment, writeOffBalance } from "../services/payments/amendPayments";
import { recordCustomerPayment, recordPayment } from "../services/payments/recordPayment";
import { useServiceMutation } from "./services";

export const useRecordPayment = () => useServiceMutation(recordPayment);

export const useRecordCustomerPayment = () => useServiceMutation(recordCustomerPayment);

export const useRefundOrder = () => useServiceMutation(refundOrder);

export const useWriteOffBalance = () => useServiceMutation(writeOffBalance);

export const useVoidPayment = () => useServiceMutation(voidPayment);
