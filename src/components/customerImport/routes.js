import { PERMISSIONS } from "../../services/permissions";
import CustomerImportScreen from "./CustomerImportScreen";

export const customerImportRoutes = [
  {
    name: "CustomerImport",
    component: CustomerImportScreen,
    permission: PERMISSIONS.manageBusiness,
  },
];
