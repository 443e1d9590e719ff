import { registerRootComponent } from "expo";

import { createDeviceAdapters } from "./src/adapters/device";
import { createDriveAdapters } from "./src/adapters/drive";
import { createPrintingAdapters } from "./src/adapters/printing";
import App from "./src/App";

const adapters = {
  ...createDeviceAdapters(),
  ...createPrintingAdapters(),
  ...createDriveAdapters(),
};

const PhoneApp = () => <App adapters={adapters} />;

registerRootComponent(PhoneApp);
