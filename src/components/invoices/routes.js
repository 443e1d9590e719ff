export const invoicesRoutes = [];
