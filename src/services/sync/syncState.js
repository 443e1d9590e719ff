import { convertToSnakeCase } from "../database/columns";

/** Returns the `sync_state` row. */
export const readSyncState = ({ database }) =>
  database.read((reader) => reader.get("SELECT * FROM sync_state"));

/** Sets columns of the `sync_state` row inside an open transaction. */
export const updateSyncState = (transaction, changes) => {
  const assignments = Object.keys(changes).map((name) => `${convertToSnakeCase(name)} = $${name}`);
  return transaction.run(`UPDATE sync_state SET ${assignments.join(", ")}`, changes);
};

/** As `updateSyncState`, in a transaction of its own. */
export const saveSyncState = ({ database }, changes) =>
  database.write((transaction) => updateSyncState(transaction, changes));
