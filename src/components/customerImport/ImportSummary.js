import { useTranslation } from "react-i18next";

import { useStores } from "../../hooks/stores";
import { formatPaiseCompact } from "../../utils/money";
import { Banner, ChoiceChips, ListCard, ListRow } from "../shared";

/** Says which column gave the dues and which columns were skipped, and asks where dues belong. */
const ImportSummary = ({ preview: { columns, duesPaise }, storeId, onChangeStore }) => {
  const { t } = useTranslation();
  const stores = useStores().data ?? [];
  const duesColumn = columns.find(({ field }) => field === "dues");
  const skippedHeaders = columns
    .filter(({ field }) => field === null)
    .map(({ header }) => header || t("customerImport.unnamedColumn"));

  return (
    <>
      <ListCard>
        <ListRow
          icon="account-cash-outline"
          tone="coral"
          title={t("customerImport.dues")}
          subtitle={
            duesColumn
              ? t("customerImport.duesColumn", { header: duesColumn.header })
              : t("customerImport.noDuesColumn")
          }
          value={formatPaiseCompact(duesPaise)}
          valueTone={duesPaise > 0 ? "coral" : "default"}
        />
      </ListCard>
      {duesPaise > 0 && stores.length > 1 && (
        <ChoiceChips
          label={t("customerImport.duesStore")}
          options={stores.map(({ id, name }) => ({ value: id, label: name }))}
          value={storeId}
          onChange={onChangeStore}
        />
      )}
      {skippedHeaders.length > 0 && (
        <Banner
          tone="neutral"
          message={t("customerImport.skippedColumns", {
            count: skippedHeaders.length,
            headers: skippedHeaders.join(", "),
          })}
        />
      )}
    </>
  );
};

export default ImportSummary;
