import { getNextStage, getStageRank } from "./stages";

/**
 * Returns the stage that an order is working towards and how many garments have reached it. An
 * order whose garments are all packed stays at "packed" until the first is delivered.
 * @param {{ stage: string, garments: { stage: string }[] }} order
 * @returns {{ stage: string, reachedCount: number, remainingCount: number }}
 */
export const getOrderProgress = ({ stage: lowestStage, garments }) => {
  const isAllPacked = garments.every((garment) => garment.stage === "packed");
  const stage = isAllPacked ? "packed" : (getNextStage(lowestStage) ?? lowestStage);
  const remainingCount = countGarmentsBefore(garments, stage);
  return { stage, reachedCount: garments.length - remainingCount, remainingCount };
};

/** Counts the garments that have not reached `stage`. */
export const countGarmentsBefore = (garments, stage) =>
  garments.filter((garment) => getStageRank(garment.stage) < getStageRank(stage)).length;

/** Returns the garments that can be handed over. */
export const getPackedGarments = (garments) =>
  garments.filter((garment) => garment.stage === "packed");
