import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { AppState } from "react-native";

import { useAdapters } from "../../context/AdaptersContext";
import { useBusinessData } from "../../context/BusinessDataContext";
import { SyncSchedulerContext } from "../../context/SyncSchedulerContext";
import { subscribeToAppState } from "../../hooks/focus";
import { SYNC_STATUS_KEY } from "../../hooks/sync";
import { runDueBackup } from "../../services/backup/runDueBackup";
import { createSyncScheduler } from "../../services/sync/syncScheduler";

const appState = {
  isActive: () => AppState.currentState !== "background",
  subscribe: subscribeToAppState,
};

/** Keeps the open database in sync while mounted, whether or not anyone is signed in. */
const SyncProvider = ({ children }) => {
  const adapters = useAdapters();
  const { database, device } = useBusinessData();
  const queryClient = useQueryClient();

  const scheduler = useMemo(
    () =>
      createSyncScheduler({
        context: { ...adapters, database, device },
        timers: globalThis,
        appState,
        afterSync: runDueBackup,
        onStatusChange: () => {
          queryClient.invalidateQueries({ queryKey: [SYNC_STATUS_KEY] });
        },
      }),
    [adapters, database, device, queryClient],
  );
  useEffect(() => scheduler.start(), [scheduler]);

  return <SyncSchedulerContext value={scheduler}>{children}</SyncSchedulerContext>;
};

export default SyncProvider;
