export const DRIVE_BASE_URL = "https://www.googleapis.com";
export const DRIVE_SCOPE = "https://www.googleapis.com/auth/drive.appdata";

export const REQUEST_TIMEOUT_MS = 20_000;
export const RETRY_DELAYS_MS = [1000, 2000, 4000];

/** Fits in REQUEST_TIMEOUT_MS at 210 kbit/s. Drive requires a multiple of 256 KiB. */
export const CHUNK_SIZE_BYTES = 512 * 1024;
