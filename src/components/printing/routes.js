import { PERMISSIONS } from "../../services/permissions";
import PrinterSettingsScreen from "./PrinterSettingsScreen";

export const printingRoutes = [
  {
    name: "PrinterSettings",
    component: PrinterSettingsScreen,
    permission: PERMISSIONS.serveCustomers,
  },
];
