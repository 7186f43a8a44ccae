import type { Feature } from '../feature';

export const wordPlanFeature: Feature = {};
