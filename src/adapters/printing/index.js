export const createPrintingAdapters = () => ({});
