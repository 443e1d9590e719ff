import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/format";
import Banner from "./Banner";

const ErrorBanner = ({ error, message, onRetry }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const text = message ?? getErrorMessage(error);

  if (!text) return null;
  return <Banner tone="error" message={text} actionLabel={t("common.retry")} onAction={onRetry} />;
};

export default ErrorBanner;
