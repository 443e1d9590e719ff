import { QueryClientProvider } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { BusinessDataContext } from "../../context/BusinessDataContext";
import { SessionContext } from "../../context/SessionContext";
import { useBusinessRuntime } from "../../hooks/businessData";
import FailureScreen from "./FailureScreen";

const BusinessDataProvider = ({ openData, children }) => {
  const { t } = useTranslation();
  const { runtime, error, reopen } = useBusinessRuntime(openData);
  const businessData = useMemo(
    () => runtime && { database: runtime.database, device: runtime.device, reopen },
    [runtime, reopen],
  );

  if (error) {
    return (
      <FailureScreen
        icon="database-alert-outline"
        title={t("app.openFailureTitle")}
        message={t([`errors.${error.code}`, "app.openFailureMessage"], error.parameters)}
        actionLabel={t("common.retry")}
        onAction={reopen}
      />
    );
  }
  if (!runtime) return null;

  return (
    <BusinessDataContext value={businessData}>
      <QueryClientProvider client={runtime.queryClient}>
        <SessionContext value={runtime.sessionStore}>{children}</SessionContext>
      </QueryClientProvider>
    </BusinessDataContext>
  );
};

export default BusinessDataProvider;
