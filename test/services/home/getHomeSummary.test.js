import { createNodeSqlite } from "../../../scripts/support/nodeAdapters";
import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { getHomeSummary } from "../../../src/services/home/getHomeSummary";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { updateStaff } from "../../../src/services/staff/staff";
import { DAY_MS } from "../../../src/utils/dates";
import {
  addSecondStore,
  createSampleOrder,
  packOrder,
  payOrder,
  selectRows,
} from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { interceptStatements } from "../../support/interceptStatements";

const deliverSampleOrder = async (business) => {
  const order = await createSampleOrder(business);
  await packOrder(business, order);
  await payOrder(business, order, 21240);
  await deliverGarments(business.owner, { orderId: order.orderId });
};

describe("getHomeSummary", () => {
  let business;
  beforeEach(async () => {
    business = await createTestBusiness({ startingCashPaise: 50000 });
  });

  it("should report today's invoices with tax, and the cash in the drawer", async () => {
    await payOrder(business, await createSampleOrder(business), 10000);

    const { amounts } = await getHomeSummary(business.counter);

    expect(amounts).toEqual({ salesPaise: 21240, cashPaise: 60000 });
  });

  it("should subtract today's credit note for yesterday's invoice", async () => {
    const { orderId } = await createSampleOrder(business);
    business.clock.advance(DAY_MS);
    await cancelOrder(business.owner, { orderId, reason: "Taken back" });

    expect((await getHomeSummary(business.owner)).amounts.salesPaise).toBe(-21240);
  });

  it("should start the day at midnight in India", async () => {
    business.clock.set("2027-03-31T18:15:00Z");
    await createSampleOrder(business);
    business.clock.set("2027-03-31T18:45:00Z");
    await createSampleOrder(business);

    expect((await getHomeSummary(business.owner)).amounts.salesPaise).toBe(21240);
  });

  it("should count open orders by stage, and only today's deliveries", async () => {
    await deliverSampleOrder(business);
    await createSampleOrder(business);
    business.clock.advance(DAY_MS);
    await createSampleOrder(business);
    await packOrder(business, await createSampleOrder(business));
    await deliverSampleOrder(business);

    const { stageCounts } = await getHomeSummary(business.owner);

    expect(stageCounts).toEqual({ received: 2, washed: 0, pressed: 0, packed: 1, delivered: 1 });
  });

  it("should count an unpacked order as overdue from the day after its due date", async () => {
    await createSampleOrder(business, { dueDate: "2027-01-07" });
    await createSampleOrder(business, { dueDate: "2027-01-08" });
    await packOrder(business, await createSampleOrder(business, { dueDate: "2027-01-07" }));
    business.clock.advance(DAY_MS);

    expect((await getHomeSummary(business.owner)).overdueCount).toBe(1);
  });

  it("should leave out other stores", async () => {
    await createSampleOrder(business);
    await deliverSampleOrder(business);

    expect(await getHomeSummary(await addSecondStore(business))).toMatchObject({
      amounts: { salesPaise: 0, cashPaise: 0 },
      stageCounts: { received: 0, delivered: 0 },
    });
  });

  it("should give workshop staff no amounts", async () => {
    expect((await getHomeSummary(business.workshop)).amounts).toBeNull();
  });

  it("should refuse counter staff of another store", async () => {
    const { storeId } = await addSecondStore(business);
    await updateStaff(business.owner, { staffId: business.counter.staffId, storeId });

    await expect(getHomeSummary(business.counter)).rejects.toMatchObject({
      code: "STORE_NOT_ALLOWED",
    });
  });

  it("should read orders only through the indexes of open and delivered orders", async () => {
    const statements = [];
    const sqlite = interceptStatements(createNodeSqlite(), (sql) => statements.push(sql));
    const { owner } = await createTestBusiness({ adapters: { sqlite } });
    await getHomeSummary(owner);

    const sql = statements.findLast((statement) => statement.includes("order_summaries"));
    const plan = await selectRows(owner, `EXPLAIN QUERY PLAN ${sql}`);

    expect(
      plan.map((step) => step.detail).filter((detail) => detail.includes("order_summaries")),
    ).toEqual([
      expect.stringContaining("INDEX open_orders"),
      expect.stringContaining("INDEX delivered_orders (stage_at>?)"),
    ]);
  });
});
