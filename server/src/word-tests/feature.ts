import type { Feature } from '../feature';

export const wordTestsFeature: Feature = {};
