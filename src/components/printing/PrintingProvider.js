import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../context/AdaptersContext";
import { PrintingContext } from "../../context/PrintingContext";
import { useToast } from "../../context/ToastContext";
import PrintFailureSheet from "./PrintFailureSheet";

/** Runs print jobs above the navigator, so that a job and its failure outlive their screen. */
const PrintingProvider = ({ children }) => {
  const { t } = useTranslation();
  const { rasterizer } = useAdapters();
  const { showToast } = useToast();
  const [failures, setFailures] = useState([]);

  const runPrintJob = useCallback(
    async (job) => {
      try {
        const device = await job.print();
        if (device) showToast(t("printing.sent", { name: device.name }));
        setFailures((current) => current.filter((failure) => failure.job !== job));
        return true;
      } catch (error) {
        setFailures((current) =>
          current.some((failure) => failure.job === job)
            ? current.map((failure) => (failure.job === job ? { job, error } : failure))
            : [...current, { job, error }],
        );
        return false;
      }
    },
    [showToast, t],
  );

  // A receipt and its stickers usually fail for one cause, so one Retry resumes both.
  const retryJobs = async () => {
    for (const { job } of failures) {
      if (!(await runPrintJob(job))) return;
    }
  };

  return (
    <PrintingContext value={runPrintJob}>
      {children}
      <rasterizer.Host />
      {failures.length > 0 && (
        <PrintFailureSheet
          error={failures[0].error}
          onSharePdf={failures[0].job.sharePdf}
          onRetry={retryJobs}
          onClose={() => setFailures([])}
        />
      )}
    </PrintingContext>
  );
};

export default PrintingProvider;
