import { PERMISSIONS } from "../../services/permissions";
import ScanScreen from "./ScanScreen";

export const scanRoutes = [
  { name: "Scan", component: ScanScreen, permission: PERMISSIONS.trackGarments },
];
