import { createHash } from "node:crypto";
import { appendFile, open, rm } from "node:fs/promises";
import path from "node:path";

import { Database } from "node-sqlite3-wasm";

const MAX_CACHED_STATEMENT_COUNT = 500;

/** Gives a node-sqlite3-wasm database the part of expo-sqlite's interface that Kalaf uses. */
const createConnection = (filePath) => {
  const database = new Database(filePath);
  const statements = new Map();

  const clearStatements = () => {
    for (const statement of statements.values()) statement.finalize();
    statements.clear();
  };

  const execute = (method, sql, parameters) => {
    if (statements.size === MAX_CACHED_STATEMENT_COUNT) clearStatements();
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    const statement = statements.get(sql);
    try {
      return statement[method](parameters);
    } catch (error) {
      // The library cannot reuse a statement that failed.
      statements.delete(sql);
      statement.finalize();
      throw error;
    }
  };

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => execute("run", sql, parameters),
    getAllAsync: async (sql, parameters) => execute("all", sql, parameters),
    closeAsync: async () => {
      clearStatements();
      database.close();
    },
  };
};

/** Returns up to `length` bytes of a file, from `offset`. */
export const readFileRange = async (filePath, offset, length) => {
  const handle = await open(filePath);
  try {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
};

/**
 * Returns the SQLite adapter for Node. Without `directory` its databases are in memory, and the
 * file methods, which backups use, are unavailable.
 */
export const createNodeSqlite = (directory) => ({
  supportsConcurrentReads: false,
  openConnection: async (name) =>
    createConnection(directory && name !== ":memory:" ? path.join(directory, name) : ":memory:"),
  deleteDatabase: async (name) => {
    if (directory) await rm(path.join(directory, name), { force: true });
  },
  getFilePath: (name) => path.join(directory, name),
  readFileRange: (name, offset, length) =>
    readFileRange(path.join(directory, name), offset, length),
  appendToFile: (name, bytes) => appendFile(path.join(directory, name), bytes),
});

const digestSha256 = async (data) => createHash("sha256").update(data).digest("hex");

export const nodeCrypto = { digestText: digestSha256, digestBytes: digestSha256 };
