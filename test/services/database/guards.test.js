import { APPEND_ONLY_TABLES } from "../../../src/services/database/tables";
import { createSampleOrder, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const INSERT_LINE = "INSERT INTO journal_lines VALUES ('entry-1', 0, '1000', 100, 0)";
const INSERT_ENTRY = `INSERT INTO journal_entries
  SELECT 'entry-1', store_id, business_date, source_type, source_id, revision_id, 1, NULL, NULL, '', 0
  FROM journal_entries`;

describe("schema guards", () => {
  let business;

  beforeEach(async () => {
    business = await createTestBusiness();
    await createSampleOrder(business);
  });

  const runStatements = (...statements) =>
    business.database.write(async (executor) => {
      for (const sql of statements) await executor.run(sql);
    });

  it("should reject an unbalanced entry", async () => {
    await expect(runStatements(INSERT_LINE, INSERT_ENTRY)).rejects.toThrow("does not balance");
  });

  it("should reject an entry without lines", async () => {
    await expect(runStatements(INSERT_ENTRY)).rejects.toThrow("does not balance");
  });

  it("should reject a line without an entry", async () => {
    await expect(runStatements(INSERT_LINE)).rejects.toThrow("FOREIGN KEY");
  });

  it("should reject a line added to a posted entry", async () => {
    await expect(
      runStatements("INSERT INTO journal_lines SELECT id, 9, '1000', 100, 0 FROM journal_entries"),
    ).rejects.toThrow("already posted");
  });

  it.each(["UPDATE journal_lines SET account_id = '1000'", "DELETE FROM order_lines"])(
    "should reject %s",
    async (sql) => {
      await expect(runStatements(sql)).rejects.toThrow("is append-only");
    },
  );

  it("should guard every append-only table against update and delete", async () => {
    const rows = await selectRows(
      business,
      `SELECT tbl_name name FROM sqlite_schema WHERE sql LIKE '%is append-only%'
       GROUP BY tbl_name HAVING count(*) = 2`,
    );

    expect(rows.map((row) => row.name)).toEqual([...APPEND_ONLY_TABLES].sort());
  });
});
