import { PERMISSIONS } from "../../services/permissions";
import CorrectInvoiceScreen from "./CorrectInvoiceScreen";
import NewOrderScreen from "./NewOrderScreen";

export const newOrderRoutes = [
  { name: "NewOrder", component: NewOrderScreen, permission: PERMISSIONS.serveCustomers },
  { name: "CorrectInvoice", component: CorrectInvoiceScreen, permission: PERMISSIONS.amendRecords },
];
