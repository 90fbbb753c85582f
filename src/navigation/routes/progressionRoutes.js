export const PROGRESSION_ROUTES = [];
