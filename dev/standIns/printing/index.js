export const createPrintingStandIns = () => ({});
