import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCustomers } from "../../hooks/customers";
import { usePermission } from "../../hooks/services";
import { PERMISSIONS } from "../../services/permissions";
import { Button, ChoiceChips, EmptyState, PagedList, Screen, SearchField } from "../shared";
import CustomerRow from "./CustomerRow";

const EMPTY_ICONS = {
  active: "account-multiple-outline",
  owing: "check-circle-outline",
  archived: "archive-outline",
};

const EmptyCustomerList = ({ filter, searchText, onAdd }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canImport = usePermission(PERMISSIONS.manageBusiness);

  if (searchText.trim() !== "") {
    return (
      <EmptyState
        icon="account-search-outline"
        tone="neutral"
        title={t("customers.empty.search.title")}
        message={t("customers.empty.search.message")}
        actionLabel={filter === "active" && t("customers.empty.search.action")}
        onAction={onAdd}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={EMPTY_ICONS[filter]}
        title={t(`customers.empty.${filter}.title`)}
        message={t(`customers.empty.${filter}.message`)}
        actionLabel={filter === "active" && t("customers.empty.active.action")}
        onAction={onAdd}
      />
      {filter === "active" && canImport && (
        <Button
          variant="text"
          label={t("customers.empty.active.import")}
          onPress={() => navigation.navigate("CustomerImport")}
        />
      )}
    </>
  );
};

const CustomersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState("active");
  const customersQuery = useCustomers({ searchText, filter });
  const filterOptions = Object.keys(EMPTY_ICONS).map((value) => ({
    value,
    label: t(`customers.filters.${value}`),
  }));

  return (
    <Screen
      title={t("customers.title")}
      leading="home"
      isScrollable={false}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("customers.searchPlaceholder")}
          />
          <ChoiceChips
            isWrapping={false}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      overlay={
        customersQuery.rows.length > 0 && (
          <Button
            isFloating
            icon="plus"
            label={t("customers.add")}
            onPress={() => navigation.navigate("CustomerForm")}
          />
        )
      }
    >
      <PagedList
        key={filter}
        query={customersQuery}
        renderItem={({ item }) => (
          <CustomerRow
            customer={item}
            onPress={() => navigation.navigate("CustomerDetail", { customerId: item.id })}
          />
        )}
        empty={
          <EmptyCustomerList
            filter={filter}
            searchText={searchText}
            onAdd={() => navigation.navigate("CustomerForm", { searchText })}
          />
        }
      />
    </Screen>
  );
};

export default CustomersScreen;
