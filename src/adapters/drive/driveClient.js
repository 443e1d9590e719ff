import { DRIVE_ERROR_CODES, DriveError } from "../../services/sync/DriveError";
import { DRIVE_BASE_URL, REQUEST_TIMEOUT_MS, RETRY_DELAYS_MS } from "./constants";
import { downloadFile } from "./downloadFile";
import { APP_DATA_FOLDER, FILES_PATH, getFilePath, parseFileResource } from "./fileResource";
import { listFiles } from "./listFiles";
import { createTransport } from "./transport";
import { uploadContent } from "./uploadContent";

/**
 * @typedef {import("./fileResource").DriveFile} DriveFile
 * @typedef {object} TransferOptions
 * @property {(progress: { transferredBytes: number, totalBytes: number }) => void} [onProgress]
 * @property {AbortSignal} [signal]
 */

const createChecksumError = ({ id, md5Checksum }, expectedChecksum) =>
  new DriveError(
    DRIVE_ERROR_CODES.checksumMismatch,
    `file ${id} has md5Checksum ${md5Checksum}, expected ${expectedChecksum}`,
  );

/**
 * Creates the client for the connected account's appDataFolder. Methods reject with a DriveError.
 * `digestMd5(bytes)` resolves with lowercase hex; MD5 is the only checksum that Drive documents
 * for every binary file.
 */
export const createDriveClient = ({
  driveAuth,
  digestMd5,
  baseUrl = DRIVE_BASE_URL,
  timeoutMs = REQUEST_TIMEOUT_MS,
  retryDelaysMs = RETRY_DELAYS_MS,
}) => {
  const transport = createTransport({ driveAuth, baseUrl, timeoutMs, retryDelaysMs });

  const deleteFile = async (fileId, { signal } = {}) => {
    const url = getFilePath(fileId);
    await transport.sendWithRetry({ method: "DELETE", url, acceptedStatuses: [404], signal });
  };

  return {
    /**
     * Lists files, oldest first. The listing can lag behind recent uploads and deletions.
     * `createdAfter` (exclusive) and `serverTime` are epoch milliseconds on Drive's clock.
     * @param {{ namePrefix?: string, createdAfter?: number, signal?: AbortSignal }} [options]
     * @returns {Promise<{ files: DriveFile[], serverTime: number }>}
     */
    list: (options = {}) => listFiles(transport, options),

    /**
     * Creates a file. A failed or retried call can leave a complete duplicate with the same name.
     * @param {string} name
     * @param {Uint8Array} bytes
     * @param {TransferOptions} [options]
     * @returns {Promise<DriveFile>}
     */
    async upload(name, bytes, options) {
      const checksum = await digestMd5(bytes);
      const metadata = { name, parents: [APP_DATA_FOLDER] };
      const target = { method: "POST", path: FILES_PATH, metadata };
      const resource = await uploadContent(transport, { ...options, ...target, bytes, checksum });
      if (resource.md5Checksum !== checksum) {
        await deleteFile(resource.id);
        throw createChecksumError(resource, checksum);
      }
      return parseFileResource(resource);
    },

    /**
     * @param {string} fileId
     * @param {TransferOptions} [options]
     * @returns {Promise<Uint8Array>}
     */
    download: (fileId, options = {}) => downloadFile(transport, fileId, options),

    /**
     * Replaces a file's content and keeps its id, name and creation time.
     * @param {string} fileId
     * @param {Uint8Array} bytes
     * @param {TransferOptions} [options]
     * @returns {Promise<DriveFile>}
     */
    async update(fileId, bytes, options) {
      const checksum = await digestMd5(bytes);
      const target = { method: "PATCH", path: getFilePath(fileId), metadata: {} };
      const resource = await uploadContent(transport, { ...options, ...target, bytes, checksum });
      if (resource.md5Checksum !== checksum) throw createChecksumError(resource, checksum);
      return parseFileResource(resource);
    },

    /** Deletes a file permanently. Succeeds when the file does not exist. */
    delete: deleteFile,

    /** @returns {Promise<string>} The connected account's e-mail address. */
    async getAccountEmail({ signal } = {}) {
      const params = { fields: "user(emailAddress)" };
      const { data } = await transport.sendWithRetry({ url: "/drive/v3/about", params, signal });
      return data.user.emailAddress;
    },
  };
};
