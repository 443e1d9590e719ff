export const REPORT_FILE_NAMES = {
  sales: "sales",
  profitAndLoss: "profit-and-loss",
  customerDues: "customer-dues",
  tax: "tax",
  balanceSheet: "balance-sheet",
  trialBalance: "trial-balance",
};

const openReport = ({ tap, t }, reportName) =>
  tap(new RegExp(`^${t(`reports.names.${reportName}`)} `));

const openLastMonth = async ({ tap, t }) => {
  await tap(t("reports.title"));
  await tap(t("common.periods.month"));
  await tap(t("common.periods.lastMonth"));
};

export const scenes = [
  {
    name: "list",
    run: async (app) => {
      await openLastMonth(app);
      await app.capture();
      for (const [reportName, fileName] of Object.entries(REPORT_FILE_NAMES)) {
        await openReport(app, reportName);
        await app.capture(fileName);
        await app.tap(app.t("common.back"));
      }
    },
  },
  {
    name: "gstr-1",
    run: async (app) => {
      const { capture, page, tap, t } = app;
      await openLastMonth(app);
      await openReport(app, "tax");
      await page.getByText(t("reports.tax.gstr1")).evaluate((title) => title.scrollIntoView());
      await capture();
      await tap(t("reports.tax.b2bAction"));
      await capture("b2b-documents");
    },
  },
  {
    name: "analytics",
    run: async ({ capture, page, tap, t }) => {
      await tap(t("reports.title"));
      await tap(t("reports.analytics.title"));
      await capture();
      await page
        .getByRole("button", { name: t("common.seeAll") })
        .last()
        .click();
      await capture("top-customers");
    },
  },
];
