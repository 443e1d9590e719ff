import { PERMISSIONS } from "../../services/permissions";
import DamageCameraScreen from "./DamageCameraScreen";
import PhotoViewerScreen from "./PhotoViewerScreen";

export const photosRoutes = [
  { name: "DamageCamera", component: DamageCameraScreen, permission: PERMISSIONS.trackGarments },
  { name: "PhotoViewer", component: PhotoViewerScreen, permission: PERMISSIONS.trackGarments },
];
