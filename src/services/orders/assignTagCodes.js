import { generateTagCode, isValidTagCode } from "../../utils/tagCodes";

/** With 32 ** 8 codes a second round is rare; running out means the random source is broken. */
const MAX_ROUND_COUNT = 10;

const selectUsedCodes = async (reader, orderId, tagCodes) => {
  const rows = await reader.all(
    `SELECT tag_code FROM garments
     WHERE tag_code IN (SELECT value FROM json_each(?)) AND order_id <> ?`,
    [tagCodes, orderId],
  );
  return new Set(rows.map((row) => row.tagCode));
};

/** Replaces each code that is missing, malformed, repeated or on another order's garment. */
const replaceUnusableCodes = async (reader, orderId, requestedCodes) => {
  let candidates = requestedCodes.map((code) =>
    isValidTagCode(code) ? code : generateTagCode(reader.random),
  );
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const usedCodes = await selectUsedCodes(reader, orderId, candidates);
    const redrawn = candidates.map((code) => {
      if (usedCodes.has(code)) return generateTagCode(reader.random);
      usedCodes.add(code);
      return code;
    });
    if (redrawn.every((code, index) => code === candidates[index])) return candidates;
    candidates = redrawn;
  }
  throw new Error(`No unused tag codes for order ${orderId} after ${MAX_ROUND_COUNT} rounds`);
};

/**
 * Gives each line `tagCount` unique codes, keeping those in its `tagCodes` that are usable.
 * @returns {Promise<{ lines: object[], assignedCodes: Map<string, string> }>} The lines without
 *   `tagCount`, and the final code for each requested one.
 */
export const assignTagCodes = async (reader, orderId, lines) => {
  const requestedCodes = lines.flatMap((line) =>
    Array.from({ length: line.tagCount }, (_, index) => line.tagCodes[index] ?? ""),
  );
  const codes = await replaceUnusableCodes(reader, orderId, requestedCodes);
  const assignedCodes = new Map(requestedCodes.map((code, index) => [code, codes[index]]));
  return {
    assignedCodes,
    lines: lines.map(({ tagCount, ...line }) => ({ ...line, tagCodes: codes.splice(0, tagCount) })),
  };
};
