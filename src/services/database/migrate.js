import { RuleError } from "../RuleError";
import { INITIAL_SCHEMA } from "./migrations/001";
import { runTransaction } from "./runTransaction";

/** The migration at index N upgrades `user_version` from N to N + 1. Released ones never change. */
const MIGRATIONS = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the pending migrations, each in a transaction. Refuses a newer database untouched. */
export const migrateDatabase = async (connection) => {
  const [{ user_version: version }] = await connection.getAllAsync("PRAGMA user_version", []);
  if (version > SCHEMA_VERSION) {
    throw new RuleError("DATABASE_TOO_NEW", { version, supportedVersion: SCHEMA_VERSION });
  }
  for (let index = version; index < SCHEMA_VERSION; index += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
};
