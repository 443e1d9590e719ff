export const createDriveStandIns = () => ({});
