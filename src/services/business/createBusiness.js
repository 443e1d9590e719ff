import { insertStarterExpenseCategories } from "../catalog/expenseCategories";
import { insertStarterCatalog } from "../catalog/starterCatalog";
import { createId } from "../database/ids";
import { insertRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { insertBuiltInAccounts } from "../ledger/accounts";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { generateRecoveryCode } from "../staff/recoveryCode";
import { insertStaff } from "../staff/staff";
import { insertStore } from "../stores/stores";
import { writeStartingBalance } from "../transfers/startingBalances";
import { validateAmount } from "../validation";
import { validateBusinessDetails } from "./businessFields";
import { findBusiness } from "./getBusiness";

/**
 * Completes first run: writes everything that the first order needs, in one transaction.
 * @param {{ business: { name: string, gstin?: string, taxRateBasisPoints: number,
 *     invoicePrefix: string },
 *   store: { name: string, code?: string, address?: string, phone?: string,
 *     startingCashPaise?: number },
 *   owner: { name: string, pin: string } }} input
 * @returns {Promise<{ businessId: string, storeId: string, staffId: string,
 *   recoveryCode: string }>} Only the hash of `recoveryCode` is stored.
 */
export const createBusiness = (context, input) =>
  runWrite(context, PERMISSIONS.public, async (transaction) => {
    if (await findBusiness(transaction)) throw new RuleError("BUSINESS_EXISTS");
    const { device, now } = transaction;

    const { recoveryCode, hashColumns } = await generateRecoveryCode(transaction);
    const business = await insertRow(transaction, "business", {
      ...validateBusinessDetails(input.business),
      ...hashColumns,
      id: createId(transaction),
      createdAt: now,
    });
    const store = await insertStore(transaction, input.store);
    const owner = await insertStaff(transaction, { ...input.owner, role: "owner" });
    await insertRow(transaction, "devices", { id: device.id, code: device.code, createdAt: now });
    await insertBuiltInAccounts(transaction);
    await insertStarterExpenseCategories(transaction);
    await insertStarterCatalog(transaction);

    const amountPaise = validateAmount(input.store.startingCashPaise ?? 0, "startingCashPaise");
    await writeStartingBalance(
      { ...transaction, staff: owner },
      { storeId: store.id, account: "cash", amountPaise },
    );
    return { businessId: business.id, storeId: store.id, staffId: owner.id, recoveryCode };
  });
