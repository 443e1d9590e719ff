// A store's expenses, bank deposits and drawer counts. Costs are shares of sales, so a shop of any
// size makes a profit.
import { countDrawer } from "../../src/services/drawer/countDrawer";
import { recordExpense } from "../../src/services/expenses/saveExpense";
import { ACCOUNT_IDS } from "../../src/services/ledger/accounts";
import { getAccountBalance } from "../../src/services/ledger/balances";
import { recordTransfer } from "../../src/services/transfers/saveTransfer";
import { countDays, getMonthEnd, getMonthStart, getWeekdayIndex } from "../../src/utils/dates";

export const DRAWER_FLOAT_PAISE = 200_000;
const MONTHLY_COST_SHARES = { Rent: 0.15, Salaries: 0.25, Electricity: 0.06 };
const NO_EXPLANATION = { explainsDrawerDifference: false };

const roundToTenRupees = (amountPaise) => Math.floor(amountPaise / 1000) * 1000;

const readBalance = ({ owner }, query) =>
  owner.database.read((reader) => getAccountBalance(reader, query));

const readCash = (shop, store) =>
  readBalance(shop, { accountId: ACCOUNT_IDS.cash, storeId: store.id });

/** Calls a service for an expense or transfer, unless its amount is nothing. */
const recordAmount = async (service, shop, store, input) => {
  if (input.amountPaise <= 0) return;
  await service(shop.owner, { ...input, ...NO_EXPLANATION, storeId: store.id });
};

const payMonthlyCosts = async (shop, store) => {
  const getShare = (share) => roundToTenRupees(store.salesPaise * share);
  for (const [category, share] of Object.entries(MONTHLY_COST_SHARES)) {
    const expense = { accountId: shop.categoryIds[category], paidFrom: "bank" };
    await recordAmount(recordExpense, shop, store, { ...expense, amountPaise: getShare(share) });
  }
  const taxBalancePaise = await readBalance(shop, {
    accountId: ACCOUNT_IDS.taxPayable,
    storeId: store.id,
    beforeDate: getMonthStart(shop.date),
  });
  const transfers = { gst_payment: -taxBalancePaise, owner_withdrawal: getShare(0.12) };
  for (const [kind, amountPaise] of Object.entries(transfers)) {
    await recordAmount(recordTransfer, shop, store, { kind, account: "bank", amountPaise });
  }
  store.salesPaise = 0;
};

const spendAndDepositCash = async (shop, store) => {
  const surplusPaise = (await readCash(shop, store)) - DRAWER_FLOAT_PAISE;
  await recordAmount(recordExpense, shop, store, {
    accountId: shop.categoryIds.Detergent,
    paidFrom: "cash",
    amountPaise: roundToTenRupees(surplusPaise * 0.15),
  });
  await recordAmount(recordTransfer, shop, store, {
    kind: "cash_to_bank",
    amountPaise: roundToTenRupees(surplusPaise * 0.06) * 10,
  });
};

const recordCount = async (shop, store, kind) => {
  const shortagePaise = kind === "close" && shop.random.getBoolean(0.1) ? 1000 : 0;
  const countedPaise = Math.max((await readCash(shop, store)) - shortagePaise, 0);
  await countDrawer(shop.owner, { storeId: store.id, kind, countedPaise });
};

const isCountDay = (shop) => countDays(shop.date, shop.today) < shop.drawerDayCount;

export const openStore = async (shop, store) => {
  if (isCountDay(shop)) await recordCount(shop, store, "open");
};

export const closeStore = async (shop, store) => {
  const isToday = shop.date === shop.today;
  if (isToday || getWeekdayIndex(shop.date) === 6) await spendAndDepositCash(shop, store);
  if (shop.date === getMonthEnd(shop.date)) await payMonthlyCosts(shop, store);
  if (!isToday && isCountDay(shop)) await recordCount(shop, store, "close");
};
