import { createNodeSqlite } from "../../../scripts/support/nodeAdapters";
import { findTag } from "../../../src/services/garments/scanTags";
import { getOrderDetail } from "../../../src/services/orders/getOrderDetail";
import { listOrders } from "../../../src/services/orders/listOrders";
import { listOrderHistory } from "../../../src/services/orders/orderHistory";
import { createSampleOrder, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { interceptStatements } from "../../support/interceptStatements";

/** A plan step that reads a table which grows with history, or all of one store's orders. */
const HISTORY_SCAN =
  /SCAN (order_|summary|garments|garment_photos|invoice|line|payment|original|record|revision|document_)|orders_by_(store|time)/;

describe("query plans of order reads", () => {
  const statements = [];
  let business;
  let order;

  beforeAll(async () => {
    const sqlite = interceptStatements(createNodeSqlite(), (sql) => statements.push(sql));
    business = await createTestBusiness({ adapters: { sqlite } });
    order = await createSampleOrder(business);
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

  it.each([
    { filter: "open" },
    { filter: "unpaid" },
    { filter: "deliveredToday" },
    { searchText: "zzz" },
    { searchText: "KL-MG-1" },
  ])("should read only a partial index or matching orders for %j", async (input) => {
    const plan = await explainCall(listOrders, { ...input, storeId: business.storeId });

    expect(plan.replace(/.*INDEX (open|unsettled)_orders/g, "")).not.toMatch(HISTORY_SCAN);
  });

  it("should read one store's orders from the store's index", async () => {
    expect(await explainCall(listOrders, { storeId: business.storeId })).toMatch(/orders_by_store/);
  });

  it.each([getOrderDetail, listOrderHistory, findTag])(
    "should not scan history in %p",
    async (service) => {
      const input = { orderId: order.orderId, code: order.tagCodes[0] };

      expect(await explainCall(service, input)).not.toMatch(HISTORY_SCAN);
    },
  );
});
