export const createDriveAdapters = () => ({});
