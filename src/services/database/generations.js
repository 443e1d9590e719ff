// Each restore writes a new database file, the next "generation". An empty marker file names a
// generation that is complete, and the highest one is live. Creating a file is atomic, so a crash
// during a restore leaves either the old data or the new.
export const GENERATION_DIRECTORY = "generations";

/** Returns the file name of a generation, which is an integer from 0. */
export const getDatabaseName = (generation) =>
  generation === 0 ? "kalaf.db" : `kalaf-${generation}.db`;

/** @returns {Promise<number>} 0 until the first restore. */
export const getLiveGeneration = async ({ files }) => {
  const generations = (await files.list(GENERATION_DIRECTORY)).map(Number);
  return Math.max(0, ...generations.filter(Number.isInteger));
};

/** Makes the database of `generation` the one that `openBusinessData` opens from now on. */
export const activateGeneration = ({ files }, generation) =>
  files.writeBytes(`${GENERATION_DIRECTORY}/${generation}`, new Uint8Array(0));

/** Deletes the databases of all generations below `generation`. */
export const deleteGenerationsBefore = async ({ sqlite }, generation) => {
  for (let index = 0; index < generation; index += 1) {
    await sqlite.deleteDatabase(getDatabaseName(index));
  }
};
