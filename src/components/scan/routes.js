export const scanRoutes = [];
