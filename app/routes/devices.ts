export const deviceRoutes = {};
