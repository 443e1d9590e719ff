import { DRIVE_ERROR_CODES } from "../../../src/services/sync/DriveError";

const SLOW_LATENCY_MS = 1500;

export const DRIVE_FAULTS = {
  none: { label: "Works" },
  slow: { label: "Slow", latencyMs: SLOW_LATENCY_MS },
  mobileData: { label: "Mobile data", isWifi: false },
  offline: { label: "Offline", isOnline: false },
  full: { label: "Full", quotaBytes: 0 },
  unavailable: { label: "Not answering", errorCode: DRIVE_ERROR_CODES.unavailable },
  notConfigured: { label: "Not in this build", isConfigured: false },
};

export const applyFault = ({ drive, driveAuth, network }, faultName) => {
  const fault = DRIVE_FAULTS[faultName];
  const { latencyMs = 0, quotaBytes = Infinity, isOnline = true, isWifi = true } = fault;
  driveAuth.isConfigured = fault.isConfigured ?? true;
  drive.clearFaults();
  if (fault.errorCode) drive.injectFault({ code: fault.errorCode, count: Infinity });
  drive.setLatencyMs(latencyMs);
  drive.backend.setQuotaBytes(quotaBytes);
  network.setState({ isOnline, isWifi });
};
