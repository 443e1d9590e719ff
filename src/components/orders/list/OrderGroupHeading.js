import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../../hooks/format";
import { spacing } from "../../../styles/theme";
import { getBusinessDate } from "../../../utils/dates";
import { SectionTitle } from "../../shared";

/** Draws a heading above the first order of each group. `sortName` comes from `listOrders`. */
const OrderGroupHeading = ({ order, previousOrder, sortName }) => {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();

  const getTitle = (row) => {
    if (row.isExactMatch) return t("orders.groups.exactMatch");
    if (sortName !== "dueDate") return formatRelativeDate(getBusinessDate(row[sortName]));
    if (row.isOverdue) return t("common.overdue");
    return row.isAwaitingPickup
      ? t("orders.groups.awaitingPickup")
      : formatRelativeDate(row.dueDate);
  };

  const title = getTitle(order);
  if (previousOrder && getTitle(previousOrder) === title) return null;
  const tone = sortName === "dueDate" && order.isOverdue ? "error" : "secondary";
  return <SectionTitle isSmall title={title} tone={tone} style={styles.heading} />;
};

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
});

export default OrderGroupHeading;
