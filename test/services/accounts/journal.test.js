import { listJournalAccounts, listJournalEntries } from "../../../src/services/accounts/journal";
import { correctExpense } from "../../../src/services/expenses/saveExpense";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { voidPayment } from "../../../src/services/payments/amendPayments";
import { addSecondStore, createSampleOrder, payOrder } from "../../support/builders";
import { addExpense, buildExpenseInput, REASON } from "../../support/cashBuilders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("listJournalEntries", () => {
  let business;
  const listEntries = async (input) => (await listJournalEntries(business.owner, input)).rows;

  beforeEach(async () => {
    business = await createTestBusiness();
  });

  it("should give an entry its lines, debits first, and its source document", async () => {
    const { orderId } = await createSampleOrder(business);

    expect(await listEntries()).toMatchObject([
      {
        document: {
          sourceType: "invoice",
          orderId,
          invoiceNo: "KL-MG-1",
          customerName: "Anita Rao",
        },
        lines: [
          { name: "Receivables", debitPaise: 21240, creditPaise: 0 },
          { name: "Sales", debitPaise: 0, creditPaise: 18000 },
          { name: "Tax payable", debitPaise: 0, creditPaise: 3240 },
        ],
      },
    ]);
  });

  it("should link a voided payment's reversal with its original", async () => {
    const { paymentId } = await payOrder(business, await createSampleOrder(business), 10000);
    await voidPayment(business.owner, { paymentId, reason: REASON });

    const entries = await listEntries({ sourceId: paymentId });
    expect(entries).toMatchObject([
      { reversedEntryId: entries[1].id, isReversed: false },
      { reversedEntryId: null, isReversed: true },
    ]);
  });

  it("should order a correction after its reversal", async () => {
    const { sourceId } = await addExpense(business);
    await correctExpense(
      business.owner,
      buildExpenseInput(business, { expenseId: sourceId, amountPaise: 100, reason: REASON }),
    );

    const entries = await listEntries();
    expect(entries.map(({ sign, document }) => sign * document.amountPaise)).toEqual([
      100, -50000, 50000,
    ]);
  });

  it("should name the credit note of a cancellation", async () => {
    await cancelOrder(business.owner, { ...(await createSampleOrder(business)), reason: REASON });

    expect((await listEntries()).map((entry) => entry.creditNoteNo)).toEqual(["CN-MG-1", null]);
  });

  it("should apply the period, account and store together", async () => {
    const { storeId } = await addSecondStore(business);
    const matching = { storeId, businessDate: "2027-01-05" };
    await addExpense(business, { ...matching, note: "Expected" });
    await addExpense(business, { ...matching, category: "Water" });
    await addExpense(business, { ...matching, storeId: business.storeId });
    await addExpense(business, { ...matching, businessDate: "2027-01-04" });
    await addExpense(business, { ...matching, businessDate: "2027-01-06" });

    const filters = {
      storeId,
      accountId: business.categoryIds.Rent,
      fromDate: "2027-01-05",
      toDate: "2027-01-05",
    };
    expect(await listEntries(filters)).toMatchObject([{ document: { note: "Expected" } }]);
  });
});

describe("listJournalAccounts", () => {
  it("should restart an expense account on 1 April and carry Cash forward", async () => {
    const business = await createTestBusiness();
    await addExpense(business, { businessDate: "2026-03-31", amountPaise: 10000 });
    await addExpense(business, { businessDate: "2026-04-01", amountPaise: 20000 });
    await addExpense(business, { businessDate: "2026-05-01", amountPaise: 40000 });

    const period = { fromDate: "2026-05-01", toDate: "2026-05-31" };
    expect(await listJournalAccounts(business.owner, period)).toMatchObject([
      { name: "Cash", openingPaise: -30000, closingPaise: -70000 },
      { name: "Rent", openingPaise: 20000, closingPaise: 60000 },
    ]);
  });
});
