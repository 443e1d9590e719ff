import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../../hooks/services";
import { PERMISSIONS } from "../../../services/permissions";
import { EmptyState } from "../../shared";
import { FILTER_APPEARANCE } from "./filterAppearance";

const EmptyOrders = ({ filters, isSearching, hasAnyOrder, onFiltersChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTakeOrders = usePermission(PERMISSIONS.serveCustomers);
  const { filter, stage, dueDate } = filters;

  if (isSearching) {
    return (
      <EmptyState icon="magnify" title={t("common.noResults")} message={t("orders.empty.search")} />
    );
  }
  if (!hasAnyOrder) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t("orders.empty.firstTitle")}
        message={t("orders.empty.firstMessage")}
        actionLabel={canTakeOrders && t("orders.empty.firstAction")}
        onAction={() => navigation.navigate("NewOrder")}
      />
    );
  }
  if (stage || dueDate) {
    return (
      <EmptyState
        icon="filter-outline"
        title={t("common.noResults")}
        message={t("orders.empty.narrowed")}
        actionLabel={t("orders.empty.clearFilters")}
        onAction={() => onFiltersChange({ stage: null, dueDate: null })}
      />
    );
  }
  return (
    <EmptyState
      icon={FILTER_APPEARANCE[filter].icon}
      title={t(`orders.filters.${filter}.empty`)}
      message={t("orders.empty.filtered")}
      actionLabel={filter !== "all" && t("orders.empty.showAll")}
      onAction={() => onFiltersChange({ filter: "all" })}
    />
  );
};

export default EmptyOrders;
