export const vncRoutes = [];
