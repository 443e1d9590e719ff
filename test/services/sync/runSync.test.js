import { createNodeSqlite } from "../../../scripts/support/nodeAdapters";
import { auditLedger } from "../../../src/services/audit/auditLedger";
import { createCustomer } from "../../../src/services/customers/saveCustomer";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { setOrderRack } from "../../../src/services/orders/updateOrder";
import { runSync } from "../../../src/services/sync/runSync";
import { getSyncStatus } from "../../../src/services/sync/syncStatus";
import { DAY_MS, MINUTE_MS } from "../../../src/utils/dates";
import {
  createSampleOrder,
  payOrder,
  readBalance,
  readSummary,
  selectRows,
} from "../../support/builders";
import { interceptStatements } from "../../support/interceptStatements";
import {
  advanceTime,
  createSyncedPhones,
  joinPhone,
  listDriveFiles,
  readSyncedRows,
  syncInOrder,
} from "../../support/syncedPhones";

let first;
let second;

beforeEach(async () => {
  [first, second] = await createSyncedPhones();
});

const addCustomer = ({ owner }) =>
  createCustomer(owner, { name: "राम 'Ram'", phone: "9000000001" });
const listCustomerNames = async (phone) =>
  (await selectRows(phone, "SELECT name FROM customers ORDER BY name")).map(({ name }) => name);

