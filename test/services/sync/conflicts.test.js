import { importCustomers } from "../../../src/services/customerImport/importCustomers";
import { getCustomerRow } from "../../../src/services/customers/customerRows";
import { setOpeningBalance } from "../../../src/services/customers/openingBalances";
import { deleteCustomer, updateCustomer } from "../../../src/services/customers/saveCustomer";
import { countDrawer } from "../../../src/services/drawer/countDrawer";
import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { stepGarmentBack } from "../../../src/services/garments/moveGarments";
import { cancelOrder, correctInvoice } from "../../../src/services/orders/amendOrder";
import { setOrderRack } from "../../../src/services/orders/updateOrder";
import { listOrderPhotos } from "../../../src/services/photos/readPhotos";
import { createStaff, listStaff, removeStaff } from "../../../src/services/staff/staff";
import { listStores, removeStore } from "../../../src/services/stores/stores";
import { runSync } from "../../../src/services/sync/runSync";
import { DAY_MS, MINUTE_MS } from "../../../src/utils/dates";
import {
  addSecondStore,
  buildLine,
  buildOrderInput,
  createSampleOrder,
  packOrder,
  payOrder,
  readBalance,
  readGarments,
  readSummary,
  selectRows,
} from "../../support/builders";
import {
  addPhoto,
  advanceTime,
  createSyncedPhones,
  exchangeChanges,
  joinPhone,
  listDriveFiles,
} from "../../support/syncedPhones";
import { syncAndVerify } from "./syncAndVerify";

const reason = "Entered by mistake";

let first;
let second;

beforeEach(async () => {
  [first, second] = await createSyncedPhones();
});

describe("two offline phones that change one order", () => {
  let order;
  let orderId;

  beforeEach(async () => {
    order = await createSampleOrder(first);
    orderId = order.orderId;
    await exchangeChanges(first, second);
  });

  /** Keeps the first shirt only. */
  const correctToOneShirt = (phone, unitPricePaise) => {
    const lines = [buildLine(phone, { unitPricePaise, tagCodes: [order.tagCodes[0]] })];
    return correctInvoice(phone.owner, { ...buildOrderInput(phone, { lines }), orderId, reason });
  };

  it("should keep both payments and show a refund when both take the full payment", async () => {
    await payOrder(first, order, 21240);
    await payOrder(second, order, 21240);
    await syncAndVerify(first, second);

    expect(await readSummary(first, orderId)).toMatchObject({
      paidPaise: 42480,
      refundDuePaise: 21240,
    });
  });

  it("should keep a payment when the other phone edits the order later", async () => {
    await payOrder(first, order, 10000);
    second.clock.advance(MINUTE_MS);
    await setOrderRack(second.owner, { orderId, rack: "B2" });
    await syncAndVerify(first, second);

    expect(await readSummary(first, orderId)).toMatchObject({ balancePaise: 11240, rack: "B2" });
  });

  it("should reverse the sale once when both cancel", async () => {
    await cancelOrder(first.owner, { orderId, reason });
    second.clock.advance(DAY_MS);
    await cancelOrder(second.owner, { orderId, reason });
    await syncAndVerify(first, second);

    expect(await readBalance(first, "sales")).toBe(0);
    expect(await readBalance(first, "receivables")).toBe(0);
  });

  it("should cancel the order when one cancels while the other corrects later", async () => {
    await cancelOrder(first.owner, { orderId, reason });
    second.clock.advance(MINUTE_MS);
    await correctToOneShirt(second, 30000);
    await syncAndVerify(first, second);

    expect(await readSummary(second, orderId)).toMatchObject({ status: "cancelled" });
    expect(await readBalance(second, "sales")).toBe(0);
  });

  it("should post only the later correction when both correct in a later month", async () => {
    advanceTime([first, second], 30 * DAY_MS);
    await correctToOneShirt(second, 30000);
    first.clock.advance(MINUTE_MS);
    await correctToOneShirt(first, 50000);
    await syncAndVerify(first, second);

    expect(await readBalance(second, "sales")).toBe(-50000);
  });

  it("should keep the delivery when one delivers while the other steps back", async () => {
    await packOrder(first, order);
    await exchangeChanges(first, second);
    await deliverGarments(first.owner, { orderId });
    second.clock.advance(MINUTE_MS);
    await stepGarmentBack(second.owner, { orderId, tagCode: order.tagCodes[0], reason });
    await syncAndVerify(first, second);

    expect(await readSummary(second, orderId)).toMatchObject({ status: "delivered" });
  });

  it("should keep the stage of a garment that stays when one corrects while the other packs", async () => {
    await correctToOneShirt(first, 10000);
    await packOrder(second, order);
    await syncAndVerify(first, second);

    expect(await readGarments(first, orderId)).toEqual([
      { tagCode: order.tagCodes[0], stage: "packed" },
    ]);
  });

  it("should show only the photos of garments that stay when one corrects meanwhile", async () => {
    await correctToOneShirt(first, 10000);
    const keptPhoto = await addPhoto(second.owner, order);
    await addPhoto(second.owner, { orderId, tagCodes: [order.tagCodes[1]] });
    await syncAndVerify(first, second);

    expect(await listOrderPhotos(first.owner, { orderId })).toMatchObject([{ id: keptPhoto.id }]);
  });
});

