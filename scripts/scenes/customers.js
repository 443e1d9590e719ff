const LONG_NAME = "Sri Venkateswara Grand Residency and Convention Hall Pvt Ltd";
const PHONE = "9000099999";
const FORMATTED_PHONE = /\d{5} \d{5}/;

export const openLargestDebtor = async ({ tap, t }) => {
  await tap(t("customers.title"));
  await tap(t("customers.filters.owing"));
  await tap(FORMATTED_PHONE);
};

export const scenes = [
  {
    name: "list",
    run: async ({ tap, capture, t }) => {
      await tap(t("customers.title"));
      await capture();
      await tap(t("customers.filters.archived"));
      await capture("archived-empty");
      await tap(t("customers.filters.owing"));
      await capture("owing");
      await tap(FORMATTED_PHONE);
      await capture("detail");
      await tap(t("common.moreActions"));
      await capture("menu");
      await tap(t("common.delete"));
      await capture("archive-offer");
      await tap(t("common.dismiss"));
      await tap(t("customers.statement.title"));
      await capture("statement");
    },
  },
  {
    name: "form",
    run: async ({ tap, fill, capture, t }) => {
      await tap(t("customers.title"));
      await fill(t("customers.searchPlaceholder"), LONG_NAME);
      await capture("search-empty");
      await tap(t("customers.empty.search.action"));
      await tap(t("customers.preferences.starch.light"));
      await tap(t("customers.preferences.packing.hang"));
      await tap(t("customers.form.save"));
      await capture();
      await fill(t("common.phone"), PHONE);
      await fill(t("customers.fields.address"), "14 Residency Road, Bengaluru 560025");
      await tap(t("customers.form.save"));
      await capture("detail-new");

      await tap(t("common.back"));
      await tap(t("customers.add"));
      await fill(t("common.phone"), PHONE);
      await capture("form-existing-phone");
      await tap(t("customers.form.openExisting"));

      await tap(t("common.moreActions"));
      await tap(t("customers.oldDues.title"));
      await capture("old-dues");
      await tap(t("common.dismiss"));
      await tap(t("common.moreActions"));
      await tap(t("common.delete"));
      await capture("delete");
      await tap(t("common.delete"));
    },
  },
];
