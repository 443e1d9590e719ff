import { createCustomer } from "../../src/services/customers/saveCustomer";
import { addDays } from "../../src/utils/dates";
import { buildSampleCustomer, TRADE_CUSTOMERS } from "./sampleCustomers";

const SERVICE_SHARES = { "Dry clean": 9, "Wash & iron": 6, Press: 3, "By kg": 2, Dyeing: 1 };
const WEIGHTED_SERVICES = Object.entries(SERVICE_SHARES).flatMap(([name, share]) =>
  Array(share).fill(name),
);
const LINE_NOTES = ["Handle with care", "No crease on sleeves", "Wash separately"];

/** Picks early items more often than late ones. */
const pickPopularItem = (random, items) =>
  items[Math.floor(random.getFraction() ** 1.6 * items.length)];

const drawCustomerId = async ({ counter, random, customerIds, customerCount, progress }) => {
  const count = customerIds.length;
  if (count >= customerCount * progress.fraction && count > TRADE_CUSTOMERS.length) {
    return pickPopularItem(random, customerIds);
  }
  const input =
    TRADE_CUSTOMERS[count] ?? buildSampleCustomer(random, count - TRADE_CUSTOMERS.length);
  const { id } = await createCustomer(counter, input);
  customerIds.push(id);
  return id;
};

const drawLine = ({ random, catalog, serviceIds }) => {
  const serviceId = serviceIds[random.pickItem(WEIGHTED_SERVICES)];
  if (serviceId === serviceIds["By kg"]) {
    const quantityThousandths = random.getInteger(15, 70) * 100;
    const pieceCount = random.getInteger(6, 20);
    return { serviceId, quantityThousandths, pieceCount };
  }
  const garmentType = pickPopularItem(random, catalog.garmentTypes.slice(0, 7));
  const quantity = pickPopularItem(random, [1, 2, 3, 4]);
  return {
    serviceId,
    garmentTypeId: garmentType.id,
    quantityThousandths: quantity * 1000,
    note: random.getBoolean(0.06) ? random.pickItem(LINE_NOTES) : "",
  };
};

/** Returns the `createOrder` input of a typical order, sometimes for a new customer. */
export const drawOrderInput = async (shop) => {
  const { random } = shop;
  const isExpress = random.getBoolean(0.08);
  const drawnLines = Array.from({ length: random.getInteger(1, 4) }, () => drawLine(shop));
  const linesByItem = new Map(
    drawnLines.map((line) => [line.serviceId + line.garmentTypeId, line]),
  );
  const lines = [...linesByItem.values()];
  const hasAdvance = random.getBoolean(0.6) && lines[0].serviceId === shop.serviceIds["Dry clean"];
  return {
    customerId: await drawCustomerId(shop),
    lines,
    isExpress,
    dueDate: addDays(shop.date, isExpress ? 1 : random.getInteger(2, 3)),
    discountBasisPoints: random.getBoolean(0.1) ? 1000 : 0,
    // ₹50 a garment is below every dry cleaning price.
    advance: hasAdvance && {
      amountPaise: lines[0].quantityThousandths * 5,
      method: random.pickItem(["cash", "upi"]),
    },
    explainsDrawerDifference: false,
  };
};
