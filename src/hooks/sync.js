import { useCallback, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { SyncSchedulerContext } from "../context/SyncSchedulerContext";
import { disconnectDrive, enableSync, signInToDrive } from "../services/sync/connection";
import { listDevices, removeDevice, renameDevice } from "../services/sync/devices";
import { repairSync } from "../services/sync/repairSync";
import { getSyncStatus } from "../services/sync/syncStatus";
import { useServiceMutation, useServiceQuery } from "./services";

export const SYNC_STATUS_KEY = "syncStatus";
const BRIEF_SYNC_TIMEOUT_MS = 4000;

/** Returns the result of `createSyncScheduler` for the open database. */
export const useSyncScheduler = () => useContext(SyncSchedulerContext);

/** Returns the result of `getSyncStatus` together with the scheduler's state; null while loading. */
export const useSyncOverview = () => {
  const state = useStore(
    useSyncScheduler().store,
    useShallow((current) => current),
  );
  const { data: status } = useServiceQuery(SYNC_STATUS_KEY, getSyncStatus);
  return status ? { ...status, ...state } : null;
};

/** Starts a sync on mount. Returns true until it ends, for a few seconds at most. */
export const useBriefSync = () => {
  const { requestSync } = useSyncScheduler();
  const isConnected = useSyncOverview()?.isConnected ?? false;
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    if (!isConnected) return undefined;
    const finishWaiting = () => setIsFinished(true);
    const timeoutId = setTimeout(finishWaiting, BRIEF_SYNC_TIMEOUT_MS);
    requestSync().then(finishWaiting);
    return () => clearTimeout(timeoutId);
  }, [isConnected, requestSync]);

  return isConnected && !isFinished;
};

/**
 * As `useServiceMutation`, after cancelling any sync and with none running meanwhile. The service's
 * input gains the scheduler's `signal` and `onProgress`.
 */
export const useExclusiveMutation = (service, options) => {
  const { runExclusive } = useSyncScheduler();
  const runService = useCallback(
    (context, input) => runExclusive((task) => service(context, { ...input, ...task })),
    [runExclusive, service],
  );
  return useServiceMutation(runService, options);
};

/** As `useExclusiveMutation`, and starts a sync on success without waiting for it. */
const useMutationThenSync = (service) => {
  const { requestSync } = useSyncScheduler();
  return useExclusiveMutation(service, {
    onSuccess: () => {
      requestSync();
    },
  });
};

export const useSignInToDrive = () => useExclusiveMutation(signInToDrive);

export const useEnableSync = () => useMutationThenSync(enableSync);

export const useDisconnectDrive = () => useExclusiveMutation(disconnectDrive);

export const useRepairSync = () => useMutationThenSync(repairSync);

export const useDevices = () => useServiceQuery("devices", listDevices);

export const useRenameDevice = () => useServiceMutation(renameDevice);

export const useRemoveDevice = () => useServiceMutation(removeDevice);
