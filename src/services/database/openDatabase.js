import { createTaskQueue } from "../../utils/taskQueue";
import { createExecutor } from "./executor";
import { migrateDatabase } from "./migrate";
import { runTransaction } from "./runTransaction";

const openMigratedConnection = async (sqlite, name) => {
  const connection = await sqlite.openConnection(name);
  try {
    await connection.execAsync("PRAGMA foreign_keys = ON");
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
};

/**
 * Opens and migrates a database. Reads and writes share one connection and one queue, because
 * overlapping transactions on a connection interleave. A task must not call `read` or `write`
 * again: it would wait for itself.
 * @param {object} sqlite The SQLite adapter.
 * @param {string} name File name.
 */
export const openDatabase = async (sqlite, name) => {
  const connection = await openMigratedConnection(sqlite, name);
  const executor = createExecutor(connection);
  const enqueue = createTaskQueue();
  const listeners = new Set();

  const read = (work) => enqueue(() => work(executor));

  /** Runs `work` in a transaction. Listeners hear of the commit if it called `markChanged`. */
  const write = async (work) => {
    let hasChanges = false;
    const markChanged = () => {
      hasChanges = true;
    };
    const result = await enqueue(() =>
      runTransaction(connection, () => work({ ...executor, markChanged })),
    );
    if (hasChanges) listeners.forEach((listener) => listener());
    return result;
  };

  /** Runs statements that take seconds on a second connection, so the queue keeps moving. */
  const readConcurrently = async (work) => {
    if (!sqlite.supportsConcurrentReads) return read(work);
    const secondConnection = await sqlite.openConnection(name);
    try {
      return await work(createExecutor(secondConnection));
    } finally {
      await secondConnection.closeAsync();
    }
  };

  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  const close = () => enqueue(() => connection.closeAsync());

  return { name, read, write, readConcurrently, subscribe, close };
};
