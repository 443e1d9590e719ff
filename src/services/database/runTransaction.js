/** Runs `work` between BEGIN and COMMIT, and rolls back if either `work` or the commit fails. */
export const runTransaction = async (connection, work) => {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already and ROLLBACK fails. The
    // first error is the one to report.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
};
