import { DAY_MS, MINUTE_MS } from "../../utils/dates";
import { findLocalBusiness } from "../sync/businesses";
import { DRIVE_ERROR_CODES } from "../sync/DriveError";
import { readSyncState } from "../sync/syncState";
import { saveBackupState } from "./backupState";
import { backUpToDrive, listDriveBackups } from "./driveBackups";

const BACKUP_INTERVAL_MS = 7 * DAY_MS;
/** A failed backup costs data and battery, so it is not repeated with every sync. */
const RETRY_DELAY_MS = 30 * MINUTE_MS;
/** After one of these, the next successful sync shows that the cause is gone. */
const INTERRUPTION_CODES = [DRIVE_ERROR_CODES.cancelled, DRIVE_ERROR_CODES.offline];

/** Records a backup that another phone made this week, so that this phone need not make one. */
const recordRecentBackup = async (context, { signal }) => {
  const { id: businessId } = await findLocalBusiness(context);
  const [newest] = await listDriveBackups(context, { businessId, signal });
  if (!newest || newest.ageMs >= BACKUP_INTERVAL_MS) return false;
  const lastBackupAt = context.clock.now() - newest.ageMs;
  await saveBackupState(context, { lastBackupAt, lastBackupAttemptAt: null });
  return true;
};

const isBackupDue = async (context, options) => {
  const state = await readSyncState(context);
  // The absolute value keeps a clock that was set back from postponing backups.
  const hasElapsed = (durationMs, since) =>
    since === null || Math.abs(context.clock.now() - since) >= durationMs;
  if (!hasElapsed(RETRY_DELAY_MS, state.lastBackupAttemptAt)) return false;
  if (state.isBackupRequested) return true;

  return (
    state.isWeeklyBackupEnabled &&
    hasElapsed(BACKUP_INTERVAL_MS, state.lastBackupAt) &&
    (await context.network.getState()).isWifi &&
    !(await recordRecentBackup(context, options))
  );
};

/**
 * Makes the requested backup, or the weekly one when on Wi-Fi. Runs after each successful sync.
 * @returns {Promise<boolean>} Whether it made one.
 */
export const runDueBackup = async (context, options = {}) => {
  if (!(await isBackupDue(context, options))) return false;
  await saveBackupState(context, { lastBackupAttemptAt: context.clock.now() });
  try {
    await backUpToDrive(context, options);
    return true;
  } catch (error) {
    if (INTERRUPTION_CODES.includes(error.code)) {
      await saveBackupState(context, { lastBackupAttemptAt: null });
    }
    throw error;
  }
};
