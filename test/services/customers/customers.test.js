import { createI18n } from "../../../src/locales/i18n";
import { formatPreferences } from "../../../src/services/customers/preferences";
import {
  findCustomerByPhone,
  getCustomer,
  listCustomers,
} from "../../../src/services/customers/readCustomers";
import {
  createCustomer,
  deleteCustomer,
  setCustomerArchived,
  updateCustomer,
} from "../../../src/services/customers/saveCustomer";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { createSampleOrder, payOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const TYPED_PHONES = ["+91 98765 43210", "098765-43210", "919876543210"];

let business;
let customerId;

const addCustomer = (input) =>
  createCustomer(business.counter, { name: "Imran Sheikh", phone: "9123400001", ...input });
const listNames = async (input) =>
  (await listCustomers(business.counter, input)).rows.map((customer) => customer.name);

beforeEach(async () => {
  business = await createTestBusiness();
  customerId = business.customer.id;
});

describe("createCustomer", () => {
  it.each(TYPED_PHONES)("should see %s as the existing customer's number", async (phone) => {
    expect(await findCustomerByPhone(business.counter, { phone })).toMatchObject({
      id: customerId,
    });
    await expect(addCustomer({ phone })).rejects.toMatchObject({
      code: "PHONE_IN_USE",
      parameters: { customerId },
    });
  });

  it("should store typed values in their clean form", async () => {
    const input = {
      name: "  Imran   Sheikh ",
      phone: "+91 91234-00001",
      email: " ",
      gstin: "29bbbbb1111b1zj",
      starch: "",
    };

    expect(await addCustomer(input)).toMatchObject({
      name: "Imran Sheikh",
      phone: "9123400001",
      email: null,
      gstin: "29BBBBB1111B1ZJ",
      starch: null,
    });
  });

  it.each([
    ["name", " ", "NAME_REQUIRED"],
    ["phone", "912340000", "PHONE_INVALID"],
    ["email", "imran@", "EMAIL_INVALID"],
    ["gstin", "29BBBBB1111B1ZK", "GSTIN_INVALID"],
    ["starch", "medium", "CHOICE_REQUIRED"],
  ])("should refuse the %s %j with %s", async (field, value, code) => {
    await expect(addCustomer({ [field]: value })).rejects.toMatchObject({ code, field });
  });
});

describe("updateCustomer", () => {
  it("should let a customer keep their own number", async () => {
    await updateCustomer(business.counter, { ...business.customer, customerId, name: "Anita R." });

    expect(await listNames()).toEqual(["Anita R."]);
  });

  it("should refuse another customer's number", async () => {
    const { phone } = await addCustomer();

    await expect(
      updateCustomer(business.counter, { ...business.customer, customerId, phone }),
    ).rejects.toMatchObject({ code: "PHONE_IN_USE" });
  });
});

describe("deleteCustomer", () => {
  it("should remove a customer without orders and free their number", async () => {
    await deleteCustomer(business.owner, { customerId });
    await addCustomer({ phone: business.customer.phone });

    expect(await listNames()).toEqual(["Imran Sheikh"]);
  });

  it("should refuse a customer whose only order is cancelled", async () => {
    await cancelOrder(business.owner, {
      ...(await createSampleOrder(business)),
      reason: "Not needed",
    });

    await expect(deleteCustomer(business.owner, { customerId })).rejects.toMatchObject({
      code: "CUSTOMER_HAS_ORDERS",
    });
  });
});

describe("listCustomers", () => {
  it.each([
    ["RAO", ["Anita Rao"]],
    [" ani  ra ", ["Anita Rao"]],
    ["65 432", ["Anita Rao"]],
    ["+91 98765", ["Anita Rao"]],
    ["098765", ["Anita Rao"]],
    ["९८७६", ["Anita Rao"]],
    ["00001", ["100% Cotton"]],
    ["%", ["100% Cotton"]],
    ["_", []],
    ["' OR 1=1 --", []],
  ])("should match the search %j to %j", async (searchText, expectedNames) => {
    await addCustomer({ name: "100% Cotton" });

    expect(await listNames({ searchText })).toEqual(expectedNames);
  });

  it("should page by name, ignoring case", async () => {
    for (let index = 10; index < 40; index += 1)
      await addCustomer({ name: `aarav ${index}`, phone: `91234000${index}` });

    const { nextCursor } = await listCustomers(business.counter);
    expect(await listNames({ cursor: nextCursor })).toEqual(["Anita Rao"]);
  });

  it("should list only customers who owe, largest amount first", async () => {
    await addCustomer({ name: "Meera Nair", phone: "9123400002" });
    await createSampleOrder(business, { customerId: (await addCustomer()).id });
    await payOrder(business, await createSampleOrder(business), 10000);

    expect((await listCustomers(business.counter, { filter: "owing" })).rows).toMatchObject([
      { name: "Imran Sheikh", owedPaise: 21240 },
      { name: "Anita Rao", owedPaise: 11240 },
    ]);
  });

  it("should show an archived customer only under Archived and in a search", async () => {
    await setCustomerArchived(business.counter, { customerId, isArchived: true });

    expect(await listNames()).toEqual([]);
    expect(await listNames({ filter: "archived" })).toEqual(["Anita Rao"]);
    expect(await listNames({ searchText: "anita" })).toEqual(["Anita Rao"]);
  });
});

describe("getCustomer", () => {
  it("should keep a refund due apart from what is owed, and not repeat a cancelled order", async () => {
    const { orderId } = await createSampleOrder(business);
    business.clock.advance(1000);
    const laterOrder = await createSampleOrder(business, {
      advance: { amountPaise: 5000, method: "cash" },
    });
    await cancelOrder(business.owner, { ...laterOrder, reason: "Not needed" });

    expect(await getCustomer(business.counter, { customerId })).toMatchObject({
      owedPaise: 21240,
      refundDuePaise: 5000,
      billedPaise: 21240,
      orderCount: 2,
      lastOrderId: orderId,
    });
  });
});

describe("formatPreferences", () => {
  it.each([
    [{ starch: "light", packing: "hang", fragrance: null }, "Light starch · Hang"],
    [{ fragrance: "none" }, "No fragrance"],
    [{}, ""],
  ])("should word %j as %j", (customer, expectedText) => {
    expect(formatPreferences(createI18n().t, customer)).toBe(expectedText);
  });
});
