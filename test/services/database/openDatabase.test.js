import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createNodeSqlite } from "../../../scripts/support/nodeAdapters";
import { openDatabase } from "../../../src/services/database/openDatabase";

const INSERT_ROW = "INSERT INTO pin_attempts (staff_id, failure_count) VALUES (?, 1)";
const countRows = async (database) =>
  (await database.read((reader) => reader.get("SELECT count(*) count FROM pin_attempts"))).count;

describe("openDatabase", () => {
  describe("in memory", () => {
    let database;

    beforeEach(async () => {
      database = await openDatabase(createNodeSqlite(), "test.db");
    });

    const failAfterInsert = () =>
      database.write(async (executor) => {
        await executor.run(INSERT_ROW, ["failed"]);
        executor.markChanged();
        throw new Error("injected failure");
      });

    it("should not let a read see half a transaction", async () => {
      database.write(async (executor) => {
        await executor.run(INSERT_ROW, ["first"]);
        await new Promise(setImmediate);
        await executor.run(INSERT_ROW, ["second"]);
      });

      expect(await countRows(database)).toBe(2);
    });

    it("should commit a write that was queued behind a failing one", async () => {
      const insertLaterRow = () =>
        database.write((executor) => executor.run(INSERT_ROW, ["later"]));

      await Promise.allSettled([failAfterInsert(), insertLaterRow()]);

      expect(await countRows(database)).toBe(1);
    });

    it("should notify listeners of committed changes only", async () => {
      const listener = jest.fn();
      database.subscribe(listener);

      await Promise.allSettled([
        failAfterInsert(),
        database.write(() => {}),
        database.write((executor) => executor.markChanged()),
      ]);

      expect(listener).toHaveBeenCalledTimes(1);
    });
  });

  describe("on a file", () => {
    let directory;
    let filePath;

    beforeEach(async () => {
      directory = await mkdtemp(path.join(tmpdir(), "kalaf-"));
      filePath = path.join(directory, "test.db");
    });

    afterEach(() => rm(directory, { recursive: true }));

    const openFile = () => openDatabase(createNodeSqlite(directory), "test.db");

    it("should leave a database from a newer version untouched", async () => {
      const database = await openFile();
      await database.write((executor) => executor.run("PRAGMA user_version = 999"));
      await database.close();
      const bytes = await readFile(filePath);

      await expect(openFile()).rejects.toThrow("DATABASE_TOO_NEW");
      expect(bytes.equals(await readFile(filePath))).toBe(true);
    });

    it("should leave a file that is not a database untouched", async () => {
      await writeFile(filePath, "corrupt");

      await expect(openFile()).rejects.toThrow("not a database");
      expect(await readFile(filePath, "utf8")).toBe("corrupt");
    });
  });
});
