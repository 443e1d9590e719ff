import { MONEY_ACCOUNTS } from "../../src/services/ledger/accounts";
import { PAYMENT_METHODS } from "../../src/services/payments/paymentRows";
import { TRANSFER_ACCOUNTS } from "../../src/services/transfers/saveTransfer";
import { addDays, getBusinessDate } from "../../src/utils/dates";
import { LOCAL_BUYER_GSTIN, OTHER_STATE_BUYER_GSTIN } from "./createTestBusiness";

const listIds = async ({ database }, tableName, condition) => {
  const sql = `SELECT id FROM ${tableName} WHERE ${condition} ORDER BY id`;
  return (await database.read((reader) => reader.all(sql))).map((row) => row.id);
};

const drawDate = (random, { clock }, dayOffsets) =>
  addDays(getBusinessDate(clock.now()), random.pickItem(dayOffsets));

/** Returns all of `items` half the time, and otherwise at least one of them. */
export const drawSubset = (random, items) =>
  random.getBoolean() ? items : items.slice(random.getInteger(0, items.length - 1));

export const drawCustomer = (random) => ({
  name: `Customer ${random.getInteger(1, 9999)}`,
  phone: `9${random.getInteger(100_000_000, 999_999_999)}`,
  gstin: random.pickItem([null, null, LOCAL_BUYER_GSTIN, OTHER_STATE_BUYER_GSTIN]),
});

export const drawPayment = (random, { balancePaise }) => ({
  amountPaise: random.getBoolean(0.6) ? balancePaise : random.getInteger(1, balancePaise),
  method: random.pickItem([...PAYMENT_METHODS, "cash", "cash"]),
  isRounded: random.getBoolean(),
});

/** For a correction, the first line keeps some of the order's `tagCodes`. */
export const drawOrder = async (random, { customerId, tagCodes = [] }, context) => {
  const pieceServiceIds = await listIds(context, "services", "is_active AND unit = 'piece'");
  const kgServiceIds = await listIds(context, "services", "unit = 'kg'");
  const garmentTypeIds = await listIds(context, "garment_types", "TRUE");
  const customerIds = await listIds(context, "customers", "TRUE");

  const drawPieceLine = () => ({
    serviceId: random.pickItem(pieceServiceIds),
    garmentTypeId: random.pickItem(garmentTypeIds),
    quantityThousandths: random.getInteger(1, 3) * 1000,
  });
  const drawKgLine = () => ({
    serviceId: random.pickItem(kgServiceIds),
    quantityThousandths: random.getInteger(1, 9000),
    pieceCount: random.getInteger(1, 4),
    hasTagPerPiece: random.getBoolean(),
  });
  const lines = Array.from({ length: random.getInteger(1, 3) }, (_, index) => ({
    ...(random.getBoolean(0.75) ? drawPieceLine() : drawKgLine()),
    unitPricePaise: random.getBoolean() ? undefined : random.getInteger(0, 40_000),
    tagCodes: index === 0 ? drawSubset(random, tagCodes) : [],
  }));

  return {
    customerId: random.getBoolean(0.8) ? customerId : random.pickItem(customerIds),
    lines,
    dueDate: drawDate(random, context, [0, 1, 2]),
    isExpress: random.getBoolean(0.2),
    discountBasisPoints: random.pickItem([0, 0, 0, 0, 0, 333, 1000, 1250, 5000, 10_000]),
    advance: random.getBoolean(0.3) ? drawPayment(random, { balancePaise: 2550 }) : undefined,
  };
};

export const drawExpense = async (random, subject, context) => ({
  accountId: random.pickItem(await listIds(context, "accounts", "NOT is_built_in")),
  amountPaise: random.getInteger(1, 200_000),
  paidFrom: random.pickItem(MONEY_ACCOUNTS),
  businessDate: drawDate(random, context, [0, 0, -1, -40]),
});

export const drawTransfer = (random, subject, context) => ({
  kind: random.pickItem(Object.keys(TRANSFER_ACCOUNTS)),
  account: random.pickItem(MONEY_ACCOUNTS),
  amountPaise: random.getInteger(1, 200_000),
  businessDate: drawDate(random, context, [0, 0, -1, -40]),
});
