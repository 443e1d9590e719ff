import { DRIVE_ERROR_CODES, DriveError } from "../../services/sync/DriveError";
import { retryWithBackoff, SERVER_ERROR_CODES } from "./backoff";
import { sendHttpRequest } from "./http";

const CODE_BY_REASON = {
  dailyLimitExceeded: DRIVE_ERROR_CODES.rateLimited,
  rateLimitExceeded: DRIVE_ERROR_CODES.rateLimited,
  userRateLimitExceeded: DRIVE_ERROR_CODES.rateLimited,
  storageQuotaExceeded: DRIVE_ERROR_CODES.storageFull,
  insufficientPermissions: DRIVE_ERROR_CODES.reconnectRequired,
};
const CODE_BY_STATUS = {
  401: DRIVE_ERROR_CODES.reconnectRequired,
  404: DRIVE_ERROR_CODES.notFound,
  408: DRIVE_ERROR_CODES.timeout,
  429: DRIVE_ERROR_CODES.rateLimited,
};

/** Returns Google's error reason, or undefined when the body is not Google's JSON. */
const readErrorReason = ({ config, data }) => {
  try {
    const isBinary = config.responseType === "arraybuffer";
    const body = isBinary ? JSON.parse(new TextDecoder().decode(data)) : data;
    return body.error.errors[0].reason;
  } catch {
    return undefined;
  }
};

const createResponseError = (response) => {
  const { status } = response;
  const reason = readErrorReason(response);
  const defaultCode = status >= 500 ? DRIVE_ERROR_CODES.unavailable : DRIVE_ERROR_CODES.rejected;
  const code = CODE_BY_REASON[reason] ?? CODE_BY_STATUS[status] ?? defaultCode;
  return new DriveError(code, `HTTP status ${status}, reason ${reason}`);
};

/** Throws DRIVE_UNAVAILABLE unless a successful response satisfies `condition`. */
export const assertResponse = (condition, detail) => {
  if (!condition) throw new DriveError(DRIVE_ERROR_CODES.unavailable, detail);
};

/**
 * Sends authorized requests to Drive. A request is an axios config plus `acceptedStatuses`, the
 * statuses outside 2xx that the caller handles itself.
 */
export const createTransport = ({ driveAuth, baseUrl, timeoutMs, retryDelaysMs }) => {
  const sendWithToken = (config, accessToken) =>
    sendHttpRequest({
      ...config,
      baseURL: baseUrl,
      timeout: timeoutMs,
      headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
    });

  const sendRequest = async ({ acceptedStatuses = [], ...config }) => {
    const accessToken = await driveAuth.getAccessToken();
    let response = await sendWithToken(config, accessToken);
    if (response.status === 401) {
      response = await sendWithToken(config, await driveAuth.refreshAccessToken(accessToken));
    }
    if (response.status < 300 || acceptedStatuses.includes(response.status)) return response;
    throw createResponseError(response);
  };

  const retryOperation = (operation, retryCodes, signal) =>
    retryWithBackoff(operation, { retryCodes, retryDelaysMs, signal });

  const sendWithRetry = (request, retryCodes = SERVER_ERROR_CODES) =>
    retryOperation(() => sendRequest(request), retryCodes, request.signal);

  return { sendRequest, sendWithRetry, retryOperation };
};
