import { throwIfCancelled } from "../sync/driveRequests";

/**
 * @typedef {object} TaskOptions
 * @property {AbortSignal} [signal]
 * @property {(progress: { step: "checking" | "backingUp" | "opening" | "unpacking",
 *   fraction: number }) => void} [onProgress] `fraction` is that of the step.
 */

export const isBackupStep = (step) => step === "checking" || step === "backingUp";

/** Each report is also a cancellation point: it throws DRIVE_CANCELLED once `signal` is aborted. */
export const reportProgress = ({ signal, onProgress }, step, fraction) => {
  throwIfCancelled({ signal });
  onProgress?.({ step, fraction });
};

/** Returns the options of a Drive transfer that calls `onFraction` as its bytes move. */
export const createTransferOptions = ({ signal }, onFraction) => ({
  signal,
  onProgress: ({ transferredBytes, totalBytes }) => onFraction(transferredBytes / totalBytes),
});
