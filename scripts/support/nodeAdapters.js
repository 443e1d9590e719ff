import { createHash } from "node:crypto";
import { rm } from "node:fs/promises";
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

/** Returns the SQLite adapter for Node: files in `directory`, or in memory without one. */
export const createNodeSqlite = (directory) => ({
  supportsConcurrentReads: false,
  openConnection: async (name) =>
    createConnection(directory ? path.join(directory, name) : ":memory:"),
  deleteDatabase: async (name) => {
    if (directory) await rm(path.join(directory, name), { force: true });
  },
});

const digest = async (data) => createHash("sha256").update(data).digest("hex");

export const nodeCrypto = { digestText: digest, digestBytes: digest };
