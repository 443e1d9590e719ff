import { PERMISSIONS } from "../../services/permissions";
import TakePaymentScreen from "./TakePaymentScreen";

export const paymentsRoutes = [
  { name: "TakePayment", component: TakePaymentScreen, permission: PERMISSIONS.serveCustomers },
];
