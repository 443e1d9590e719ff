import { listActivity } from "../../../src/services/accounts/activity";
import { listJournalAccounts, listJournalEntries } from "../../../src/services/accounts/journal";
import { getMoneyBalances } from "../../../src/services/accounts/moneyBalances";
import {
  getCurrentDocument,
  listMonthlyDocuments,
} from "../../../src/services/accounts/monthlyDocuments";
import { getRegister } from "../../../src/services/accounts/register";
import { getCustomerStatement } from "../../../src/services/customers/customerStatement";
import {
  findCustomerByPhone,
  getCustomer,
  listCustomers,
} from "../../../src/services/customers/readCustomers";
import { getDaySummary } from "../../../src/services/drawer/daySummary";
import { getDrawer } from "../../../src/services/drawer/drawerState";
import { getPaymentDue } from "../../../src/services/payments/paymentDue";
import { createStaff } from "../../../src/services/staff/staff";
import { createTestBusiness } from "../../support/createTestBusiness";

const OWNER_READS = [
  getRegister,
  getMoneyBalances,
  listJournalEntries,
  listJournalAccounts,
  listActivity,
  listMonthlyDocuments,
  getCurrentDocument,
];
const DRAWER_READS = [getDrawer, getDaySummary];
const COUNTER_READS = [
  listCustomers,
  getCustomer,
  findCustomerByPhone,
  getCustomerStatement,
  getPaymentDue,
];

const REFUSED_READS = {
  counterWithDrawer: OWNER_READS,
  counter: DRAWER_READS,
  workshop: [...OWNER_READS, ...DRAWER_READS, ...COUNTER_READS],
};

let contexts;

beforeAll(async () => {
  const { owner, counter, workshop } = await createTestBusiness();
  const { id } = await createStaff(owner, {
    name: "Kiran",
    role: "counter",
    pin: "4826",
    canUseDrawer: true,
  });
  contexts = { counter, workshop, counterWithDrawer: { ...counter, staffId: id } };
});

describe.each(Object.entries(REFUSED_READS))("signed in as %s", (contextName, services) => {
  it.each(services.map((service) => [service.name, service]))(
    "should refuse %s",
    async (name, service) => {
      await expect(service(contexts[contextName], {})).rejects.toMatchObject({
        code: "PERMISSION_DENIED",
      });
    },
  );
});
