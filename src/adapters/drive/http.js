import axios, { AxiosError, isAxiosError } from "axios";

import { DRIVE_ERROR_CODES, DriveError } from "../../services/sync/DriveError";
import { REQUEST_TIMEOUT_MS } from "./constants";

const CODE_BY_AXIOS_CODE = {
  [AxiosError.ERR_CANCELED]: DRIVE_ERROR_CODES.cancelled,
  [AxiosError.ECONNABORTED]: DRIVE_ERROR_CODES.timeout,
  [AxiosError.ETIMEDOUT]: DRIVE_ERROR_CODES.timeout,
};

/**
 * Sends one request and resolves with its response, whatever the status. A transport failure
 * becomes a DriveError without a `cause`, because the axios error holds the request's tokens.
 */
export const sendHttpRequest = async (config) => {
  try {
    return await axios({ timeout: REQUEST_TIMEOUT_MS, validateStatus: () => true, ...config });
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const code = CODE_BY_AXIOS_CODE[error.code] ?? DRIVE_ERROR_CODES.offline;
    throw new DriveError(code, error.message);
  }
};
