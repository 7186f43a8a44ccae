import { clamp } from 'es-toolkit';

export const MAX_SCORE = 100;

/** The values that map to 0 and to 1. */
export type Scale = [zeroAt: number, oneAt: number];

export function toProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** Maps value linearly to the range from 0 to 1, and clamps it. */
export function applyScale(value: number, [zeroAt, oneAt]: Scale): number {
  return clamp((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}

export function toScore(fraction: number): number {
  return Math.round(MAX_SCORE * fraction);
}
