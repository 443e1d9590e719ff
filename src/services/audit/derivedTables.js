import { requirePermission } from "../database/runService";
import { SELECT_GARMENTS, SELECT_ORDER_SUMMARIES } from "../orders/summaryQueries";
import { PERMISSIONS } from "../permissions";
import { ENTRY_DATE_KEY, listSteps, ORDER_KEY } from "./keyRanges";

/**
 * Each derived table with the query that defines it, in dependency order. `condition` selects the
 * stored rows that `select` computes for one range of `key`.
 */
export const DERIVED_TABLES = [
  {
    name: "garments",
    key: ORDER_KEY,
    condition: "order_id BETWEEN $firstId AND $lastId",
    select: SELECT_GARMENTS,
  },
  {
    name: "order_summaries",
    key: ORDER_KEY,
    condition: "order_id BETWEEN $firstId AND $lastId",
    select: SELECT_ORDER_SUMMARIES,
  },
  {
    name: "daily_account_totals",
    key: ENTRY_DATE_KEY,
    condition: "business_date BETWEEN $firstId AND $lastId",
    select: `
      SELECT business_date, store_id, account_id, source_type, sum(debit_paise), sum(credit_paise)
      FROM journal_entries entry JOIN journal_lines ON entry_id = entry.id
      WHERE business_date BETWEEN $firstId AND $lastId GROUP BY 1, 2, 3, 4`,
  },
  {
    name: "account_totals",
    condition: "TRUE",
    select: `
      SELECT account_id, store_id, sum(debit_paise), sum(credit_paise)
      FROM daily_account_totals GROUP BY 1, 2`,
  },
  {
    name: "daily_sales",
    key: ENTRY_DATE_KEY,
    condition: "business_date BETWEEN $firstId AND $lastId",
    select: `
      SELECT entry.business_date, entry.store_id, service_id, sac, tax_rate_basis_points,
             coalesce(place_of_supply, ''), is_composition, buyer_gstin IS NOT NULL,
             sum(sign * (amount_paise - line.discount_paise)),
             sum(sign * cgst_paise), sum(sign * sgst_paise), sum(sign * igst_paise)
      FROM journal_entries entry
      CROSS JOIN invoices USING (revision_id) CROSS JOIN order_lines line USING (revision_id)
      WHERE entry.business_date BETWEEN $firstId AND $lastId AND source_type = 'invoice'
      GROUP BY 1, 2, 3, 4, 5, 6, 7, 8`,
  },
];

/** Counts the rows of a range that are stored but not expected, or expected but not stored. */
export const countDerivedDifferences = async (reader, { name, condition, select }, range) => {
  const { count } = await reader.get(
    `WITH expected AS MATERIALIZED (${select}),
          stored AS (SELECT * FROM ${name} WHERE ${condition})
     SELECT (SELECT count(*) FROM (SELECT * FROM expected EXCEPT SELECT * FROM stored))
          + (SELECT count(*) FROM (SELECT * FROM stored EXCEPT SELECT * FROM expected)) count`,
    range,
  );
  return count;
};

/**
 * Recomputes every derived table from the records, one range a transaction.
 * @param {(fraction: number) => void} [onProgress]
 */
export const recomputeDerivedTables = async (database, onProgress) => {
  const steps = await listSteps(database, DERIVED_TABLES);
  for (const [index, { task, range }] of steps.entries()) {
    await database.write(async (transaction) => {
      await transaction.run(`DELETE FROM ${task.name} WHERE ${task.condition}`, range);
      await transaction.run(`INSERT INTO ${task.name} ${task.select}`, range);
      if (index === steps.length - 1) transaction.markChanged();
    });
    onProgress?.((index + 1) / steps.length);
  }
};

/**
 * Runs `recomputeDerivedTables` for an owner.
 * @param {{ onProgress?: (fraction: number) => void }} [input]
 */
export const rebuildDerivedTables = async (context, { onProgress } = {}) => {
  await requirePermission(context, PERMISSIONS.manageBusiness);
  await recomputeDerivedTables(context.database, onProgress);
};
