import { CSV_MIME_TYPE } from "../../../utils/csv";
import { createId } from "../../database/ids";
import { shareFile, sharePdf } from "../../sharing/shareFiles";
import { writeReportCsv } from "./csv";
import { renderReportHtml } from "./pdf";
import { getReportLayout } from "./reportLayout";

const shareCsv = async (context, fileName, layout) => {
  const path = `exports/${createId(context)}.csv`;
  try {
    await writeReportCsv(context.files, path, layout);
    await shareFile(context, { fileName, mimeType: CSV_MIME_TYPE, path });
  } finally {
    await context.files.remove(path);
  }
};

/** Opens the share sheet with a report as a file. `input` is that of `getReportLayout`. */
export const shareReport = async (context, input) => {
  const layout = await getReportLayout(context, input);
  const fileName = `${layout.title} - ${layout.periodLabel} - ${layout.storeName}.${input.format}`;
  return input.format === "csv"
    ? shareCsv(context, fileName, layout)
    : sharePdf(context, { fileName, html: renderReportHtml(layout) });
};
