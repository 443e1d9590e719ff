import { DAY_MS } from "../../src/utils/dates";
import { createSeededRandom } from "../fakes/device/seededRandom";
import { addSecondStore } from "./builders";
import { createTestBusiness, SELLER_GSTIN } from "./createTestBusiness";
import { performRandomAction } from "./randomActions";

/**
 * Returns a registered two-store test business after `actionCount` random actions, a day apart on
 * average so that they cross month ends. `outcomes` lists the results of `performRandomAction`.
 */
export const createRandomHistory = async ({ seed, actionCount, adapters }) => {
  const random = createSeededRandom(seed);
  const business = await createTestBusiness({ gstin: SELLER_GSTIN, adapters });
  const branch = await addSecondStore(business);
  const outcomes = [];
  while (outcomes.length < actionCount) {
    business.clock.advance(random.getBoolean(0.2) ? random.getInteger(0, 10 * DAY_MS) : 60_000);
    outcomes.push(await performRandomAction(business.owner, random));
  }
  return { ...business, storeIds: [business.storeId, branch.storeId], random, outcomes };
};
