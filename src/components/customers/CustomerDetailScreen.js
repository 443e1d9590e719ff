import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCustomer } from "../../hooks/customers";
import { useOrders } from "../../hooks/orders";
import OrderRow from "../orders/OrderRow";
import {
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  PagedList,
  QueryScreen,
  Screen,
  SectionTitle,
} from "../shared";
import CustomerDuesCard from "./CustomerDuesCard";
import CustomerMenu from "./CustomerMenu";
import CustomerProfileCard from "./CustomerProfileCard";

const CustomerDetail = ({ customer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, lastOrderId, orderCount } = customer;
  const ordersQuery = useOrders({ customerId });

  const footer = (
    <ButtonRow>
      {lastOrderId !== null && (
        <Button
          variant="secondary"
          label={t("customers.detail.repeatOrder")}
          onPress={() =>
            navigation.navigate("NewOrder", { customerId, repeatOrderId: lastOrderId })
          }
        />
      )}
      <Button
        icon="plus"
        label={t("customers.detail.newOrder")}
        onPress={() => navigation.navigate("NewOrder", { customerId })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t("customers.detail.title")}
      isScrollable={false}
      footer={footer}
      right={
        <>
          <IconButton
            icon="pencil-outline"
            label={t("common.edit")}
            onPress={() => navigation.navigate("CustomerForm", { customerId })}
          />
          <CustomerMenu customer={customer} />
        </>
      }
    >
      <PagedList
        query={ordersQuery}
        keyExtractor={(order) => order.orderId}
        renderItem={({ item }) => <OrderRow order={item} isCustomerHidden />}
        header={
          <>
            <CustomerProfileCard customer={customer} />
            {customer.hasHistory && <CustomerDuesCard customer={customer} />}
            {orderCount > 0 && (
              <SectionTitle title={t("customers.detail.orders")} count={orderCount} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="hanger"
            title={t("customers.detail.noOrdersTitle")}
            message={t("customers.detail.noOrdersMessage")}
          />
        }
      />
    </Screen>
  );
};

const CustomerDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const customerQuery = useCustomer(route.params.customerId);

  return (
    <QueryScreen query={customerQuery} title={t("customers.detail.title")}>
      {(customer) => <CustomerDetail customer={customer} />}
    </QueryScreen>
  );
};

export default CustomerDetailScreen;
