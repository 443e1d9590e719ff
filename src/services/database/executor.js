import { decodeRows, encodeValue } from "./columns";

const NAMED_PARAMETER = /\$[a-z]\w*/g;

const encodeParameters = (sql, parameters) => {
  if (Array.isArray(parameters)) return parameters.map(encodeValue);
  const encoded = {};
  for (const placeholder of sql.match(NAMED_PARAMETER) ?? []) {
    const name = placeholder.slice(1);
    if (!(name in parameters)) throw new Error(`SQL parameter ${placeholder} has no value`);
    encoded[placeholder] = encodeValue(parameters[name]);
  }
  return encoded;
};

/**
 * Wraps a connection in `all`, `get` (first row or null) and `run`. Each takes SQL and either an
 * array for `?` placeholders or an object for `$name` placeholders.
 */
export const createExecutor = (connection) => {
  const all = async (sql, parameters = []) =>
    decodeRows(await connection.getAllAsync(sql, encodeParameters(sql, parameters)));
  const get = async (sql, parameters) => (await all(sql, parameters))[0] ?? null;
  const run = (sql, parameters = []) => connection.runAsync(sql, encodeParameters(sql, parameters));
  return { all, get, run };
};
