import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { setOpeningBalance } from "../../../src/services/customers/openingBalances";
import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { getDuesReminder, getOrderReminder } from "../../../src/services/sharing/reminders";
import { DAY_MS } from "../../../src/utils/dates";
import { createSampleOrder, packOrder, payOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

let business, order;

const getBody = ({ message }) => message.text.split("\n\n").slice(1, -1);

beforeEach(async () => {
  business = await createTestBusiness();
  await updateBusiness(business.owner, { upiId: "shop@bank" });
  order = await createSampleOrder(business);
});

describe("getOrderReminder", () => {
  const getReminder = () => getOrderReminder(business.owner, { orderId: order.orderId });

  it("should have nothing to say before the order is packed", async () => {
    expect(await getReminder()).toBeNull();
  });

  it("should say that a packed order is ready, with its balance", async () => {
    await packOrder(business, order);

    expect(getBody(await getReminder())).toEqual([
      "Your order KL-MG-1 (2 pieces) is ready to collect.",
      "Balance to pay: ₹212.40.\nYou can pay by UPI to shop@bank",
    ]);
  });

  it("should count only the pieces that remain after a part delivery", async () => {
    await packOrder(business, order);
    await deliverGarments(business.owner, {
      orderId: order.orderId,
      tagCodes: [order.tagCodes[0]],
    });

    expect(getBody(await getReminder())[0]).toBe(
      "Your order KL-MG-1 (1 piece) is ready to collect.",
    );
  });

  it("should still call an order ready 30 days after packing", async () => {
    await packOrder(business, order);
    business.clock.advance(30 * DAY_MS);

    expect((await getReminder()).kind).toBe("ready");
  });

  it("should ask for a paid order to be collected after 31 days", async () => {
    await payOrder(business, order, 21240);
    await packOrder(business, order);
    business.clock.advance(31 * DAY_MS);

    expect(getBody(await getReminder())).toEqual([
      "Your order KL-MG-1 (2 pieces) has been ready since 7 Jan. Please collect it soon.",
    ]);
  });

  it("should ask for the balance of a delivered order", async () => {
    await packOrder(business, order);
    await deliverGarments(business.owner, { orderId: order.orderId });

    expect(getBody(await getReminder())[0]).toBe(
      "This is a gentle reminder that ₹212.40 is due:\nKL-MG-1 of 7 Jan: ₹212.40",
    );
  });
});

describe("getDuesReminder", () => {
  const getReminder = () => getDuesReminder(business.owner, { customerId: order.customerId });

  it("should list old dues and each unpaid invoice", async () => {
    await setOpeningBalance(business.owner, { customerId: order.customerId, amountPaise: 50000 });
    await payOrder(business, await createSampleOrder(business), 10000);

    expect(getBody(await getReminder())[0].split("\n")).toEqual([
      "This is a gentle reminder that ₹824.80 is due:",
      "Earlier dues: ₹500.00",
      "KL-MG-1 of 7 Jan: ₹212.40",
      "KL-MG-2 of 7 Jan: ₹112.40",
    ]);
  });

  it("should have nothing to say to a customer who owes nothing", async () => {
    await payOrder(business, order, 21240);

    expect(await getReminder()).toBeNull();
  });
});
