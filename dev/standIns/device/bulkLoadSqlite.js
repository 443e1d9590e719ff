import { Asset } from "expo-asset";

import { yieldToEventLoop } from "../../../src/utils/eventLoop";
import { importDatabase } from "./browserSqlite";

const loadSqlJs = () => {
  const { uri } = Asset.fromModule(require("sql.js/dist/sql-wasm-browser.wasm"));
  return require("sql.js/dist/sql-wasm-browser.js")({ locateFile: () => uri });
};

/**
 * A SQLite adapter for writing the demo shop in a browser, where expo-sqlite sends each of its
 * thousands of statements to a worker. A connection starts empty, runs in memory on the main
 * thread, and replaces the stored database when it closes.
 */
export const bulkLoadSqlite = {
  openConnection: async (name) => {
    const { Database } = await loadSqlJs();
    const database = new Database();
    const statements = new Map();

    const executeStatement = async (sql, parameters) => {
      if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
      const statement = statements.get(sql);
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    };

    return {
      execAsync: async (sql) => {
        database.exec(sql);
        // Lets the browser draw the progress bar between transactions.
        await yieldToEventLoop();
      },
      runAsync: async (sql, parameters) => {
        await executeStatement(sql, parameters);
        return { changes: database.getRowsModified() };
      },
      getAllAsync: executeStatement,
      closeAsync: () => importDatabase(name, database.export()),
    };
  },
};
