import type { Feature } from '../feature';

export const studyPlanFeature: Feature = {};
