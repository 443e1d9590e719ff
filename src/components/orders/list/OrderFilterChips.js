import { useTranslation } from "react-i18next";

import { useSession } from "../../../context/SessionContext";
import { usePermission } from "../../../hooks/services";
import { useStores } from "../../../hooks/stores";
import { STAGES } from "../../../services/garments/stages";
import { ORDER_FILTERS, UNCLAIMED_AFTER_DAYS } from "../../../services/orders/orderFilters";
import { getAssignedStoreId, PERMISSIONS } from "../../../services/permissions";
import { STAGE_APPEARANCE } from "../../../styles/theme";
import { ChipRow, SelectChip } from "../../shared";
import DueDateChip from "./DueDateChip";
import { FILTER_APPEARANCE } from "./filterAppearance";

const OPEN_STAGES = STAGES.filter((stage) => stage !== "delivered");

const OrderFilterChips = ({ filters, orderCount, onChange }) => {
  const { t } = useTranslation();
  const canSeeAmounts = usePermission(PERMISSIONS.serveCustomers);
  const assignedStoreId = useSession((session) => getAssignedStoreId(session.staff));
  const { data: stores = [] } = useStores();
  const { filter, stage, dueDate, storeId } = filters;

  const filterOptions = Object.keys(ORDER_FILTERS)
    .filter((name) => canSeeAmounts || !ORDER_FILTERS[name].isAboutMoney)
    .map((name) => ({
      value: name,
      label: t(`orders.filters.${name}.label`),
      description: t(`orders.filters.${name}.description`, { dayCount: UNCLAIMED_AFTER_DAYS }),
      ...FILTER_APPEARANCE[name],
    }));
  const stageOptions = OPEN_STAGES.map((name) => ({
    value: name,
    label: t(`common.stages.${name}`),
    ...STAGE_APPEARANCE[name],
  }));
  const filterLabel = t(`orders.filters.${filter}.label`);

  return (
    <ChipRow>
      <SelectChip
        isSelected
        title={t("orders.chips.show")}
        label={orderCount === undefined ? filterLabel : `${filterLabel} ${orderCount}`}
        options={filterOptions}
        value={filter}
        onChange={(name) => onChange({ filter: name, stage: null, dueDate: null })}
      />
      <SelectChip
        title={t("orders.chips.stage")}
        label={t(stage ? `common.stages.${stage}` : "orders.chips.stage")}
        isSelected={stage !== null}
        options={[
          { value: null, label: t("orders.chips.anyStage"), ...FILTER_APPEARANCE.open },
          ...stageOptions,
        ]}
        value={stage}
        onChange={(name) => onChange({ filter: "open", stage: name })}
      />
      <DueDateChip
        value={dueDate}
        onChange={(date) =>
          onChange({ filter: ORDER_FILTERS[filter].isOpen ? filter : "open", dueDate: date })
        }
      />
      {!assignedStoreId && stores.length > 1 && (
        <SelectChip
          title={t("common.store")}
          options={[
            { value: null, label: t("common.allStores") },
            ...stores.map((store) => ({ value: store.id, label: store.name })),
          ]}
          value={storeId}
          onChange={(id) => onChange({ storeId: id })}
        />
      )}
    </ChipRow>
  );
};

export default OrderFilterChips;
