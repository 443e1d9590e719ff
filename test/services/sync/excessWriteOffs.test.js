import { cancelOrder, correctInvoice } from "../../../src/services/orders/amendOrder";
import { listOrderHistory } from "../../../src/services/orders/orderHistory";
import { voidPayment, writeOffBalance } from "../../../src/services/payments/amendPayments";
import { runSync } from "../../../src/services/sync/runSync";
import { MINUTE_MS } from "../../../src/utils/dates";
import {
  buildLine,
  buildOrderInput,
  createSampleOrder,
  payOrder,
  readBalance,
  readSummary,
  selectRows,
} from "../../support/builders";
import { createSyncedPhones, exchangeChanges, listDriveFiles } from "../../support/syncedPhones";
import { syncAndVerify } from "./syncAndVerify";

const reason = "Customer moved away";

describe("a write-off of ₹212.40 on one of two offline phones", () => {
  let first;
  let second;
  let order;
  let orderId;

  beforeEach(async () => {
    [first, second] = await createSyncedPhones();
    order = await createSampleOrder(first);
    orderId = order.orderId;
    await exchangeChanges(first, second);
  });

  const writeOffOrder = ({ owner }) => writeOffBalance(owner, { orderId, reason });

  const correctSubtotal = (phone, unitPricePaise) => {
    const lines = [buildLine(phone, { unitPricePaise })];
    return correctInvoice(phone.owner, { ...buildOrderInput(phone, { lines }), orderId, reason });
  };

  const readAmounts = async (phone) => ({
    balancePaise: (await readSummary(phone, orderId)).balancePaise,
    badDebtsPaise: await readBalance(phone, "badDebts"),
  });

  it.each([
    ["cancels the order", () => cancelOrder(second.owner, { orderId, reason }), 0],
    ["takes the full payment", () => payOrder(second, order, 21240), 0],
    ["takes a part payment", () => payOrder(second, order, 10000), 11240],
    ["lowers the total", () => correctSubtotal(second, 10000), 11800],
  ])("should be voided when the other %s", async (_, changeOrder, balancePaise) => {
    await writeOffOrder(first);
    await changeOrder();
    await syncAndVerify(first, second);

    expect(await readAmounts(first)).toEqual({ balancePaise, badDebtsPaise: 0 });
  });

  it("should show in the order's history that sync voided it", async () => {
    await payOrder(second, order, 21240);
    await writeOffOrder(first);
    await syncAndVerify(first, second);

    const [newestEntry] = await listOrderHistory(first.owner, { orderId });
    expect(newestEntry).toMatchObject({ kind: "write_off_voided_by_sync", amountPaise: 21240 });
  });

  it("should stay when the other raises the total", async () => {
    await writeOffOrder(first);
    await correctSubtotal(second, 30000);
    await syncAndVerify(first, second);

    expect(await readAmounts(first)).toEqual({ balancePaise: 14160, badDebtsPaise: 21240 });
  });

  it("should be posted once when both write the balance off", async () => {
    await writeOffOrder(first);
    await writeOffOrder(second);
    await syncAndVerify(first, second);

    expect(await readAmounts(first)).toEqual({ balancePaise: 0, badDebtsPaise: 21240 });
  });

  it("should be the one voided when the other takes a part and writes off the rest", async () => {
    await writeOffOrder(first);
    second.clock.advance(MINUTE_MS);
    await payOrder(second, order, 10000);
    await writeOffOrder(second);
    await syncAndVerify(first, second);

    expect(await readAmounts(first)).toEqual({ balancePaise: 0, badDebtsPaise: 11240 });
  });

  it("should get one void revision when each phone voids it before receiving the other's", async () => {
    await payOrder(second, order, 21240);
    await writeOffOrder(first);
    await Promise.all([runSync(first.owner), runSync(second.owner)]);
    await Promise.all([runSync(first.owner), runSync(second.owner)]);
    await syncAndVerify(first, second);

    const voids = await selectRows(first, "SELECT id FROM document_revisions WHERE is_void");
    expect(voids).toHaveLength(1);
  });

  it("should stay when the void of an earlier payment is merged after it", async () => {
    await payOrder(first, order, 21240);
    await runSync(first.owner);
    const [{ paymentId }] = await selectRows(
      first,
      "SELECT source_id payment_id FROM current_payments",
    );
    await voidPayment(first.owner, { paymentId, reason });
    await runSync(first.owner);
    const voidBatch = listDriveFiles(first, "batch").at(-1);
    await first.drive.delete(voidBatch.id);
    await writeOffOrder(first);
    await runSync(first.owner);
    await first.drive.upload(voidBatch.name, voidBatch.bytes);
    await syncAndVerify(second, first);

    expect(await readAmounts(second)).toEqual({ balancePaise: 0, badDebtsPaise: 21240 });
  });
});
