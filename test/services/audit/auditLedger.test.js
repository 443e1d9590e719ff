import { auditLedger } from "../../../src/services/audit/auditLedger";
import { DERIVED_TABLES, rebuildDerivedTables } from "../../../src/services/audit/derivedTables";
import { createSampleOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { createFaultInjector } from "../../support/faultInjection";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
  await createSampleOrder(business);
  await createSampleOrder(business, { advance: { amountPaise: 5000, method: "cash" } });
});

/** Changes rows as a damaged or edited file would, past the triggers and foreign keys. */
const corruptDatabase = (sql) =>
  business.database.read(async (executor) => {
    const triggers = await executor.all("SELECT name FROM sqlite_schema WHERE type = 'trigger'");
    for (const { name } of triggers) await executor.run(`DROP TRIGGER ${name}`);
    await executor.run("PRAGMA foreign_keys = OFF");
    await executor.run(sql);
  });

const DERIVED_TABLE_FAULTS = [
  "UPDATE garments SET stage = 'packed'",
  "DELETE FROM order_summaries",
  "UPDATE daily_account_totals SET business_date = '2030-01-01'",
  "UPDATE account_totals SET debit_paise = debit_paise + 1",
];

describe("auditLedger", () => {
  it("should pass sound books", async () => {
    expect(await auditLedger(business.owner)).toEqual([]);
  });

  it.each([
    ["entriesBalance", "UPDATE journal_lines SET debit_paise = 1 WHERE account_id = '1000'"],
    ["documentsPosted", "UPDATE payments SET method = 'upi'"],
    ["receivables", "UPDATE order_summaries SET balance_paise = 1"],
    ["salesByDate", "UPDATE journal_entries SET business_date = '2027-01-06'"],
    ["storage", "DELETE FROM customers"],
    ["invoiceNumbers", "UPDATE invoices SET invoice_sequence = 1"],
    ...DERIVED_TABLE_FAULTS.map((sql) => ["derivedTables", sql]),
  ])("should fail %s after %s", async (name, sql) => {
    await corruptDatabase(sql);

    expect((await auditLedger(business.owner)).map((check) => check.name)).toContain(name);
  });

  it("should let an order be saved while it runs", async () => {
    const finished = [];

    await Promise.all([
      auditLedger(business.owner).then((failedChecks) => finished.push(failedChecks)),
      createSampleOrder(business).then((order) => finished.push(order.invoiceNo)),
    ]);

    expect(finished).toEqual(["KL-MG-3", []]);
  });
});

describe("rebuildDerivedTables", () => {
  it("should leave no table half rebuilt when a statement fails", async () => {
    const { sqlite, listNonAtomicStatements } = createFaultInjector();
    business = await createTestBusiness({ adapters: { sqlite } });
    await createSampleOrder(business);
    await corruptDatabase(`DELETE FROM ${DERIVED_TABLES.at(-1).name}`);

    const action = () => rebuildDerivedTables(business.owner);

    expect(await listNonAtomicStatements(business.database, action)).toEqual([]);
  });

  it.each(DERIVED_TABLE_FAULTS)("should repair %s", async (sql) => {
    await corruptDatabase(sql);

    await rebuildDerivedTables(business.owner);

    expect(await auditLedger(business.owner)).toEqual([]);
  });
});
