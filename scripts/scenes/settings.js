const openSettings = async ({ tap, t }, topic) => {
  await tap(t("more.title"));
  await tap(t("more.settings"));
  if (topic) await tap(t(`settings.${topic}.title`));
};

/** A scene that opens one row of Settings, captures it, and continues with `run`. */
const defineScene = (name, topic, run) => ({
  name,
  run: async (app) => {
    await openSettings(app, topic);
    await app.capture();
    await run?.(app);
  },
});

const CUSTOMER_FILE = `Customer list
Party name,Mobile no,Balance,Route
Kavita Deshmukh,70000 00001,"1,250",North
Sri Lakshmi Venkateshwara Residency and Banquet Hall Private,70000 00002,"99,99,999.99",North
राम कुमार,70000 00003,,South
Farhan Ali,7.00000E+09,300,South
Leela Thomas,70000 00005,500 Cr,South
Vikram Joshi,,90,North
`;

const chooseFile = async ({ page, tap, t }, content) => {
  const fileChooser = page.waitForEvent("filechooser");
  await tap(t("customerImport.chooseFile"));
  await (
    await fileChooser
  ).setFiles({ name: "customers.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
};

export const scenes = [
  defineScene("menu", null, async ({ page, tap, capture, t }) => {
    await page.getByText(t("customerImport.export.summary")).scrollIntoViewIfNeeded();
    await capture("menu-end");
    await tap(t("settings.autoLock.title"));
    await capture("auto-lock");
  }),
  defineScene("business", "business"),
  defineScene("tax", "tax"),
  defineScene("turnaround", "turnaround"),
  defineScene("stores", "stores", async ({ tap, capture, t }) => {
    await tap("MG Road");
    await capture("store-form");
    await tap(t("settings.stores.remove"));
    await tap(t("common.remove"));
    await capture("store-removal-refused");
  }),
  defineScene("prices", "prices", async ({ tap, fill, capture, t }) => {
    await fill(t("starterNames.trousers"), "110");
    await fill(t("starterNames.kurta"), "12,50");
    await capture("prices-edited");
    await tap(t("starterNames.byKg"));
    await capture("prices-by-weight");
  }),
  {
    name: "price-raise",
    run: async (app) => {
      await openSettings(app, "prices");
      await app.tap(app.t("settings.prices.raiseAll"));
      await app.fill(app.t("settings.prices.percent"), "10");
      await app.capture();
    },
  },
  defineScene("services", "services", async ({ tap, capture, t }) => {
    await tap(t("starterNames.dryClean"));
    await capture("service-form");
  }),
  defineScene("garment-types", "garmentTypes", async ({ tap, capture, t }) => {
    await tap(t("starterNames.suit2Pc"));
    await capture("garment-type-form");
  }),
  defineScene("staff", "staff", async ({ tap, capture, getLogin, t }) => {
    await tap(getLogin("counter").name);
    await capture("staff-form");
    await tap(t("settings.staff.pin"));
    await capture("staff-pin");
  }),
  defineScene("recovery-code", "recoveryCode", async ({ tap, capture, t }) => {
    await tap(t("settings.recoveryCode.renew"));
    await capture("recovery-code-renewed");
  }),
  defineScene("expense-categories", "expenseCategories", async ({ tap, capture, t }) => {
    await tap(t("starterNames.rent"));
    await capture("expense-category-form");
  }),
  defineScene("audit", "audit", async ({ waitForText, capture, t }) => {
    await waitForText(t("settings.audit.outcomes.passed.title"));
    await capture();
  }),
  defineScene("starting-balances", "startingBalances", async ({ tap, capture }) => {
    await tap("MG Road");
    await capture("starting-balance-form");
  }),
  defineScene("import", "customerImport", async (app) => {
    await chooseFile(app, "Name,Phone,Opening balance,Closing balance");
    await app.capture("import-unreadable");
    await chooseFile(app, CUSTOMER_FILE);
    await app.capture("import-preview");
    await app.tap(app.t("customerImport.groups.refusedRows.title"));
    await app.capture("import-refused");
    await app.tap(app.t("customerImport.add", { count: 3 }));
    await app.waitForText(app.t("customerImport.added", { count: 3 }));
    await app.capture("import-finished");
    await app.tap(app.t("customerImport.seeCustomers"));
  }),
];
