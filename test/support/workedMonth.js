// April 2027 in a two-store business, between a few actions in March and in May.
import { setOpeningBalance } from "../../src/services/customers/openingBalances";
import { createCustomer } from "../../src/services/customers/saveCustomer";
import { countDrawer } from "../../src/services/drawer/countDrawer";
import {
  correctExpense,
  recordExpense,
  voidExpense,
} from "../../src/services/expenses/saveExpense";
import { cancelOrder, correctInvoice } from "../../src/services/orders/amendOrder";
import {
  refundOrder,
  voidPayment,
  writeOffBalance,
} from "../../src/services/payments/amendPayments";
import { recordCustomerPayment, recordPayment } from "../../src/services/payments/recordPayment";
import { recordTransfer } from "../../src/services/transfers/saveTransfer";
import { createFakeClock } from "../fakes/device/fakeClock";
import { addSecondStore, buildLine, createSampleOrder, payOrder } from "./builders";
import {
  createTestBusiness,
  LOCAL_BUYER_GSTIN,
  OTHER_STATE_BUYER_GSTIN,
  SELLER_GSTIN,
} from "./createTestBusiness";

export const APRIL = { fromDate: "2027-04-01", toDate: "2027-04-30" };

const reason = "Entered by mistake";

/** Returns the test business on 5 May 2027, with `branchStoreId`. */
export const createWorkedMonth = async () => {
  const clock = createFakeClock("2027-03-28T10:00:00+05:30");
  const options = { gstin: SELLER_GSTIN, startingCashPaise: 2000_00, adapters: { clock } };
  const business = await createTestBusiness(options);
  const { owner, customer: anita, categoryIds } = business;
  const branch = await addSecondStore(business);

  const setDate = (date) => clock.set(`2027-${date}T10:00:00+05:30`);
  const addCustomer = (name, phone, gstin) =>
    createCustomer(owner, { name, phone, gstin, address: "1 Lake Road" });
  const buildInput = (customer, service, quantity, unitPricePaise) => ({
    customerId: customer.id,
    lines: [buildLine(business, { service, quantity, unitPricePaise })],
  });
  const addOrder = (input, context) => createSampleOrder(business, input, context);
  const correctOrder = ({ orderId }, input) => correctInvoice(owner, { ...input, orderId, reason });
  const buildExpense = (category, amountPaise, paidFrom) => ({
    accountId: categoryIds[category],
    amountPaise,
    paidFrom,
  });

  const imran = await addCustomer("Imran Sheikh", "9876500001");
  const hotel = await addCustomer("Hotel Lakeview", "9876500002", LOCAL_BUYER_GSTIN);
  const tours = await addCustomer("Deccan Tours", "9876500003", OTHER_STATE_BUYER_GSTIN);

  const anitaMarchOrder = await addOrder(buildInput(anita, "Dry clean", 1, 1000_00));
  const hotelMarchOrder = await addOrder(buildInput(hotel, "Wash & iron", 4, 500_00));
  await payOrder(business, hotelMarchOrder, 2360_00, { method: "upi" });
  await addOrder(buildInput(imran, "Dry clean", 1, 500_00));
  await recordExpense(owner, buildExpense("Rent", 1500_00, "bank"));

  setDate("04-01");
  await payOrder(business, await addOrder(), 212_40, { isRounded: true });
  setDate("04-02");
  const advance = { amountPaise: 100_00, method: "upi" };
  const weightOrder = await addOrder({ ...buildInput(imran, "By kg", 4.5, 79_00), advance });
  setDate("04-03");
  const hotelOrder = await addOrder(buildInput(hotel, "Wash & iron", 10, 500_00));
  setDate("04-05");
  await correctOrder(hotelOrder, buildInput(hotel, "Wash & iron", 8, 500_00));
  const toursOrder = await addOrder(buildInput(tours, "Dyeing", 4, 250_00), branch);
  await recordPayment(branch, { orderId: toursOrder.orderId, amountPaise: 500_00, method: "card" });
  setDate("04-07");
  await cancelOrder(owner, { orderId: hotelMarchOrder.orderId, reason });
  await refundOrder(owner, { orderId: hotelMarchOrder.orderId, method: "bank", reason });
  setDate("04-08");
  await correctOrder(anitaMarchOrder, buildInput(anita, "Dry clean", 1, 800_00));
  const { paymentId } = await payOrder(business, anitaMarchOrder, 944_00);
  await voidPayment(owner, { paymentId, reason });
  setDate("04-10");
  await addOrder({ ...buildInput(anita, "Press", 1, 100_00), discountPaise: 100_00 });
  setDate("04-12");
  const pressOrder = await addOrder(buildInput(imran, "Press", 10, 15_00));
  await writeOffBalance(owner, { orderId: pressOrder.orderId, reason });
  await setOpeningBalance(owner, { customerId: anita.id, amountPaise: 500_00 });
  await recordCustomerPayment(owner, { customerId: anita.id, amountPaise: 700_00, method: "cash" });

  setDate("04-15");
  await recordExpense(owner, buildExpense("Rent", 1500_00, "bank"));
  await recordExpense(branch, buildExpense("Electricity", 300_00, "bank"));
  const detergent = await recordExpense(owner, buildExpense("Detergent", 450_00, "cash"));
  const correction = buildExpense("Detergent", 400_00, "cash");
  await correctExpense(owner, { ...correction, expenseId: detergent.sourceId, reason });
  const transport = await recordExpense(owner, buildExpense("Transport", 90_00, "cash"));
  await voidExpense(owner, { expenseId: transport.sourceId, reason });
  setDate("04-18");
  await recordTransfer(owner, { kind: "owner_deposit", account: "bank", amountPaise: 5000_00 });
  await recordTransfer(owner, { kind: "gst_payment", account: "bank", amountPaise: 630_00 });
  await recordTransfer(owner, { kind: "cash_to_bank", amountPaise: 1000_00 });
  await recordTransfer(owner, { kind: "bank_to_cash", amountPaise: 200_00 });
  await recordTransfer(owner, { kind: "owner_withdrawal", account: "cash", amountPaise: 300_00 });
  setDate("04-30");
  await countDrawer(owner, { kind: "close", countedPaise: 1400_00 });

  setDate("05-05");
  await payOrder(business, hotelOrder, 4720_00, { method: "bank" });
  await cancelOrder(owner, { orderId: weightOrder.orderId, reason });
  return { ...business, branchStoreId: branch.storeId };
};
