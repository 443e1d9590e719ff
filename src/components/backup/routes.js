import { PERMISSIONS } from "../../services/permissions";
import BackupSyncScreen from "./BackupSyncScreen";

export const backupRoutes = [
  { name: "BackupSync", component: BackupSyncScreen, permission: PERMISSIONS.manageBusiness },
];
