import { createNodeSqlite } from "../../scripts/support/nodeAdapters";
import { interceptStatements } from "./interceptStatements";

/** Returns the content of every table as one string. */
export const dumpDatabase = (database) =>
  database.read(async (reader) => {
    const tables = await reader.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const contents = {};
    for (const { name } of tables) contents[name] = await reader.all(`SELECT * FROM ${name}`);
    return JSON.stringify(contents);
  });

/** Returns a SQLite adapter, and a function that makes each statement of an action fail in turn. */
export const createFaultInjector = () => {
  const injectedError = new Error("database or disk is full");
  let remainingCount = Infinity;
  const sqlite = interceptStatements(createNodeSqlite(), () => {
    remainingCount -= 1;
    if (remainingCount === 0) throw injectedError;
  });

  /** Tells whether `action` completed before reaching statement number `statementNumber`. */
  const attemptAction = async (action, statementNumber) => {
    remainingCount = statementNumber;
    try {
      await action();
      return true;
    } catch (error) {
      if (error !== injectedError) throw error;
      return false;
    } finally {
      remainingCount = Infinity;
    }
  };

  /** Returns the numbers of the statements whose failure left the database changed. */
  const listNonAtomicStatements = async (database, action) => {
    const initialContent = await dumpDatabase(database);
    const statementNumbers = [];
    for (let number = 1; !(await attemptAction(action, number)); number += 1) {
      if ((await dumpDatabase(database)) !== initialContent) statementNumbers.push(number);
    }
    if ((await dumpDatabase(database)) === initialContent) throw new Error("action wrote nothing");
    return statementNumbers;
  };

  return { sqlite, listNonAtomicStatements };
};
