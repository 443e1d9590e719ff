import { correctInvoice } from "../../../src/services/orders/amendOrder";
import { runSync } from "../../../src/services/sync/runSync";
import { buildOrderInput, createSampleOrder, payOrder, readSummary } from "../../support/builders";
import { createSyncedPhones, exchangeChanges } from "../../support/syncedPhones";
import { syncAndVerify } from "./syncAndVerify";

describe("₹212 cash for ₹212.40 on one phone, and a correction to ₹212.20 on another", () => {
  const SETTLED = { totalPaise: 21220, paidPaise: 21200, roundOffPaise: 20, balancePaise: 0 };
  let first;
  let second;
  let orderId;

  beforeEach(async () => {
    [first, second] = await createSyncedPhones();
    ({ orderId } = await createSampleOrder(first));
    await exchangeChanges(first, second);
    await payOrder(first, { orderId }, 21240, { isRounded: true });
    const correction = { orderId, discountPaise: 2017, reason: "Wrong discount" };
    await correctInvoice(second.owner, buildOrderInput(second, correction));
  });

  it("should leave nothing owed either way", async () => {
    await syncAndVerify(first, second);

    expect(await readSummary(first, orderId)).toMatchObject(SETTLED);
  });

  it("should undo the rounding once when both phones notice it", async () => {
    const syncBothAtOnce = () => Promise.all([runSync(first.owner), runSync(second.owner)]);
    await syncBothAtOnce();
    await syncBothAtOnce();

    await syncAndVerify(first, second);

    expect(await readSummary(first, orderId)).toMatchObject(SETTLED);
  });
});
