import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useEditorActions } from "../../context/OrderEditorContext";
import { useCustomers } from "../../hooks/customers";
import { spacing } from "../../styles/theme";
import { normalizeLine } from "../../utils/text";
import CustomerRow from "../customers/CustomerRow";
import { ListRow, PagedList, SearchField, Sheet, Text } from "../shared";
import NewCustomerSheet from "./NewCustomerSheet";

const CustomerSearch = ({ onSelect, onAdd }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const customersQuery = useCustomers({ searchText });
  const typedText = normalizeLine(searchText);

  return (
    <>
      <SearchField
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("newOrder.customer.placeholder")}
        style={styles.search}
      />
      <ListRow
        icon="account-plus-outline"
        title={
          typedText ? t("newOrder.customer.addNamed", { typedText }) : t("newOrder.customer.add")
        }
        titleTone="primary"
        onPress={() => onAdd(typedText)}
        style={styles.addRow}
      />
      <PagedList
        query={customersQuery}
        renderItem={({ item }) => <CustomerRow customer={item} onPress={() => onSelect(item.id)} />}
        gap={spacing.sm}
        contentContainerStyle={styles.list}
        empty={
          <Text variant="small" tone="secondary" align="center" style={styles.empty}>
            {t(typedText ? "newOrder.customer.noMatch" : "newOrder.customer.empty")}
          </Text>
        }
      />
    </>
  );
};

const CustomerSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { changeDraft } = useEditorActions();
  const [newCustomerText, setNewCustomerText] = useState(null);

  const selectCustomer = (customerId) => {
    changeDraft({ customerId });
    onClose();
  };

  if (newCustomerText !== null) {
    return (
      <NewCustomerSheet
        initialText={newCustomerText}
        onSelect={selectCustomer}
        onClose={() => setNewCustomerText(null)}
      />
    );
  }
  return (
    <Sheet title={t("newOrder.customer.choose")} isTall isScrollable={false} onClose={onClose}>
      <CustomerSearch onSelect={selectCustomer} onAdd={setNewCustomerText} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  addRow: { gap: 14, paddingHorizontal: spacing.xxxl },
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  empty: { padding: spacing.xxl },
});

export default CustomerSheet;
