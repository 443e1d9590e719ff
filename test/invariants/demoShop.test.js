import { generateDemoShop } from "../../dev/demoShop/generateDemoShop";
import { auditLedger } from "../../src/services/audit/auditLedger";
import { selectRows } from "../support/builders";
import { createEmptyContext } from "../support/createTestBusiness";

describe("the demo shop", () => {
  let context;

  beforeAll(async () => {
    context = await createEmptyContext();
    await generateDemoShop(context);
  });

  it("should pass the audit", async () => {
    expect(await auditLedger(context)).toEqual([]);
  });

  it("should have an order in every stage", async () => {
    const sql = "SELECT DISTINCT stage FROM order_summaries WHERE status <> 'cancelled'";

    expect(await selectRows(context, sql)).toHaveLength(5);
  });

  it("should make a profit in each of six whole months", async () => {
    const profitableMonths = await selectRows(
      context,
      `SELECT substr(business_date, 1, 7) month
       FROM daily_account_totals JOIN accounts ON id = account_id
       WHERE type IN ('income', 'expense') AND month < '2027-01'
       GROUP BY month HAVING sum(credit_paise - debit_paise) > 0`,
    );

    expect(profitableMonths).toHaveLength(6);
  });

  it.each([
    ["a sale today", "invoices WHERE business_date = '2027-01-07'"],
    [
      "an overdue order",
      "order_summaries WHERE status = 'open' AND stage <> 'packed' AND due_date < '2027-01-07'",
    ],
    [
      "a correction",
      "document_revisions WHERE source_type = 'invoice' AND reason IS NOT NULL AND NOT is_void",
    ],
    ["a voided payment", "document_revisions WHERE source_type = 'payment' AND is_void"],
    ["a refund", "payments WHERE kind = 'refund'"],
    ["a write-off", "payments WHERE kind = 'write_off'"],
    ["a step back", "stage_events WHERE reason IS NOT NULL"],
    [
      "a part delivery",
      "stage_events WHERE stage = 'delivered' GROUP BY order_id HAVING count(*) > 1",
    ],
    ["an expense", "expenses"],
    ["a bank deposit", "transfers WHERE kind = 'cash_to_bank'"],
    ["a drawer count", "drawer_counts"],
  ])("should include %s", async (description, source) => {
    expect(await selectRows(context, `SELECT 1 FROM ${source} LIMIT 1`)).toHaveLength(1);
  });
});
