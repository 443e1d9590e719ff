import { roundToRupee } from "../../utils/money";
import { applyCashRounding } from "./paymentRows";
import { allocateOldestFirst } from "./recordPayment";

const TENDER_STEPS_PAISE = [5000, 10000, 50000];

/**
 * Returns the round amounts above `amountPaise` that a customer is likely to hand over.
 * @returns {number[]} In paise.
 */
export const suggestTenderedAmounts = (amountPaise) => {
  const amounts = TENDER_STEPS_PAISE.map((step) => Math.ceil(amountPaise / step) * step);
  return [...new Set(amounts)].filter((tenderedPaise) => tenderedPaise > amountPaise);
};

/**
 * Works out what recording a payment would do.
 * @param {{ balancePaise: number, orders: object[] }} due See `getPaymentDue`.
 * @param {{ amountPaise: number, method: string, isRounded: boolean, tenderedPaise: ?number }} payment
 * @returns {{ isWithinBalance: boolean, receivedPaise: number, remainingPaise: number,
 *   roundedPaise: ?number, changePaise: number, shares: object[] }} `roundedPaise` is null for
 *   whole rupees. `shares` has `{ order, settledPaise, remainingPaise }` for each order paid.
 */
export const previewPayment = (due, payment) => {
  const { amountPaise, method, tenderedPaise } = payment;
  const receivedPaise = applyCashRounding(payment).amountPaise;
  const roundedPaise = roundToRupee(amountPaise);
  return {
    isWithinBalance: amountPaise > 0 && amountPaise <= due.balancePaise,
    receivedPaise,
    remainingPaise: due.balancePaise - amountPaise,
    roundedPaise: roundedPaise === amountPaise ? null : roundedPaise,
    changePaise: method === "cash" ? Math.max((tenderedPaise ?? 0) - receivedPaise, 0) : 0,
    shares: allocateOldestFirst(amountPaise, due.orders).map((share) => ({
      ...share,
      remainingPaise: share.order.balancePaise - share.settledPaise,
    })),
  };
};
