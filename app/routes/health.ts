export const healthRoutes = {};
