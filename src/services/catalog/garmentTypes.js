import { getExistingRow, requireUnusedName } from "../business/settingsRows";
import { createId } from "../database/ids";
import { insertRow, updateRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { validateChoice, validateInteger, validateName } from "../validation";
import { getOuterSortOrder, removeCatalogRow } from "./catalogRows";

export const PIECE_COUNT_RANGE = { minimum: 1, maximum: 10 };

/** Names in MaterialCommunityIcons. The first is the default. */
export const GARMENT_ICONS = [
  "hanger",
  "tshirt-crew-outline",
  "tshirt-crew",
  "tshirt-v-outline",
  "tshirt-v",
  "tie",
  "bow-tie",
  "account-tie-outline",
  "coat-rack",
  "snowflake",
  "palette-swatch-outline",
  "palette-swatch",
  "waves",
  "human-female",
  "human-female-dance",
  "human-child",
  "crown-outline",
  "hat-fedora",
  "shoe-sneaker",
  "bag-personal-outline",
  "layers-outline",
  "layers-triple-outline",
  "rectangle-outline",
  "bed-outline",
  "bed-double-outline",
  "bed-king-outline",
  "curtains",
  "sofa-outline",
  "rug",
  "teddy-bear",
];

const validateGarmentType = async (reader, input, garmentTypeId) => {
  const name = validateName(input.name);
  await requireUnusedName(reader, "garment_types", { id: garmentTypeId, name });
  return {
    name,
    icon: validateChoice(input.icon ?? GARMENT_ICONS[0], GARMENT_ICONS, "icon"),
    pieceCount: validateInteger(input.pieceCount ?? 1, PIECE_COUNT_RANGE, "pieceCount"),
    isActive: input.isActive ?? true,
  };
};

/**
 * @param {{ name: string, icon?: string, pieceCount?: number, isActive?: boolean,
 *   shouldSortFirst?: boolean }} input `pieceCount` is the number of tags that one such garment gets.
 * @returns {Promise<object>} The `garment_types` row.
 */
export const createGarmentType = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) =>
    insertRow(transaction, "garment_types", {
      ...(await validateGarmentType(transaction, input, null)),
      id: createId(transaction),
      sortOrder: await getOuterSortOrder(transaction, "garment_types", input),
    }),
  );

/**
 * Changes the given fields of `createGarmentType`.
 * @param {{ garmentTypeId: string }} input
 * @returns {Promise<object>} The `garment_types` row.
 */
export const updateGarmentType = (context, { garmentTypeId, ...changes }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const stored = await getExistingRow(transaction, "garment_types", garmentTypeId);
    const fields = await validateGarmentType(transaction, { ...stored, ...changes }, garmentTypeId);
    if (changes.shouldSortFirst)
      fields.sortOrder = await getOuterSortOrder(transaction, "garment_types", changes);
    return updateRow(transaction, "garment_types", garmentTypeId, fields);
  });

/**
 * Deactivates a garment type that is on an invoice and deletes any other.
 * @param {{ garmentTypeId: string }} input
 * @returns {Promise<{ hasHistory: boolean }>}
 */
export const removeGarmentType = (context, { garmentTypeId }) =>
  runWrite(context, PERMISSIONS.manageBusiness, (transaction) =>
    removeCatalogRow(transaction, "garment_types", garmentTypeId),
  );
