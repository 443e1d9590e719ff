import { DRIVE_ERROR_CODES, DriveError } from "../../services/sync/DriveError";

const { cancelled, offline, rateLimited, timeout, unavailable } = DRIVE_ERROR_CODES;

/** Retried for every request. */
export const SERVER_ERROR_CODES = [rateLimited, unavailable];

/** Retried in the middle of a chunked transfer, where failing would discard the earlier chunks. */
export const TRANSFER_ERROR_CODES = [...SERVER_ERROR_CODES, offline, timeout];

/** Resolves after `delayMs`, or rejects with DRIVE_CANCELLED as soon as `signal` is aborted. */
export const waitUnlessAborted = (delayMs, signal) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      signal?.removeEventListener("abort", handleAbort);
      resolve();
    }, delayMs);
    const handleAbort = () => {
      clearTimeout(timer);
      reject(new DriveError(cancelled, "signal was aborted"));
    };
    if (signal?.aborted) handleAbort();
    else signal?.addEventListener("abort", handleAbort);
  });

/**
 * Runs `operation({ isRetry })`, and again after each of `retryDelaysMs` while it fails with one of
 * `retryCodes`. Up to 50% jitter keeps devices that share a rate limit from retrying in phase.
 */
export const retryWithBackoff = async (operation, { retryCodes, retryDelaysMs, signal }) => {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await operation({ isRetry: retryCount > 0 });
    } catch (error) {
      if (retryCount === retryDelaysMs.length || !retryCodes.includes(error.code)) throw error;
      await waitUnlessAborted(retryDelaysMs[retryCount] * (1 + Math.random() / 2), signal);
    }
  }
};
