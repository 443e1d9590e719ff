export const printingRoutes = [];
