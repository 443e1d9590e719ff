import { getBusiness } from "../business/getBusiness";
import { listStores } from "../stores/stores";
import { listStaff } from "./staff";

/**
 * Returns what the app needs before anyone signs in. `business` is null before first run.
 * @returns {Promise<{ business: ?object, staffMembers: object[], stores: object[] }>}
 */
export const getSignInData = async (context) => {
  // The three reads enter the database queue together, so no write comes between them.
  const [business, staffMembers, stores] = await Promise.all([
    getBusiness(context),
    listStaff(context),
    listStores(context, { shouldIncludeArchived: true }),
  ]);
  return { business, staffMembers, stores };
};
