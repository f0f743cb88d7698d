export const calendarRoutes = {};
