import * as fc from "fast-check";
import Papa from "papaparse";

import catalog from "../../../src/locales/en/customerImport.json";
import { parseCustomerCsv } from "../../../src/services/customerImport/parseCustomerCsv";
import { formatPaise, formatPaiseAsDecimal, MAX_AMOUNT_PAISE } from "../../../src/utils/money";

const RUN_OPTIONS = { seed: 1, numRuns: 300 };
const FIELDS = ["name", "phone", "email", "dues"];
const FULL_HEADER = ["Name", "Phone", "Email", "Dues", "GSTIN", "Starch"];

const customerArbitrary = fc.record({
  name: fc
    .array(fc.constantFrom("Anita", "D'Souza,", '"Babu"', "राम", "A;B", "C|D", "=1+1"), {
      minLength: 1,
      maxLength: 4,
    })
    .map((words) => words.join(" ")),
  phone: fc.integer({ min: 6e9, max: 1e10 - 1 }).map(String),
  email: fc.constantFrom(null, "anita@example.com"),
  openingBalancePaise: fc.nat(MAX_AMOUNT_PAISE),
});

const layoutArbitrary = fc.record({
  fields: fc.shuffledSubarray(FIELDS, { minLength: FIELDS.length }),
  headers: fc.record({
    name: fc.constantFrom("Name", "CUSTOMER NAME", "Party"),
    phone: fc.constantFrom("Phone", "MOBILE NO", "Contact number"),
    email: fc.constantFrom("Email", "E-mail address"),
    dues: fc.constantFrom("Dues", "Opening Balance (₹)", "amount due"),
  }),
  delimiter: fc.constantFrom(",", ";", "\t", "|"),
  newline: fc.constantFrom("\n", "\r\n", "\r"),
  quotes: fc.boolean(),
  prefix: fc.constantFrom("", "\ufeff", "Customers; April, 2027\n\n"),
  phonePrefix: fc.constantFrom("", "0", "+91 "),
  formatDues: fc.constantFrom(formatPaise, formatPaiseAsDecimal),
});

const cellArbitrary = fc.oneof(
  fc.constantFrom("", "Anita", "9876543210", "9123456780", "1,200", "-5", "9.8E+09", "light"),
  fc.string({ unit: "binary", maxLength: 12 }),
);

const formatFile = (customers, { fields, headers, prefix, phonePrefix, formatDues, ...config }) => {
  const records = customers.map((customer) => ({
    ...customer,
    phone: phonePrefix + customer.phone,
    dues: formatDues(customer.openingBalancePaise),
  }));
  return (
    prefix +
    Papa.unparse(
      [headers, ...records].map((record) => fields.map((field) => record[field])),
      config,
    )
  );
};

describe("parseCustomerCsv properties", () => {
  it("should read the same customers from any layout", () => {
    const customersArbitrary = fc.uniqueArray(customerArbitrary, {
      selector: ({ phone }) => phone,
    });
    const property = fc.property(customersArbitrary, layoutArbitrary, (customers, layout) => {
      expect(parseCustomerCsv(formatFile(customers, layout))).toEqual({ customers, errors: [] });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it("should turn each row into a customer or an error with a message", () => {
    const rowArbitrary = fc
      .tuple(
        fc.oneof(fc.constant("9876543210"), cellArbitrary),
        fc.array(cellArbitrary, { maxLength: 5 }),
      )
      .map(([phone, cells]) => ["Anita", phone, ...cells]);
    const property = fc.property(fc.array(rowArbitrary), (rows) => {
      const { customers, errors } = parseCustomerCsv(Papa.unparse([FULL_HEADER, ...rows]), {
        shouldReadDetails: true,
      });
      expect(customers.length + errors.length).toBe(rows.length);
      expect(errors.filter(({ code }) => !catalog.customerImport.causes[code])).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it("should give only errors with a message for arbitrary text", () => {
    const messages = { ...catalog.errors, ...catalog.customerImport.causes };
    const tokenArbitrary = fc.oneof(
      cellArbitrary,
      fc.constantFrom(",", ";", '"', "\n", "\r", `${FULL_HEADER}\n`),
    );
    const property = fc.property(fc.array(tokenArbitrary, { size: "medium" }), (tokens) => {
      const { errors } = parseCustomerCsv(tokens.join(""), { shouldReadDetails: true });
      expect(errors.filter(({ code }) => !messages[code])).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
