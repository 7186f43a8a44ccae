import type { Feature } from '../feature';

export const lessonsFeature: Feature = {};
