import { saveBackupState } from "../../src/services/backup/backupState";
import { addMonths, countDays, getBusinessDate, getMonthStart } from "../../src/utils/dates";
import { generateShop } from "./generateShop";

/** Writes the demo shop: two stores and six whole months of history before the current one. */
export const generateDemoShop = async (context, { seed = 1, onProgress } = {}) => {
  const today = getBusinessDate(context.clock.now());
  await generateShop(context, {
    orderCount: 240,
    dayCount: countDays(addMonths(getMonthStart(today), -6), today) + 1,
    storeCount: 2,
    customerCount: 60,
    growthFactor: 4,
    drawerDayCount: 7,
    seed,
    onProgress,
  });
  // A shop with this much history would have a backup; without one, Home opens with a reminder.
  await saveBackupState(context, { lastExportAt: context.clock.now() });
};
