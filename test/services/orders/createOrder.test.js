import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { getCustomer } from "../../../src/services/customers/readCustomers";
import { createCustomer, setCustomerArchived } from "../../../src/services/customers/saveCustomer";
import {
  addSecondStore,
  buildLine,
  createSampleOrder,
  readBalance,
  selectRows,
} from "../../support/builders";
import {
  createTestBusiness,
  OTHER_STATE_BUYER_GSTIN,
  SELLER_GSTIN,
} from "../../support/createTestBusiness";

let business;

beforeEach(async () => {
  business = await createTestBusiness({ gstin: SELLER_GSTIN });
});

const createOrderOf = (line, overrides) =>
  createSampleOrder(business, { lines: [buildLine(business, line)], ...overrides });

describe("createOrder", () => {
  it("should bring an archived customer back to the list", async () => {
    const customerId = business.customer.id;
    await setCustomerArchived(business.owner, { customerId, isArchived: true });

    await createSampleOrder(business);

    expect((await getCustomer(business.owner, { customerId })).isArchived).toBe(false);
  });

  describe("postings", () => {
    it("should debit Receivables and credit Sales and Tax payable", async () => {
      await createSampleOrder(business);

      expect(
        await selectRows(
          business,
          "SELECT account_id, debit_paise, credit_paise FROM journal_lines",
        ),
      ).toEqual([
        { accountId: "1100", debitPaise: 21240, creditPaise: 0 },
        { accountId: "4000", debitPaise: 0, creditPaise: 18000 },
        { accountId: "2100", debitPaise: 0, creditPaise: 3240 },
      ]);
    });

    it("should put a cash advance in the drawer", async () => {
      const advance = { amountPaise: 10000, method: "cash" };

      const order = await createSampleOrder(business, { advance });

      expect(order.balancePaise).toBe(11240);
      expect(await readBalance(business, "cash")).toBe(10000);
    });

    it("should save a fully discounted order without a journal entry", async () => {
      const order = await createOrderOf({ unitPricePaise: 10000 }, { discountPaise: 10000 });

      expect(order).toMatchObject({ invoiceNo: "KL-MG-1", totalPaise: 0 });
      expect(await selectRows(business, "SELECT id FROM journal_entries")).toEqual([]);
    });
  });

  describe("pricing", () => {
    const TAX_SPLIT = "SELECT cgst_paise, sgst_paise, igst_paise FROM order_lines";

    it("should fill in the list price", async () => {
      expect((await createOrderOf({ garment: "Saree" })).totalPaise).toBe(29500);
    });

    it("should give CGST the odd paisa", async () => {
      await createOrderOf({ service: "By kg", quantity: 4.5, unitPricePaise: 7900 });

      expect(await selectRows(business, TAX_SPLIT)).toEqual([
        { cgstPaise: 3200, sgstPaise: 3199, igstPaise: 0 },
      ]);
    });

    it("should charge IGST to a customer registered in another state", async () => {
      const input = { name: "Deccan", phone: "9000000002", gstin: OTHER_STATE_BUYER_GSTIN };
      const customer = await createCustomer(business.owner, input);

      await createSampleOrder(business, { customerId: customer.id });

      expect(await selectRows(business, TAX_SPLIT)).toEqual([
        { cgstPaise: 0, sgstPaise: 0, igstPaise: 3240 },
      ]);
    });

    it("should charge no tax under the composition scheme", async () => {
      await updateBusiness(business.owner, { isComposition: true });

      expect((await createSampleOrder(business)).totalPaise).toBe(18000);
    });

    it("should spread the discount and the tax over the lines and the surcharge", async () => {
      await createSampleOrder(business, { isExpress: true });

      expect(
        await selectRows(
          business,
          "SELECT amount_paise, discount_paise, tax_paise FROM order_lines",
        ),
      ).toEqual([
        { amountPaise: 20000, discountPaise: 1333, taxPaise: 3360 },
        { amountPaise: 10000, discountPaise: 667, taxPaise: 1680 },
      ]);
    });
  });

  describe("numbering", () => {
    it("should number each store's invoices separately", async () => {
      const branch = await addSecondStore(business);

      const orders = [
        await createSampleOrder(business),
        await createSampleOrder(business, {}, branch),
        await createSampleOrder(business),
      ];

      expect(orders.map((order) => order.invoiceNo)).toEqual(["KL-MG-1", "KL-IN-1", "KL-MG-2"]);
    });

    it("should add the code of a device that joined", async () => {
      const context = { ...business.owner, device: { id: "second-device", code: "7KQ" } };

      expect((await createSampleOrder(business, {}, context)).invoiceNo).toBe("KL-MG7KQ-1");
    });

    it("should give orders saved at the same moment different numbers", async () => {
      const orders = await Promise.all([createSampleOrder(business), createSampleOrder(business)]);

      expect(orders.map((order) => order.invoiceNo)).toEqual(["KL-MG-1", "KL-MG-2"]);
    });
  });

  describe("tags", () => {
    it.each([
      ["each piece of a suit", { garment: "Suit, 2 pc", quantity: 2 }, 4],
      ["the bag of a kg line", { service: "By kg", pieceCount: 12 }, 1],
      ["each piece of a kg line", { service: "By kg", pieceCount: 12, hasTagPerPiece: true }, 12],
    ])("should tag %s", async (description, line, tagCount) => {
      expect((await createOrderOf(line)).tagCodes).toHaveLength(tagCount);
    });

    it("should keep a code drawn during entry", async () => {
      expect((await createOrderOf({ tagCodes: ["7KQ4M2XD"] })).tagCodes).toEqual(["7KQ4M2XD"]);
    });

    it("should move a photo to the new code when its code is in use", async () => {
      await createOrderOf({ tagCodes: ["7KQ4M2XD"] });
      const photos = [{ id: "photo-1", tagCode: "7KQ4M2XD", kind: "stain", takenAt: 0 }];

      const { tagCodes } = await createOrderOf({ tagCodes: ["7KQ4M2XD"] }, { photos });

      expect(tagCodes).not.toEqual(["7KQ4M2XD"]);
      expect(await selectRows(business, "SELECT tag_code FROM garment_photos")).toEqual([
        { tagCode: tagCodes[0] },
      ]);
    });
  });

  describe("limits", () => {
    const repeatLine = (count, line) => Array(count).fill(buildLine(business, line));

    it("should accept 200 lines with 2,000 tags", async () => {
      const order = await createSampleOrder(business, { lines: repeatLine(200, { quantity: 10 }) });

      expect(order.tagCodes).toHaveLength(2000);
    });

    it("should refuse 201 lines", async () => {
      await expect(createSampleOrder(business, { lines: repeatLine(201) })).rejects.toThrow(
        "TOO_MANY_LINES",
      );
    });

    it("should accept a total of ₹99,99,999.99", async () => {
      expect((await createOrderOf({ unitPricePaise: 847457626 })).totalPaise).toBe(999999999);
    });

    it.each([
      [{ unitPricePaise: 847457627 }, "AMOUNT_TOO_LARGE"],
      [{ quantity: 2001 }, "TOO_MANY_TAGS"],
      [{ quantity: 0 }, "QUANTITY_REQUIRED"],
      [{ quantity: 1.5 }, "NUMBER_TOO_PRECISE"],
      [{ garmentTypeId: null, garmentName: " " }, "NAME_REQUIRED"],
    ])("should refuse the line %j with %s", async (line, code) => {
      await expect(createOrderOf(line)).rejects.toThrow(code);
    });

    it.each([
      [{ lines: [] }, "ORDER_HAS_NO_LINES"],
      [{ customerId: null }, "CUSTOMER_REQUIRED"],
      [{ dueDate: "2027-01-06" }, "DUE_DATE_IN_PAST"],
      [{ discountPaise: 20001 }, "DISCOUNT_EXCEEDS_SUBTOTAL"],
      [{ advance: { amountPaise: 21241, method: "cash" } }, "PAYMENT_EXCEEDS_BALANCE"],
    ])("should refuse %j with %s", async (overrides, code) => {
      await expect(createSampleOrder(business, overrides)).rejects.toThrow(code);
    });
  });
});
