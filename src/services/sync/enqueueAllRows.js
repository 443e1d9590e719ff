import { DOCUMENT_KEY, listSteps, ORDER_KEY } from "../audit/keyRanges";
import { EDITABLE_TABLES } from "../database/tables";
import { DETAIL_TABLES } from "../ledger/documents";
import { throwIfCancelled } from "./driveRequests";

const IN_RANGE = "BETWEEN $firstId AND $lastId";

// A source selects the rows of one table, aliased `record`, in a range of keys. Rows with the same
// `group` become one transaction.

const selectByColumn = (tableName, column, group = `record.${column}`) => ({
  tableName,
  group,
  from: `${tableName} record WHERE record.${column} ${IN_RANGE}`,
});

const selectDocuments = (condition) => {
  const selectChildren = (parentTableName, tableName, column) => ({
    tableName,
    group: "parent.source_id",
    from: `${parentTableName} parent CROSS JOIN ${tableName} record ON record.${column} = parent.id
      WHERE parent.source_id ${IN_RANGE} AND parent.source_type ${condition}`,
  });
  return [
    selectChildren("document_revisions", "document_revisions", "id"),
    ...[...new Set(Object.values(DETAIL_TABLES)), "order_lines"].map((tableName) =>
      selectChildren("document_revisions", tableName, "revision_id"),
    ),
    selectChildren("journal_entries", "journal_entries", "id"),
    selectChildren("journal_entries", "journal_lines", "entry_id"),
  ];
};

const createTableTask = (tableName, column, group) => ({
  key: { tableName, column },
  sources: [selectByColumn(tableName, column, group)],
});

const ORDER_SOURCE_TYPES = "('invoice', 'opening_balance')";
const TABLES_WITH_OWN_TASK = ["business", "stores", "staff", "orders", "garment_photos"];

/** In dependency order. */
const TASKS = [
  // Each of these is one transaction, so that no receiver sees a hand-over of ownership half done.
  ...["business", "stores", "staff"].map((tableName) => createTableTask(tableName, "id", "''")),
  ...EDITABLE_TABLES.filter((tableName) => !TABLES_WITH_OWN_TASK.includes(tableName)).map(
    (tableName) => createTableTask(tableName, "id"),
  ),
  {
    key: ORDER_KEY,
    sources: [selectByColumn("orders", "id"), ...selectDocuments(`IN ${ORDER_SOURCE_TYPES}`)],
  },
  { key: DOCUMENT_KEY, sources: selectDocuments(`NOT IN ${ORDER_SOURCE_TYPES}`) },
  createTableTask("stage_events", "order_id"),
  createTableTask("garment_photos", "id"),
];

/** Returns SQL for a column's value as `logRows` writes it. */
const selectValue = ({ name, kind }) => {
  if (kind === "boolean") return `json(iif(record.${name}, 'true', 'false'))`;
  return kind === "list" ? `json(record.${name})` : `record.${name}`;
};

const buildTaskQuery = (schema, { key, sources }) => {
  const selects = sources.map(({ tableName, group, from }) => {
    const properties = schema
      .get(tableName)
      .map((column) => `'${column.propertyName}', ${selectValue(column)}`);
    return `SELECT '${key.tableName}/' || ${group}, '${tableName}',
              json_object(${properties.join(", ")}), $now FROM ${from}`;
  });
  return `${selects.join(" UNION ALL ")} ORDER BY 1`;
};

/** A rejected transaction is left out: sending it again would undo a repair on another device. */
const SELECT_PENDING_ROWS = `
  SELECT 'pending/' || pending.id, rows.key, record.value, $now
  FROM pending_transactions pending, json_each(pending.payload) rows, json_each(rows.value) record
  WHERE NOT pending.is_rejected ORDER BY pending.id`;

/**
 * Replaces the change log with every synced row and every pending transaction, one range of keys
 * in each database transaction. Call it only while `marker_file_id` is null, so that an
 * interrupted run starts again.
 */
export const enqueueAllRows = async (session) => {
  const { database, schema, clock } = session;
  const appendToLog = (query, range) =>
    database.write((transaction) =>
      transaction.run(
        `INSERT INTO change_log (transaction_id, table_name, payload, created_at) ${query}`,
        { ...range, now: clock.now() },
      ),
    );

  await database.write((transaction) => transaction.run("DELETE FROM change_log"));
  const steps = await listSteps(database, TASKS);
  for (const [index, { task, range }] of steps.entries()) {
    throwIfCancelled(session);
    session.reportProgress("preparing", index / steps.length);
    await appendToLog(buildTaskQuery(schema, task), range);
  }
  await appendToLog(SELECT_PENDING_ROWS);
};
