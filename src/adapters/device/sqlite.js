import { File, Paths } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";

import { files, readFileRange } from "./files";

const DATABASE_DIRECTORY = "SQLite";
const MAX_CACHED_STATEMENT_COUNT = 200;
const BUSY_TIMEOUT_MS = 5000;

/**
 * Opens an expo-sqlite connection that reuses prepared statements. The library's own `runAsync`
 * prepares, executes and finalizes on every call, which is three native calls instead of one.
 */
export const openCachingConnection = async (name) => {
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  // Ordered by last use. A statement is absent while it runs, so overlapping calls never share one.
  const idleStatements = new Map();

  const takeStatement = (sql) => {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  };

  const releaseStatement = async (sql, statement) => {
    const duplicate = takeStatement(sql);
    idleStatements.set(sql, statement);
    await duplicate?.finalizeAsync();
    if (idleStatements.size > MAX_CACHED_STATEMENT_COUNT) {
      await takeStatement(idleStatements.keys().next().value).finalizeAsync();
    }
  };

  const executeStatement = async (sql, parameters = []) => {
    const statement = takeStatement(sql) ?? (await connection.prepareAsync(sql));
    let result;
    let rows;
    try {
      result = await statement.executeAsync(parameters);
      rows = await result.getAllAsync();
    } catch (error) {
      // sqlite3_finalize frees a failed statement and reports the same error again.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
    await releaseStatement(sql, statement);
    return { rows, changes: result.changes, lastInsertRowId: result.lastInsertRowId };
  };

  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: executeStatement,
    getAllAsync: async (sql, parameters) => (await executeStatement(sql, parameters)).rows,
    closeAsync: () => connection.closeAsync(),
  };
};

export const sqlite = {
  supportsConcurrentReads: true,

  openConnection: async (name) => {
    const connection = await openCachingConnection(name);
    try {
      // A connection locks the file while it closes, and by default the others fail at once.
      await connection.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
      // With synchronous = NORMAL, WAL mode can lose the last commits on power loss.
      await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    return connection;
  },

  getFilePath: (name) => `${defaultDatabaseDirectory}/${name}`,
  appendToFile: (name, bytes) => files.appendBytes(`${DATABASE_DIRECTORY}/${name}`, bytes),
  readFileRange: async (name, offset, length) =>
    readFileRange(new File(Paths.document, DATABASE_DIRECTORY, name), offset, length),

  // expo-sqlite's deleteDatabaseAsync rejects a missing file and leaves the WAL files behind.
  deleteDatabase: async (name) => {
    for (const suffix of ["-wal", "-shm", ""]) {
      await files.remove(`${DATABASE_DIRECTORY}/${name}${suffix}`);
    }
  },
};
