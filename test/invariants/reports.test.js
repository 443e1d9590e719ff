import * as fc from "fast-check";

import { ACCOUNT_IDS } from "../../src/services/ledger/accounts";
import { cancelOrder, correctInvoice } from "../../src/services/orders/amendOrder";
import { listServiceRevenue, listTopCustomers } from "../../src/services/reports/analytics";
import { getBalanceSheet } from "../../src/services/reports/balanceSheet";
import { getCustomerDues } from "../../src/services/reports/customerDues";
import { getReportOverview } from "../../src/services/reports/overview";
import { getProfitAndLoss } from "../../src/services/reports/profitAndLoss";
import { getSalesReport } from "../../src/services/reports/sales";
import { readSalesDocuments } from "../../src/services/reports/salesDocuments";
import { getTaxReport } from "../../src/services/reports/taxReport";
import { getTrialBalance } from "../../src/services/reports/trialBalance";
import { sumBy, sumFields } from "../../src/utils/collections";
import { addDays, DAY_MS, getBusinessDate, getMonthEnd } from "../../src/utils/dates";
import { createSeededRandom } from "../fakes/device/seededRandom";
import { buildOrderInput, createSampleOrder, selectRows } from "../support/builders";
import { SELLER_GSTIN } from "../support/createTestBusiness";
import { performRandomAction } from "../support/randomActions";
import { createRandomHistory } from "../support/randomHistory";
import { createSyncedPhones, exchangeChanges } from "../support/syncedPhones";

const reason = "Entered by mistake";

const checkSeeds = (numRuns, checkSeed) =>
  fc.assert(fc.asyncProperty(fc.noShrink(fc.nat()), checkSeed), { seed: 1, numRuns });

const drawPeriod = (random) => {
  const fromDate = addDays("2027-01-01", random.getInteger(0, 70));
  return { fromDate, toDate: addDays(fromDate, random.getInteger(0, 60)) };
};

const listDocuments = async (owner, input) => {
  const documents = [];
  await readSalesDocuments(owner, input, (batch) => documents.push(...batch));
  return documents;
};

const readReports = async ({ owner }, input) => ({
  sales: await getSalesReport(owner, input),
  documents: await listDocuments(owner, input),
  b2bDocuments: await listDocuments(owner, { ...input, isB2b: true }),
  tax: await getTaxReport(owner, input),
  profitAndLoss: await getProfitAndLoss(owner, input),
  trialBalance: await getTrialBalance(owner, input),
  balanceSheet: await getBalanceSheet(owner, input),
  dues: await getCustomerDues(owner, input),
  services: await listServiceRevenue(owner, input),
  customers: await listTopCustomers(owner, { ...input, limit: 1000 }),
});

/** Returns an account's credits minus debits, from the journal lines and no derived table. */
const sumJournalCredits = async (business, account, { sourceType, storeId, ...period }) => {
  const [{ creditPaise }] = await selectRows(
    business,
    `SELECT coalesce(sum(credit_paise - debit_paise), 0) credit_paise
     FROM journal_entries JOIN journal_lines ON entry_id = id
     WHERE account_id = $accountId AND business_date BETWEEN $fromDate AND $toDate
       AND store_id = coalesce($storeId, store_id)
       AND source_type = coalesce($sourceType, source_type)`,
    { ...period, sourceType, storeId, accountId: ACCOUNT_IDS[account] },
  );
  return creditPaise;
};

const expectAgreementWithJournal = async (business, input) => {
  const reports = await readReports(business, input);
  const { tax, balanceSheet } = reports;
  const posted = {
    taxablePaise: await sumJournalCredits(business, "sales", input),
    taxPaise: await sumJournalCredits(business, "taxPayable", { ...input, sourceType: "invoice" }),
  };
  const sumAmounts = (rows) => sumFields(rows, Object.keys(posted));

  expect(reports.profitAndLoss.salesPaise).toBe(posted.taxablePaise);
  expect(sumBy(reports.services, (row) => row.revenuePaise)).toBe(posted.taxablePaise);
  expect(reports.sales.totals).toMatchObject(posted);
  expect(sumAmounts(reports.documents)).toEqual(posted);
  expect(sumAmounts(tax.rates)).toEqual(posted);
  expect(sumAmounts(tax.gstr1?.sacTotals ?? [])).toEqual(posted);
  expect(sumAmounts([...reports.b2bDocuments, ...(tax.gstr1?.b2cSales ?? [])])).toEqual(posted);

  const receivablesCreditPaise = await sumJournalCredits(business, "receivables", {
    ...input,
    fromDate: "",
  });
  expect(reports.dues.totals.balancePaise + receivablesCreditPaise).toBe(0);
  expect(reports.trialBalance.isBalanced).toBe(true);
  expect(tax.payable.closingPaise).toBe(balanceSheet.liabilities.totalPaise);
  expect(balanceSheet.assets.totalPaise).toBe(
    balanceSheet.liabilities.totalPaise + balanceSheet.equity.totalPaise,
  );
};

