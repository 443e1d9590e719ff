import { useTranslation } from "react-i18next";

import { useStores } from "../../hooks/stores";
import { SelectChip } from "../shared";

/** Chooses a store id, or null for all stores. A business with one store gets no chip. */
const StoreFilterChip = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { data: stores = [] } = useStores({ shouldIncludeArchived: true });

  if (stores.length < 2) return null;
  const options = [
    { value: null, label: t("common.allStores") },
    ...stores.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <SelectChip title={t("common.store")} options={options} value={value} onChange={onChange} />
  );
};

export default StoreFilterChip;
