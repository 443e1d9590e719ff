import { updateRow } from "../database/rows";
import { RuleError } from "../RuleError";
import {
  validateChoice,
  validateEmail,
  validateGstin,
  validateName,
  validateNote,
  validateOptional,
  validatePhone,
} from "../validation";

export const PREFERENCE_OPTIONS = {
  starch: ["none", "light", "heavy"],
  packing: ["fold", "hang"],
  fragrance: ["none", "mild", "strong"],
};

/**
 * SQL conditions on a table aliased `customer`. A customer who was deleted on one device while
 * another took their order stays visible, as archived.
 */
export const CUSTOMER_IS_VISIBLE = `(customer.deleted_at IS NULL
  OR EXISTS (SELECT 1 FROM order_summaries WHERE customer_id = customer.id))`;
export const CUSTOMER_IS_ARCHIVED = "(customer.is_archived OR customer.deleted_at IS NOT NULL)";

const validatePreference = (input, field) =>
  input[field] ? validateChoice(input[field], PREFERENCE_OPTIONS[field], field) : null;

/**
 * Returns the editable `customers` columns of a form's input.
 * @param {{ name: string, phone: string, email?: string, address?: string, gstin?: string,
 *   starch?: string, packing?: string, fragrance?: string, notes?: string }} input
 */
export const validateCustomer = (input) => ({
  name: validateName(input.name),
  phone: validatePhone(input.phone),
  email: validateOptional(validateEmail, input.email),
  address: validateNote(input.address, "address"),
  gstin: validateOptional(validateGstin, input.gstin),
  starch: validatePreference(input, "starch"),
  packing: validatePreference(input, "packing"),
  fragrance: validatePreference(input, "fragrance"),
  notes: validateNote(input.notes, "notes"),
});

/** Returns a `customers` row; throws CUSTOMER_NOT_FOUND if it is missing or deleted. */
export const getCustomerRow = async (reader, customerId) => {
  if (!customerId) throw new RuleError("CUSTOMER_REQUIRED", {}, "customerId");
  const customer = await reader.get(
    `SELECT * FROM customers customer WHERE id = ? AND ${CUSTOMER_IS_VISIBLE}`,
    [customerId],
  );
  if (!customer) throw new RuleError("CUSTOMER_NOT_FOUND", {}, "customerId");
  return { ...customer, isArchived: customer.isArchived || customer.deletedAt !== null };
};

/**
 * Returns `{ id, name, isArchived }` of the customer with these ten digits, or null.
 * @returns {Promise<?{ id: string, name: string, isArchived: boolean }>}
 */
export const findCustomerRowByPhone = (reader, phone) =>
  reader.get(
    `SELECT id, name, ${CUSTOMER_IS_ARCHIVED} is_archived FROM customers customer
     WHERE phone = ? AND ${CUSTOMER_IS_VISIBLE}`,
    [phone],
  );

/** Archives or restores a customer. Either undoes a deletion that was made on another device. */
export const setArchivedState = (transaction, customerId, isArchived) =>
  updateRow(transaction, "customers", customerId, { isArchived, deletedAt: null });
