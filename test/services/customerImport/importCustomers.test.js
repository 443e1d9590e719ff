import { createNodeSqlite } from "../../../scripts/support/nodeAdapters";
import { auditLedger } from "../../../src/services/audit/auditLedger";
import { exportCustomers } from "../../../src/services/customerImport/exportCustomers";
import { importCustomers } from "../../../src/services/customerImport/importCustomers";
import { previewCustomerImport } from "../../../src/services/customerImport/previewCustomerImport";
import {
  createCustomer,
  deleteCustomer,
  updateCustomer,
} from "../../../src/services/customers/saveCustomer";
import { createOrder } from "../../../src/services/orders/createOrder";
import {
  addSecondStore,
  buildOrderInput,
  createSampleOrder,
  readBalance,
  selectRows,
} from "../../support/builders";
import { createTestBusiness, LOCAL_BUYER_GSTIN } from "../../support/createTestBusiness";
import { interceptStatements } from "../../support/interceptStatements";

const TEN_MEGABYTES = 10 * 1024 * 1024;
const FILE_TEXT = `Name,Phone,Dues,Route,Fax
Meera Nair,9000000001,500,North,
Mrs Rao,9876543210,70,,
Imran,9.87654E+09,20,South,`;

const buildFile = (content) => {
  const bytes = new Uint8Array(Buffer.from(content));
  return { sizeBytes: bytes.length, readBytes: async () => bytes };
};

const previewContent = (context, content) =>
  previewCustomerImport(context, { file: buildFile(content) });

const buildCustomers = (count) =>
  Array.from({ length: count }, (_, index) => ({
    name: `Customer ${index}`,
    phone: String(9e9 + index),
    openingBalancePaise: 50000,
  }));

