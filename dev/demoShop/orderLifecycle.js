// One order's way through the shop: each step calls a service and schedules the next one.
import { deliverGarments } from "../../src/services/garments/deliverGarments";
import { moveGarments, stepGarmentBack } from "../../src/services/garments/moveGarments";
import { selectGarments } from "../../src/services/garments/stageEvents";
import { STAGES } from "../../src/services/garments/stages";
import { cancelOrder, correctInvoice } from "../../src/services/orders/amendOrder";
import { createOrder } from "../../src/services/orders/createOrder";
import { setOrderRack } from "../../src/services/orders/updateOrder";
import {
  refundOrder,
  voidPayment,
  writeOffBalance,
} from "../../src/services/payments/amendPayments";
import { recordPayment } from "../../src/services/payments/recordPayment";
import { addDays, countDays } from "../../src/utils/dates";
import { drawOrderInput } from "./sampleOrders";

/** Each incident happens once in this many orders, so even a short history has all of them. */
const INCIDENT_INTERVAL = 61;
const INCIDENTS = {
  5: "correction",
  12: "cancellation",
  19: "voidedPayment",
  26: "writeOff",
  33: "partDelivery",
  40: "stepBack",
  47: "unclaimed",
  8: "credit",
  29: "credit",
  54: "credit",
};

const payBalance = ({ random }, job, extraInput) =>
  recordPayment(job.counter, {
    orderId: job.orderId,
    amountPaise: job.balancePaise,
    method: random.pickItem(["cash", "cash", "cash", "upi", "upi", "upi", "card"]),
    isRounded: true,
    explainsDrawerDifference: false,
    ...extraInput,
  });

const deliverOnCredit = async (shop, job) => {
  await deliverGarments(job.counter, job);
  shop.schedule(addDays(shop.date, shop.random.getInteger(10, 100)), () =>
    job.incident === "writeOff"
      ? writeOffBalance(job.owner, { orderId: job.orderId, reason: "Customer moved away" })
      : payBalance(shop, job),
  );
};

const deliverOrder = async (shop, job) => {
  const { orderId, incident, tagCodes } = job;
  if (incident === "credit" || incident === "writeOff") return deliverOnCredit(shop, job);
  if (incident === "partDelivery" && tagCodes.length > 1) {
    await deliverGarments(job.counter, { orderId, tagCodes: tagCodes.slice(0, 1) });
    const deliverTagCodes = tagCodes.slice(1);
    return shop.schedule(addDays(shop.date, 2), () => payBalance(shop, job, { deliverTagCodes }));
  }
  if (incident === "voidedPayment") {
    const { paymentId } = await payBalance(shop, job, { method: "upi" });
    await voidPayment(job.owner, { paymentId, reason: "UPI payment did not arrive" });
  }
  return payBalance(shop, job, { deliverTagCodes: tagCodes });
};

const packOrder = async (shop, job) => {
  const { random, workshop } = shop;
  const { orderId } = job;
  await moveGarments(workshop, { orderId, stage: "packed", includesSkippedStages: true });
  if (job.incident === "stepBack") {
    await stepGarmentBack(job.owner, { orderId, tagCode: job.tagCodes[0], reason: "Creased" });
    await moveGarments(workshop, { orderId, stage: "packed" });
  }

  const delayDays = job.incident === "unclaimed" ? 90 : random.getInteger(0, 2);
  const deliveryDate = addDays(job.dueDate, delayDays);
  if (deliveryDate > shop.today) {
    const rack = `${random.pickItem(["A", "B", "C"])}${random.getInteger(1, 9)}`;
    await setOrderRack(workshop, { orderId, rack });
  }
  if (deliveryDate === shop.date) await deliverOrder(shop, job);
  else shop.schedule(deliveryDate, () => deliverOrder(shop, job));
};

const cancelAndRefund = async (shop, job) => {
  const { owner, orderId } = job;
  const input = { orderId, reason: "Customer changed their mind", explainsDrawerDifference: false };
  await payBalance(shop, job);
  await cancelOrder(owner, input);
  await refundOrder(owner, { ...input, method: "cash" });
};

/** Leaves most orders of the last days unfinished, so each stage has some, and some are overdue. */
const scheduleWorkshop = (shop, job, orderIndex) => {
  const ageDays = countDays(shop.date, shop.today);
  const stage = STAGES[orderIndex % (ageDays <= 1 ? 4 : 5)];
  const nextDate = addDays(shop.date, 1);
  if (ageDays > 3 || stage === "packed" || stage === "delivered") {
    shop.schedule(nextDate, () => packOrder(shop, job));
  } else if (stage !== "received") {
    const input = { orderId: job.orderId, stage, includesSkippedStages: true };
    shop.schedule(nextDate, () => moveGarments(shop.workshop, input));
  }
};

/** Takes one order in a store and schedules the rest of its life. */
export const takeOrder = async (shop, store, orderIndex) => {
  const owner = { ...shop.owner, storeId: store.id };
  const counter = shop.random.getBoolean(0.75) ? { ...shop.counter, storeId: store.id } : owner;
  const incident = INCIDENTS[orderIndex % INCIDENT_INTERVAL];
  const input = await drawOrderInput(shop);
  let order = await createOrder(counter, input);
  const { orderId, dueDate } = order;
  store.salesPaise += order.totalPaise;

  if (incident === "correction") {
    const correction = { orderId, discountBasisPoints: 1500, reason: "Discount was promised" };
    order = await correctInvoice(owner, { ...input, ...correction });
  }
  const garments = await owner.database.read((reader) => selectGarments(reader, orderId));
  const tagCodes = garments.map((garment) => garment.tagCode);
  const { balancePaise } = order;
  const job = { owner, counter, incident, orderId, dueDate, tagCodes, balancePaise };
  if (incident === "cancellation") await cancelAndRefund(shop, job);
  else scheduleWorkshop(shop, job, orderIndex);
};
