export const customerImportRoutes = [];
