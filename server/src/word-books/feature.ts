import type { Feature } from '../feature';

export const wordBooksFeature: Feature = {};
