// Shortcuts over the expense, transfer and drawer services. Those that post advance the clock by a
// minute first, so that each entry has a defined position in time order.
import { countDrawer } from "../../src/services/drawer/countDrawer";
import { recordExpense } from "../../src/services/expenses/saveExpense";
import { updateStaff } from "../../src/services/staff/staff";
import { recordTransfer } from "../../src/services/transfers/saveTransfer";
import { MINUTE_MS } from "../../src/utils/dates";

export const REASON = "Entered by mistake";

/** Returns an expense's input; by default ₹500 of rent from cash. */
export const buildExpenseInput = (business, { category = "Rent", ...overrides } = {}) => ({
  accountId: business.categoryIds[category],
  amountPaise: 50000,
  paidFrom: "cash",
  ...overrides,
});

export const addExpense = (business, overrides, context = business.owner) => {
  business.clock.advance(MINUTE_MS);
  return recordExpense(context, buildExpenseInput(business, overrides));
};

/** Moves ₹1,000 from cash to bank unless `overrides` say otherwise. */
export const addTransfer = (business, overrides) => {
  business.clock.advance(MINUTE_MS);
  return recordTransfer(business.owner, {
    kind: "cash_to_bank",
    amountPaise: 100000,
    ...overrides,
  });
};

export const closeDrawer = (business, countedPaise, context = business.owner) => {
  business.clock.advance(MINUTE_MS);
  return countDrawer(context, { kind: "close", countedPaise });
};

/** Gives the counter staff member the drawer permission, in the first store only. */
export const grantDrawer = ({ owner, counter, storeId }) =>
  updateStaff(owner, { staffId: counter.staffId, storeId, canUseDrawer: true });
