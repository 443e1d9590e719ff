/** Returns "Advance, cash", "Refund, UPI" or "Written off" for a payment of `getOrderDetail`. */
export const formatPaymentName = (t, { kind, method, isAdvance }) =>
  t(`orders.payments.kinds.${isAdvance ? "advance" : kind}`, {
    method: method && t(`orders.payments.methods.${method}`),
  });
