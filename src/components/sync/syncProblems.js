import { DRIVE_ERROR_CODES } from "../../services/sync/DriveError";

const PROBLEM_NAMES = {
  [DRIVE_ERROR_CODES.reconnectRequired]: "signedOut",
  [DRIVE_ERROR_CODES.storageFull]: "driveFull",
};

const createWarning = (name, code) => ({ name, tone: "warning", error: { code } });

/** Tells whether the phone has no connection, which is a normal state rather than a problem. */
export const isOffline = ({ isOnline, error }) =>
  !isOnline || error?.code === DRIVE_ERROR_CODES.offline;

/**
 * Lists what needs attention in the result of `useSyncOverview`, most urgent first.
 * @returns {{ name: string, tone: string, error: { code?: string } }[]} `name` is a key of
 *   `sync.problems`; `error` gives the advice through `useErrorMessage`.
 */
export const listSyncProblems = (overview) => {
  if (!overview?.isConfigured) return [];
  if (!overview.isConnected) {
    return overview.hasOtherDevices ? [createWarning("disconnected", "SYNC_DISCONNECTED")] : [];
  }
  const { error, needsAppUpdate, hasCorruptData, isClockWrong } = overview;
  return [
    error &&
      !isOffline(overview) && { name: PROBLEM_NAMES[error.code] ?? "failed", tone: "error", error },
    needsAppUpdate && createWarning("appOutdated", "SYNC_APP_OUTDATED"),
    hasCorruptData && createWarning("dataCorrupt", "SYNC_DATA_CORRUPT"),
    isClockWrong && createWarning("clockWrong", "SYNC_CLOCK_WRONG"),
  ].filter(Boolean);
};
