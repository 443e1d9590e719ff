import { keepPreviousData } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../../context/SessionContext";
import { useOrders } from "../../../hooks/orders";
import { usePermission } from "../../../hooks/services";
import { PERMISSIONS } from "../../../services/permissions";
import { Button, IconButton, PagedList, Screen, SearchField } from "../../shared";
import OrderRow from "../OrderRow";
import EmptyOrders from "./EmptyOrders";
import OrderFilterChips from "./OrderFilterChips";
import OrderGroupHeading from "./OrderGroupHeading";

const getOrderId = (order) => order.orderId;

/** The filters live in the route's params: `{ filter?, stage?, dueDate?, storeId? }`. */
const OrdersScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const canTakeOrders = usePermission(PERMISSIONS.serveCustomers);
  const activeStoreId = useSession((session) => session.storeId);
  const { filter = "open", stage = null, dueDate = null, storeId = activeStoreId } = params ?? {};
  const filters = { filter, stage, dueDate, storeId };

  // A search belongs to the params it was typed under, so a count tapped on Home replaces it.
  const [search, setSearch] = useState({ params, text: "" });
  const searchText = search.params === params ? search.text : "";
  const isSearching = searchText.trim() !== "";
  const query = useOrders(isSearching ? { searchText } : filters, {
    placeholderData: keepPreviousData,
  });

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToTop();
  }, [searchText, filter, stage, dueDate, storeId]);

  const toolbar = (
    <>
      <SearchField
        value={searchText}
        onChangeText={(text) => setSearch({ params, text })}
        placeholder={t(canTakeOrders ? "orders.search" : "orders.searchWithoutPhone")}
      />
      {!isSearching && (
        <OrderFilterChips
          filters={filters}
          orderCount={query.firstPage?.totalCount}
          onChange={navigation.setParams}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t("orders.title")}
      leading="home"
      isScrollable={false}
      toolbar={toolbar}
      right={
        <IconButton
          icon="barcode-scan"
          label={t("scan.title")}
          onPress={() => navigation.navigate("Scan")}
        />
      }
      overlay={
        canTakeOrders && (
          <Button
            isFloating
            icon="plus"
            label={t("orders.newOrder")}
            onPress={() => navigation.navigate("NewOrder")}
          />
        )
      }
    >
      <PagedList
        ref={listRef}
        query={query}
        keyExtractor={getOrderId}
        renderItem={({ item, previousItem }) => (
          <>
            <OrderGroupHeading
              order={item}
              previousOrder={previousItem}
              sortName={query.firstPage.sortName}
            />
            <OrderRow order={item} />
          </>
        )}
        empty={
          <EmptyOrders
            filters={filters}
            isSearching={isSearching}
            hasAnyOrder={query.firstPage?.hasAnyOrder}
            onFiltersChange={navigation.setParams}
          />
        }
      />
    </Screen>
  );
};

export default OrdersScreen;
