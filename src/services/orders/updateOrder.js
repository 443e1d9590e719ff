import { normalizeLine } from "../../utils/text";
import { updateRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { validateLength, validateNote } from "../validation";
import { validateDueDate } from "./dueDates";
import { getEditableOrder, getOrderSummary, refreshOrderSummary } from "./orderSummaries";

export const MAX_RACK_LENGTH = 12;

const saveOrderChanges = async (transaction, { orderId }, changes) => {
  await updateRow(transaction, "orders", orderId, changes);
  return refreshOrderSummary(transaction, orderId);
};

/** @param {{ orderId: string, dueDate: string }} input `dueDate` is today or later. */
export const setOrderDueDate = (context, { orderId, dueDate }) =>
  runWrite(context, PERMISSIONS.serveCustomers, async (transaction) =>
    saveOrderChanges(transaction, await getEditableOrder(transaction, orderId), {
      dueDate: validateDueDate(dueDate, transaction.today),
    }),
  );

/** @param {{ orderId: string, note: string }} input */
export const setOrderNote = (context, { orderId, note }) =>
  runWrite(context, PERMISSIONS.serveCustomers, async (transaction) =>
    saveOrderChanges(transaction, await getEditableOrder(transaction, orderId), {
      note: validateNote(note),
    }),
  );

/** @param {{ orderId: string, rack: string }} input `rack` is stored in upper case; "" clears it. */
export const setOrderRack = (context, { orderId, rack }) =>
  runWrite(context, PERMISSIONS.trackGarments, async (transaction) =>
    saveOrderChanges(transaction, await getOrderSummary(transaction, orderId), {
      rack: validateLength(normalizeLine(rack).toUpperCase(), MAX_RACK_LENGTH, "rack"),
    }),
  );
