export const STAGES = ["received", "washed", "pressed", "packed", "delivered"];

/** The stages that the workshop marks. Delivery is an action of its own. */
export const WORKSHOP_STAGES = ["washed", "pressed", "packed"];

/** Returns 0 for Received up to 4 for Delivered. */
export const getStageRank = (stage) => STAGES.indexOf(stage);

/** Returns null after Delivered. */
export const getNextStage = (stage) => STAGES[getStageRank(stage) + 1] ?? null;

/** Returns null before Received. */
export const getPreviousStage = (stage) => STAGES[getStageRank(stage) - 1] ?? null;
