import { useTranslation } from "react-i18next";

import { useStores } from "../../hooks/stores";
import { Banner } from "../shared";

/** Warns, for one store of several, that its Bank and Tax payable are only its share. */
const SharedAccountsNote = ({ storeId }) => {
  const { t } = useTranslation();
  const { data: stores = [] } = useStores({ shouldIncludeArchived: true });
  if (!storeId || stores.length < 2) return null;

  return <Banner tone="neutral" message={t("reports.sharedAccounts")} />;
};

export default SharedAccountsNote;
