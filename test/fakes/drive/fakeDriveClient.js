import { waitUnlessAborted } from "../../../src/adapters/drive/backoff";
import { DRIVE_ERROR_CODES, DriveError } from "../../../src/services/sync/DriveError";

/** One device's DriveClient on a fake backend, plus fault injection. */
export const createFakeDriveClient = ({ backend, driveAuth, network }) => {
  const requests = [];
  let faults = [];
  let latencyMs = 0;

  const consumeFault = (method) => {
    const fault = faults.find((entry) => entry.count > 0 && (entry.method ?? method) === method);
    if (!fault) return null;
    if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      return null;
    }
    fault.count -= 1;
    return fault;
  };

  const runRequest = async (method, signal, operation) => {
    if (signal?.aborted) throw new DriveError(DRIVE_ERROR_CODES.cancelled, "signal was aborted");
    const email = await driveAuth.getAccessToken();
    const { isOnline } = await network.getState();
    if (!isOnline) throw new DriveError(DRIVE_ERROR_CODES.offline, "isOnline is false");
    requests.push(method);
    if (latencyMs > 0) await waitUnlessAborted(latencyMs, signal);

    const fault = consumeFault(method);
    if (!fault) return operation(email);
    if (fault.isResponseLost) operation(email);
    throw new DriveError(fault.code, `injected fault in ${method}`);
  };

  const reportCompletion = (onProgress, { length }) =>
    onProgress?.({ transferredBytes: length, totalBytes: length });

  return {
    list: ({ signal, ...filter } = {}) =>
      runRequest("list", signal, (email) => backend.listFiles(email, filter)),
    async upload(name, bytes, { onProgress, signal } = {}) {
      const createFile = (email) => backend.createFile(email, name, bytes);
      const file = await runRequest("upload", signal, createFile);
      reportCompletion(onProgress, bytes);
      return file;
    },
    async download(fileId, { onProgress, signal } = {}) {
      const readFile = (email) => backend.readFile(email, fileId);
      const bytes = await runRequest("download", signal, readFile);
      reportCompletion(onProgress, bytes);
      return bytes;
    },
    async update(fileId, bytes, { onProgress, signal } = {}) {
      const updateFile = (email) => backend.updateFile(email, fileId, bytes);
      const file = await runRequest("update", signal, updateFile);
      reportCompletion(onProgress, bytes);
      return file;
    },
    async delete(fileId, { signal } = {}) {
      await runRequest("delete", signal, (email) => backend.deleteFile(email, fileId));
    },
    getAccountEmail: ({ signal } = {}) => runRequest("getAccountEmail", signal, (email) => email),

    backend,
    /** The method name of each call that reached the network, oldest first. */
    requests,
    /**
     * Fails `count` calls of `method` (default: any method) with `code`, after `skipCount` calls
     * have succeeded. With `isResponseLost`, the backend commits each call before it fails.
     */
    injectFault(fault) {
      faults.push({ code: DRIVE_ERROR_CODES.timeout, count: 1, skipCount: 0, ...fault });
    },
    clearFaults() {
      faults = [];
    },
    /** Delays every call by `delayMs` of real time. */
    setLatencyMs(delayMs) {
      latencyMs = delayMs;
    },
  };
};