describe("two offline phones that change one customer", () => {
  const renameCustomer = ({ owner, customer }, name) =>
    updateCustomer(owner, { ...customer, customerId: customer.id, name });
  const readCustomer = ({ database, customer }) =>
    database.read((reader) => getCustomerRow(reader, customer.id));

  it("should keep the later edit, even if it is sent first", async () => {
    second.clock.advance(MINUTE_MS);
    await renameCustomer(second, "Earlier");
    first.clock.advance(2 * MINUTE_MS);
    await renameCustomer(first, "Later");
    await syncAndVerify(first, second);

    expect(await readCustomer(second)).toMatchObject({ name: "Later" });
  });

  it("should keep the edit of the greater device id when the times are equal", async () => {
    await renameCustomer(first, first.owner.device.id);
    await renameCustomer(second, second.owner.device.id);
    await syncAndVerify(first, second);

    const [, greaterId] = [first.owner.device.id, second.owner.device.id].sort();
    expect(await readCustomer(first)).toMatchObject({ name: greaterId });
  });

  it("should keep an edit made after one from a phone whose clock is fast", async () => {
    first.clock.advance(DAY_MS);
    await renameCustomer(first, "From tomorrow");
    await exchangeChanges(first, second);
    await renameCustomer(second, "Made afterwards");
    await syncAndVerify(first, second);

    expect(await readCustomer(first)).toMatchObject({ name: "Made afterwards" });
  });

  it("should show the customer as archived when one deletes while the other takes an order", async () => {
    await deleteCustomer(first.owner, { customerId: first.customer.id });
    await createSampleOrder(second);
    await syncAndVerify(first, second);

    expect(await readCustomer(first)).toMatchObject({ isArchived: true });
  });

  it("should post old dues once when both enter them", async () => {
    const input = { customerId: first.customer.id, amountPaise: 50000 };
    await setOpeningBalance(first.owner, input);
    await setOpeningBalance(second.owner, input);
    await syncAndVerify(first, second);

    expect(await readBalance(first, "receivables")).toBe(50000);
  });
});

describe("two offline phones of one business", () => {
  it("should keep one customer with one due when both import the same file", async () => {
    const customers = [{ name: "Meera Nair", phone: "9000000001", openingBalancePaise: 50000 }];
    await importCustomers(first.owner, { customers });
    await importCustomers(second.owner, { customers });
    await syncAndVerify(first, second);

    expect(await selectRows(first, "SELECT name FROM customers ORDER BY name")).toEqual([
      { name: "Anita Rao" },
      { name: "Meera Nair" },
    ]);
    expect(await readBalance(first, "receivables")).toBe(50000);
  });

  it("should issue invoice numbers in separate series", async () => {
    const orders = [await createSampleOrder(first), await createSampleOrder(second)];
    await syncAndVerify(first, second);

    expect(orders.map(({ invoiceNo }) => invoiceNo)).toEqual([
      "KL-MG-1",
      expect.stringMatching(/^KL-MG\w{3}-1$/),
    ]);
  });

  it("should post one difference when both close the drawer", async () => {
    await payOrder(first, await createSampleOrder(first), 21240);
    await exchangeChanges(first, second);
    await countDrawer(first.owner, { kind: "close", countedPaise: 20000 });
    await countDrawer(second.owner, { kind: "close", countedPaise: 20000 });
    await syncAndVerify(first, second);

    expect(await readBalance(first, "cash")).toBe(20000);
    expect(await readBalance(first, "cashOverShort")).toBe(1240);
  });

  const removeEachOwner = async () => {
    const partner = await createStaff(first.owner, { name: "Partner", role: "owner", pin: "4821" });
    await exchangeChanges(first, second);
    await removeStaff(first.owner, { staffId: partner.id });
    await removeStaff({ ...second.owner, staffId: partner.id }, { staffId: first.owner.staffId });
  };

  const listOwners = async ({ owner }) =>
    (await listStaff(owner)).filter(({ role }) => role === "owner");

  it("should keep an owner when two owners remove each other", async () => {
    await removeEachOwner();
    await syncAndVerify(first, second);

    expect(await listOwners(first)).toMatchObject([{ name: "Partner" }]);
  });

  it("should keep an owner on a joining phone that gets both removals in its first batch", async () => {
    await removeEachOwner();
    await Promise.all([runSync(first.owner), runSync(second.owner)]);
    const files = listDriveFiles(first, "batch");
    const batches = files.map(({ bytes }) => JSON.parse(new TextDecoder().decode(bytes)));
    const transactions = batches.flatMap((batch) => batch.transactions);
    batches[0].transactions.unshift(
      ...transactions.filter((rows) => rows.business || rows.stores || rows.staff),
    );
    await first.drive.update(files[0].id, new TextEncoder().encode(JSON.stringify(batches[0])));

    expect(await listOwners(await joinPhone(first))).toHaveLength(1);
  });

  it("should keep a store when each removes a different one of two", async () => {
    const branch = await addSecondStore(first);
    await exchangeChanges(first, second);
    await removeStore(first.owner, { storeId: first.storeId });
    await removeStore(second.owner, { storeId: branch.storeId });
    await syncAndVerify(first, second);

    expect(await listStores(first.owner)).toMatchObject([{ name: "MG Road" }]);
  });
});
