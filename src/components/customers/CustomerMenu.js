import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "../../context/ToastContext";
import { useDeleteCustomer, useSetCustomerArchived } from "../../hooks/customers";
import { usePermission } from "../../hooks/services";
import { PERMISSIONS } from "../../services/permissions";
import { ConfirmDialog, IconButton, MenuSheet } from "../shared";
import OldDuesSheet from "./OldDuesSheet";

const CustomerMenu = ({ customer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const canSetOldDues = usePermission(PERMISSIONS.manageBusiness);
  const archiving = useSetCustomerArchived();
  const deletion = useDeleteCustomer();
  const [sheetName, setSheetName] = useState(null);
  const { id: customerId, name, hasHistory, isArchived } = customer;

  const closeSheet = () => setSheetName(null);
  const toggleArchived = async () => {
    await archiving.mutateAsync({ customerId, isArchived: !isArchived });
    showToast(t(isArchived ? "customers.menu.restored" : "customers.menu.archived"));
  };
  const deleteCustomer = async () => {
    await deletion.mutateAsync({ customerId });
    showToast(t("customers.menu.deleted"));
    navigation.goBack();
  };

  const items = [
    canSetOldDues && {
      icon: "history",
      label: t("customers.oldDues.title"),
      description: t("customers.oldDues.description"),
      onPress: () => setSheetName("oldDues"),
    },
    {
      icon: isArchived ? "archive-arrow-up-outline" : "archive-outline",
      label: t(isArchived ? "customers.menu.restore" : "customers.menu.archive"),
      onPress: () => toggleArchived().catch(showErrorToast),
    },
    !(hasHistory && isArchived) && {
      icon: "trash-can-outline",
      tone: "error",
      label: t("common.delete"),
      onPress: () => setSheetName(hasHistory ? "archiveOffer" : "deletion"),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t("common.moreActions")}
        onPress={() => setSheetName("menu")}
      />
      <MenuSheet isVisible={sheetName === "menu"} title={name} items={items} onClose={closeSheet} />
      {sheetName === "oldDues" && <OldDuesSheet customer={customer} onClose={closeSheet} />}
      <ConfirmDialog
        isVisible={sheetName === "archiveOffer"}
        title={t("customers.menu.archiveOfferTitle")}
        message={t("errors.CUSTOMER_HAS_ORDERS", { name })}
        confirmLabel={t("customers.menu.archive")}
        onConfirm={toggleArchived}
        onClose={closeSheet}
      />
      <ConfirmDialog
        isVisible={sheetName === "deletion"}
        isDestructive
        title={t("customers.menu.deleteTitle", { name })}
        message={t("customers.menu.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={deleteCustomer}
        onClose={closeSheet}
      />
    </>
  );
};

export default CustomerMenu;