describe("runSync", () => {
  it("should show a customer created on one phone on the other", async () => {
    await addCustomer(first);
    await syncInOrder(first, second);

    expect(await listCustomerNames(second)).toEqual(["Anita Rao", "राम 'Ram'"]);
  });

  it("should reach a phone whose clock is an hour fast", async () => {
    second.clock.advance(60 * MINUTE_MS);
    await runSync(second.owner);
    await addCustomer(first);
    await syncInOrder(first, second);

    expect(await listCustomerNames(second)).toEqual(["Anita Rao", "राम 'Ram'"]);
  });

  it("should make two requests when nothing is new", async () => {
    await createSampleOrder(first);
    await syncInOrder(first, second);
    second.drive.requests.length = 0;
    await runSync(second.owner);

    expect(second.drive.requests).toEqual(["download", "list"]);
  });

  it("should not list files from over an hour before the last sync", async () => {
    advanceTime([first], 61 * MINUTE_MS);
    await runSync(first.owner);
    const list = jest.spyOn(first.drive, "list");
    await runSync(first.owner);

    expect(await list.mock.results[0].value).toMatchObject({ files: [] });
  });

  it("should notify subscribers only when a row changes", async () => {
    const listener = jest.fn();
    second.database.subscribe(listener);
    await addCustomer(first);
    await syncInOrder(second, first, second, second);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("should commit both whole when an order is saved while a sync is writing", async () => {
    await createSampleOrder(first);
    await runSync(first.owner);
    const merged = new Promise(second.database.subscribe);
    await Promise.all([runSync(second.owner), merged.then(() => createSampleOrder(second))]);

    expect(await readBalance(second, "receivables")).toBe(42480);
    expect(await auditLedger(second)).toEqual([]);
  });

  it("should let an order be saved while a request is pending, and send it next time", async () => {
    const { upload } = first.drive;
    jest.spyOn(first.drive, "upload").mockImplementationOnce(async (...parameters) => {
      await createSampleOrder(first);
      return upload(...parameters);
    });
    await addCustomer(first);
    await syncInOrder(first, first, second);

    expect(await readBalance(second, "receivables")).toBe(21240);
  });
});

describe("runSync with a lagging listing", () => {
  /** Uploads the first phone's changes as a batch that is not listed for `lagMs`. */
  const pushWithLag = async (lagMs = 5 * MINUTE_MS) => {
    first.backend.setListingLagMs(lagMs);
    await runSync(first.owner);
    first.backend.setListingLagMs(0);
  };

  it("should find a batch that is listed hours late at the daily full listing", async () => {
    await addCustomer(first);
    await pushWithLag(180 * MINUTE_MS);
    advanceTime([second], 120 * MINUTE_MS);
    await runSync(second.owner);
    advanceTime([second], DAY_MS);
    await syncInOrder(second, second);

    expect(await listCustomerNames(second)).toEqual(["Anita Rao", "राम 'Ram'"]);
  });

  it("should hold a payment that a third device receives before its order", async () => {
    const third = await joinPhone(first);
    const order = await createSampleOrder(first);
    await syncInOrder(first, second);
    await payOrder(second, order, 10000);
    await runSync(second.owner);
    const { files, serverTime } = await third.drive.list();
    jest.spyOn(third.drive, "list").mockResolvedValueOnce({ files: files.slice(-1), serverTime });

    await runSync(third.owner);
    expect(await selectRows(third, "SELECT id FROM pending_transactions")).toHaveLength(1);
    expect(await readBalance(third, "cash")).toBe(0);

    await runSync(third.owner);
    expect(await readSummary(third, order.orderId)).toMatchObject({ balancePaise: 11240 });
  });

  it("should keep the books whole when an edit and a payment arrive before their order", async () => {
    const order = await createSampleOrder(first);
    await pushWithLag();
    await setOrderRack(first.owner, { orderId: order.orderId, rack: "B2" });
    await payOrder(first, order, 10000);
    await syncInOrder(first, second);

    expect(await auditLedger(second)).toEqual([]);
    expect(await getSyncStatus(second.owner)).toMatchObject({ hasCorruptData: false });
  });

  it("should hold the cancellation of a free order, which has no entry, until the order arrives", async () => {
    const { orderId } = await createSampleOrder(first, { discountPaise: 20000 });
    await pushWithLag();
    await cancelOrder(first.owner, { orderId, reason: "Entered by mistake" });

    await syncInOrder(first, second);
    expect(await selectRows(second, "SELECT id FROM document_revisions")).toEqual([]);

    advanceTime([second], 5 * MINUTE_MS);
    await runSync(second.owner);
    expect(await readSummary(second, orderId)).toMatchObject({ status: "cancelled" });
  });
});

describe("runSync with failures", () => {
  it("should keep changes waiting and the last sync time after a failed upload", async () => {
    const { lastSyncedAt } = await getSyncStatus(first.owner);
    advanceTime([first], MINUTE_MS);
    await addCustomer(first);
    first.drive.injectFault({ method: "upload" });

    await expect(runSync(first.owner)).rejects.toMatchObject({ code: "DRIVE_TIMEOUT" });
    expect(await getSyncStatus(first.owner)).toMatchObject({ lastSyncedAt, unsentChangeCount: 1 });
  });

  it("should apply a payment once when its upload is repeated after a lost response", async () => {
    await payOrder(first, await createSampleOrder(first), 10000);
    const batchCount = listDriveFiles(first, "batch").length;
    first.drive.injectFault({ method: "upload", isResponseLost: true });
    await expect(runSync(first.owner)).rejects.toMatchObject({ code: "DRIVE_TIMEOUT" });
    await syncInOrder(first, second);

    expect(listDriveFiles(first, "batch")).toHaveLength(batchCount + 2);
    expect(await readBalance(second, "cash")).toBe(10000);
  });

  it.each([
    ["with a marker", false],
    ["without a marker", true],
  ])("should go on pulling from a full Drive %s", async (_, isMarkerDeleted) => {
    await addCustomer(first);
    await runSync(first.owner);
    await createSampleOrder(second);
    if (isMarkerDeleted) await second.drive.delete(listDriveFiles(second, "marker")[1].id);
    first.backend.setQuotaBytes(0);

    await expect(runSync(second.owner)).rejects.toMatchObject({ code: "DRIVE_STORAGE_FULL" });
    expect(await listCustomerNames(second)).toEqual(["Anita Rao", "राम 'Ram'"]);
  });

  it("should lose nothing when the disk fills up at each statement in turn", async () => {
    let remainingCount = Infinity;
    const sqlite = interceptStatements(createNodeSqlite(), () => {
      remainingCount -= 1;
      if (remainingCount === 0) throw new Error("database or disk is full");
    });
    const third = await joinPhone(first, { sqlite });
    const order = await createSampleOrder(first);
    await syncInOrder(first, third);

    let hasFailed = true;
    for (let statementNumber = 1; hasFailed; statementNumber += 1) {
      await payOrder(first, order, 1);
      await runSync(first.owner);
      await payOrder(third, order, 1);
      remainingCount = statementNumber;
      const [{ status }] = await Promise.allSettled([runSync(third.owner)]);
      hasFailed = remainingCount <= 0;
      remainingCount = Infinity;
      await syncInOrder(third, first);

      expect(status).toBe(hasFailed ? "rejected" : "fulfilled");
      expect(await readBalance(first, "cash")).toBe(2 * statementNumber);
    }
    expect(await readSyncedRows(third)).toEqual(await readSyncedRows(first));
  });
});
