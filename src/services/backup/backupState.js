import { DAY_MS } from "../../utils/dates";
import { runRead, runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { updateSyncState } from "../sync/syncState";

const REMINDER_DAY_COUNT = 7;

/**
 * Sets backup columns of `sync_state` and refreshes the screens that show them.
 * @param {object} changes Values by camelCase column name; times are epoch ms.
 */
export const saveBackupState = (context, changes, permission = PERMISSIONS.public) =>
  runWrite(context, permission, async (transaction) => {
    await updateSyncState(transaction, changes);
    transaction.markChanged();
  });

/** Asks for a backup to Drive after the next successful sync. The request survives a restart. */
export const requestBackup = (context) =>
  saveBackupState(
    context,
    { isBackupRequested: true, lastBackupAttemptAt: null },
    PERMISSIONS.manageBusiness,
  );

/** Withdraws the request, and postpones a weekly backup as if it had just failed. */
export const postponeBackup = (context) =>
  saveBackupState(
    context,
    { isBackupRequested: false, lastBackupAttemptAt: context.clock.now() },
    PERMISSIONS.manageBusiness,
  );

/** @param {{ isEnabled: boolean }} input Applies to this phone only. */
export const setWeeklyBackup = (context, { isEnabled }) =>
  saveBackupState(context, { isWeeklyBackupEnabled: isEnabled }, PERMISSIONS.manageBusiness);

/**
 * @returns {Promise<{ isBackupRequested: boolean, isWeeklyBackupEnabled: boolean,
 *   hasUnfinishedAttempt: boolean, lastBackupAt: ?number, lastExportAt: ?number,
 *   daysSinceCopy: number, isReminderDue: boolean }>} A copy leaves the phone with a sync, a Drive
 *   backup or a saved file.
 */
export const getBackupStatus = (context) =>
  runRead(context, PERMISSIONS.manageBusiness, async (reader) => {
    const { lastCopyAt, ...status } = await reader.get(
      `SELECT is_backup_requested, is_weekly_backup_enabled, last_backup_at, last_export_at,
              last_backup_attempt_at IS NOT NULL has_unfinished_attempt,
              max(business.created_at, coalesce(last_synced_at, 0), coalesce(last_backup_at, 0),
                  coalesce(last_export_at, 0)) last_copy_at
       FROM sync_state, business`,
    );
    const daysSinceCopy = Math.floor((reader.now - lastCopyAt) / DAY_MS);
    return { ...status, daysSinceCopy, isReminderDue: daysSinceCopy >= REMINDER_DAY_COUNT };
  });
