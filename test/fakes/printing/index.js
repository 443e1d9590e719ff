export const createPrintingFakes = () => ({});
