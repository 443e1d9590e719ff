// Rewrites a one-part backup and its checksums, so that only the later checks can refuse it.
import JSZip from "jszip";

import { nodeCrypto } from "../../../scripts/support/nodeAdapters";
import { SEGMENT_BYTES } from "../../../src/services/backup/backupFormat";
import { createFileSqlite } from "../../support/backups";

const SEGMENT_PATH = "database/00000";

export const alterZip = async (bytes, alter) => {
  const zip = await JSZip.loadAsync(bytes);
  await alter(zip);
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
};

export const alterManifest = (bytes, alter) =>
  alterZip(bytes, async (zip) => {
    const manifest = JSON.parse(await zip.file("manifest.json").async("string"));
    await alter(manifest, zip);
    const text = JSON.stringify(manifest);
    zip.file("manifest.json", text).file("manifest.sha256", await nodeCrypto.digestText(text));
  });

export const addEntry = (bytes, path, content = "text") =>
  alterManifest(bytes, async (manifest, zip) => {
    zip.file(path, content);
    manifest.parts[0].push({ path, sha256: await nodeCrypto.digestBytes(content) });
  });

export const alterDatabaseFile = (bytes, alter) =>
  alterManifest(bytes, async (manifest, zip) => {
    const content = await alter(await zip.file(SEGMENT_PATH).async("uint8array"));
    zip.file(SEGMENT_PATH, content);
    manifest.parts[0][0].sha256 = await nodeCrypto.digestBytes(content);
  });

export const alterDatabase = (bytes, sql) =>
  alterDatabaseFile(bytes, async (content) => {
    const sqlite = createFileSqlite();
    await sqlite.appendToFile("altered.db", content);
    const connection = await sqlite.openConnection("altered.db");
    await connection.execAsync(sql);
    await connection.closeAsync();
    return sqlite.readFileRange("altered.db", 0, SEGMENT_BYTES);
  });
