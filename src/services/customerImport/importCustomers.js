import { sumBy } from "../../utils/collections";
import { CUSTOMER_IS_VISIBLE, validateCustomer } from "../customers/customerRows";
import { insertOpeningBalance } from "../customers/openingBalances";
import { deriveUnusedId } from "../database/ids";
import { insertRows } from "../database/rows";
import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { validateAmount } from "../validation";

/** An order saved during an import waits for one transaction of this many rows at most. */
const CHUNK_ROW_COUNT = 50;

/** Returns a Map from each phone number of `customers` that is in use to its customer's name. */
export const findStoredNames = async (reader, customers) => {
  const rows = await reader.all(
    `SELECT phone, name FROM customers customer
     WHERE phone IN (SELECT value FROM json_each(?)) AND ${CUSTOMER_IS_VISIBLE}`,
    [customers.map(({ phone }) => phone)],
  );
  return new Map(rows.map(({ phone, name }) => [phone, name]));
};

/**
 * Two devices that import one file derive the same ids, so its customers and dues merge in a sync.
 * The first id of a number may belong to a customer who was deleted or has changed their number.
 */
const deriveCustomerId = (reader, phone) =>
  deriveUnusedId("customer", phone, (id) =>
    reader.get("SELECT id FROM customers WHERE id = ?", [id]),
  );

const insertChunk = async (transaction, inputs) => {
  const customers = inputs.map(validateCustomer);
  const storedNames = await findStoredNames(transaction, customers);
  const rows = [];
  const openingBalances = [];
  for (const [index, customer] of customers.entries()) {
    if (storedNames.has(customer.phone)) continue;
    storedNames.set(customer.phone, customer.name);
    const customerId = await deriveCustomerId(transaction, customer.phone);
    const amountPaise = validateAmount(inputs[index].openingBalancePaise);
    rows.push({ ...customer, id: customerId, createdAt: transaction.now });
    if (amountPaise > 0) openingBalances.push({ customerId, amountPaise });
  }
  await insertRows(transaction, "customers", rows);
  for (const openingBalance of openingBalances)
    await insertOpeningBalance(transaction, openingBalance);
  return {
    addedCount: rows.length,
    duesPaise: sumBy(openingBalances, ({ amountPaise }) => amountPaise),
  };
};

/** The message of an unexpected error says that nothing was saved, which is false after a commit. */
const describeInterruption = (error, addedCount) =>
  addedCount === 0
    ? error
    : Object.assign(new RuleError("IMPORT_INTERRUPTED", { count: addedCount }), { cause: error });

/**
 * Adds customers with their old dues, a few in each transaction. A customer whose phone number is in
 * use is skipped, dues included, so repeating an import only completes it.
 * @param {{ customers: object[], storeId?: string, onProgress?: (fraction: number) => void }} input
 *   `customers` as from `parseCustomerCsv`. Dues are posted in `storeId`, else in the active store.
 * @returns {Promise<{ addedCount: number, duesPaise: number }>}
 */
export const importCustomers = async (
  context,
  { customers, storeId = context.storeId, onProgress },
) => {
  const totals = { addedCount: 0, duesPaise: 0 };
  for (let start = 0; start < customers.length; start += CHUNK_ROW_COUNT) {
    const chunk = customers.slice(start, start + CHUNK_ROW_COUNT);
    const { addedCount, duesPaise } = await runWrite(
      { ...context, storeId },
      PERMISSIONS.manageBusiness,
      (transaction) => insertChunk(transaction, chunk),
    ).catch((error) => {
      throw describeInterruption(error, totals.addedCount);
    });
    totals.addedCount += addedCount;
    totals.duesPaise += duesPaise;
    onProgress?.((start + chunk.length) / customers.length);
  }
  return totals;
};
