// Random calls to the writing services, for property tests and the sync simulation. Each action
// takes an owner's context and a seeded random source, and finds its subject in the database.
import { setOpeningBalance } from "../../src/services/customers/openingBalances";
import {
  createCustomer,
  deleteCustomer,
  updateCustomer,
} from "../../src/services/customers/saveCustomer";
import { countDrawer } from "../../src/services/drawer/countDrawer";
import {
  correctExpense,
  recordExpense,
  voidExpense,
} from "../../src/services/expenses/saveExpense";
import { deliverGarments } from "../../src/services/garments/deliverGarments";
import { moveGarments, stepGarmentBack } from "../../src/services/garments/moveGarments";
import { WORKSHOP_STAGES } from "../../src/services/garments/stages";
import { MONEY_ACCOUNTS } from "../../src/services/ledger/accounts";
import { cancelOrder, correctInvoice } from "../../src/services/orders/amendOrder";
import { createOrder } from "../../src/services/orders/createOrder";
import { setOrderRack } from "../../src/services/orders/updateOrder";
import {
  refundOrder,
  voidPayment,
  writeOffBalance,
} from "../../src/services/payments/amendPayments";
import { recordCustomerPayment, recordPayment } from "../../src/services/payments/recordPayment";
import { RuleError } from "../../src/services/RuleError";
import {
  correctTransfer,
  recordTransfer,
  voidTransfer,
} from "../../src/services/transfers/saveTransfer";
import { setStartingBalance } from "../../src/services/transfers/startingBalances";
import {
  drawCustomer,
  drawExpense,
  drawOrder,
  drawPayment,
  drawSubset,
  drawTransfer,
} from "./randomInputs";

const selectOrders = (condition, garmentCondition = "TRUE") => `
  SELECT * FROM (
    SELECT order_id, store_id, customer_id, balance_paise, refund_due_paise,
           (SELECT json_group_array(tag_code) FROM garments
            WHERE order_id = summary.order_id AND ${garmentCondition}) tag_codes
    FROM order_summaries summary WHERE ${condition}
  ) WHERE ${garmentCondition === "TRUE"} OR tag_codes <> '[]'`;

const CUSTOMERS = "SELECT id customer_id FROM customers WHERE deleted_at IS NULL";
const OPEN_ORDERS = selectOrders("status = 'open'");
const INVOICED_ORDERS = selectOrders("status IN ('open', 'delivered')");
const UNPAID_ORDERS = selectOrders("balance_paise > 0");
const EXPENSES = "SELECT source_id expense_id FROM current_expenses";
const TRANSFERS = "SELECT source_id transfer_id FROM current_transfers";

/** The input is a random row of `subjects`, then the result of `draw(random, row, context)`. */
export const ACTIONS = [
  { service: createCustomer, weight: 3, draw: drawCustomer },
  { service: updateCustomer, subjects: CUSTOMERS, draw: drawCustomer },
  {
    service: deleteCustomer,
    subjects: `${CUSTOMERS} AND id NOT IN (SELECT customer_id FROM order_summaries)`,
  },
  {
    service: setOpeningBalance,
    subjects: CUSTOMERS,
    draw: (random) => ({ amountPaise: random.getInteger(0, 9) * 12_550 }),
  },
  { service: createOrder, weight: 9, subjects: CUSTOMERS, draw: drawOrder },
  { service: correctInvoice, weight: 4, subjects: INVOICED_ORDERS, draw: drawOrder },
  { service: cancelOrder, weight: 2, subjects: INVOICED_ORDERS },
  {
    service: setOrderRack,
    subjects: OPEN_ORDERS,
    draw: (random) => ({ rack: `B${random.getInteger(1, 9)}` }),
  },
  {
    service: moveGarments,
    weight: 6,
    subjects: OPEN_ORDERS,
    draw: (random, { tagCodes }) => ({
      tagCodes: drawSubset(random, tagCodes),
      stage: random.pickItem([...WORKSHOP_STAGES, "packed"]),
      includesSkippedStages: random.getBoolean(0.8),
    }),
  },
  {
    service: deliverGarments,
    weight: 3,
    subjects: selectOrders("status = 'open'", "stage = 'packed'"),
    draw: (random, { tagCodes }) => ({ tagCodes: drawSubset(random, tagCodes) }),
  },
  {
    service: stepGarmentBack,
    weight: 2,
    subjects: selectOrders("status <> 'cancelled'", "stage <> 'received'"),
    draw: (random, { tagCodes }) => ({ tagCode: random.pickItem(tagCodes) }),
  },
  { service: recordPayment, weight: 5, subjects: UNPAID_ORDERS, draw: drawPayment },
  {
    service: recordCustomerPayment,
    weight: 2,
    subjects: `SELECT customer_id, store_id, sum(balance_paise) balance_paise
               FROM order_summaries WHERE balance_paise > 0 GROUP BY 1, 2`,
    draw: drawPayment,
  },
  {
    service: refundOrder,
    weight: 2,
    subjects: selectOrders("refund_due_paise > 0"),
    draw: (random, order) => drawPayment(random, { balancePaise: order.refundDuePaise }),
  },
  { service: writeOffBalance, subjects: UNPAID_ORDERS },
  { service: voidPayment, subjects: "SELECT source_id payment_id FROM current_payments" },
  { service: recordExpense, weight: 2, draw: drawExpense },
  { service: correctExpense, subjects: EXPENSES, draw: drawExpense },
  { service: voidExpense, subjects: EXPENSES },
  { service: recordTransfer, weight: 2, draw: drawTransfer },
  { service: correctTransfer, subjects: TRANSFERS, draw: drawTransfer },
  { service: voidTransfer, subjects: TRANSFERS },
  {
    service: setStartingBalance,
    draw: (random) => ({
      account: random.pickItem(MONEY_ACCOUNTS),
      amountPaise: random.getInteger(0, 5) * 50_000,
    }),
  },
  {
    service: countDrawer,
    weight: 2,
    draw: (random) => ({
      kind: random.pickItem(["open", "close"]),
      countedPaise: random.getInteger(0, 5000) * 100,
    }),
  },
];

const WEIGHTED_ACTIONS = ACTIONS.flatMap((action) => Array(action.weight ?? 1).fill(action));

/** Returns `{ context, input }` for a call to the action's service, or null if it has no subject. */
export const drawArguments = async ({ subjects, draw }, context, random) => {
  const pickRow = async (sql) =>
    random.pickItem(await context.database.read((reader) => reader.all(`${sql} ORDER BY 1`)));
  const store = await pickRow("SELECT id store_id FROM stores");
  const subject = subjects ? await pickRow(subjects) : {};
  if (!subject) return null;

  const answers = { reason: "Entered by mistake", explainsDrawerDifference: random.getBoolean() };
  const input = { ...store, ...answers, ...subject, ...(await draw?.(random, subject, context)) };
  return { context: { ...context, storeId: input.storeId }, input };
};

/**
 * Calls one writing service in a random store. A refusal is a result; other errors are thrown.
 * @returns {Promise<{ name: string, input: object, result?: *, errorCode?: string }>}
 */
export const performRandomAction = async (ownerContext, random) => {
  const action = random.pickItem(WEIGHTED_ACTIONS);
  const call = await drawArguments(action, ownerContext, random);
  if (!call) return performRandomAction(ownerContext, random);

  const { context, input } = call;
  const { name } = action.service;
  try {
    return { name, input, result: await action.service(context, input) };
  } catch (error) {
    if (error instanceof RuleError) return { name, input, errorCode: error.code };
    throw error;
  }
};
