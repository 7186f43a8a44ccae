import type { Feature } from '../feature';

export const worksFeature: Feature = {};
