// Shortcuts over the real services. `business` is the result of `createTestBusiness`.
import { moveGarments } from "../../src/services/garments/moveGarments";
import { selectGarments } from "../../src/services/garments/stageEvents";
import { ACCOUNT_IDS } from "../../src/services/ledger/accounts";
import { getAccountBalance } from "../../src/services/ledger/balances";
import { createOrder } from "../../src/services/orders/createOrder";
import { getOrderSummary } from "../../src/services/orders/orderSummaries";
import { recordPayment } from "../../src/services/payments/recordPayment";
import { createStore } from "../../src/services/stores/stores";
import { addDays, getBusinessDate } from "../../src/utils/dates";

/** Returns an order line's input; by default one dry-cleaned shirt at the list price. */
export const buildLine = (business, options = {}) => {
  const { service = "Dry clean", garment = "Shirt", quantity = 1, ...line } = options;
  return {
    serviceId: business.serviceIds[service],
    garmentTypeId: service === "By kg" ? undefined : business.garmentTypeIds[garment],
    quantityThousandths: Math.round(quantity * 1000),
    ...line,
  };
};

/** Returns the input of the sample order: 2 shirts × ₹100 less ₹20, which is ₹212.40 at 18%. */
export const buildOrderInput = (business, overrides) => ({
  customerId: business.customer.id,
  lines: [buildLine(business, { quantity: 2, unitPricePaise: 10000 })],
  discountPaise: overrides?.lines ? 0 : 2000,
  dueDate: addDays(getBusinessDate(business.clock.now()), 2),
  ...overrides,
});

export const readGarments = (business, orderId) =>
  business.database.read((reader) => selectGarments(reader, orderId));

/**
 * Saves the sample order and returns its summary with `tagCodes`. Overriding `lines` drops the
 * discount.
 */
export const createSampleOrder = async (business, overrides, context = business.owner) => {
  const order = await createOrder(context, buildOrderInput(business, overrides));
  const garments = await readGarments(business, order.orderId);
  return { ...order, tagCodes: garments.map((garment) => garment.tagCode) };
};

export const packOrder = (business, { orderId }) =>
  moveGarments(business.owner, { orderId, stage: "packed", includesSkippedStages: true });

/** Pays `amountPaise` in cash unless `options` say otherwise. */
export const payOrder = (business, { orderId }, amountPaise, options) =>
  recordPayment(business.owner, { orderId, amountPaise, method: "cash", ...options });

/** Adds the store "Indiranagar" and returns the owner's context with it as the active store. */
export const addSecondStore = async (business) => {
  const input = { name: "Indiranagar", code: "IN", address: "80 Feet Road, Bengaluru 560038" };
  return { ...business.owner, storeId: (await createStore(business.owner, input)).id };
};

export const readSummary = (business, orderId) =>
  business.database.read((reader) => getOrderSummary(reader, orderId));

/** Returns debits minus credits over all stores. `account` is a key of `ACCOUNT_IDS`, or an id. */
export const readBalance = (business, account) =>
  business.database.read((reader) =>
    getAccountBalance(reader, { accountId: ACCOUNT_IDS[account] ?? account }),
  );

export const selectRows = ({ database }, sql, parameters) =>
  database.read((reader) => reader.all(sql, parameters));
