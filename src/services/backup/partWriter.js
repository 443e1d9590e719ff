import { MANIFEST_CHECKSUM_PATH, MANIFEST_PATH, MAX_PART_BYTES } from "./backupFormat";
import { createZip } from "./zip";

/** Leaves room in a part for data that grows when it is deflated. */
const MAX_PART_CONTENT_BYTES = MAX_PART_BYTES - 2_000_000;
/** An entry's local header, data descriptor and directory record take less than this. */
const ENTRY_OVERHEAD_BYTES = 200;

/** Collects entries and hands each full part to `writePart`, so only one part is in memory. */
export const createPartWriter = ({ crypto }, options) => {
  const { writePart, maxContentBytes = MAX_PART_CONTENT_BYTES } = options;
  const encoder = new TextEncoder();
  const parts = [[]];
  let entries = [];
  let sizeBytes = 0;

  const flushPart = async (isLast) => {
    const bytes = await createZip(entries);
    entries = [];
    sizeBytes = 0;
    await writePart(bytes, { partNumber: parts.length, isLast });
  };

  const reserveSpace = async (byteCount) => {
    if (sizeBytes > 0 && sizeBytes + byteCount > maxContentBytes) {
      await flushPart(false);
      parts.push([]);
    }
    sizeBytes += byteCount + ENTRY_OVERHEAD_BYTES;
  };

  const addEntry = async (path, bytes) => {
    await reserveSpace(bytes.length);
    entries.push({ path, bytes });
    parts.at(-1).push({ path, sha256: await crypto.digestBytes(bytes) });
  };

  const finishBackup = async (fields) => {
    const encodeManifest = () => encoder.encode(JSON.stringify({ ...fields, parts }));
    // Reserving may start another part, which the manifest must list.
    await reserveSpace(encodeManifest().length);
    const bytes = encodeManifest();
    entries.push(
      { path: MANIFEST_PATH, bytes },
      { path: MANIFEST_CHECKSUM_PATH, bytes: encoder.encode(await crypto.digestBytes(bytes)) },
    );
    await flushPart(true);
  };

  return { addEntry, finishBackup };
};
