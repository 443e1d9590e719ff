import { buildBuyerColumns, findBuyerChange } from "../../../src/services/orders/invoiceBuyer";
import {
  LOCAL_BUYER_GSTIN,
  OTHER_STATE_BUYER_GSTIN,
  SELLER_GSTIN,
} from "../../support/createTestBusiness";

const customer = { id: "1", name: "Anita Rao", phone: "9876543210", address: "", gstin: null };
const invoice = {
  ...buildBuyerColumns(customer, SELLER_GSTIN),
  sellerGstin: SELLER_GSTIN,
  taxRateBasisPoints: 1800,
};

describe("findBuyerChange", () => {
  it("should ignore fields that are not on the invoice", () => {
    expect(findBuyerChange(invoice, { ...customer, starch: "light" })).toBeNull();
  });

  it.each([
    [{ name: "Anita Nair" }, { hasGstinChanged: false, hasTaxSplitChanged: false }],
    [{ gstin: LOCAL_BUYER_GSTIN }, { hasGstinChanged: true, hasTaxSplitChanged: false }],
    [{ gstin: OTHER_STATE_BUYER_GSTIN }, { hasGstinChanged: true, hasTaxSplitChanged: true }],
  ])("should report %j as %j", (changes, expected) => {
    expect(findBuyerChange(invoice, { ...customer, ...changes })).toMatchObject(expected);
  });

  it("should report no change of tax on an invoice without tax", () => {
    const change = findBuyerChange(
      { ...invoice, taxRateBasisPoints: 0 },
      { ...customer, gstin: OTHER_STATE_BUYER_GSTIN },
    );

    expect(change.hasTaxSplitChanged).toBe(false);
  });
});
