import { updateBusiness } from "../../src/services/business/updateBusiness";
import { createCustomer } from "../../src/services/customers/saveCustomer";
import { countDrawer } from "../../src/services/drawer/countDrawer";
import { recordExpense } from "../../src/services/expenses/saveExpense";
import { cancelOrder } from "../../src/services/orders/amendOrder";
import { buildLine, createSampleOrder, payOrder } from "../../test/support/builders";
import { createPrintingBusiness } from "../../test/support/createPrintingBusiness";
import { OTHER_STATE_BUYER_GSTIN, SELLER_GSTIN } from "../../test/support/createTestBusiness";

const TAG_CODE = "7KQ4M2XD";

const createShortOrder = (business) =>
  createSampleOrder(business, {
    lines: [buildLine(business, { garment: "Saree", tagCodes: [TAG_CODE] })],
    discountPaise: 2000,
    advance: { amountPaise: 10000, method: "cash" },
    photos: [
      { id: "photo", tagCode: TAG_CODE, kind: "stain", note: "Near the border", takenAt: 0 },
    ],
  });

const createLongOrder = async (business) => {
  const customer = await createCustomer(business.owner, {
    name: "Sri Venkateshwara Lakeview Residency and Convention Centre LLP",
    phone: "9000000001",
    address: "Plot 118, Senapati Bapat Road\nPune 411016",
    gstin: OTHER_STATE_BUYER_GSTIN,
    starch: "light",
    packing: "hang",
    fragrance: "mild",
  });
  const garments = Object.keys(business.garmentTypeIds);
  const lines = Array.from({ length: 58 }, (_, index) =>
    buildLine(business, {
      service: index < garments.length ? "Dry clean" : "Press",
      garment: garments[index % garments.length],
      note: index === 3 ? "Replace the second button and return the old one in an envelope" : "",
    }),
  );
  const order = await createSampleOrder(business, {
    customerId: customer.id,
    isExpress: true,
    lines: [buildLine(business, { service: "By kg", quantity: 124.5, pieceCount: 310 }), ...lines],
    advance: { amountPaise: 500000, method: "upi" },
  });
  await payOrder(business, order, 250000, { method: "card" });
  return order;
};

const createHindiOrder = async (business) => {
  const customer = await createCustomer(business.owner, {
    name: "राम कृष्ण शर्मा",
    phone: "9000000002",
  });
  const line = { garmentTypeId: null, garmentName: "रेशमी कुर्ता", note: "कॉलर पर हल्का कलफ़" };
  return createSampleOrder(business, {
    customerId: customer.id,
    lines: [buildLine(business, line)],
  });
};

/** Returns a shop after a day of the orders that the printed layouts show, as `orders` by name. */
export const createPrintoutShop = async () => {
  const business = await createPrintingBusiness({ gstin: SELLER_GSTIN, startingCashPaise: 200000 });
  const { owner } = business;
  await updateBusiness(owner, {
    upiId: "sample.cleaners@example",
    invoiceFooter: "Thank you! Please collect your clothes within 30 days.",
  });
  const orders = {
    "1-line": await createShortOrder(business),
    "60-lines": await createLongOrder(business),
    hindi: await createHindiOrder(business),
    cancelled: await createSampleOrder(business, {
      advance: { amountPaise: 10000, method: "cash" },
    }),
  };
  await cancelOrder(owner, { orderId: orders.cancelled.orderId, reason: "Customer changed plans" });
  await recordExpense(owner, {
    accountId: business.categoryIds.Rent,
    amountPaise: 50000,
    paidFrom: "cash",
  });
  await countDrawer(owner, { kind: "close", countedPaise: 169000 });
  return { ...business, orders };
};
