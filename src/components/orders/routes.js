import { PERMISSIONS } from "../../services/permissions";
import OrderDetailScreen from "./detail/OrderDetailScreen";
import OrdersScreen from "./list/OrdersScreen";

export const ordersRoutes = [
  {
    name: "Orders",
    component: OrdersScreen,
    permission: PERMISSIONS.trackGarments,
    tab: { icon: "clipboard-text-outline", labelKey: "orders.title" },
  },
  { name: "OrderDetail", component: OrderDetailScreen, permission: PERMISSIONS.trackGarments },
];
