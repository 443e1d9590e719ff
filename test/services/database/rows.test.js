import { updateCustomer } from "../../../src/services/customers/saveCustomer";
import { createSampleOrder, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("insertRows", () => {
  it("should log every row of an action under one transaction id", async () => {
    const business = await createTestBusiness();

    await createSampleOrder(business);

    const rows = await selectRows(
      business,
      `SELECT table_name FROM change_log
       WHERE transaction_id = (SELECT transaction_id FROM change_log ORDER BY seq DESC LIMIT 1)`,
    );
    expect(rows.map((row) => row.tableName)).toEqual([
      "orders",
      "document_revisions",
      "invoices",
      "journal_lines",
      "journal_lines",
      "journal_lines",
      "journal_entries",
      "order_lines",
    ]);
  });
});

describe("updateRow", () => {
  it("should advance updatedAt when the clock is behind the row", async () => {
    const { owner, clock, customer } = await createTestBusiness();
    clock.set("2020-01-01T00:00:00Z");

    const updated = await updateCustomer(owner, { ...customer, customerId: customer.id });

    expect(updated.updatedAt).toBe(customer.updatedAt + 1);
  });
});
