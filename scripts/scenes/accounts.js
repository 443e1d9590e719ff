const openAccounts = async ({ tap, t }, controlKey) => {
  await tap(t("accounts.title"));
  await tap(t(controlKey));
};

export const addRent = async ({ tap, fill, t }, amount) => {
  await tap(t("accounts.expense.add"));
  await fill(t("common.amount"), amount);
  await tap(t("starterNames.rent"));
  await tap(t("accounts.expense.save"));
};

const scrollToEnd = async ({ page }) => {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 5000);
};

/** Steps back to a month before the demo shop's first. */
const openEmptyMonth = async ({ tap, t }) => {
  for (let count = 0; count < 8; count += 1) await tap(t("accounts.steps.month.previous"));
};

export const scenes = [
  {
    name: "register",
    run: async (app) => {
      const { tap, fill, capture, t } = app;
      await tap(t("accounts.title"));
      await capture("tab");
      await scrollToEnd(app);
      await capture("tab-end");
      await addRent(app, "4321");
      await tap("−₹4,321");
      await capture("entry");
      await tap(t("accounts.void.action"));
      await capture("void");
      await tap(t("accounts.void.duplicate"));
      await tap(t("accounts.void.action"));
      await tap(t("accounts.register.seeAll"));
      await app.waitForText(t("accounts.documents.statuses.voided"));
      await capture();
      await tap(t("common.back"));
      await tap(t("accounts.register.changeDay"));
      await fill(t("common.date"), "2020-01-01");
      await tap(t("common.done"));
      await capture("register-empty");
    },
  },
  {
    name: "expenses",
    run: async (app) => {
      const { tap, capture, t } = app;
      await openAccounts(app, "accounts.expense.title");
      await tap(t("accounts.steps.month.previous"));
      await capture();
      await tap(/₹/);
      await capture("expense");
      await tap(t("accounts.form.correct"));
      await capture("expense-correction");
      await tap(t("common.close"));
      await openEmptyMonth(app);
      await capture("expenses-empty");
      await tap(t("accounts.expense.add"));
      await capture("expense-form");
    },
  },
  {
    name: "transfers",
    run: async (app) => {
      const { tap, capture, t } = app;
      await openAccounts(app, "accounts.transfer.title");
      await tap(t("accounts.steps.month.previous"));
      await capture();
      await openEmptyMonth(app);
      await capture("transfers-empty");
      await tap(t("accounts.transfer.add"));
      await tap(t("accounts.transfer.kinds.owner_withdrawal"));
      await capture("transfer-form");
    },
  },
  {
    name: "drawer",
    run: async (app) => {
      const { tap, fill, capture, t } = app;
      await openAccounts(app, "accounts.daySummary.title");
      await tap(t("accounts.steps.day.previous"));
      await capture("day-summary");
      await scrollToEnd(app);
      await capture("day-summary-end");
      await tap(t("common.done"));

      const countAction = new RegExp(
        `${t("accounts.drawer.open.action")}|${t("accounts.drawer.close.action")}`,
      );
      await tap(countAction);
      await fill(t("accounts.drawer.total"), "700");
      await capture("drawer-total");
      await tap(t("accounts.drawer.byBanknote"));
      await fill(t("accounts.drawer.banknotes", { valuePaise: 50000 }), "40");
      await fill(t("accounts.drawer.coins"), "37");
      await capture("drawer-banknotes");
      await tap(countAction);
      await capture("drawer-difference");
    },
  },
  {
    name: "journal",
    run: async (app) => {
      const { tap, capture, t } = app;
      await openAccounts(app, "accounts.journal.title");
      await capture();
      await tap(t("accounts.journal.reversal.link"));
      await capture("journal-linked");
      await tap(t("common.back"));
      await tap(t("accounts.journal.allAccounts"));
      await capture("journal-accounts");
      await tap(t("accounts.names.ownerCapital"));
      await capture("journal-account");
      await tap(t("common.periods.allTime"));
      await tap(t("common.periods.yesterday"));
      await capture("journal-empty");
    },
  },
  {
    name: "activity",
    run: async (app) => {
      const { tap, capture, t } = app;
      await openAccounts(app, "accounts.activity.title");
      await tap(t("accounts.steps.month.previous"));
      await capture();
      await openEmptyMonth(app);
      await capture("activity-empty");
      await tap(t("accounts.activity.everything"));
      await capture("activity-kinds");
    },
  },
];
