import { accountsRoutes } from "../components/accounts/routes";
import { backupRoutes } from "../components/backup/routes";
import { customerImportRoutes } from "../components/customerImport/routes";
import { customersRoutes } from "../components/customers/routes";
import { homeRoutes } from "../components/home/routes";
import { invoicesRoutes } from "../components/invoices/routes";
import { moreRoutes } from "../components/more/routes";
import { newOrderRoutes } from "../components/newOrder/routes";
import { ordersRoutes } from "../components/orders/routes";
import { paymentsRoutes } from "../components/payments/routes";
import { photosRoutes } from "../components/photos/routes";
import { printingRoutes } from "../components/printing/routes";
import { reportsRoutes } from "../components/reports/routes";
import { scanRoutes } from "../components/scan/routes";
import { settingsRoutes } from "../components/settings/routes";
import { canRequest } from "../services/permissions";

// Tab buttons appear in this order.
const ROUTES = [
  ...homeRoutes,
  ...ordersRoutes,
  ...customersRoutes,
  ...accountsRoutes,
  ...reportsRoutes,
  ...moreRoutes,
  ...backupRoutes,
  ...customerImportRoutes,
  ...invoicesRoutes,
  ...newOrderRoutes,
  ...paymentsRoutes,
  ...photosRoutes,
  ...printingRoutes,
  ...scanRoutes,
  ...settingsRoutes,
];

/**
 * Returns the routes that `staff` may open. A route is `{ name, component, permission?, tab? }`.
 * `tab` is `{ icon, labelKey }`, or empty for a screen that has the tab bar but no button on it.
 */
export const getPermittedRoutes = (staff) =>
  ROUTES.filter(({ permission }) => !permission || canRequest(staff, permission));
