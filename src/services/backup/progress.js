import { throwIfCancelled } from "../sync/driveRequests";

/**
 * @typedef {object} TaskOptions
 * @property {AbortSignal} [signal]
 * @property {(progress: { step: "checking" | "backingUp" | "opening" | "unpacking",
 *   fraction: number }) => void} [onProgress] `fraction` is that of the step.
 */

/** Tells whether a progress `step` belongs to a backup, as opposed to a restore. */
export const isBackupStep = (step) => step === "checking" || step === "backingUp";

/**
 * Each report is also a cancellation point: it throws DRIVE_CANCELLED once `signal` is aborted.
 * @param {TaskOptions} options
 * @param {number} fraction From 0 to 1.
 */
export const reportProgress = ({ signal, onProgress }, step, fraction) => {
  throwIfCancelled({ signal });
  onProgress?.({ step, fraction });
};

/** Returns the options of a Drive transfer that calls `onFraction` as its bytes move. */
export const createTransferOptions = ({ signal }, onFraction) => ({
  signal,
  onProgress: ({ transferredBytes, totalBytes }) => onFraction(transferredBytes / totalBytes),
});
