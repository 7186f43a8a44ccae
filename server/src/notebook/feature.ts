import type { Feature } from '../feature';

export const notebookFeature: Feature = {};
