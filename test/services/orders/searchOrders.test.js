import { createCustomer } from "../../../src/services/customers/saveCustomer";
import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { correctInvoice } from "../../../src/services/orders/amendOrder";
import { listOrders } from "../../../src/services/orders/listOrders";
import { MINUTE_MS } from "../../../src/utils/dates";
import {
  addSecondStore,
  buildLine,
  buildOrderInput,
  createSampleOrder,
  packOrder,
} from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const searchNumbers = async (context, searchText) =>
  (await listOrders(context, { searchText })).rows.map((order) => order.invoiceNo);

describe("searchOrders", () => {
  let business;

  // Anita Rao has KL-MG-1 (delivered) to KL-MG-12. Imran Sheikh has KL-IN-1.
  beforeAll(async () => {
    business = await createTestBusiness();
    const deliveredOrder = await createSampleOrder(business);
    await packOrder(business, deliveredOrder);
    await deliverGarments(business.owner, deliveredOrder);
    for (let sequence = 2; sequence <= 12; sequence += 1) {
      await createSampleOrder(business);
      business.clock.advance(MINUTE_MS);
    }
    const { id } = await createCustomer(business.owner, {
      name: "Imran Sheikh",
      phone: "9000055555",
    });
    const lines = [buildLine(business, { tagCodes: ["7KQ4M2XD"] })];
    await createSampleOrder(business, { customerId: id, lines }, await addSecondStore(business));
  });

  it.each([
    "imran",
    " SHEIK ",
    "im sh",
    "55555",
    "+91 90000 55555",
    "7kq4 m2xd",
    "7KQ4-M2XD",
    "KL-IN-1",
    "kl in 1",
    "in1",
    "IN-१",
    "KL-IN",
  ])("should find an order by %j", async (searchText) => {
    expect(await searchNumbers(business.owner, searchText)).toEqual(["KL-IN-1"]);
  });

  it.each(["zzz", "%", "_", "-", "' OR 1 --", "KL-XX-1", "9".repeat(500)])(
    "should find nothing for text that matches no order (%#)",
    async (searchText) => {
      expect(await searchNumbers(business.owner, searchText)).toEqual([]);
    },
  );

  it("should list an exact number before the numbers that contain it", async () => {
    expect(await searchNumbers(business.owner, "MG-1")).toEqual([
      "KL-MG-1",
      "KL-MG-12",
      "KL-MG-11",
      "KL-MG-10",
    ]);
  });

  it("should find a number by its digits alone", async () => {
    expect(await searchNumbers(business.owner, "11")).toEqual(["KL-MG-11"]);
  });

  it("should not match phone numbers for workshop staff", async () => {
    expect(await searchNumbers(business.workshop, "9000055555")).toEqual([]);
  });

  it("should find an order by a replaced number", async () => {
    const shop = await createTestBusiness();
    const { orderId } = await createSampleOrder(shop);
    shop.clock.set("2027-02-02T10:00:00+05:30");
    await correctInvoice(shop.owner, buildOrderInput(shop, { orderId, reason: "Wrong price" }));

    expect(await searchNumbers(shop.owner, "KL-MG-1")).toEqual(["KL-MG-2"]);
  });

  it("should find only matching orders when hundreds of customers match", async () => {
    const shop = await createTestBusiness();
    for (let index = 0; index < 301; index += 1) {
      await createCustomer(shop.owner, { name: `Kumar ${index}`, phone: String(9e9 + index) });
    }
    const { id } = await createCustomer(shop.owner, { name: "Zoya Kumar", phone: "9111111111" });
    await createSampleOrder(shop);
    await createSampleOrder(shop, { customerId: id });

    expect(await searchNumbers(shop.owner, "kumar")).toEqual(["KL-MG-2"]);
  });
});
