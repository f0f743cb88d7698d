export const todoRoutes = {};
