import { clamp, range, uniq } from 'es-toolkit';

export const MIN_DAILY_COUNT = 5;
export const MAX_DAILY_COUNT = 200;
const REVIEWS_PER_NEW_WORD = 3;

/** The value that the learner set. The other one is derived. */
export type PaceRequest = { dailyCount: number } | { days: number };

/** Why a pace differs from its request. */
type PaceAdjustment = 'raisedToMinimum' | 'loweredToMaximum' | 'roundedUp';

export interface Pace {
  dailyCount: number;
  days: number;
  /** The number of new words on the last day, from 1 to dailyCount; 0 when wordCount is 0. */
  lastDayCount: number;
  adjustment: PaceAdjustment | null;
}

function assertPositiveInteger(name: string, value: number): void {
  if (!Number.isInteger(value) || value < 1) {
    throw new RangeError(`${name} must be a positive integer, got ${value}`);
  }
}

function getRequestedDailyCount(wordCount: number, request: PaceRequest): number {
  if ('dailyCount' in request) {
    assertPositiveInteger('dailyCount', request.dailyCount);
    return request.dailyCount;
  }
  assertPositiveInteger('days', request.days);
  return Math.ceil(wordCount / request.days);
}

/** Derives days from dailyCount, or dailyCount from days, for the wordCount words left to learn. */
export function derivePace(wordCount: number, request: PaceRequest): Pace {
  const requestedDailyCount = getRequestedDailyCount(wordCount, request);
  const dailyCount = clamp(requestedDailyCount, MIN_DAILY_COUNT, MAX_DAILY_COUNT);
  const days = Math.ceil(wordCount / dailyCount);
  const lastDayCount = wordCount - Math.max(days - 1, 0) * dailyCount;

  const isAsRequested =
    'days' in request ? days === request.days : dailyCount === request.dailyCount;
  const adjustment = isAsRequested ? null : getAdjustment(requestedDailyCount);
  return { dailyCount, days, lastDayCount, adjustment };
}

function getAdjustment(requestedDailyCount: number): PaceAdjustment {
  if (requestedDailyCount < MIN_DAILY_COUNT) return 'raisedToMinimum';
  if (requestedDailyCount > MAX_DAILY_COUNT) return 'loweredToMaximum';
  return 'roundedUp';
}

/** Returns, in ascending order, every value of days that some allowed dailyCount gives. */
export function listReachableDays(wordCount: number): number[] {
  const dailyCounts = range(MAX_DAILY_COUNT, MIN_DAILY_COUNT - 1, -1);
  return uniq(dailyCounts.map((dailyCount) => derivePace(wordCount, { dailyCount }).days));
}

/** Returns the nearest reachable value above (1) or below (-1) days, or null at the limit. */
export function stepDays(wordCount: number, days: number, direction: 1 | -1): number | null {
  const reachableDays = listReachableDays(wordCount);
  const nextDays =
    direction === 1
      ? reachableDays.find((candidate) => candidate > days)
      : reachableDays.findLast((candidate) => candidate < days);
  return nextDays ?? null;
}

/** Returns the most reviews that one day holds, so that the day after a break is a normal day. */
export function getReviewLimit(dailyCount: number): number {
  return dailyCount * REVIEWS_PER_NEW_WORD;
}
