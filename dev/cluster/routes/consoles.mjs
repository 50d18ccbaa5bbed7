export const consoleRoutes = [];
