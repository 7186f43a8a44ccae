import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { derivePace, listReachableDays, stepDays } from '../pace';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 5000 };
const wordCounts = fc.integer({ min: 1, max: 20_000 });
const requests = fc.oneof(
  fc.record({ dailyCount: fc.integer({ min: 1, max: 1000 }) }),
  fc.record({ days: fc.integer({ min: 1, max: 5000 }) }),
);

function checkEveryPace(assertPace) {
  fc.assert(
    fc.property(wordCounts, requests, (wordCount, request) => {
      assertPace(derivePace(wordCount, request), wordCount, request);
    }),
    PROPERTY_OPTIONS,
  );
}

describe('derivePace', () => {
  it('gives 60 days for 3,000 words at 50 a day', () => {
    expect(derivePace(3000, { dailyCount: 50 })).toMatchObject({ days: 60, adjustment: null });
  });

  it('gives 50 a day for 3,000 words in 60 days', () => {
    expect(derivePace(3000, { days: 60 })).toMatchObject({ dailyCount: 50, adjustment: null });
  });

  it('reports the real days when the requested days do not round-trip', () => {
    expect(derivePace(3000, { days: 365 })).toEqual({
      dailyCount: 9,
      days: 334,
      lastDayCount: 3,
      adjustment: 'roundedUp',
    });
  });

  it.each([
    [{ dailyCount: 2 }, 5, 'raisedToMinimum'],
    [{ days: 2000 }, 5, 'raisedToMinimum'],
    [{ dailyCount: 500 }, 200, 'loweredToMaximum'],
    [{ days: 3 }, 200, 'loweredToMaximum'],
  ])('clamps %o to %i a day', (request, dailyCount, adjustment) => {
    expect(derivePace(3000, request)).toMatchObject({ dailyCount, adjustment });
  });

  it('gives no days when no word is left', () => {
    expect(derivePace(0, { dailyCount: 20 })).toMatchObject({ days: 0, lastDayCount: 0 });
  });

  it.each([0, -1, 2.5, NaN])('rejects %d days', (days) => {
    expect(() => derivePace(3000, { days })).toThrow('days must be a positive integer');
  });

  it('keeps dailyCount within 5 to 200', () => {
    checkEveryPace(({ dailyCount }) => {
      expect(dailyCount).toBeGreaterThanOrEqual(5);
      expect(dailyCount).toBeLessThanOrEqual(200);
    });
  });

  it('covers the book exactly', () => {
    checkEveryPace(({ dailyCount, days, lastDayCount }, wordCount) => {
      expect(lastDayCount).toBeLessThanOrEqual(dailyCount);
      expect((days - 1) * dailyCount + lastDayCount).toBe(wordCount);
    });
  });

  it('leaves no day empty', () => {
    checkEveryPace(({ lastDayCount }) => expect(lastDayCount).toBeGreaterThan(0));
  });

  it('takes longer than the requested days only at the maximum dailyCount', () => {
    checkEveryPace(({ days, adjustment }, _wordCount, request) => {
      const isLate = days > (request.days ?? Infinity);
      expect(!isLate || adjustment === 'loweredToMaximum').toBe(true);
    });
  });

  it('returns derived days unchanged when they are requested', () => {
    checkEveryPace(({ days }, wordCount) => {
      expect(derivePace(wordCount, { days })).toMatchObject({ days, adjustment: null });
    });
  });
});

describe('stepDays', () => {
  it('steps over days that no dailyCount gives', () => {
    expect([stepDays(3000, 60, 1), stepDays(3000, 62, -1)]).toEqual([62, 60]);
  });

  it('returns null at both limits', () => {
    expect([stepDays(3000, 15, -1), stepDays(3000, 600, 1)]).toEqual([null, null]);
  });

  it('never sticks between the limits', () => {
    const property = fc.property(wordCounts, (wordCount) => {
      for (const days of listReachableDays(wordCount).slice(0, -1)) {
        const nextPace = derivePace(wordCount, { days: stepDays(wordCount, days, 1) });
        expect(nextPace.days).toBeGreaterThan(days);
      }
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
  });
});
