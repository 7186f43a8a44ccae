export const studyPlan = {};
