export const customersRoutes = [];