describe("the reports of a random history", () => {
  it("should agree with the journal for any period and store", () =>
    checkSeeds(10, async (seed) => {
      const history = await createRandomHistory({ seed, actionCount: 100 });
      for (const storeId of [null, null, ...history.storeIds]) {
        await expectAgreementWithJournal(history, { ...drawPeriod(history.random), storeId });
      }
    }));

  it("should add up over the stores", () =>
    checkSeeds(5, async (seed) => {
      const { owner, random, storeIds } = await createRandomHistory({ seed, actionCount: 100 });
      const period = drawPeriod(random);
      const readFigures = async (storeId) => ({
        ...(await getReportOverview(owner, { ...period, storeId })),
        ...(await getSalesReport(owner, { ...period, storeId })).totals,
        ...(await getTaxReport(owner, { ...period, storeId })).totals,
        ...(await getCustomerDues(owner, { ...period, storeId })).totals,
      });

      const wholeFigures = await readFigures(null);
      const storeFigures = await Promise.all(storeIds.map(readFigures));
      expect(sumFields(storeFigures, Object.keys(wholeFigures))).toEqual(wholeFigures);
    }));

  it("should not change when the invoices are cancelled in a later month", () =>
    checkSeeds(5, async (seed) => {
      const history = await createRandomHistory({ seed, actionCount: 60 });
      const period = { toDate: getMonthEnd(getBusinessDate(history.clock.now())) };
      const expectedReports = await readReports(history, period);

      history.clock.advance(32 * DAY_MS);
      const orders = await selectRows(
        history,
        "SELECT order_id FROM order_summaries WHERE status IN ('open', 'delivered')",
      );
      for (const { orderId } of orders) await cancelOrder(history.owner, { orderId, reason });

      expect(await readReports(history, period)).toEqual(expectedReports);
    }));
});

describe("the reports after two offline devices amend one invoice", () => {
  const correctOrder = (phone, orderId, discountPaise) =>
    correctInvoice(phone.owner, { ...buildOrderInput(phone, { discountPaise }), orderId, reason });

  const createSharedOrder = async () => {
    const phones = await createSyncedPhones({ gstin: SELLER_GSTIN });
    const { orderId } = await createSampleOrder(phones[0]);
    await exchangeChanges(...phones);
    return { phones, orderId };
  };

  it("should credit the invoice once, and list the later credit note at ₹0", async () => {
    const { phones, orderId } = await createSharedOrder();
    phones[1].clock.advance(30 * DAY_MS);
    for (const phone of phones) await cancelOrder(phone.owner, { orderId, reason });
    await exchangeChanges(...phones);

    expect(await listDocuments(phones[0].owner, {})).toMatchObject([
      { businessDate: "2027-01-07", documentNo: "KL-MG-1", totalPaise: 212_40 },
      { businessDate: "2027-01-07", documentNo: "CN-MG-1", totalPaise: -212_40 },
      { businessDate: "2027-02-06", isCreditNote: true, totalPaise: 0 },
    ]);
  });

  it("should agree with the journal on each day and each device", () =>
    checkSeeds(12, async (seed) => {
      const random = createSeededRandom(seed);
      const { phones, orderId } = await createSharedOrder();
      const dates = new Set(["2027-01-07"]);
      const advanceClock = ({ clock }) => {
        clock.advance(random.getInteger(0, 30) * DAY_MS);
        dates.add(getBusinessDate(clock.now()));
      };

      for (const phone of phones) {
        for (let count = random.getInteger(0, 2); count > 0; count -= 1) {
          advanceClock(phone);
          await correctOrder(phone, orderId, random.pickItem([0, 33_33, 200_00]));
        }
        advanceClock(phone);
        if (random.getBoolean()) await cancelOrder(phone.owner, { orderId, reason });
        await performRandomAction(phone.owner, random);
      }
      await exchangeChanges(...phones);

      for (const date of dates) {
        const period = { fromDate: date, toDate: date };
        await expectAgreementWithJournal(phones[0], period);
        expect(await readReports(phones[1], period)).toEqual(await readReports(phones[0], period));
      }
    }));
});
