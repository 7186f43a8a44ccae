import { assert, integer, property } from 'fast-check';
import { expect, it } from 'vitest';

import { formatTimecode, parseTimecode } from '../timecode';

it('formats minutes, seconds and the significant fraction digits', () => {
  expect([0, 65_250].map(formatTimecode)).toEqual(['0:00.0', '1:05.25']);
});

it.each(['1:05.5', '65.5', ' 01:05,500 ', '１：０５。５'])('parses %j as 65,500 ms', (text) => {
  expect(parseTimecode(text)).toBe(65_500);
});

it.each(['', 'soon', '-3', '1:'])('returns null for %j', (text) => {
  expect(parseTimecode(text)).toBeNull();
});

it('parses every formatted time back to itself', () => {
  assert(
    property(integer({ min: 0, max: 3_600_000 }), (timeMs) => {
      expect(parseTimecode(formatTimecode(timeMs))).toBe(timeMs);
    }),
  );
});
