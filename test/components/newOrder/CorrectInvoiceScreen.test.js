import { screen } from "@testing-library/react-native";

import { createCustomer, updateCustomer } from "../../../src/services/customers/saveCustomer";
import { writeOffBalance } from "../../../src/services/payments/amendPayments";
import { formatTagCode } from "../../../src/utils/tagCodes";
import {
  createSampleOrder,
  packOrder,
  payOrder,
  readGarments,
  readSummary,
  selectRows,
} from "../../support/builders";
import {
  createTestBusiness,
  OTHER_STATE_BUYER_GSTIN,
  SELLER_GSTIN,
} from "../../support/createTestBusiness";
import { renderApp } from "../../support/renderApp";
import { tapEach } from "./orderEntry";

let business;
let order;

beforeEach(async () => {
  business = await createTestBusiness({ gstin: SELLER_GSTIN });
  order = await createSampleOrder(business);
});

const openCorrection = async (role) => {
  const app = await renderApp({ business, role });
  await tapEach(app, ["Orders", "KL-MG-1", "More actions", "Correct invoice"]);
  return app;
};

const saveCorrection = (app) => tapEach(app, ["Save", "Wrong count", "Save correction"]);

const waitForCorrection = () => screen.findAllByText("Invoice corrected");

describe("Correct invoice", () => {
  it("should remove the chosen piece and keep the other's tag and stage", async () => {
    await packOrder(business, order);
    const app = await openCorrection();
    await tapEach(app, ["Decrease Shirt", formatTagCode(order.tagCodes[0]), "Remove 1"]);

    await saveCorrection(app);

    await waitForCorrection();
    expect(await readGarments(business, order.orderId)).toMatchObject([
      { tagCode: order.tagCodes[1], stage: "packed" },
    ]);
  });

  it("should move the invoice to another customer", async () => {
    const customer = await createCustomer(business.owner, {
      name: "Meera Nair",
      phone: "9123456780",
    });
    const app = await openCorrection();
    await tapEach(app, ["98765 43210", "Meera Nair"]);

    await saveCorrection(app);

    await waitForCorrection();
    expect((await readSummary(business, order.orderId)).customerId).toBe(customer.id);
  });

  it("should save counter staff's correction with the owner's PIN", async () => {
    const app = await openCorrection("counter");
    await app.tap("Increase Shirt");
    await saveCorrection(app);

    await app.enterPin("1111");

    await waitForCorrection();
    expect((await readSummary(business, order.orderId)).totalPaise).toBe(33040);
  });

  it("should require a reason", async () => {
    const app = await openCorrection();

    await tapEach(app, ["Increase Shirt", "Save", "Save correction"]);

    expect(await screen.findByText("Give a reason. It is kept in the history.")).toBeOnTheScreen();
  });

  it("should announce a credit note for an invoice of an earlier month", async () => {
    business.clock.set("2027-02-01T10:00:00+05:30");
    const app = await openCorrection();

    await tapEach(app, ["Increase Shirt", "Save"]);

    expect(await screen.findByText(/a credit note and a new invoice number/)).toBeOnTheScreen();
  });

  it("should show the refund that the correction will leave", async () => {
    await payOrder(business, order, 21240);
    const app = await openCorrection();

    await tapEach(app, ["Decrease Shirt", "Remove 1", "Save"]);

    expect(await screen.findByText("Refund due")).toBeOnTheScreen();
    expect(screen.getByText("₹118.00")).toBeOnTheScreen();
  });

  it("should warn that a write-off will be undone", async () => {
    await writeOffBalance(business.owner, { orderId: order.orderId, reason: "Moved away" });
    const app = await openCorrection();

    await tapEach(app, ["Increase Shirt", "Save"]);

    expect(await screen.findByText(/write-off of ₹212\.40 will be undone/)).toBeOnTheScreen();
  });

  describe("after the customer gave a GSTIN of another state", () => {
    beforeEach(() =>
      updateCustomer(business.owner, {
        ...business.customer,
        customerId: business.customer.id,
        gstin: OTHER_STATE_BUYER_GSTIN,
      }),
    );

    it("should announce the change to IGST", async () => {
      await openCorrection();

      expect(await screen.findByText(/IGST replaces CGST and SGST/)).toBeOnTheScreen();
    });

    it("should reissue the invoice without any other edit", async () => {
      const app = await openCorrection();

      await tapEach(app, ["Save", "Details changed", "Save correction"]);
      await waitForCorrection();

      expect(
        await selectRows(business, "SELECT buyer_gstin, place_of_supply FROM current_invoices"),
      ).toEqual([{ buyerGstin: "27CCCCC2222C1Z8", placeOfSupply: "27" }]);
    });
  });

  it("should ask before leaving with changes", async () => {
    const app = await openCorrection();

    await tapEach(app, ["Increase Shirt", "Close"]);

    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });
});
