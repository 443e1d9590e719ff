export const DRIVE_ERROR_CODES = Object.freeze({
  /** The connection failed or was reset. A write may still have been committed. */
  offline: "DRIVE_OFFLINE",
  /** No response arrived within the request timeout. A write may still have been committed. */
  timeout: "DRIVE_TIMEOUT",
  /** The caller's AbortSignal was aborted. */
  cancelled: "DRIVE_CANCELLED",
  /** No account is connected, or its grant has expired or was revoked. */
  reconnectRequired: "DRIVE_RECONNECT_REQUIRED",
  /** The user signed in without granting the drive.appdata scope. */
  scopeDenied: "DRIVE_SCOPE_DENIED",
  /** Sign-in failed for another reason, such as a misconfigured OAuth client. */
  signInFailed: "DRIVE_SIGN_IN_FAILED",
  rateLimited: "DRIVE_RATE_LIMITED",
  /** A 5xx status, a malformed response or an expired upload session. */
  unavailable: "DRIVE_UNAVAILABLE",
  storageFull: "DRIVE_STORAGE_FULL",
  notFound: "DRIVE_NOT_FOUND",
  /** Drive's MD5 of an upload differs from the MD5 of the bytes sent. */
  checksumMismatch: "DRIVE_CHECKSUM_MISMATCH",
  /** Any other 4xx status, such as a Workspace policy that blocks the app. */
  rejected: "DRIVE_REJECTED",
});

/** A failure of Google Drive or of Google sign-in. */
export class DriveError extends Error {
  /**
   * @param {string} code One of DRIVE_ERROR_CODES.
   * @param {string} detail Technical description; never shown to the user.
   */
  constructor(code, detail) {
    super(`${code}: ${detail}`);
    this.name = "DriveError";
    this.code = code;
  }
}
