import { updateBusiness } from "../../src/services/business/updateBusiness";
import { createExpenseCategory } from "../../src/services/catalog/expenseCategories";
import { setPrices } from "../../src/services/catalog/prices";
import { updateService } from "../../src/services/catalog/services";
import { cancelOrder, correctInvoice } from "../../src/services/orders/amendOrder";
import { writeOffBalance } from "../../src/services/payments/amendPayments";
import { recordPayment } from "../../src/services/payments/recordPayment";
import { deleteGarmentPhoto } from "../../src/services/photos/savePhotos";
import { RuleError } from "../../src/services/RuleError";
import { createStaff, removeStaff, updateStaff } from "../../src/services/staff/staff";
import { createStore, removeStore, updateStore } from "../../src/services/stores/stores";
import { renameDevice } from "../../src/services/sync/devices";
import { ACTIONS, drawArguments, performRandomAction } from "../support/randomActions";
import { addPhoto } from "../support/syncedPhones";

const STAFF = "SELECT id staff_id FROM staff WHERE deleted_at IS NULL";

const drawName = (random) => ({ name: `Name ${random.getInteger(1, 99)}` });

/** The writes that `performRandomAction` leaves out: settings, staff, stores and photos. */
const OTHER_ACTIONS = [
  { service: updateBusiness, draw: drawName },
  {
    service: updateBusiness,
    draw: (random) => ({
      taxRateBasisPoints: random.pickItem([0, 500, 1800]),
      invoicePrefix: random.pickItem(["KL", "SD"]),
      upiId: "sample.shop@okbank",
    }),
  },
  { service: createStaff, draw: (random) => ({ ...drawName(random), role: "owner", pin: "4821" }) },
  {
    service: updateStaff,
    subjects: STAFF,
    draw: (random) => ({ role: random.pickItem(["owner", "workshop"]) }),
  },
  { service: removeStaff, subjects: `${STAFF} AND role = 'owner'` },
  { service: createStore, draw: (random) => ({ ...drawName(random), address: "Bengaluru" }) },
  { service: updateStore },
  { service: removeStore },
  { service: createExpenseCategory, draw: drawName },
  {
    service: updateService,
    subjects: "SELECT id service_id FROM services WHERE is_active",
    draw: drawName,
  },
  {
    service: setPrices,
    subjects: "SELECT id, service_id, garment_type_id FROM prices WHERE id < '1'",
    draw: (random, price) => ({
      prices: [{ ...price, pricePaise: random.pickItem([null, 5000, 9950]) }],
    }),
  },
  { service: renameDevice, subjects: "SELECT id device_id FROM devices", draw: drawName },
  ...Array(4).fill({
    service: (context, input) => addPhoto(context, input, input.tagCodes[0]),
    subjects: "SELECT json_array(tag_code) tag_codes, order_id FROM garments",
  }),
  {
    service: deleteGarmentPhoto,
    subjects: "SELECT id photo_id FROM garment_photos WHERE deleted_at IS NULL",
  },
];

const CONFLICTING_SERVICES = [writeOffBalance, cancelOrder, correctInvoice, recordPayment];

/** A refusal is ignored. */
const performAction = async (action, context, random) => {
  const call = await drawArguments(action, context, random);
  try {
    if (call) await action.service(call.context, call.input);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
  }
};

/** Changes the balance of the unpaid order with the lowest id, which other devices choose too. */
export const performConflictingAction = (context, random) => {
  const action = random.pickItem(
    ACTIONS.filter(({ service }) => CONFLICTING_SERVICES.includes(service)),
  );
  const subjects = `SELECT * FROM (${action.subjects})
    WHERE order_id = (SELECT min(order_id) FROM order_summaries WHERE balance_paise > 0)`;
  return performAction({ ...action, subjects }, context, random);
};

/** Calls a random writing service of any kind. */
export const performShopAction = (context, random) =>
  random.getBoolean(0.8)
    ? performRandomAction(context, random)
    : performAction(random.pickItem(OTHER_ACTIONS), context, random);
