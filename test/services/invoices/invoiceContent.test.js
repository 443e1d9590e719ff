import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { updateService } from "../../../src/services/catalog/services";
import { createCustomer } from "../../../src/services/customers/saveCustomer";
import { getInvoiceContent } from "../../../src/services/invoices/invoiceContent";
import { cancelOrder, correctInvoice } from "../../../src/services/orders/amendOrder";
import { buildLine, buildOrderInput, createSampleOrder, payOrder } from "../../support/builders";
import {
  createTestBusiness,
  OTHER_STATE_BUYER_GSTIN,
  SELLER_GSTIN,
} from "../../support/createTestBusiness";

const reason = "Entered by mistake";

describe("getInvoiceContent", () => {
  let business;
  const getContent = ({ orderId }, selection) =>
    getInvoiceContent(business.owner, { orderId, ...selection });
  const removeDiscount = ({ orderId }) =>
    correctInvoice(
      business.owner,
      buildOrderInput(business, { orderId, reason, discountPaise: 0 }),
    );

  beforeEach(async () => {
    business = await createTestBusiness({ gstin: SELLER_GSTIN });
  });

  it("should carry the fields that a tax invoice requires", async () => {
    const customer = await createCustomer(business.owner, {
      name: "Hotel Lakeview",
      phone: "9000000001",
      address: "Bund Garden Road\nPune",
      gstin: OTHER_STATE_BUYER_GSTIN,
    });
    const order = await createSampleOrder(business, { customerId: customer.id });

    expect(await getContent(order)).toMatchObject({
      title: "Tax invoice",
      number: "KL-MG-1",
      date: "7 Jan 2027",
      seller: {
        name: "Sample Dry Cleaners",
        lines: ["14 MG Road, Bengaluru 560001", "GSTIN 29AAAAA0000A1ZY"],
      },
      buyer: {
        name: "Hotel Lakeview",
        lines: ["Bund Garden Road", "Pune", "Phone 90000 00001", "GSTIN 27CCCCC2222C1Z8"],
      },
      lines: [{ description: "Shirt, dry clean", sac: "999712", pricing: "2 × 100.00" }],
      gst: {
        supplyFields: [
          { label: "Place of supply", value: "Maharashtra (27)" },
          { label: "Reverse charge", value: "No" },
        ],
      },
      totalInWords: "Rupees Two Hundred Twelve and Forty Paise Only",
    });
  });

  it("should be a plain invoice without a GSTIN", async () => {
    business = await createTestBusiness();

    const content = await getContent(await createSampleOrder(business));

    expect(content).toMatchObject({ title: "Invoice", gst: null });
  });

  it("should head a bill of supply with the composition declaration", async () => {
    await updateBusiness(business.owner, { isComposition: true });

    expect(await getContent(await createSampleOrder(business))).toMatchObject({
      title: "Bill of supply",
      notices: ["Composition taxable person, not eligible to collect tax on supplies"],
    });
  });

  it("should not change when the tax rate and the service's name change", async () => {
    const order = await createSampleOrder(business);
    await payOrder(business, order, 21240);
    const issuedContent = await getContent(order);
    const service = business.catalog.services.find(({ name }) => name === "Dry clean");

    await updateBusiness(business.owner, { taxRateBasisPoints: 500 });
    await updateService(business.owner, { ...service, serviceId: service.id, name: "Premium" });

    expect(await getContent(order)).toEqual(issuedContent);
  });

  it("should note each damage once, with its piece and when it was seen", async () => {
    const now = business.clock.now();
    const stain = { tagCode: "7KQ4M2XD", kind: "stain", note: "Near the collar", takenAt: now };
    const order = await createSampleOrder(business, {
      lines: [buildLine(business, { quantity: 2, tagCodes: ["7KQ4M2XD", "7HT9C3WA"] })],
      photos: [
        { id: "first", ...stain },
        { id: "second", ...stain },
        { id: "third", tagCode: "7HT9C3WA", kind: "tear", takenAt: now + 1 },
      ],
    });

    expect((await getContent(order)).lines[0].notes).toEqual([
      "Noted at counter: stain, near the collar (7KQ4 M2XD)",
      "Noted on 7 Jan: tear (7HT9 C3WA)",
    ]);
  });

  it("should not ask for payment or pickup of a cancelled order", async () => {
    await updateBusiness(business.owner, { upiId: "shop@bank" });
    const order = await createSampleOrder(business);
    await cancelOrder(business.owner, { orderId: order.orderId, reason });

    expect(await getContent(order)).toMatchObject({ stamp: "Cancelled", upi: null, pickup: null });
  });

  it("should credit the corrected amounts when a corrected invoice is cancelled", async () => {
    const order = await createSampleOrder(business);
    await removeDiscount(order);
    await cancelOrder(business.owner, { orderId: order.orderId, reason });

    const { amountRows } = await getContent(order, { creditNoteNo: "CN-MG-1" });

    expect(amountRows.at(-1)).toEqual({ label: "Total credited", value: "₹236.00", role: "total" });
  });

  it("should list no other document after a correction in the same month", async () => {
    const order = await createSampleOrder(business);
    await removeDiscount(order);

    expect((await getContent(order)).otherDocuments).toEqual([]);
  });

  describe("after a correction in a later month", () => {
    let order;

    beforeEach(async () => {
      order = await createSampleOrder(business);
      business.clock.set("2027-02-02T10:00:00+05:30");
      await removeDiscount(order);
    });

    it("should list the replaced invoice and its credit note", async () => {
      const content = await getContent(order);

      expect(content.number).toBe("KL-MG-2");
      expect(content.otherDocuments.map(({ number }) => number)).toEqual(["KL-MG-1", "CN-MG-1"]);
    });

    it("should name the credited invoice on the credit note", async () => {
      expect(await getContent(order, { creditNoteNo: "CN-MG-1" })).toMatchObject({
        title: "Credit note",
        date: "2 Feb 2027",
        notices: ["Against invoice KL-MG-1 of 7 Jan 2027."],
        totalInWords: "Rupees Two Hundred Twelve and Forty Paise Only",
      });
    });

    it("should mark the replaced invoice and end it at its total", async () => {
      const content = await getContent(order, { revisionId: order.revisionId });

      expect(content.stamp).toBe("Replaced");
      expect(content.amountRows.at(-1)).toEqual({
        label: "Total",
        value: "₹212.40",
        role: "total",
      });
    });
  });
});
