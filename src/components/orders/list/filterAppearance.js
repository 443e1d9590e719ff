import { STAGE_APPEARANCE } from "../../../styles/theme";

/** The icon and tone of each key of `ORDER_FILTERS`. */
export const FILTER_APPEARANCE = {
  open: { icon: "clipboard-text-outline", tone: "primary" },
  overdue: { icon: "clock-alert-outline", tone: "error" },
  inProgress: STAGE_APPEARANCE.washed,
  ready: STAGE_APPEARANCE.packed,
  unpaid: { icon: "currency-inr", tone: "coral" },
  unclaimed: { icon: "archive-clock-outline", tone: "violet" },
  refundDue: { icon: "cash-refund", tone: "warning" },
  deliveredToday: { icon: "calendar-check-outline", tone: "success" },
  delivered: STAGE_APPEARANCE.delivered,
  cancelled: STAGE_APPEARANCE.cancelled,
  all: { icon: "format-list-bulleted", tone: "neutral" },
};
