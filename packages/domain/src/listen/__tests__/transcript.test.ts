import { describe, expect, it } from 'vitest';

import { calculateResumePositionMs, findLineIndex } from '../transcript';

const lines = [
  { startMs: 1000, endMs: 4000 },
  { startMs: 5000, endMs: 30_000 },
];

describe('findLineIndex', () => {
  it.each([
    ['the first line before any speech', 0, 0],
    ['the previous line during a pause', 4500, 0],
    ['a line when a seek lands just before it', 4980, 1],
    ['the last line after the speech', 31_000, 1],
  ])('returns %s', (_description, positionMs, expectedIndex) => {
    expect(findLineIndex(lines, positionMs)).toBe(expectedIndex);
  });
});

describe('calculateResumePositionMs', () => {
  it.each([
    ['returns to the start of an interrupted line', 7000, 5000],
    ['rewinds a long line by at most 10 s', 25_000, 15_000],
    ['keeps a position between lines', 4500, 4500],
    ['starts again from a position past the end', 40_000, 0],
  ])('%s', (_description, positionMs, expectedMs) => {
    expect(calculateResumePositionMs({ lines, durationMs: 32_000 }, positionMs)).toBe(expectedMs);
  });
});
