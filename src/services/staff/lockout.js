// Limits guessing. The failure count is stored in `pin_attempts`. The start of the lockout is kept
// in memory on the monotonic clock, so setting the clock has no effect and a restart restarts it.
import { MINUTE_MS } from "../../utils/dates";
import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";

const MAX_ATTEMPT_COUNT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * MINUTE_MS;

/** For each open database, a Map from subject id to the monotonic start time of its lockout. */
const startTimesByDatabase = new WeakMap();

const getStartTimes = (database) => {
  if (!startTimesByDatabase.has(database)) startTimesByDatabase.set(database, new Map());
  return startTimesByDatabase.get(database);
};

const calculateLockoutMs = (failureCount) =>
  failureCount < MAX_ATTEMPT_COUNT
    ? 0
    : Math.min(FIRST_LOCKOUT_MS * 2 ** (failureCount - MAX_ATTEMPT_COUNT), MAX_LOCKOUT_MS);

/** Returns the milliseconds until `subjectId` may try again; 0 when it is not locked out. */
export const getRemainingLockoutMs = async (reader, subjectId) => {
  const attempts = await reader.get("SELECT failure_count FROM pin_attempts WHERE staff_id = ?", [
    subjectId,
  ]);
  const lockoutMs = calculateLockoutMs(attempts?.failureCount ?? 0);
  if (lockoutMs === 0) return 0;

  const startTimes = getStartTimes(reader.database);
  const monotonicMs = reader.clock.monotonicNow();
  if (!startTimes.has(subjectId)) startTimes.set(subjectId, monotonicMs);
  return Math.max(0, Math.ceil(lockoutMs - (monotonicMs - startTimes.get(subjectId))));
};

/** Resets the count of failed attempts of `subjectId`, which ends any lockout. */
export const clearFailures = (transaction, subjectId) =>
  transaction.run("DELETE FROM pin_attempts WHERE staff_id = ?", [subjectId]);

const recordFailure = async (transaction, subjectId) => {
  const { failureCount } = await transaction.get(
    `INSERT INTO pin_attempts VALUES (?, 1)
     ON CONFLICT DO UPDATE SET failure_count = failure_count + 1 RETURNING failure_count`,
    [subjectId],
  );
  getStartTimes(transaction.database).set(subjectId, transaction.clock.monotonicNow());
  return failureCount;
};

const createLockoutError = (remainingMs) =>
  new RuleError("LOCKED_OUT", { remainingMs, count: Math.ceil(remainingMs / 1000) });

/**
 * Counts one attempt, and runs `onMatch` in the same transaction if it is correct. Otherwise throws
 * `errorCode` with `{ count }`, the attempts left, or LOCKED_OUT with `{ remainingMs }`.
 * @param {{ subjectId: string, errorCode: string, field: string,
 *   isMatch: (transaction: object) => Promise<boolean>,
 *   onMatch?: (transaction: object) => Promise<*> }} attempt
 * @returns {Promise<*>} The result of `onMatch`.
 */
export const runLimitedAttempt = async (context, attempt) => {
  const { subjectId, errorCode, field, isMatch, onMatch } = attempt;
  const { failureCount, result } = await runWrite(
    context,
    PERMISSIONS.public,
    async (transaction) => {
      const remainingMs = await getRemainingLockoutMs(transaction, subjectId);
      if (remainingMs > 0) throw createLockoutError(remainingMs);
      // A failure is returned, not thrown, because a throw would roll its count back.
      if (!(await isMatch(transaction)))
        return { failureCount: await recordFailure(transaction, subjectId) };
      await clearFailures(transaction, subjectId);
      return { failureCount: 0, result: await onMatch?.(transaction) };
    },
  );
  if (failureCount === 0) return result;
  if (failureCount >= MAX_ATTEMPT_COUNT) throw createLockoutError(calculateLockoutMs(failureCount));
  throw new RuleError(errorCode, { count: MAX_ATTEMPT_COUNT - failureCount }, field);
};
