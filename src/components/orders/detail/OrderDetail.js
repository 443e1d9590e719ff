import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePermission } from "../../../hooks/services";
import { PERMISSIONS } from "../../../services/permissions";
import { spacing } from "../../../styles/theme";
import InvoiceActions from "../../invoices/InvoiceActions";
import NotifyCustomerButton from "../../invoices/NotifyCustomerButton";
import { IconButton, NO_SCROLL_ANCHOR, Screen } from "../../shared";
import { ORDER_DIALOGS } from "../dialogs";
import BalanceCard from "./BalanceCard";
import GarmentCard from "./GarmentCard";
import OrderFooter, { hasFooterAction } from "./OrderFooter";
import OrderLinks from "./OrderLinks";
import OrderNotices from "./OrderNotices";
import ProgressCard from "./ProgressCard";
import { useOrderCommands } from "./useOrderCommands";

const getTagCode = (garment) => garment.tagCode;

/** The scanned garment goes first, so that it is in view however long the order is. */
const moveToFront = (garments, tagCode) => [
  ...garments.filter((garment) => garment.tagCode === tagCode),
  ...garments.filter((garment) => garment.tagCode !== tagCode),
];

const OrderDetail = ({ order, scannedTagCode }) => {
  const { t } = useTranslation();
  const canServeCustomers = usePermission(PERMISSIONS.serveCustomers);
  const garments = useMemo(
    () => moveToFront(order.garments, scannedTagCode),
    [order.garments, scannedTagCode],
  );

  const [dialog, setDialog] = useState(null);
  const openDialog = (name, props) => setDialog({ Component: ORDER_DIALOGS[name], props });
  // A dialog may open the next one before it closes itself.
  const closeDialog = () => setDialog((current) => (current === dialog ? null : current));
  const { markStage, startDelivery } = useOrderCommands(order, openDialog);

  const isOpen = order.status === "open";
  // Billing matters more than the garments of a closed order, unless one of them was scanned.
  const isBillingFirst = !isOpen && !scannedTagCode;
  const billingCards = canServeCustomers && (
    <>
      <BalanceCard order={order} onOpenPayments={() => openDialog("payments")} />
      <OrderLinks order={order} onOpenHistory={() => openDialog("history")} />
      {Boolean(order.invoiceNo) && <InvoiceActions orderId={order.orderId} />}
    </>
  );

  return (
    <Screen
      title={order.invoiceNo ?? t("orders.detail.openingBalance")}
      subtitle={
        isOpen
          ? t("orders.detail.subtitle", { name: order.customerName, dueDate: order.dueDate })
          : order.customerName
      }
      right={
        <IconButton
          icon="dots-vertical"
          label={t("common.moreActions")}
          onPress={() => openDialog("menu")}
        />
      }
      isScrollable={false}
      footer={
        hasFooterAction(order) && (
          <OrderFooter order={order} onDeliver={startDelivery} onOpenDialog={openDialog} />
        )
      }
    >
      <FlashList
        data={garments}
        keyExtractor={getTagCode}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.section}>
            <OrderNotices order={order} />
            {isOpen && <ProgressCard order={order} onMarkStage={markStage} />}
            {Boolean(order.invoiceNo) && (
              <NotifyCustomerButton orderId={order.orderId} size="small" />
            )}
            {isBillingFirst && billingCards}
          </View>
        }
        renderItem={({ item }) => (
          <GarmentCard
            garment={item}
            actions={order.actions}
            isScanned={item.tagCode === scannedTagCode}
            onPress={() => openDialog("garment", { garment: item })}
            onMarkStage={(stage) => markStage(stage, [item.tagCode])}
            onDeliver={() => startDelivery([item])}
          />
        )}
        ListFooterComponent={<View style={styles.section}>{!isBillingFirst && billingCards}</View>}
      />
      {dialog && (
        <dialog.Component
          {...dialog.props}
          order={order}
          onOpenDialog={openDialog}
          onDeliver={startDelivery}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  section: { gap: spacing.md, paddingBottom: spacing.md },
});

export default OrderDetail;
