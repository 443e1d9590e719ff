import { addDays } from "../../utils/dates";
import { RuleError } from "../RuleError";
import { validateDate } from "../validation";

/** Returns the "YYYY-MM-DD" due date that a business promises for an order taken `today`. */
export const getDefaultDueDate = (business, today, isExpress) =>
  addDays(today, isExpress ? business.expressTurnaroundDays : business.turnaroundDays);

/**
 * Accepts `today` and later dates.
 * @param {string} dueDate "YYYY-MM-DD", as is `today`.
 */
export const validateDueDate = (dueDate, today) => {
  if (validateDate(dueDate, "dueDate") < today) {
    throw new RuleError("DUE_DATE_IN_PAST", {}, "dueDate");
  }
  return dueDate;
};
