import { createDriveApi } from "./driveApi";
import { startLoopbackServer } from "./loopbackServer";
import { createErrorResponse } from "./protocol";

/** Starts the Drive API on loopback, with bearer authorization, a request log and fault injection. */
export const startDriveServer = async ({ clock }) => {
  const settings = {
    validAccessToken: "token-1",
    quotaBytes: Infinity,
    /** File counts of the next list pages; later pages are full. */
    pageSizes: [],
    /** Bytes stored of the next upload chunks; later chunks are stored whole. */
    storedChunkSizes: [],
    isTruncatingUploads: false,
  };
  const handleApiRequest = createDriveApi({ clock, settings });
  const requests = [];
  let fault = null;

  const handleAuthorizedRequest = (request) =>
    request.headers.authorization === `Bearer ${settings.validAccessToken}`
      ? handleApiRequest(request)
      : createErrorResponse(401, "authError");

  const server = await startLoopbackServer((request) => {
    const requestIndex = requests.push(request) - 1;
    const isFaulted = fault && requestIndex >= fault.startIndex && requestIndex < fault.endIndex;
    if (isFaulted && fault.isCommitted) handleAuthorizedRequest(request);
    const response = isFaulted ? fault.response : handleAuthorizedRequest(request);
    const date = new Date(clock.now()).toUTCString();
    return { ...response, headers: { Date: date, ...response.headers } };
  });

  return {
    ...server,
    settings,
    requests,
    /**
     * Answers `count` requests with `response`, after `skipCount` more have succeeded.
     * With `isCommitted`, each request takes effect first.
     */
    injectFault(response, { count = 1, skipCount = 0, isCommitted = false } = {}) {
      const startIndex = requests.length + skipCount;
      fault = { response, startIndex, endIndex: startIndex + count, isCommitted };
    },
  };
};
