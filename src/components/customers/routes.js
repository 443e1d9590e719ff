import { PERMISSIONS } from "../../services/permissions";
import CustomerDetailScreen from "./CustomerDetailScreen";
import CustomerFormScreen from "./CustomerFormScreen";
import CustomersScreen from "./CustomersScreen";
import CustomerStatementScreen from "./CustomerStatementScreen";

const permission = PERMISSIONS.serveCustomers;

export const customersRoutes = [
  {
    name: "Customers",
    component: CustomersScreen,
    permission,
    tab: { icon: "account-multiple-outline", labelKey: "customers.title" },
  },
  { name: "CustomerDetail", component: CustomerDetailScreen, permission },
  { name: "CustomerForm", component: CustomerFormScreen, permission },
  { name: "CustomerStatement", component: CustomerStatementScreen, permission },
];
