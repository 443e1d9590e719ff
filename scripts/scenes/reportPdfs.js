import { generateShop } from "../../dev/demoShop/generateShop";
import { renderReportHtml } from "../../src/services/reports/export/pdf";
import { getReportLayout } from "../../src/services/reports/export/reportLayout";
import { addDays, getBusinessDate } from "../../src/utils/dates";
import { createSampleOrder, selectRows } from "../../test/support/builders";
import { createEmptyContext, createTestBusiness } from "../../test/support/createTestBusiness";
import { APRIL, createWorkedMonth } from "../../test/support/workedMonth";
import { REPORT_FILE_NAMES } from "./reports";

const savePdf = async ({ browser, getOutputPath }, fileName, owner, input) => {
  const page = await browser.newPage();
  await page.setContent(
    renderReportHtml(await getReportLayout(owner, { ...input, format: "pdf" })),
  );
  await page.pdf({ path: getOutputPath(`${fileName}.pdf`), preferCSSPageSize: true });
  await page.close();
};

const buildSalesInput = ({ clock }, dayCount) => {
  const toDate = getBusinessDate(clock.now());
  return { reportName: "sales", fromDate: addDays(toDate, 1 - dayCount), toDate };
};

export const scenes = [
  {
    name: "month",
    role: null,
    run: async (app) => {
      const { owner } = await createWorkedMonth();
      for (const [reportName, fileName] of Object.entries(REPORT_FILE_NAMES)) {
        await savePdf(app, fileName, owner, { ...APRIL, reportName });
      }
    },
  },
  {
    name: "short",
    role: null,
    run: async (app) => {
      const business = await createTestBusiness();
      await createSampleOrder(business);
      await savePdf(app, "sales-1-row", business.owner, buildSalesInput(business, 1));
    },
  },
  {
    name: "long",
    role: null,
    run: async (app) => {
      const context = await createEmptyContext();
      await generateShop(context, {
        orderCount: 2000,
        dayCount: 30,
        storeCount: 3,
        customerCount: 600,
        growthFactor: 1,
        drawerDayCount: 1,
        seed: 1,
      });
      const [{ id }] = await selectRows(context, "SELECT id FROM staff WHERE role = 'owner'");
      const owner = { ...context, staffId: id };
      await savePdf(app, "sales-2000-rows", owner, buildSalesInput(owner, 30));
      await savePdf(app, "sales-by-day", owner, buildSalesInput(owner, 90));
    },
  },
];
