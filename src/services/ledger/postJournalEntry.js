import { sumBy } from "../../utils/collections";
import { insertRows, insertUnloggedRows } from "../database/rows";

/**
 * The only local writer of the journal. Throws unless debits equal credits.
 * @param {object} entry A `journal_entries` row.
 * @param {{ accountId: string, debitPaise: number, creditPaise: number }[]} lines
 * @param {{ isLogged?: boolean }} [options] An entry that is not logged is never synced.
 */
export const postJournalEntry = async (transaction, entry, lines, { isLogged = true } = {}) => {
  const debitPaise = sumBy(lines, (line) => line.debitPaise);
  const creditPaise = sumBy(lines, (line) => line.creditPaise);
  if (debitPaise !== creditPaise) {
    throw new Error(
      `Journal entry ${entry.id} has debitPaise ${debitPaise} and creditPaise ${creditPaise}`,
    );
  }

  const insert = isLogged ? insertRows : insertUnloggedRows;
  const lineRows = lines.map((line, lineIndex) => ({ entryId: entry.id, lineIndex, ...line }));
  await insert(transaction, "journal_lines", lineRows);
  await insert(transaction, "journal_entries", [entry]);
};
