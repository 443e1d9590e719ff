export const createDriveFakes = () => ({});
