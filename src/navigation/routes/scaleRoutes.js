export const SCALE_ROUTES = [];
