// A draft line is an `OrderLineInput` plus the catalog item that it was made from and a `key`.
// Its tag codes are drawn during entry, so that a photo can name its piece before the order exists.
import { compareBy, sumBy } from "../../utils/collections";
import { THOUSANDTHS_PER_UNIT } from "../../utils/decimal";
import { generateTagCode } from "../../utils/tagCodes";
import { getStageRank, STAGES } from "../garments/stages";
import { countLinePieces, validateOrderSize } from "../orders/orderLines";

/** Returns `{ pieceCount, tagCount }` of a draft line; both are 0 for a quantity of 0. */
export const countPieces = (line) =>
  line.quantityThousandths === 0 ? { pieceCount: 0, tagCount: 0 } : countLinePieces(line, line);

/** Tells whether a line was made from a catalog item. */
export const isLineOfItem = (line, item) =>
  line.serviceId === item.serviceId && line.garmentTypeId === item.garmentTypeId;

/** Returns the draft's photos of any of `tagCodes`. */
export const selectPhotos = (draft, tagCodes) =>
  draft.photos.filter((photo) => tagCodes.includes(photo.tagCode));

/**
 * Returns a line of quantity 0 at the list price, with a key that `draft` does not use.
 * @param {{ serviceId: string, serviceName: string, unit: "piece" | "kg", garmentTypeId: ?string,
 *   garmentName: ?string, piecesPerGarment: number, listPricePaise: number }} item
 */
export const createLine = (draft, item) => ({
  key: Math.max(-1, ...draft.lines.map((line) => line.key)) + 1,
  serviceId: item.serviceId,
  serviceName: item.serviceName,
  unit: item.unit,
  garmentTypeId: item.garmentTypeId,
  garmentName: item.garmentName,
  piecesPerGarment: item.piecesPerGarment,
  listPricePaise: item.listPricePaise,
  unitPricePaise: item.listPricePaise,
  quantityThousandths: 0,
  pieceCount: 1,
  hasTagPerPiece: false,
  note: "",
  tagCodes: [],
});

/**
 * Lists the garments of a line, each with the tags that leave together: both of a two-piece suit.
 * `stage` is the furthest of its pieces' stages, or undefined for a garment that is not saved yet.
 * @returns {{ index: number, tagCodes: string[], photoCount: number, stage?: string }[]}
 */
const listGarments = (draft, line) => {
  const tagsPerGarment = line.unit === "kg" ? 1 : line.piecesPerGarment;
  return Array.from({ length: line.tagCodes.length / tagsPerGarment }, (_, index) => {
    const tagCodes = line.tagCodes.slice(index * tagsPerGarment, (index + 1) * tagsPerGarment);
    const stageRanks = tagCodes.map((tagCode) => getStageRank(draft.savedStages[tagCode]));
    const photoCount = selectPhotos(draft, tagCodes).length;
    return { index, tagCodes, photoCount, stage: STAGES[Math.max(...stageRanks)] };
  });
};

/**
 * Works out which garments leave an edited line that has more tags than its quantity needs: those
 * with the fewest photos and the least progress, last first.
 * @returns {{ garments: object[], removedGarments: object[], needsConfirmation: boolean }}
 *   `needsConfirmation` is true when a photo or a saved tag would be lost.
 */
export const planGarmentRemoval = (draft, line) => {
  const surplusTagCount = line.tagCodes.length - countPieces(line).tagCount;
  if (surplusTagCount <= 0) return { garments: [], removedGarments: [], needsConfirmation: false };

  const garments = listGarments(draft, line);
  const removedGarments = garments
    .map(({ index, photoCount, stage }) => ({
      photoCount,
      stageRank: getStageRank(stage),
      reverseIndex: -index,
      index,
    }))
    .sort(compareBy("photoCount", "stageRank", "reverseIndex"))
    .slice(0, surplusTagCount / garments[0].tagCodes.length)
    .map(({ index }) => garments[index]);
  const needsConfirmation = removedGarments.some(
    ({ photoCount, stage }) => photoCount > 0 || stage !== undefined,
  );
  return { garments, removedGarments, needsConfirmation };
};

const replaceLine = (lines, line) => {
  const isNew = lines.every(({ key }) => key !== line.key);
  const nextLines = isNew
    ? [...lines, line]
    : lines.map((other) => (other.key === line.key ? line : other));
  return nextLines.filter(({ quantityThousandths }) => quantityThousandths > 0);
};

/**
 * Returns the draft with a new or edited line; a quantity of 0 removes the line. Tags are drawn or
 * dropped to match the quantity, and a dropped tag takes its photos with it.
 * @param {{ random: object, removedGarments?: object[] }} options `random` is the adapter.
 *   `removedGarments` replaces the choice of `planGarmentRemoval`.
 */
export const applyLine = (
  draft,
  line,
  { random, removedGarments = planGarmentRemoval(draft, line).removedGarments },
) => {
  const lines = replaceLine(draft.lines, line);
  validateOrderSize({
    lineCount: lines.length,
    tagCount: sumBy(lines, (other) => countPieces(other).tagCount),
  });

  const removedCodes = new Set(removedGarments.flatMap((garment) => garment.tagCodes));
  const keptCodes = line.tagCodes.filter((tagCode) => !removedCodes.has(tagCode));
  const tagCodes = Array.from(
    { length: countPieces(line).tagCount },
    (_, index) => keptCodes[index] ?? generateTagCode(random),
  );
  return {
    ...draft,
    lines: replaceLine(draft.lines, { ...line, tagCodes }),
    photos: draft.photos.filter((photo) => !removedCodes.has(photo.tagCode)),
  };
};

/** Returns the draft with one more garment of a catalog item, on its latest line if it has one. */
export const addGarment = (draft, item, random) => {
  const line =
    draft.lines.findLast((other) => isLineOfItem(other, item)) ?? createLine(draft, item);
  const quantityThousandths = line.quantityThousandths + THOUSANDTHS_PER_UNIT;
  return applyLine(draft, { ...line, quantityThousandths }, { random });
};
