import { updateBusiness } from "../../src/services/business/updateBusiness";
import { createStore } from "../../src/services/stores/stores";
import { setStartingBalance } from "../../src/services/transfers/startingBalances";
import { compareBy, sumBy } from "../../src/utils/collections";
import { addDays, getBusinessDate, getDayStartMs, HOUR_MS } from "../../src/utils/dates";
import { createFakeClock } from "../../test/fakes/device/fakeClock";
import { createSeededRandom } from "../../test/fakes/device/seededRandom";
import { createSampleBusiness } from "./createSampleBusiness";
import { takeOrder } from "./orderLifecycle";
import { closeStore, DRAWER_FLOAT_PAISE, openStore } from "./storeRoutine";

const DAYS_PER_TRANSACTION = 15;
const BRANCHES = [
  { name: "Indiranagar", code: "IN", address: "80 Feet Road, Indiranagar, Bengaluru 560038" },
  { name: "Jayanagar", code: "JN", address: "4th Block, Jayanagar, Bengaluru 560011" },
];

/** Returns a database whose reads and writes all join the transaction that `runBatch` opens. */
const createBatchingDatabase = (database) => {
  let executor;
  const runInBatch = (work) => work(executor);
  const runBatch = (work) =>
    database.write(async (batchExecutor) => {
      executor = batchExecutor;
      const result = await work();
      // The first sync sends every row, so the log of a new shop is not needed.
      await executor.run("DELETE FROM change_log");
      return result;
    });
  return { read: runInBatch, write: runInBatch, runBatch };
};

const setUpBusiness = async (context, storeCount) => {
  const business = await createSampleBusiness(context, { gstin: "29AAAAA0000A1ZY" });
  const { owner } = business;
  await updateBusiness(owner, {
    upiId: "sample@example",
    invoiceFooter: "Thank you. Visit again.",
  });
  const storeIds = [business.storeId];
  for (const branch of BRANCHES.slice(0, storeCount - 1)) {
    storeIds.push((await createStore(owner, branch)).id);
  }
  for (const storeId of storeIds) {
    await setStartingBalance(owner, { storeId, account: "cash", amountPaise: DRAWER_FLOAT_PAISE });
  }
  await setStartingBalance(owner, { account: "bank", amountPaise: 5_000_000 });
  return { ...business, stores: storeIds.map((id) => ({ id, salesPaise: 0 })) };
};

/** Daily orders grow steadily by `growthFactor`. Even a small shop is busy on the last four days. */
const planDailyOrderCounts = ({ orderCount, dayCount, growthFactor }) => {
  const firstDayCount = (2 * orderCount) / dayCount / (1 + growthFactor);
  const weights = Array.from({ length: dayCount }, (_, dayIndex) => {
    const expectedCount = firstDayCount * (1 + ((growthFactor - 1) * dayIndex) / dayCount);
    return dayIndex >= dayCount - 4 ? Math.max(expectedCount, 10) : expectedCount;
  });
  const scale = orderCount / sumBy(weights, (weight) => weight);
  let cumulativeCount = 0;
  return weights.map((weight) => {
    const previousCount = Math.round(cumulativeCount);
    cumulativeCount += weight * scale;
    return Math.round(cumulativeCount) - previousCount;
  });
};

/** Runs a day's tasks in random order between 09:00 and 20:00, and never later than `endMs`. */
const runDay = async (shop, tasks, endMs) => {
  const dayStartMs = getDayStartMs(shop.date);
  const closeMs = Math.min(dayStartMs + 20 * HOUR_MS, endMs);
  const openMs = Math.max(Math.min(dayStartMs + 9 * HOUR_MS, closeMs - 2 * HOUR_MS), dayStartMs);
  const timedTasks = tasks
    .map((task) => ({ task, timeMs: shop.random.getInteger(openMs, closeMs) }))
    .sort(compareBy("timeMs"));

  shop.clock.set(openMs);
  for (const store of shop.stores) await openStore(shop, store);
  for (const { task, timeMs } of timedTasks) {
    shop.clock.set(timeMs);
    await task();
  }
  shop.clock.set(closeMs);
  for (const store of shop.stores) await closeStore(shop, store);
};

/**
 * Writes a shop's history, ending now, into an empty database through the real services.
 * @param {object} context Adapters, `database` and `device`.
 * @param {{ orderCount: number, dayCount: number, storeCount: number, customerCount: number,
 *   growthFactor: number, drawerDayCount: number, seed: number,
 *   onProgress?: (fraction: number) => void }} options
 *   The drawer is counted on the last `drawerDayCount` days.
 */
export const generateShop = async (context, options) => {
  const { orderCount, dayCount, storeCount, seed, onProgress } = options;
  const endMs = context.clock.now();
  const today = getBusinessDate(endMs);
  const firstDate = addDays(today, 1 - dayCount);
  const clock = createFakeClock(getDayStartMs(firstDate) + 8 * HOUR_MS);
  const random = createSeededRandom(seed);
  const database = createBatchingDatabase(context.database);
  const business = await database.runBatch(() =>
    setUpBusiness({ ...context, clock, random, database }, storeCount),
  );

  const tasksByDate = new Map();
  const schedule = (date, task) => tasksByDate.set(date, [...(tasksByDate.get(date) ?? []), task]);
  const progress = { fraction: 0 };
  const shop = {
    ...options,
    ...business,
    clock,
    random,
    today,
    schedule,
    progress,
    customerIds: [],
  };
  // The first store is twice as busy as each branch.
  const weightedStores = [shop.stores[0], ...shop.stores];
  let orderIndex = 0;
  const takeNextOrder = () => {
    orderIndex += 1;
    progress.fraction = orderIndex / orderCount;
    return takeOrder(shop, random.pickItem(weightedStores), orderIndex);
  };

  const days = [...planDailyOrderCounts(options).entries()];
  while (days.length > 0) {
    await database.runBatch(async () => {
      for (const [dayIndex, dailyOrderCount] of days.splice(0, DAYS_PER_TRANSACTION)) {
        shop.date = addDays(firstDate, dayIndex);
        const scheduledTasks = tasksByDate.get(shop.date) ?? [];
        tasksByDate.delete(shop.date);
        await runDay(
          shop,
          [...scheduledTasks, ...Array(dailyOrderCount).fill(takeNextOrder)],
          endMs,
        );
        onProgress?.(progress.fraction);
      }
    });
  }
};
