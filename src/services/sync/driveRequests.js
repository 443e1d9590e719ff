import { DRIVE_ERROR_CODES, DriveError } from "./DriveError";

/** Small files cost a round trip each, so a few are requested at once. */
const PARALLEL_REQUEST_COUNT = 4;

/** Stops local work between steps, as the Drive client stops a request. */
export const throwIfCancelled = ({ signal }) => {
  if (signal?.aborted) throw new DriveError(DRIVE_ERROR_CODES.cancelled, "signal was aborted");
};

/**
 * Returns a file's bytes, or null if it has been deleted.
 * @returns {Promise<?Uint8Array>}
 */
export const downloadIfExists = async ({ drive, signal }, fileId) => {
  try {
    return await drive.download(fileId, { signal });
  } catch (error) {
    if (error.code === DRIVE_ERROR_CODES.notFound) return null;
    throw error;
  }
};

/**
 * Calls `request(file)` for a few files at a time, then `handleResult(result, index)` for each in
 * order. No request is still running when this settles.
 */
export const requestInParallel = async (files, request, handleResult) => {
  for (let start = 0; start < files.length; start += PARALLEL_REQUEST_COUNT) {
    const requests = files.slice(start, start + PARALLEL_REQUEST_COUNT).map(request);
    await Promise.allSettled(requests);
    for (const [offset, settledRequest] of requests.entries()) {
      const result = await settledRequest;
      await handleResult?.(result, start + offset);
    }
  }
};

/** Deletes listed files permanently. */
export const deleteFiles = ({ drive, signal }, files) =>
  requestInParallel(files, ({ id }) => drive.delete(id, { signal }));
