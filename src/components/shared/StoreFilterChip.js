import { useTranslation } from "react-i18next";

import { useStores } from "../../hooks/stores";
import SelectChip from "./SelectChip";

/** `value` is a store's id, or null for all stores. A business with one store gets no chip. */
const StoreFilterChip = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { data: stores = [] } = useStores({ shouldIncludeArchived: true });
  if (stores.length < 2) return null;

  const options = [
    { value: null, label: t("common.allStores") },
    ...stores.map((store) => ({ value: store.id, label: store.name })),
  ];
  return (
    <SelectChip title={t("common.store")} options={options} value={value} onChange={onChange} />
  );
};

export default StoreFilterChip;
