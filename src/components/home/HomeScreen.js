import { useTranslation } from "react-i18next";

import { useSession } from "../../context/SessionContext";
import { useHomeSummary } from "../../hooks/home";
import { useOpenTab } from "../../hooks/navigation";
import { useOrders } from "../../hooks/orders";
import { usePermission, useToday } from "../../hooks/services";
import { PERMISSIONS } from "../../services/permissions";
import OrderRow from "../orders/OrderRow";
import { ListCard, ListRow, PagedList, QueryState, Screen, SectionTitle } from "../shared";
import HomeHeader from "./HomeHeader";
import HomeOverview from "./HomeOverview";

const HomeScreen = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const today = useToday();
  const storeId = useSession((session) => session.storeId);

  // The counter sees what customers collect today; the workshop sees what is left to do.
  const [listName, listFilter] = usePermission(PERMISSIONS.serveCustomers)
    ? ["dueToday", { filter: "open", dueDate: today }]
    : ["workQueue", { filter: "inProgress" }];
  const ordersQuery = useOrders({ ...listFilter, storeId });
  const summaryQuery = useHomeSummary();
  const hasOrders = ordersQuery.rows.length > 0;

  const renderContent = (summary) => (
    <PagedList
      query={ordersQuery}
      keyExtractor={(order) => order.orderId}
      renderItem={({ item }) => <OrderRow order={item} />}
      header={
        <>
          <HomeOverview summary={summary} />
          <SectionTitle
            title={t(`home.${listName}.title`)}
            count={hasOrders ? ordersQuery.firstPage.totalCount : undefined}
            actionLabel={hasOrders ? t("common.seeAll") : undefined}
            onAction={() => openTab("Orders", listFilter)}
          />
        </>
      }
      empty={
        <ListCard>
          <ListRow
            icon="calendar-check-outline"
            tone="success"
            title={t(`home.${listName}.emptyTitle`)}
            subtitle={t(`home.${listName}.emptyMessage`)}
          />
        </ListCard>
      }
    />
  );

  return (
    <Screen isTab isScrollable={false} header={<HomeHeader />}>
      <QueryState query={summaryQuery}>{renderContent}</QueryState>
    </Screen>
  );
};

export default HomeScreen;
