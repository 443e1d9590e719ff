import * as fc from "fast-check";

import { encodeBatch, parseBatch } from "../../../src/services/sync/batchFormat";
import { readSyncedSchema } from "../../../src/services/sync/syncedSchema";
import { createEmptyContext } from "../../support/createTestBusiness";

const BUSINESS_ID = "01a2ee692d4071aeb130021b81ba6d66";
const ORDER = {
  id: "order-1",
  storeId: "store-1",
  dueDate: "2027-01-09",
  rack: "",
  note: 'राम said "no starch"\n👕',
  createdAt: 1,
  updatedAt: 1,
  updatedByDeviceId: "device-1",
  deletedAt: null,
};
const PAYLOAD = JSON.stringify({ orders: [ORDER] });
const CORRUPT = { payloads: [], isCorrupt: true, newerVersion: null };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

let session;

beforeAll(async () => {
  const schema = await readSyncedSchema(await createEmptyContext());
  session = { schema, business: { id: BUSINESS_ID } };
});

const parseText = (text) => parseBatch(session, new TextEncoder().encode(text));
const parsePayloads = (...payloads) => parseBatch(session, encodeBatch(BUSINESS_ID, payloads));
const changeOrder = (changes) => JSON.stringify({ orders: [{ ...ORDER, ...changes }] });

describe("parseBatch", () => {
  it("should return what encodeBatch wrote", () => {
    expect(parsePayloads(PAYLOAD, PAYLOAD)).toEqual({
      payloads: [PAYLOAD, PAYLOAD],
      isCorrupt: false,
      newerVersion: null,
    });
  });

  it("should read only the version of a newer batch", () => {
    expect(parseText('{"version":2,"chunks":[]}')).toEqual({
      payloads: [],
      isCorrupt: false,
      newerVersion: 2,
    });
  });

  it.each([
    ["an empty file", ""],
    ["a login page", "<html>Sign in</html>"],
    ["null", "null"],
    ["a version as text", `{"version":"1","businessId":"${BUSINESS_ID}","transactions":[]}`],
    ["another business", '{"version":1,"businessId":"other","transactions":[]}'],
    ["no transactions", `{"version":1,"businessId":"${BUSINESS_ID}"}`],
  ])("should refuse %s", (_, text) => {
    expect(parseText(text)).toEqual(CORRUPT);
  });

  it.each([
    ["a local table", '{"pin_attempts":[{"staffId":"a","failureCount":0}]}'],
    ["SQL as a table name", '{"orders; DROP TABLE orders":[]}'],
    ["a prototype property as a table name", '{"__proto__":[]}'],
    ["rows that are not a list", '{"orders":{}}'],
    ["an unknown column", changeOrder({ "note) --": "" })],
    ["a missing column", changeOrder({ rack: undefined })],
    ["null in a required column", changeOrder({ rack: null })],
    ["a path as an id", changeOrder({ id: "../SQLite/kalaf.db" })],
    ["a fraction", changeOrder({ createdAt: 1.5 })],
    ["an integer past the limit", changeOrder({ createdAt: 1e14 + 1 })],
    ["a date that does not exist", changeOrder({ dueDate: "2027-02-30" })],
    ["text past the limit", changeOrder({ note: "x".repeat(10_001) })],
  ])("should drop only the transaction with %s", (_, payload) => {
    expect(parsePayloads(payload, PAYLOAD)).toEqual({ ...CORRUPT, payloads: [PAYLOAD] });
  });

  it("should accept values at the limits", () => {
    const payload = changeOrder({ createdAt: 1e14, note: "x".repeat(10_000) });

    expect(parsePayloads(payload).payloads).toEqual([payload]);
  });

  it("should refuse every truncation of a batch", () => {
    const bytes = encodeBatch(BUSINESS_ID, [PAYLOAD]);
    for (let length = 0; length < bytes.length; length += 1) {
      expect(parseBatch(session, bytes.slice(0, length))).toEqual(CORRUPT);
    }
  });

  it("should refuse random bytes", () => {
    const property = fc.property(fc.uint8Array(), (bytes) => {
      expect(parseBatch(session, bytes)).toEqual(CORRUPT);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("should keep any text unchanged", () => {
    const property = fc.property(fc.string({ unit: "binary" }), (note) => {
      const [payload] = parsePayloads(changeOrder({ note })).payloads;
      expect(JSON.parse(payload).orders[0].note).toBe(note);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("should keep or report a transaction with random JSON at any level, and read the next", () => {
    const payloads = fc.oneof(
      fc.json(),
      fc.jsonValue().map((orders) => JSON.stringify({ orders })),
      fc.jsonValue().map((row) => JSON.stringify({ business: [row] })),
      fc.dictionary(fc.constantFrom(...Object.keys(ORDER)), fc.jsonValue()).map(changeOrder),
    );
    const property = fc.property(payloads, (payload) => {
      const batch = parsePayloads(payload, PAYLOAD);
      expect(batch.payloads).toEqual(batch.isCorrupt ? [PAYLOAD] : [payload, PAYLOAD]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
