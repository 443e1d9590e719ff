// One valid call of each service that writes orders or money, with the roles that may make it.
import { setOpeningBalance } from "../../src/services/customers/openingBalances";
import * as customers from "../../src/services/customers/saveCustomer";
import { countDrawer } from "../../src/services/drawer/countDrawer";
import * as expenses from "../../src/services/expenses/saveExpense";
import { deliverGarments } from "../../src/services/garments/deliverGarments";
import { moveGarments, stepGarmentBack } from "../../src/services/garments/moveGarments";
import { cancelOrder, correctInvoice } from "../../src/services/orders/amendOrder";
import { createOrder } from "../../src/services/orders/createOrder";
import { setOrderDueDate, setOrderNote, setOrderRack } from "../../src/services/orders/updateOrder";
import * as amendments from "../../src/services/payments/amendPayments";
import { recordCustomerPayment, recordPayment } from "../../src/services/payments/recordPayment";
import * as transfers from "../../src/services/transfers/saveTransfer";
import { setStartingBalance } from "../../src/services/transfers/startingBalances";
import { buildOrderInput, createSampleOrder, packOrder, payOrder } from "./builders";

const COMMON_INPUT = { reason: "Mistake", amountPaise: 5000, method: "cash", note: "Urgent" };
const CUSTOMER_INPUT = { name: "Meera Nair", phone: "9000000003" };

const prepareCustomer = async ({ owner }) => {
  const { id } = await customers.createCustomer(owner, CUSTOMER_INPUT);
  return { ...COMMON_INPUT, ...CUSTOMER_INPUT, customerId: id, isArchived: true };
};

const prepareOrder = async (business) => {
  const { orderId, tagCodes } = await createSampleOrder(business);
  const { paymentId } = await payOrder(business, { orderId }, 10000);
  const subjects = { orderId, paymentId, tagCode: tagCodes[0], stage: "washed", rack: "B4" };
  return { ...COMMON_INPUT, ...buildOrderInput(business), ...subjects };
};

const preparePackedOrder = async (business) => {
  const input = await prepareOrder(business);
  await packOrder(business, input);
  return { ...input, deliverTagCodes: [input.tagCode] };
};

const prepareCancelledOrder = async (business) => {
  const input = await prepareOrder(business);
  await cancelOrder(business.owner, input);
  return input;
};

const prepareTwoOrders = async (business) => {
  await createSampleOrder(business);
  return { ...(await prepareOrder(business)), amountPaise: 30000 };
};

const prepareExpense = async ({ owner, categoryIds }) => {
  const input = { ...COMMON_INPUT, accountId: categoryIds.Rent, paidFrom: "cash" };
  return { ...input, expenseId: (await expenses.recordExpense(owner, input)).sourceId };
};

const prepareTransfer = async ({ owner }) => {
  const input = { ...COMMON_INPUT, kind: "cash_to_bank", account: "cash" };
  return { ...input, transferId: (await transfers.recordTransfer(owner, input)).sourceId };
};

const ALLOWED = "ALLOWED";
const APPROVAL = "OWNER_APPROVAL_REQUIRED";
const DENIED = "PERMISSION_DENIED";

/** `counter` and `workshop` are "ALLOWED" or the expected error code. The owner may call all. */
export const WRITE_CASES = [
  [customers.createCustomer, () => CUSTOMER_INPUT, ALLOWED, DENIED],
  [customers.updateCustomer, prepareCustomer, ALLOWED, DENIED],
  [customers.setCustomerArchived, prepareCustomer, ALLOWED, DENIED],
  [customers.deleteCustomer, prepareCustomer, APPROVAL, DENIED],
  [setOpeningBalance, prepareCustomer, DENIED, DENIED],
  [
    createOrder,
    (business) => buildOrderInput(business, { advance: COMMON_INPUT }),
    ALLOWED,
    DENIED,
  ],
  [correctInvoice, prepareOrder, APPROVAL, DENIED],
  [cancelOrder, prepareOrder, APPROVAL, DENIED],
  [setOrderDueDate, prepareOrder, ALLOWED, DENIED],
  [setOrderNote, prepareOrder, ALLOWED, DENIED],
  [setOrderRack, prepareOrder, ALLOWED, ALLOWED],
  [moveGarments, prepareOrder, ALLOWED, ALLOWED],
  [stepGarmentBack, preparePackedOrder, APPROVAL, APPROVAL],
  [deliverGarments, preparePackedOrder, ALLOWED, DENIED],
  [recordPayment, preparePackedOrder, ALLOWED, DENIED],
  [recordCustomerPayment, prepareTwoOrders, ALLOWED, DENIED],
  [amendments.refundOrder, prepareCancelledOrder, APPROVAL, DENIED],
  [amendments.writeOffBalance, prepareOrder, APPROVAL, DENIED],
  [amendments.voidPayment, prepareOrder, APPROVAL, DENIED],
  [expenses.recordExpense, prepareExpense, DENIED, DENIED],
  [expenses.correctExpense, prepareExpense, DENIED, DENIED],
  [expenses.voidExpense, prepareExpense, DENIED, DENIED],
  [transfers.recordTransfer, prepareTransfer, DENIED, DENIED],
  [transfers.correctTransfer, prepareTransfer, DENIED, DENIED],
  [transfers.voidTransfer, prepareTransfer, DENIED, DENIED],
  [setStartingBalance, prepareTransfer, DENIED, DENIED],
  [countDrawer, () => ({ kind: "open", countedPaise: 5000 }), DENIED, DENIED],
].map(([service, prepare, counter, workshop]) => ({
  name: service.name,
  service,
  prepare,
  counter,
  workshop,
}));
