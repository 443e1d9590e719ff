const RANGE_ROW_COUNT = 200;
/** Sorts after every id and date. */
const MAX_KEY = "\uffff";

/**
 * Splits an indexed text column into inclusive ranges of about RANGE_ROW_COUNT rows that
 * together cover every possible key. Long work runs one range at a time, so memory stays bounded
 * and other actions get their turn in the queue.
 * @returns {Promise<{ firstId: string, lastId: string }[]>}
 */
const listKeyRanges = async (database, { tableName, column }) => {
  const ranges = [];
  let lastId = "";
  while (lastId !== MAX_KEY) {
    // No key contains a space, so this is the smallest key after `lastId`.
    const firstId = `${lastId} `;
    const boundary = await database.read((reader) =>
      reader.get(
        `SELECT ${column} key FROM ${tableName} WHERE ${column} >= ?
         ORDER BY ${column} LIMIT 1 OFFSET ${RANGE_ROW_COUNT}`,
        [firstId],
      ),
    );
    lastId = boundary?.key ?? MAX_KEY;
    ranges.push({ firstId, lastId });
  }
  return ranges;
};

export const ORDER_KEY = { tableName: "orders", column: "id" };
export const DOCUMENT_KEY = { tableName: "document_revisions", column: "source_id" };
export const ENTRY_KEY = { tableName: "journal_entries", column: "id" };
export const ENTRY_DATE_KEY = { tableName: "journal_entries", column: "business_date" };

/**
 * Pairs each task with each range of its `key`. A task without a key is one step.
 * @returns {Promise<{ task: object, range: object }[]>}
 */
export const listSteps = async (database, tasks) => {
  const steps = [];
  for (const task of tasks) {
    const ranges = task.key ? await listKeyRanges(database, task.key) : [{}];
    steps.push(...ranges.map((range) => ({ task, range })));
  }
  return steps;
};
