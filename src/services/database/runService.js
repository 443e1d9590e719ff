import { getBusinessDate } from "../../utils/dates";
import { authorizeAction } from "../permissions";
import { createId } from "./ids";

const createReader = async (context, executor, permission) => {
  const { staff, approverId } = await authorizeAction(executor, context, permission);
  const now = context.clock.now();
  return { ...context, ...executor, staff, approverId, now, today: getBusinessDate(now) };
};

/**
 * Checks `permission`, then runs `work(reader)` in the database queue. The reader is the context
 * plus `all`, `get`, `staff`, `now` (epoch ms) and `today` (business date).
 * @param {object} permission A value of `PERMISSIONS`.
 * @returns {Promise<*>} The result of `work`.
 */
export const runRead = (context, permission, work) =>
  context.database.read(async (executor) =>
    work(await createReader(context, executor, permission)),
  );

/** As `runRead`, in one transaction. `work` receives a reader that the row writers accept. */
export const runWrite = (context, permission, work) =>
  context.database.write(async (executor) => {
    const reader = await createReader(context, executor, permission);
    return work({ ...reader, transactionId: createId(context) });
  });

/** Checks `permission` for a service that does its work outside `runRead` and `runWrite`. */
export const requirePermission = (context, permission) => runRead(context, permission, () => {});
