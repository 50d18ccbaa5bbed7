export const nodePowerRoutes = [];
