import { addDays } from "../../utils/dates";
import { reviseDocument } from "../ledger/documents";
import { RuleError } from "../RuleError";

/**
 * Finds a count whose difference runs the same way as the movement and that came after it. A count
 * since the previous day also qualifies if the amounts are equal, because a forgotten entry is
 * often made the next morning under today's date.
 */
const findExplainedCount = (reader, movement) =>
  reader.get(
    `SELECT source_id, store_id, business_date, sequence, kind, expected_paise, counted_paise,
            counted_at, note
     FROM current_drawer_counts
     WHERE store_id = $storeId AND business_date >= $previousDate
       AND sign(counted_paise - expected_paise) = sign($amountPaise)
       AND (business_date > $businessDate OR (business_date = $businessDate AND kind = 'close')
            OR counted_paise - expected_paise = $amountPaise)
     ORDER BY counted_paise - expected_paise = $amountPaise DESC, sequence LIMIT 1`,
    { ...movement, previousDate: addDays(movement.businessDate, -1) },
  );

/**
 * Call with every cash entry or void. A count that showed a difference has already moved the
 * drawer; if this entry explains it, the count is corrected so the drawer does not move twice.
 * Throws DRAWER_DIFFERENCE_UNCONFIRMED until the user has answered.
 * @param {{ storeId: string, businessDate: string, amountPaise: number }} movement `amountPaise`
 *   is positive for cash into the drawer.
 * @param {{ explainsDrawerDifference?: boolean }} input The user's answer.
 * @returns {Promise<?string>} The business date of the corrected count, or null if there is none.
 */
export const explainDrawerDifference = async (
  transaction,
  movement,
  { explainsDrawerDifference },
) => {
  if (movement.amountPaise === 0 || explainsDrawerDifference === false) return null;
  const found = await findExplainedCount(transaction, movement);
  if (!found) return null;

  const { sourceId, ...count } = found;
  if (!explainsDrawerDifference) {
    throw new RuleError("DRAWER_DIFFERENCE_UNCONFIRMED", {
      differencePaise: count.countedPaise - count.expectedPaise,
      businessDate: count.businessDate,
    });
  }
  await reviseDocument(transaction, {
    sourceType: "drawer_count",
    sourceId,
    reason: null,
    detail: { ...count, expectedPaise: count.expectedPaise + movement.amountPaise },
  });
  return count.businessDate;
};
