/** Returns the rounding to show. A refund that is due undoes the rounding, so it shows none. */
export const getShownRoundOff = ({ roundOffPaise, refundDuePaise }) =>
  refundDuePaise > 0 ? 0 : roundOffPaise;

/**
 * Returns what would be left to collect or refund after correcting an order to `totalPaise`.
 * @param {{ paidPaise: number, roundOffPaise: number }} order The summary before the correction.
 * @returns {{ balancePaise: number, refundDuePaise: number }} At most one of them is above 0.
 */
export const previewSettlement = ({ paidPaise, roundOffPaise }, totalPaise) => {
  const unpaidPaise = totalPaise - paidPaise;
  const balancePaise = unpaidPaise - roundOffPaise;
  return {
    balancePaise: unpaidPaise > 0 && balancePaise > 0 ? balancePaise : 0,
    refundDuePaise: unpaidPaise < 0 && balancePaise < 0 ? -unpaidPaise : 0,
  };
};
