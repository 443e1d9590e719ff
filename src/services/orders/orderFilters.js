import { addDays, getDayStartMs } from "../../utils/dates";

export const UNCLAIMED_AFTER_DAYS = 30;

/** SQL condition on `order_summaries`. A packed order waits for its customer, so it is not late. */
export const ORDER_IS_OVERDUE = "(status = 'open' AND due_date < $today AND stage <> 'packed')";
export const ORDER_IS_AWAITING_PICKUP =
  "(status = 'open' AND due_date < $today AND stage = 'packed')";
export const ORDER_IS_UNCLAIMED =
  "(status = 'open' AND stage = 'packed' AND stage_at < $unclaimedBeforeMs)";
// The subquery reads only the index. Without it, SQLite reads the row of every unpaid order.
const ORDER_HAS_REFUND_DUE = `refund_due_paise > 0 AND created_at IN (
  SELECT created_at FROM order_summaries WHERE balance_paise <> 0 AND balance_paise < 0)`;

// `name` is the row property by which a list is grouped. `keys` maps the row properties of the
// sort order to their SQL expressions.
const OLDEST_DUE_FIRST = {
  name: "dueDate",
  direction: "ASC",
  keys: { dueDate: "due_date", createdAt: "created_at", orderId: "order_id" },
};
const AWAITING_PICKUP_LAST = {
  ...OLDEST_DUE_FIRST,
  keys: { isAwaitingPickup: ORDER_IS_AWAITING_PICKUP, ...OLDEST_DUE_FIRST.keys },
};
const BY_DELIVERY_TIME = {
  name: "stageAt",
  direction: "DESC",
  keys: { stageAt: "stage_at", orderId: "order_id" },
};
export const NEWEST_FIRST = {
  name: "createdAt",
  direction: "DESC",
  keys: { createdAt: "created_at", orderId: "order_id" },
};

const defineOpenFilter = (condition) => ({
  indexName: "open_orders",
  condition: `status = 'open' AND ${condition}
    AND ($stage IS NULL OR stage = $stage) AND ($dueOnDate IS NULL OR due_date = $dueOnDate)`,
  sort: AWAITING_PICKUP_LAST,
  isOpen: true,
  isCounted: true,
});

const defineMoneyFilter = (condition) => ({
  indexName: "unsettled_orders",
  condition: `balance_paise <> 0 AND ${condition} AND invoice_no IS NOT NULL`,
  sort: NEWEST_FIRST,
  isAboutMoney: true,
});

const defineDeliveredFilter = (condition) => ({
  indexName: "delivered_orders",
  condition: `status = 'delivered' AND ${condition}`,
  sort: BY_DELIVERY_TIME,
});

/** Each filter names its partial index, so that SQLite never reads the whole history for it. */
export const ORDER_FILTERS = {
  open: defineOpenFilter("TRUE"),
  overdue: defineOpenFilter(ORDER_IS_OVERDUE),
  inProgress: defineOpenFilter("stage <> 'packed'"),
  ready: defineOpenFilter("stage = 'packed'"),
  unpaid: defineMoneyFilter("balance_paise > 0"),
  // stage_at is not in the index, so this filter follows the index order and stops at a full page.
  unclaimed: { ...defineOpenFilter(ORDER_IS_UNCLAIMED), sort: OLDEST_DUE_FIRST, isCounted: false },
  refundDue: defineMoneyFilter(ORDER_HAS_REFUND_DUE),
  deliveredToday: defineDeliveredFilter("stage_at >= $todayStartMs"),
  delivered: defineDeliveredFilter("TRUE"),
  cancelled: {
    indexName: "cancelled_orders",
    condition: "status = 'cancelled'",
    sort: NEWEST_FIRST,
  },
  all: { condition: "invoice_no IS NOT NULL", sort: NEWEST_FIRST },
};

/** Returns the SQL parameters of `ORDER_FILTERS` that depend on the business date. */
export const getDateParameters = (today) => ({
  today,
  todayStartMs: getDayStartMs(today),
  unclaimedBeforeMs: getDayStartMs(addDays(today, -UNCLAIMED_AFTER_DAYS)),
});
