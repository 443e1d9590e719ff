import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import path from "node:path";

import { generateShop } from "../../dev/demoShop/generateShop";
import { createFakeClock } from "../../test/fakes/device/fakeClock";
import { createEmptyContext } from "../../test/support/createTestBusiness";
import { createNodeSqlite } from "./nodeAdapters";

/** Up to 20,000 orders are one store's year; 200,000 are three stores' five years. */
const getShopSize = (orderCount) => {
  const dayCount = Math.max(365, Math.round((orderCount / 200_000) * 5 * 365));
  return {
    orderCount,
    dayCount,
    growthFactor: 1.5,
    drawerDayCount: dayCount,
    storeCount: orderCount > 20_000 ? 3 : 1,
    customerCount: Math.ceil(orderCount / 8),
  };
};

/**
 * Writes a shop's history, ending at `endMs`, to `filePath`. The file appears only when complete.
 * @param {{ filePath: string, orderCount: number, seed: number, endMs: number }} options
 */
export const seedDatabase = async ({ filePath, orderCount, seed, endMs }) => {
  await mkdir(path.dirname(filePath), { recursive: true });
  const directory = await mkdtemp(`${filePath}.partial-`);
  const context = await createEmptyContext({
    sqlite: createNodeSqlite(directory),
    clock: createFakeClock(endMs),
  });
  await context.database.read((reader) => reader.run("PRAGMA cache_size = -400000"));

  let reportedPercent = 0;
  const onProgress = (fraction) => {
    if (fraction * 100 < reportedPercent + 10) return;
    reportedPercent = Math.floor(fraction * 10) * 10;
    console.error(`Seeding ${orderCount} orders: ${reportedPercent}%`);
  };
  await generateShop(context, { ...getShopSize(orderCount), seed, onProgress });
  await context.database.close();
  await rename(path.join(directory, context.database.name), filePath);
  await rm(directory, { recursive: true });
};
