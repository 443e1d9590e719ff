import { CSV_MIME_TYPE, formatCsv, formatCsvRows } from "../../utils/csv";
import { getBusinessDate } from "../../utils/dates";
import { formatPaiseAsDecimal } from "../../utils/money";
import { formatPhoneNumber } from "../../utils/phoneNumbers";
import { CUSTOMER_IS_VISIBLE } from "../customers/customerRows";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";

const CHUNK_ROW_COUNT = 1000;
/** Part of the file format, so never translated. */
const HEADERS = [
  "Name",
  "Phone",
  "Dues",
  "E-mail",
  "Address",
  "GSTIN",
  "Starch",
  "Packing",
  "Fragrance",
  "Notes",
];

// The space in the phone number makes a spreadsheet keep it as text instead of as 9.87654E+09.
const buildCells = (customer) => [
  customer.name,
  formatPhoneNumber(customer.phone),
  formatPaiseAsDecimal(customer.owedPaise),
  customer.email,
  customer.address,
  customer.gstin,
  customer.starch,
  customer.packing,
  customer.fragrance,
  customer.notes,
];

const selectChunk = (reader, { name, id }) =>
  reader.all(
    `SELECT *, (SELECT coalesce(sum(max(balance_paise, 0)), 0) FROM order_summaries
                WHERE customer_id = customer.id AND balance_paise <> 0) owed_paise
     FROM customers customer WHERE (name, id) > ($name, $id) AND ${CUSTOMER_IS_VISIBLE}
     ORDER BY name, id LIMIT ${CHUNK_ROW_COUNT}`,
    { name, id },
  );

/**
 * Formats every customer, with what they owe in all stores, as a CSV file that imports back.
 * @param {{ onProgress?: (fraction: number) => void }} [input]
 * @returns {Promise<{ fileName: string, mimeType: string, text: string }>}
 */
export const exportCustomers = async (context, { onProgress } = {}) => {
  const readAsOwner = (work) => runRead(context, PERMISSIONS.manageBusiness, work);
  const { customerCount } = await readAsOwner((reader) =>
    reader.get(
      `SELECT count(*) customer_count FROM customers customer WHERE ${CUSTOMER_IS_VISIBLE}`,
    ),
  );
  if (customerCount === 0) throw new RuleError("NO_CUSTOMERS");

  let text = formatCsv([HEADERS]);
  let exportedCount = 0;
  let cursor = { name: "", id: "" };
  while (cursor) {
    const customers = await readAsOwner((reader) => selectChunk(reader, cursor));
    text += formatCsvRows(customers.map(buildCells));
    exportedCount += customers.length;
    cursor = customers[CHUNK_ROW_COUNT - 1];
    onProgress?.(exportedCount / customerCount);
  }
  const fileName = `Customers ${getBusinessDate(context.clock.now())}.csv`;
  return { fileName, mimeType: CSV_MIME_TYPE, text };
};
