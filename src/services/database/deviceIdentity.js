import { generateCode } from "../../utils/tagCodes";
import { createId } from "./ids";

const DEVICE_ID_KEY = "deviceId";
const DEVICE_CODE_LENGTH = 3;

const drawUnusedDeviceCode = async (executor, random) => {
  const rows = await executor.all(
    "SELECT code FROM devices UNION SELECT device_code FROM sync_state",
  );
  const usedCodes = new Set(rows.map((row) => row.code));
  let code;
  do code = generateCode(random, DEVICE_CODE_LENGTH);
  while (usedCodes.has(code));
  return code;
};

/**
 * Returns this device's identity. The id is kept both in the database and in key-value storage;
 * if they differ, the database came from elsewhere and takes a new id and code, so that it never
 * issues another device's invoice numbers. The device that creates the business has the code "".
 * @returns {Promise<{ id: string, code: string }>}
 */
export const loadDeviceIdentity = async (context) => {
  const storedId = await context.storage.getItem(DEVICE_ID_KEY);
  const device = await context.database.write(async (executor) => {
    const current = await executor.get("SELECT device_id id, device_code code FROM sync_state");
    if (current && current.id === storedId) return current;

    const id = createId(context);
    const code = current ? await drawUnusedDeviceCode(executor, context.random) : "";
    await executor.run(
      `INSERT INTO sync_state (id, device_id, device_code) VALUES (1, $id, $code)
       ON CONFLICT DO UPDATE SET device_id = $id, device_code = $code`,
      { id, code },
    );
    return { id, code };
  });
  if (device.id !== storedId) await context.storage.setItem(DEVICE_ID_KEY, device.id);
  return device;
};
