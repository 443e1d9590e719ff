/** Wraps a SQLite adapter so that `onStatement(sql, parameters)` runs before every statement. */
export const interceptStatements = (sqlite, onStatement) => ({
  ...sqlite,
  openConnection: async (name) => {
    const connection = await sqlite.openConnection(name);
    const interceptMethod = (methodName) => async (sql, parameters) => {
      await onStatement(sql, parameters);
      return connection[methodName](sql, parameters);
    };
    return {
      ...connection,
      execAsync: interceptMethod("execAsync"),
      runAsync: interceptMethod("runAsync"),
      getAllAsync: interceptMethod("getAllAsync"),
    };
  },
});
