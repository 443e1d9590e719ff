import { runWrite } from "../../../src/services/database/runService";
import { postJournalEntry } from "../../../src/services/ledger/postJournalEntry";
import { PERMISSIONS } from "../../../src/services/permissions";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("postJournalEntry", () => {
  it("should reject debits that differ from credits by one paisa", async () => {
    const { owner } = await createTestBusiness();
    const lines = [
      { accountId: "1000", debitPaise: 100, creditPaise: 0 },
      { accountId: "4000", debitPaise: 0, creditPaise: 99 },
    ];

    const posting = runWrite(owner, PERMISSIONS.public, (transaction) =>
      postJournalEntry(transaction, { id: "entry-1" }, lines),
    );

    await expect(posting).rejects.toThrow("debitPaise 100 and creditPaise 99");
  });
});
