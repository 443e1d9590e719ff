import { createSampleBusiness } from "../../dev/demoShop/createSampleBusiness";
import { createNodeSqlite, nodeCrypto } from "../../scripts/support/nodeAdapters";
import { createCustomer } from "../../src/services/customers/saveCustomer";
import { openBusinessData } from "../../src/services/database/openBusinessData";
import { createFakeClock } from "../fakes/device/fakeClock";
import { createFakeFiles } from "../fakes/device/fakeFiles";
import { createFakeStorage } from "../fakes/device/fakeStorage";
import { createSeededRandom } from "../fakes/device/seededRandom";

/** Valid GSTINs: the first two in Karnataka, the last in Maharashtra. */
export const SELLER_GSTIN = "29AAAAA0000A1ZY";
export const LOCAL_BUYER_GSTIN = "29BBBBB1111B1ZJ";
export const OTHER_STATE_BUYER_GSTIN = "27CCCCC2222C1Z8";

/** Returns the context of an empty database in memory. `overrides` replaces or adds adapters. */
export const createEmptyContext = async (overrides = {}) => {
  const adapters = {
    clock: createFakeClock(),
    random: createSeededRandom(),
    crypto: nodeCrypto,
    sqlite: createNodeSqlite(),
    files: createFakeFiles(),
    storage: createFakeStorage(),
    ...overrides,
  };
  return { ...adapters, ...(await openBusinessData(adapters)), staffId: null, storeId: null };
};

/**
 * Returns the result of `createSampleBusiness` (18% tax and no GSTIN unless `options` say
 * otherwise) with `database`, `clock` and one `customer`, Anita Rao.
 */
export const createTestBusiness = async ({ adapters, ...options } = {}) => {
  const context = await createEmptyContext(adapters);
  const business = await createSampleBusiness(context, options);
  const customer = await createCustomer(business.owner, { name: "Anita Rao", phone: "9876543210" });
  return { ...business, customer, database: context.database, clock: context.clock };
};
