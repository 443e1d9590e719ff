import { listActivity } from "../../../src/services/accounts/activity";
import { listJournalAccounts, listJournalEntries } from "../../../src/services/accounts/journal";
import { getRegister } from "../../../src/services/accounts/register";
import { getCustomerStatement } from "../../../src/services/customers/customerStatement";
import { getCustomer } from "../../../src/services/customers/readCustomers";
import { getDrawer } from "../../../src/services/drawer/drawerState";
import { sumBy } from "../../../src/utils/collections";
import { selectRows } from "../../support/builders";
import { createRandomHistory } from "../../support/randomHistory";

describe.each([1, 2, 3])("the random history of seed %i", (seed) => {
  let business;

  const listAllRows = async (service, input) => {
    const { rows, nextCursor } = await service(business.owner, input);
    return nextCursor
      ? [...rows, ...(await listAllRows(service, { ...input, cursor: nextCursor }))]
      : rows;
  };

  beforeAll(async () => {
    business = await createRandomHistory({ seed, actionCount: 300 });
  }, 60_000);

  it("should open each day's register with the previous closing cash, and end at the drawer", async () => {
    const days = await selectRows(
      business,
      "SELECT DISTINCT business_date FROM journal_entries ORDER BY 1",
    );
    for (const storeId of business.storeIds) {
      let cashPaise = 0;
      for (const day of days) {
        const register = await getRegister(business.owner, { ...day, storeId });
        expect(register.openingCashPaise).toBe(cashPaise);
        cashPaise += register.cashInPaise - register.cashOutPaise;
      }
      expect(await getDrawer(business.owner, { storeId })).toMatchObject({ cashPaise });
    }
  });

  it("should page through each account's entries and add up to its movement", async () => {
    for (const { accountId, debitPaise, creditPaise } of await listJournalAccounts(
      business.owner,
      {},
    )) {
      const entries = await listAllRows(listJournalEntries, { accountId });
      const lines = entries
        .flatMap((entry) => entry.lines)
        .filter((line) => line.accountId === accountId);

      expect(sumBy(lines, (line) => line.debitPaise)).toBe(debitPaise);
      expect(sumBy(lines, (line) => line.creditPaise)).toBe(creditPaise);
    }
  });

  it("should list every action that has a reason exactly once", async () => {
    const actions = await selectRows(
      business,
      `SELECT id, date(created_at / 1000, 'unixepoch', '+330 minutes', 'start of month') month
       FROM (SELECT id, created_at, reason FROM document_revisions
             UNION ALL SELECT id, created_at, reason FROM stage_events)
       WHERE reason IS NOT NULL ORDER BY id`,
    );
    const listedRows = [];
    for (const month of new Set(actions.map((action) => action.month))) {
      listedRows.push(...(await listAllRows(listActivity, { month })));
    }

    const listedIds = listedRows.filter((row) => row.reason !== null).map((row) => row.id);
    expect(listedIds.sort()).toEqual(actions.map((action) => action.id));
  });

  it("should end each customer's statement at what they owe less any refund due", async () => {
    for (const input of await selectRows(
      business,
      "SELECT DISTINCT customer_id FROM order_summaries",
    )) {
      const { owedPaise, refundDuePaise } = await getCustomer(business.owner, input);

      expect((await getCustomerStatement(business.owner, input)).closingPaise).toBe(
        owedPaise - refundDuePaise,
      );
    }
  });
});
