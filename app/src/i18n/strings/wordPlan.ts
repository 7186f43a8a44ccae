export const wordPlan = {};
