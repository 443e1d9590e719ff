import JSZip from "jszip";

import { createDamageError, isPhotoPath, MAX_ENTRY_BYTES } from "./backupFormat";

/** JSZip works in microtasks on React Native, so it must be paused for touches to be handled. */
const CHUNKS_BETWEEN_PAUSES = 8;

/** @param {{ path: string, bytes: Uint8Array }[]} entries */
export const createZip = (entries) => {
  const zip = new JSZip();
  for (const { path, bytes } of entries) {
    const compression = isPhotoPath(path) ? "STORE" : "DEFLATE";
    zip.file(path, bytes, { compression, compressionOptions: { level: 1 }, createFolders: false });
  }

  const stream = zip.generateInternalStream({ type: "uint8array", streamFiles: true });
  let chunkCount = 0;
  return stream.accumulate(() => {
    chunkCount += 1;
    if (chunkCount % CHUNKS_BETWEEN_PAUSES !== 0) return;
    stream.pause();
    setTimeout(() => stream.resume(), 0);
  });
};

/**
 * Throws BACKUP_DAMAGED if `bytes` is not a zip archive.
 * @param {Uint8Array} bytes
 * @returns {Promise<JSZip>}
 */
export const openZip = (bytes) =>
  JSZip.loadAsync(bytes).catch((error) => {
    throw createDamageError(error.message);
  });

/** Returns an entry's content, and stops inflating one that exceeds `MAX_ENTRY_BYTES`. */
export const readZipEntry = (zip, path) =>
  new Promise((resolve, reject) => {
    const entry = zip.file(path);
    if (!entry) throw createDamageError(`${path} is missing`);

    const stream = entry.internalStream("uint8array");
    let sizeBytes = 0;
    stream.on("data", (chunk) => {
      sizeBytes += chunk.length;
      if (sizeBytes <= MAX_ENTRY_BYTES) return;
      stream.pause();
      reject(createDamageError(`${path} exceeds ${MAX_ENTRY_BYTES} bytes`));
    });
    stream.accumulate().then(resolve, (error) => reject(createDamageError(error.message)));
  });
