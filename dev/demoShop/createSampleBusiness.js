import { createBusiness } from "../../src/services/business/createBusiness";
import { listExpenseCategories } from "../../src/services/catalog/expenseCategories";
import { getCatalog } from "../../src/services/catalog/getCatalog";
import { createStaff } from "../../src/services/staff/staff";
import { TEST_LOGINS } from "./testLogins";

const mapIdsByName = (rows) => Object.fromEntries(rows.map((row) => [row.name, row.id]));

/**
 * Creates "Sample Dry Cleaners" with the store "MG Road" and one staff member for each role.
 * @param {{ gstin?: string, taxRateBasisPoints?: number, startingCashPaise?: number }} [options]
 * @returns {Promise<object>} A signed-in context for each role (`owner`, `counter`, `workshop`),
 *   `storeId`, the `catalog`, and ids by name: `serviceIds`, `garmentTypeIds`, `categoryIds`.
 */
export const createSampleBusiness = async (context, options = {}) => {
  const { gstin, taxRateBasisPoints = 1800, startingCashPaise } = options;
  const [ownerLogin, counterLogin, workshopLogin] = TEST_LOGINS;
  const { storeId, staffId, recoveryCode } = await createBusiness(context, {
    business: { name: "Sample Dry Cleaners", gstin, taxRateBasisPoints, invoicePrefix: "KL" },
    store: { name: "MG Road", address: "14 MG Road, Bengaluru 560001", startingCashPaise },
    owner: ownerLogin,
  });
  const owner = { ...context, storeId, staffId };
  const addStaff = async (login) => ({ ...owner, staffId: (await createStaff(owner, login)).id });
  const catalog = await getCatalog(owner);

  return {
    owner,
    counter: await addStaff(counterLogin),
    workshop: await addStaff(workshopLogin),
    storeId,
    recoveryCode,
    catalog,
    serviceIds: mapIdsByName(catalog.services),
    garmentTypeIds: mapIdsByName(catalog.garmentTypes),
    categoryIds: mapIdsByName(await listExpenseCategories(owner)),
  };
};
