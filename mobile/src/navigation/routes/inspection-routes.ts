export const inspectionRoutes = {};
