import type { Feature } from '../feature';

export const membershipFeature: Feature = {};
