import type { Feature } from '../feature';

export const listenFeature: Feature = {};
