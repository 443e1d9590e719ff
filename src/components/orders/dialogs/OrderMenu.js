import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../../hooks/services";
import { getPackedGarments } from "../../../services/garments/progress";
import { PERMISSIONS } from "../../../services/permissions";
import { MenuSheet } from "../../shared";

const OrderMenu = ({ order, onOpenDialog, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canServeCustomers = usePermission(PERMISSIONS.serveCustomers);
  const { orderId, invoiceNo, actions } = order;

  const createItem = (name, icon, overrides) => ({
    label: t(`orders.menu.${name}`),
    icon,
    onPress: () => onOpenDialog(name),
    ...overrides,
  });
  const createLink = (name, icon, routeName) =>
    createItem(name, icon, { onPress: () => navigation.navigate(routeName, { orderId }) });

  return (
    <MenuSheet
      title={invoiceNo ?? t("orders.detail.openingBalance")}
      onClose={onClose}
      items={[
        canServeCustomers &&
          invoiceNo &&
          createLink("invoice", "receipt-text-outline", "InvoicePreview"),
        actions.canDeliver &&
          getPackedGarments(order.garments).length > 1 &&
          createItem("partDelivery", "format-list-checks"),
        actions.canChangeDueDate && createItem("dueDate", "calendar-outline"),
        actions.canTrack && createItem("rack", "wardrobe-outline"),
        actions.canEditNote && createItem("note", "note-text-outline"),
        createItem("history", "history"),
        actions.canAmendInvoice && createLink("correct", "pencil-outline", "CorrectInvoice"),
        actions.canVoidPayment && createItem("payments", "cash-remove", { tone: "coral" }),
        actions.canWriteOff && createItem("writeOff", "eraser", { tone: "coral" }),
        actions.canAmendInvoice && createItem("cancel", "cancel", { tone: "error" }),
      ]}
    />
  );
};

export default OrderMenu;
