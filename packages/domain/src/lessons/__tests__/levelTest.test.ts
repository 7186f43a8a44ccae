import { expect, it } from 'vitest';

import { calculateLevel } from '../levelTest';

it.each([
  [0, 2, 'A1'],
  [3, 4, 'A2'],
  [5, 6, 'B1'],
  [7, 8, 'B2'],
  [9, 10, 'C1'],
  [11, 12, 'C2'],
])('maps %i to %i correct answers to %s', (lowestCount, highestCount, expected) => {
  expect(calculateLevel(lowestCount)).toBe(expected);
  expect(calculateLevel(highestCount)).toBe(expected);
});

it.each([-1, 13, 6.5])('rejects a correctCount of %d', (correctCount) => {
  expect(() => calculateLevel(correctCount)).toThrow(RangeError);
});
