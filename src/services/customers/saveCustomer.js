import { createId } from "../database/ids";
import { insertRow, updateRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import {
  findCustomerRowByPhone,
  getCustomerRow,
  setArchivedState,
  validateCustomer,
} from "./customerRows";

const requireUnusedPhone = async (reader, phone) => {
  const existing = await findCustomerRowByPhone(reader, phone);
  if (!existing) return;
  throw new RuleError("PHONE_IN_USE", { customerId: existing.id, name: existing.name }, "phone");
};

/**
 * @param {object} input See `validateCustomer`.
 * @returns {Promise<object>} The `customers` row.
 */
export const createCustomer = (context, input) =>
  runWrite(context, PERMISSIONS.serveCustomers, async (transaction) => {
    const customer = validateCustomer(input);
    await requireUnusedPhone(transaction, customer.phone);
    const identity = { id: createId(transaction), createdAt: transaction.now };
    return insertRow(transaction, "customers", { ...identity, ...customer });
  });

/**
 * Replaces a customer's details. Issued invoices keep the old ones.
 * @param {object} input `customerId` and the fields of `validateCustomer`.
 * @returns {Promise<object>} The `customers` row.
 */
export const updateCustomer = (context, input) =>
  runWrite(context, PERMISSIONS.serveCustomers, async (transaction) => {
    const previous = await getCustomerRow(transaction, input.customerId);
    const customer = validateCustomer(input);
    // Two offline devices can give one number to two customers; both must stay editable.
    if (customer.phone !== previous.phone) await requireUnusedPhone(transaction, customer.phone);
    return updateRow(transaction, "customers", previous.id, customer);
  });

/** @param {{ customerId: string, isArchived: boolean }} input */
export const setCustomerArchived = (context, { customerId, isArchived }) =>
  runWrite(context, PERMISSIONS.serveCustomers, async (transaction) => {
    const { id } = await getCustomerRow(transaction, customerId);
    return setArchivedState(transaction, id, isArchived);
  });

/**
 * Deletes a customer; throws CUSTOMER_HAS_ORDERS if they have any, cancelled ones included.
 * @param {{ customerId: string }} input
 */
export const deleteCustomer = (context, { customerId }) =>
  runWrite(context, PERMISSIONS.amendRecords, async (transaction) => {
    const { id, name } = await getCustomerRow(transaction, customerId);
    const order = await transaction.get(
      "SELECT order_id FROM order_summaries WHERE customer_id = ? LIMIT 1",
      [id],
    );
    if (order) throw new RuleError("CUSTOMER_HAS_ORDERS", { name });
    await updateRow(transaction, "customers", id, { deletedAt: transaction.now });
  });
