// The dev entry's own settings. Browser scripts set them in place of the dev panel.
export const DAMAGE_REQUEST_KEY = "dev.isDamageRequested";
export const DEVICE_NAME_KEY = "dev.deviceName";
export const DRIVE_FAULT_KEY = "dev.driveFault";
export const RESET_REQUEST_KEY = "dev.isResetRequested";
