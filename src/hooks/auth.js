import { useAdapters } from "../context/AdaptersContext";
import { getPinLockoutMs, verifyPin } from "../services/staff/pins";
import { resetOwnerPin, verifyRecoveryCode } from "../services/staff/recoveryCode";
import { useServiceMutation, useServiceQuery } from "./services";

const COUNTDOWN_INTERVAL_MS = 500;

/**
 * Returns `{ checkPin(pin), error, lockoutMs }` for one person. `checkPin` never rejects: it calls
 * `onVerified` for the right PIN and sets `error` or `lockoutMs` otherwise.
 */
export const usePinCheck = (staffId, onVerified) => {
  const { haptics } = useAdapters();
  const lockoutQuery = useServiceQuery(
    "pinLockout",
    getPinLockoutMs,
    { staffId },
    {
      refetchInterval: (query) => query.state.data > 0 && COUNTDOWN_INTERVAL_MS,
    },
  );
  const { mutateAsync, error } = useServiceMutation(verifyPin, {
    onSuccess: onVerified,
  });

  const checkPin = (pin) =>
    mutateAsync({ staffId, pin }).catch(() => {
      haptics.notifyError();
      return lockoutQuery.refetch();
    });

  return {
    checkPin,
    error: error?.code === "LOCKED_OUT" ? null : error,
    lockoutMs: lockoutQuery.data ?? 0,
  };
};

export const useVerifyRecoveryCode = () => useServiceMutation(verifyRecoveryCode);

export const useResetOwnerPin = () => useServiceMutation(resetOwnerPin);
