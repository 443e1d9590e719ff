import * as fc from "fast-check";

import { auditLedger } from "../../src/services/audit/auditLedger";
import { selectRows } from "../support/builders";
import { ACTIONS } from "../support/randomActions";
import { createRandomHistory } from "../support/randomHistory";

const checkRandomHistories = (numRuns, checkBusiness) =>
  fc.assert(
    fc.asyncProperty(fc.noShrink(fc.nat()), fc.nat(120), async (seed, actionCount) =>
      checkBusiness(await createRandomHistory({ seed, actionCount })),
    ),
    { seed: 1, numRuns, unbiased: true },
  );

describe("any sequence of actions", () => {
  it("should pass the audit", () =>
    checkRandomHistories(40, async (business) => {
      expect(await auditLedger(business.owner)).toEqual([]);
    }));

  it("should leave every overpaid order with a refund due of at most what was received", () =>
    checkRandomHistories(20, async (business) => {
      const sql = `SELECT * FROM order_summaries
        WHERE refund_due_paise > paid_paise OR (balance_paise < 0) <> (refund_due_paise > 0)`;
      expect(await selectRows(business, sql)).toEqual([]);
    }));
});

describe("a long random history", () => {
  it("should complete every kind of action", async () => {
    const { outcomes } = await createRandomHistory({ seed: 1, actionCount: 500 });

    const completedNames = outcomes.filter(({ errorCode }) => !errorCode).map(({ name }) => name);

    expect(new Set(completedNames)).toEqual(new Set(ACTIONS.map(({ service }) => service.name)));
  });
});