describe("previewCustomerImport", () => {
  let owner;
  beforeAll(async () => {
    ({ owner } = await createTestBusiness());
  });

  it("should sort rows into new, existing and refused", async () => {
    expect(await previewContent(owner, FILE_TEXT)).toMatchObject({
      newCustomers: [{ name: "Meera Nair" }],
      duesPaise: 50000,
      existingCustomers: [{ name: "Mrs Rao", storedName: "Anita Rao" }],
      refusedRows: [{ rowNumber: 4, code: "PHONE_TRUNCATED", excerpt: "Imran · 9.87654E+09 · 20" }],
    });
  });

  it("should report a skipped column only if it has data", async () => {
    const { columns } = await previewContent(owner, FILE_TEXT);
    expect(columns.filter(({ field }) => field === null)).toMatchObject([{ header: "Route" }]);
  });

  it.each([
    ["Windows-1252", Buffer.from("Name,Phone\nJosé,9000000001", "latin1")],
    ["UTF-16", Buffer.from("\ufeffName,Phone\nराम,9000000001", "utf16le")],
  ])("should refuse %s bytes", async (encoding, bytes) => {
    await expect(previewContent(owner, bytes)).rejects.toMatchObject({ code: "CSV_NOT_UTF8" });
  });

  it("should refuse a file with only a header", async () => {
    await expect(previewContent(owner, "Name,Phone\n")).rejects.toMatchObject({
      code: "CSV_HAS_NO_ROWS",
    });
  });

  it("should name both of two candidate dues columns", async () => {
    await expect(
      previewContent(owner, "Name,Phone,Dues,Balance\nA,9000000001,1,2"),
    ).rejects.toMatchObject({
      parameters: { firstHeader: "Dues", secondHeader: "Balance" },
    });
  });

  it("should report progress while it checks the rows", async () => {
    const rows = buildCustomers(1250).map(({ name, phone }) => `${name},${phone}`);
    const file = buildFile(["Name,Phone", ...rows].join("\n"));
    const onProgress = jest.fn();
    await previewCustomerImport(owner, { file, onProgress });
    expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
  });

  it("should read a file of exactly 10 MB", async () => {
    const { newCustomers } = await previewContent(owner, `${FILE_TEXT}\n`.padEnd(TEN_MEGABYTES));
    expect(newCustomers).toHaveLength(1);
  });

  it("should refuse a larger file without reading it", async () => {
    const file = { sizeBytes: TEN_MEGABYTES + 1, readBytes: jest.fn() };
    await expect(previewCustomerImport(owner, { file })).rejects.toMatchObject({
      code: "CSV_TOO_LARGE",
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe("importCustomers", () => {
  it("should post dues to Receivables and not to Sales", async () => {
    const business = await createTestBusiness();
    await importCustomers(business.owner, { customers: buildCustomers(2) });
    expect(await readBalance(business, "receivables")).toBe(100000);
    expect(await readBalance(business, "sales")).toBe(0);
    expect(await auditLedger(business.owner)).toEqual([]);
  });

  it("should post dues in the chosen store", async () => {
    const business = await createTestBusiness();
    const { storeId } = await addSecondStore(business);
    await importCustomers(business.owner, { customers: buildCustomers(1), storeId });
    expect(await selectRows(business, "SELECT store_id FROM order_summaries")).toEqual([
      { storeId },
    ]);
  });

  it("should add nothing the second time", async () => {
    const { owner } = await createTestBusiness();
    const input = { customers: buildCustomers(3) };
    expect(await importCustomers(owner, input)).toEqual({ addedCount: 3, duesPaise: 150000 });
    expect(await importCustomers(owner, input)).toEqual({ addedCount: 0, duesPaise: 0 });
  });

  it.each([
    ["was deleted", deleteCustomer],
    ["has another number now", updateCustomer],
  ])("should add a number whose imported customer %s", async (change, changeCustomer) => {
    const business = await createTestBusiness();
    const input = { customers: [{ name: "Meera", phone: "9000000001", openingBalancePaise: 0 }] };
    await importCustomers(business.owner, input);
    const [{ id }] = await selectRows(business, "SELECT id FROM customers WHERE name = 'Meera'");
    await changeCustomer(business.owner, { customerId: id, name: "Meera", phone: "9000000002" });
    expect(await importCustomers(business.owner, input)).toMatchObject({ addedCount: 1 });
  });

  it("should report progress after each transaction", async () => {
    const { owner } = await createTestBusiness();
    const onProgress = jest.fn();
    await importCustomers(owner, { customers: buildCustomers(125), onProgress });
    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });

  it("should let an order be saved before it finishes", async () => {
    const business = await createTestBusiness();
    const onProgress = jest.fn();
    const pendingImport = importCustomers(business.owner, {
      customers: buildCustomers(150),
      onProgress,
    });
    await createOrder(business.counter, buildOrderInput(business));
    expect(onProgress).toHaveBeenCalledTimes(1);
    expect(await pendingImport).toMatchObject({ addedCount: 150 });
  });

  it("should complete an interrupted import when it is repeated", async () => {
    let insertCount = 0;
    const sqlite = interceptStatements(createNodeSqlite(), (sql) => {
      if (!sql.startsWith("INSERT INTO orders ")) return;
      insertCount += 1;
      if (insertCount === 55) throw new Error("database or disk is full");
    });
    const business = await createTestBusiness({ adapters: { sqlite } });
    const input = { customers: buildCustomers(60) };

    await expect(importCustomers(business.owner, input)).rejects.toMatchObject({
      code: "IMPORT_INTERRUPTED",
      parameters: { count: 50 },
    });
    expect(await importCustomers(business.owner, input)).toMatchObject({ addedCount: 10 });
    expect(await readBalance(business, "receivables")).toBe(3000000);
  });
});

describe("exportCustomers", () => {
  const createBusinessWithoutCustomers = async () => {
    const business = await createTestBusiness();
    await deleteCustomer(business.owner, { customerId: business.customer.id });
    return business;
  };

  it("should write what each customer owes, and keep a formula as text", async () => {
    const business = await createTestBusiness();
    await createSampleOrder(business);
    await createCustomer(business.owner, { name: "=1+1", phone: "9000000001" });
    expect(await exportCustomers(business.owner)).toEqual({
      fileName: "Customers 2027-01-07.csv",
      mimeType: "text/csv",
      text:
        "\ufeffName,Phone,Dues,E-mail,Address,GSTIN,Starch,Packing,Fragrance,Notes\r\n" +
        `"'=1+1",90000 00001,0.00,,,,,,,\r\n` +
        "Anita Rao,98765 43210,212.40,,,,,,,\r\n",
    });
  });

  it("should give a file that imports back with every detail", async () => {
    const source = await createTestBusiness();
    await createSampleOrder(source);
    await createCustomer(source.owner, {
      name: '=राम "Babu", <b>',
      phone: "9000000001",
      email: "ram@example.in",
      address: "-1, Basement\nMG Road",
      gstin: LOCAL_BUYER_GSTIN,
      starch: "none",
      packing: "hang",
      fragrance: "mild",
      notes: "@ gate; call first",
    });
    const { text } = await exportCustomers(source.owner);
    const { owner } = await createBusinessWithoutCustomers();
    await importCustomers(owner, { customers: (await previewContent(owner, text)).newCustomers });
    expect((await exportCustomers(owner)).text).toBe(text);
  });

  it("should export each of more customers than one query reads", async () => {
    const { owner } = await createTestBusiness();
    const customers = buildCustomers(1000).map(({ phone }) => ({
      name: "Same name",
      phone,
      openingBalancePaise: 0,
    }));
    await importCustomers(owner, { customers });
    const preview = await previewContent(owner, (await exportCustomers(owner)).text);
    expect([preview.existingCustomers.length, preview.refusedRows.length]).toEqual([1001, 0]);
  });

  it("should refuse when there are no customers", async () => {
    const { owner } = await createBusinessWithoutCustomers();
    await expect(exportCustomers(owner)).rejects.toMatchObject({ code: "NO_CUSTOMERS" });
  });
});
