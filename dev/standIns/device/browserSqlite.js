import {
  backupDatabaseAsync,
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from "expo-sqlite";

import { openCachingConnection } from "../../../src/adapters/device/sqlite";
import { createFakeFiles } from "../../../test/fakes/device/fakeFiles";

/** Replaces the content of the browser's database `name` with the bytes of a SQLite file. */
export const importDatabase = async (name, bytes) => {
  const sourceDatabase = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
  const destDatabase = await openDatabaseAsync(name, { useNewConnection: true });
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  }
};

const exportDatabase = async (name) => {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return database.serializeAsync().finally(() => database.closeAsync());
};

/**
 * The browser's SQLite has no WAL mode, allows one connection a database, and hides its files. So
 * a file that is read or appended to is held in memory, and imported when it is next opened.
 */
export const createBrowserSqlite = () => {
  const memoryFiles = createFakeFiles();

  return {
    supportsConcurrentReads: false,

    openConnection: async (name) => {
      if (await memoryFiles.exists(name)) {
        await importDatabase(name, await memoryFiles.readBytes(name));
        await memoryFiles.remove(name);
      }
      const connection = await openCachingConnection(name);
      // File access is slow in a browser, so SQLite keeps its cache and temporary files in memory.
      await connection.execAsync(
        "PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000",
      );
      return connection;
    },

    deleteDatabase: async (name) => {
      await memoryFiles.remove(name);
      await deleteDatabaseAsync(`${name}-journal`);
      await deleteDatabaseAsync(name);
    },

    getFilePath: (name) => `${defaultDatabaseDirectory}/${name}`,
    appendToFile: memoryFiles.appendBytes,
    readFileRange: async (name, offset, length) => {
      if (!(await memoryFiles.exists(name))) {
        await memoryFiles.writeBytes(name, await exportDatabase(name));
      }
      return (await memoryFiles.readBytes(name)).slice(offset, offset + length);
    },
  };
};
