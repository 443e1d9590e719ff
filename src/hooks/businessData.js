import { QueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useRef, useState } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { createSessionStore } from "../context/SessionContext";
import { openRecoveryData } from "../services/database/openBusinessData";

// The database is local: nothing waits for a network, and data is fresh until the next commit.
// Results are dropped on unmount, so a form never starts from outdated values.
const QUERY_CLIENT_OPTIONS = {
  queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
  mutations: { networkMode: "always", gcTime: 0 },
};

const openRuntime = async (adapters, openData) => {
  const { database, device } = await openData(adapters);
  const queryClient = new QueryClient({ defaultOptions: QUERY_CLIENT_OPTIONS });
  database.subscribe(() => queryClient.invalidateQueries());
  return { database, device, queryClient, sessionStore: createSessionStore(adapters.clock) };
};

/**
 * Keeps the business data open while mounted. Returns `{ runtime, error, reopen }`, where `runtime`
 * is the database and device with their query cache and session.
 */
export const useBusinessRuntime = (openData) => {
  const adapters = useAdapters();
  const [result, setResult] = useState({});
  const [openCount, setOpenCount] = useState(0);
  const previousCloseRef = useRef(Promise.resolve());

  useEffect(() => {
    let isCurrent = true;
    const opening = previousCloseRef.current
      .then(() => openRuntime(adapters, openData))
      .then(
        (runtime) => ({ runtime }),
        (error) => ({ error }),
      );
    opening.then((outcome) => isCurrent && setResult(outcome));
    return () => {
      isCurrent = false;
      previousCloseRef.current = opening.then(({ runtime }) => runtime?.database.close());
    };
  }, [adapters, openData, openCount]);

  const reopen = useCallback(() => {
    setResult({});
    setOpenCount((count) => count + 1);
  }, []);

  return { ...result, reopen };
};

export const useRecoveryRuntime = () => useBusinessRuntime(openRecoveryData);
