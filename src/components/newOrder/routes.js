export const newOrderRoutes = [];
