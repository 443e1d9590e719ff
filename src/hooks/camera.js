import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { subscribeToAppState } from "./focus";

const QUERY_KEY = ["cameraPermission"];

// Android pauses the app for a request even if the permission is granted, which stops the camera.
const obtainPermission = async (camera) => {
  const permission = await camera.getPermission();
  return permission.isGranted ? permission : camera.requestPermission();
};

/**
 * Asks for the camera on mount. `status` is "pending", "granted" or "denied". `request()` asks
 * again, or opens the system settings once the system no longer shows its dialog.
 */
export const useCameraPermission = () => {
  const { camera, openSystemSettings } = useAdapters();
  const queryClient = useQueryClient();
  const { data, isPending, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => obtainPermission(camera),
    // Every commit invalidates every query, and a refetch would show the system's dialog again.
    staleTime: "static",
  });

  // The permission may have been granted in the system settings while the app was in the background.
  useEffect(
    () =>
      subscribeToAppState(async (appState) => {
        if (appState !== "active") return;
        queryClient.setQueryData(QUERY_KEY, await camera.getPermission());
      }),
    [camera, queryClient],
  );

  const canAskAgain = data?.canAskAgain ?? true;
  const settledStatus = data?.isGranted ? "granted" : "denied";
  return {
    status: isPending ? "pending" : settledStatus,
    canAskAgain,
    request: () => (canAskAgain ? refetch() : openSystemSettings()),
  };
};
