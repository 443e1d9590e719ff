/** Returns "debit", "credit" or "zero" for a balance of debits minus credits. */
export const getBalanceSide = (balancePaise) => {
  if (balancePaise === 0) return "zero";
  return balancePaise > 0 ? "debit" : "credit";
};

/** Formats debits minus credits with its side: -18000 gives "₹180.00 Cr". */
export const formatBalance = (t, balancePaise) =>
  t(`accounts.balance.${getBalanceSide(balancePaise)}`, { amountPaise: Math.abs(balancePaise) });
