import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { forecastLoad, RECOMMENDED_MAX_MINUTES } from '../forecast';

describe('forecastLoad', () => {
  it('spreads every word of the book over the days', () => {
    expect(sumBy(forecastLoad(3849, 35).dayLoads, (load) => load.newCount)).toBe(3849);
  });

  it('has no reviews on the first day', () => {
    expect(forecastLoad(3000, 50).dayLoads[0]).toEqual({ newCount: 50, reviewCount: 0 });
  });

  it('limits reviews to three times dailyCount', () => {
    const reviewCounts = forecastLoad(7504, 20).dayLoads.map((load) => load.reviewCount);

    expect(Math.max(...reviewCounts)).toBe(60);
  });

  it('continues with fewer reviews after the last new word', () => {
    const { dayLoads } = forecastLoad(3000, 50);

    expect(dayLoads.at(-1).newCount).toBe(0);
    expect(dayLoads.at(-1).reviewCount).toBeLessThan(dayLoads[59].reviewCount);
  });

  it('carries reviews that are already due over to the next days', () => {
    const { dayLoads } = forecastLoad(100, 10, [70]);

    expect(dayLoads.slice(0, 2).map((load) => load.reviewCount)).toEqual([30, 30]);
  });

  it('exceeds the recommended minutes at 100 a day but not at 50', () => {
    expect(forecastLoad(3000, 50).minutesPerDay).toBeLessThanOrEqual(RECOMMENDED_MAX_MINUTES);
    expect(forecastLoad(3000, 100).minutesPerDay).toBeGreaterThan(RECOMMENDED_MAX_MINUTES);
  });

  it('takes no time for a finished book with nothing due', () => {
    expect(forecastLoad(0, 50).minutesPerDay).toBe(0);
  });
});
