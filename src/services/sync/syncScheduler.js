import { createStore } from "zustand/vanilla";

import { MINUTE_MS } from "../../utils/dates";
import { createTaskQueue } from "../../utils/taskQueue";
import { findLocalBusiness } from "./businesses";
import { getAccountEmail, trimChangeLog } from "./connection";
import { DRIVE_ERROR_CODES, DriveError } from "./DriveError";
import { runSync } from "./runSync";
import { getSyncStatus } from "./syncStatus";

const WRITE_DELAY_MS = 3000;
const SYNC_INTERVAL_MS = MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

const INITIAL_STATE = {
  isOnline: true,
  isSyncing: false,
  progress: null,
  error: null,
  afterSyncError: null,
};

/**
 * Decides when to sync, and runs syncs and other Drive tasks one at a time.
 * @param {object} options
 * @param {object} options.context A service context; it needs no signed-in staff member.
 * @param {{ setTimeout: Function, clearTimeout: Function }} options.timers
 * @param {{ isActive: () => boolean, subscribe: (listener: Function) => Function }} options.appState
 * @param {(context: object, options: object) => Promise} [options.afterSync] Runs after each sync
 *   that leaves nothing to do, with `signal` and `onProgress`. A failure sets `afterSyncError`,
 *   which stays until a run resolves true.
 * @param {() => void} [options.onStatusChange] Tells that `getSyncStatus` may have changed.
 */
export const createSyncScheduler = ({ context, timers, appState, afterSync, onStatusChange }) => {
  const store = createStore(() => INITIAL_STATE);
  const enqueue = createTaskQueue();
  let syncController = new AbortController();
  let exclusiveController = new AbortController();
  let isStarted = false;
  let queuedSync = null;
  let failureCount = 0;
  let timer = null;

  const runTask = (task, { signal }) =>
    enqueue(async () => {
      try {
        return await task({ signal, onProgress: (progress) => store.setState({ progress }) });
      } finally {
        store.setState({ progress: null });
      }
    });

  const clearTimer = () => {
    timers.clearTimeout(timer?.id);
    timer = null;
  };

  /** Keeps the earliest deadline, so a run of writes cannot postpone their upload. */
  const scheduleSync = (delayMs) => {
    const dueAt = context.clock.monotonicNow() + delayMs;
    if (!isStarted || (timer && timer.dueAt <= dueAt)) return;
    clearTimer();
    timer = { dueAt, id: timers.setTimeout(requestSync, delayMs) };
  };

  const runAfterSync = async (options) => {
    try {
      if (await afterSync(context, options)) store.setState({ afterSyncError: null });
    } catch (error) {
      if (!options.signal.aborted) store.setState({ afterSyncError: error });
    }
  };

  const handleSuccess = ({ hasQueuedPhotos }, options) => {
    failureCount = 0;
    store.setState({ error: null });
    if (appState.isActive()) scheduleSync(hasQueuedPhotos ? 0 : SYNC_INTERVAL_MS);
    if (afterSync && !hasQueuedPhotos && !options.signal.aborted) runTask(runAfterSync, options);
  };

  const handleFailure = (error) => {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    store.setState({ error });
    if (appState.isActive()) scheduleSync(delayMs);
  };

  const attemptSync = async (options) => {
    if (options.signal.aborted) return null;
    queuedSync = null;
    clearTimer();
    try {
      if (!(await getAccountEmail(context)) || !(await findLocalBusiness(context))) return null;
      const { isOnline } = await context.network.getState();
      store.setState({ isOnline, isSyncing: isOnline });
      if (!isOnline) throw new DriveError(DRIVE_ERROR_CODES.offline, "isOnline is false");
      handleSuccess(await runSync(context, options).finally(onStatusChange), options);
      return null;
    } catch (error) {
      if (options.signal.aborted) return null;
      handleFailure(error);
      return error;
    } finally {
      store.setState({ isSyncing: false });
    }
  };

  /** Syncs as soon as no other task runs. Resolves with the failure, or null. */
  const requestSync = () => (queuedSync ??= runTask(attemptSync, syncController));

  const cancelSyncs = () => {
    syncController.abort();
    syncController = new AbortController();
    queuedSync = null;
    clearTimer();
  };

  /** Cancels any sync, runs `task({ signal, onProgress })` alone, and syncs shortly afterwards. */
  const runExclusive = async (task) => {
    cancelSyncs();
    try {
      return await runTask(task, exclusiveController);
    } finally {
      // The task may have changed the account, and with it the cause of the last failure.
      failureCount = 0;
      store.setState({ error: null });
      onStatusChange?.();
      scheduleSync(WRITE_DELAY_MS);
    }
  };

  /** Aborts every running and queued task. Syncing resumes at the usual interval. */
  const cancel = () => {
    cancelSyncs();
    exclusiveController.abort();
    exclusiveController = new AbortController();
    scheduleSync(SYNC_INTERVAL_MS);
  };

  const handleCommit = async () => {
    // Merges commit too, and a write must not cut a backoff short.
    if (failureCount > 0 || !(await getAccountEmail(context))) return;
    const { unsentChangeCount } = await getSyncStatus(context);
    if (unsentChangeCount > 0) scheduleSync(WRITE_DELAY_MS);
  };

  const handleNetworkChange = ({ isOnline }) => {
    const isRegained = isOnline && !store.getState().isOnline;
    store.setState({ isOnline });
    if (isRegained) requestSync();
  };

  /** Syncs now and on every trigger. Returns the function that stops the scheduler. */
  const start = () => {
    isStarted = true;
    const unsubscribers = [
      context.database.subscribe(() => handleCommit().catch(handleFailure)),
      context.network.subscribe(handleNetworkChange),
      // Timers stop in the background, so leaving the app sends what is waiting, too.
      appState.subscribe(requestSync),
    ];
    enqueue(() => trimChangeLog(context)).catch(handleFailure);
    requestSync();
    return () => {
      isStarted = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      cancel();
    };
  };

  return { store, start, requestSync, runExclusive, cancel };
};
