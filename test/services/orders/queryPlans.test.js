import { createNodeSqlite } from "../../../scripts/support/nodeAdapters";
import { listOrders } from "../../../src/services/orders/listOrders";
import { createSampleOrder, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { interceptStatements } from "../../support/interceptStatements";

/** A plan step that reads a table which grows with history, or all of one store's orders. */
const HISTORY_SCAN =
  /SCAN (order_|summary|garments|garment_photos|invoice|line|payment|original|record|revision|document_)|orders_by_(store|time)/;

describe("query plans of order search", () => {
  const statements = [];
  let business;

  beforeAll(async () => {
    const sqlite = interceptStatements(createNodeSqlite(), (sql) => statements.push(sql));
    business = await createTestBusiness({ adapters: { sqlite } });
    await createSampleOrder(business);
  });

  const explainCall = async (service, input) => {
    statements.length = 0;
    await service(business.owner, input);
    const plans = await Promise.all(
      statements.map((sql) => selectRows(business, `EXPLAIN QUERY PLAN ${sql}`)),
    );
    return plans
      .flat()
      .map((step) => step.detail)
      .join("\n");
  };

  it.each(["zzz", "KL-MG-1"])(
    "should read only open or matching orders for %s",
    async (searchText) => {
      const plan = await explainCall(listOrders, { searchText, storeId: business.storeId });

      expect(plan.replace(/.*INDEX open_orders/g, "")).not.toMatch(HISTORY_SCAN);
    },
  );
});
