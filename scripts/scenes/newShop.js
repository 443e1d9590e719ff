// A shop with no history: the empty states, then the longest name and the largest amount.
import { completeFirstRun } from "../support/firstRun";
import { addRent } from "./accounts";

const LONG_NAME = "Sri Venkateswara Grand Residency and Convention Hall Pvt Ltd";
const LARGEST_AMOUNT = "9999999.99";

const addCustomerWithOldDues = async ({ tap, fill, t }) => {
  await tap(t("customers.empty.active.action"));
  await fill(t("common.phone"), "9000099999");
  await fill(new RegExp(`^${t("common.name")}$`), LONG_NAME);
  await tap(t("customers.form.save"));
  await tap(t("common.moreActions"));
  await tap(t("customers.oldDues.title"));
  await fill(t("common.amount"), LARGEST_AMOUNT);
  await tap(t("common.save"));
};

export const scenes = [
  {
    name: "limits",
    isEmpty: true,
    run: async (app) => {
      const { tap, capture, t } = app;
      await completeFirstRun(app);
      await tap(t("accounts.title"));
      await capture("accounts-empty");
      await addRent(app, LARGEST_AMOUNT);
      await capture("negative-drawer");

      await tap(t("customers.title"));
      await capture("customers-empty");
      await addCustomerWithOldDues(app);
      await capture("customer");
      await tap(t("payments.title"));
      await tap(t("common.methods.upi"));
      await capture("upi-set-up");
      await tap(t("payments.record", { receivedPaise: 999_999_999 }));
      await tap(t("customers.statement.title"));
      await capture("statement");

      await tap(t("common.back"));
      await tap(t("common.back"));
      await tap(t("accounts.title"));
      await tap(t("accounts.register.seeAll"));
      await capture("register");
      await tap(t("common.back"));
      await tap(t("accounts.journal.title"));
      await capture("journal");
    },
  },
];
