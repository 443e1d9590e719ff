import { DRIVE_ERROR_CODES, DriveError } from "../../../src/services/sync/DriveError";

export const DEFAULT_ACCOUNT_EMAIL = "shop@example.com";

const convertToDriveFile = ({ id, name, bytes, createdAt }) => ({
  id,
  name,
  sizeBytes: bytes.length,
  createdAt,
});

/**
 * Google's side of the fake: one in-memory appDataFolder for each account.
 * @param {{ clock?: { now: () => number }, state?: object }} options `clock` is Drive's time, not
 *   a device's. `state` is from `getState` of an earlier backend.
 */
export const createFakeDriveBackend = ({ clock = Date, state } = {}) => {
  const records = new Map(state?.records.map((record) => [record.id, record]));
  let staleEntries = [];
  let createdCount = state?.createdCount ?? 0;
  let listingLagMs = 0;
  let quotaBytes = Infinity;

  const getAccountRecords = (email) =>
    [...records.values()].filter((record) => record.email === email);

  const getRecord = (email, fileId) => {
    const record = records.get(fileId);
    if (record?.email !== email) {
      throw new DriveError(DRIVE_ERROR_CODES.notFound, `no file with id ${fileId}`);
    }
    return record;
  };

  const assertQuota = (email, addedBytes) => {
    const usedBytes = getAccountRecords(email).reduce((sum, { bytes }) => sum + bytes.length, 0);
    if (usedBytes + addedBytes > quotaBytes) {
      throw new DriveError(DRIVE_ERROR_CODES.storageFull, `quotaBytes is ${quotaBytes}`);
    }
  };

  return {
    listFiles(email, { namePrefix = "", createdAfter }) {
      const serverTime = clock.now();
      staleEntries = staleEntries.filter(({ unlistedAt }) => unlistedAt > serverTime);
      const files = [...records.values(), ...staleEntries]
        .filter((record) => record.email === email && record.listedAt <= serverTime)
        .filter(({ name }) => name.startsWith(namePrefix))
        .filter(({ createdAt }) => !createdAfter || createdAt > createdAfter)
        .sort((left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1))
        .map(convertToDriveFile);
      return { files, serverTime };
    },
    createFile(email, name, bytes) {
      assertQuota(email, bytes.length);
      createdCount += 1;
      const id = `file-${String(createdCount).padStart(6, "0")}`;
      const createdAt = clock.now();
      const listedAt = createdAt + listingLagMs;
      records.set(id, { id, email, name, bytes: new Uint8Array(bytes), createdAt, listedAt });
      return convertToDriveFile(records.get(id));
    },
    readFile: (email, fileId) => new Uint8Array(getRecord(email, fileId).bytes),
    updateFile(email, fileId, bytes) {
      const record = getRecord(email, fileId);
      assertQuota(email, bytes.length - record.bytes.length);
      record.bytes = new Uint8Array(bytes);
      return convertToDriveFile(record);
    },
    /** Returns whether the file existed. */
    deleteFile(email, fileId) {
      const record = records.get(fileId);
      if (record?.email !== email) return false;
      staleEntries.push({ ...record, unlistedAt: clock.now() + listingLagMs });
      return records.delete(fileId);
    },

    getState: () => ({ records: [...records.values()], createdCount }),
    /** Returns an account's files with their mutable `bytes`, regardless of the listing lag. */
    getFiles: (email = DEFAULT_ACCOUNT_EMAIL) =>
      getAccountRecords(email).map((record) => ({
        ...convertToDriveFile(record),
        bytes: record.bytes,
      })),
    /** Empties an account's appDataFolder, as its owner can in Drive's settings. */
    clearFiles(email = DEFAULT_ACCOUNT_EMAIL) {
      getAccountRecords(email).forEach(({ id }) => records.delete(id));
    },
    /** Later creations and deletions reach listings after `lagMs` of Drive's clock. */
    setListingLagMs(lagMs) {
      listingLagMs = lagMs;
    },
    setQuotaBytes(limitBytes) {
      quotaBytes = limitBytes;
    },
  };
};
