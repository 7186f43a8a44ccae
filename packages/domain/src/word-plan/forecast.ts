import { meanBy, once, range } from 'es-toolkit';

import { calculateIntervalDays, TARGET_RETENTION, updateMemory, type Memory } from './memoryModel';
import { derivePace, getReviewLimit } from './pace';

/** Setup warns about a plan that takes longer than this each day. */
export const RECOMMENDED_MAX_MINUTES = 30;

// Assumptions about a typical learner; they are not measurements.
const NEW_WORD_DURATION_SEC = 15;
const REVIEW_DURATION_SEC = 6;
const FIRST_GRADE_PROBABILITIES = { forgot: 0.2, unsure: 0.15, gotIt: 0.65 };

/** Answer sequences less likely than this are left out of the review curve. */
const MIN_SEQUENCE_PROBABILITY = 0.002;
const REVIEW_CURVE_DAY_COUNT = 1000;
/** The forecast continues past the last new word for this share of the plan's days. */
const TRAILING_DAY_RATIO = 0.25;
const MIN_TRAILING_DAY_COUNT = 7;

interface DayLoad {
  newCount: number;
  reviewCount: number;
}

export interface Forecast {
  /** One entry a day from today, continuing with reviews after the last new word. */
  dayLoads: DayLoad[];
  /** Means over the days that have new words. */
  reviewsPerDay: number;
  minutesPerDay: number;
}

export function estimateMinutes({ newCount, reviewCount }: DayLoad): number {
  return Math.ceil((newCount * NEW_WORD_DURATION_SEC + reviewCount * REVIEW_DURATION_SEC) / 60);
}

/** Returns the memory state of a word that is forgotten, then recalled later the same day. */
function relearnWord(memory: Memory | null, elapsedDays: number): Memory {
  return updateMemory(updateMemory(memory, elapsedDays, 'forgot'), 0, 'gotIt');
}

/** Element n is the expected number of reviews of one word up to n days after it was learned. */
const getCumulativeReviewCurve = once((): number[] => {
  const reviewProbabilities = new Array<number>(REVIEW_CURVE_DAY_COUNT).fill(0);

  function addReviews(memory: Memory, dayIndex: number, probability: number): void {
    const intervalDays = calculateIntervalDays(memory);
    const dueDayIndex = dayIndex + intervalDays;
    if (dueDayIndex >= REVIEW_CURVE_DAY_COUNT) return;
    reviewProbabilities[dueDayIndex] += probability;

    const recallProbability = probability * TARGET_RETENTION;
    if (recallProbability >= MIN_SEQUENCE_PROBABILITY) {
      addReviews(updateMemory(memory, intervalDays, 'gotIt'), dueDayIndex, recallProbability);
    }
    const lapseProbability = probability - recallProbability;
    if (lapseProbability >= MIN_SEQUENCE_PROBABILITY) {
      addReviews(relearnWord(memory, intervalDays), dueDayIndex, lapseProbability);
    }
  }

  addReviews(relearnWord(null, 0), 0, FIRST_GRADE_PROBABILITIES.forgot);
  addReviews(updateMemory(null, 0, 'unsure'), 0, FIRST_GRADE_PROBABILITIES.unsure);
  addReviews(updateMemory(null, 0, 'gotIt'), 0, FIRST_GRADE_PROBABILITIES.gotIt);

  let total = 0;
  return reviewProbabilities.map((probability) => (total += probability));
});

function getExpectedReviewTotal(elapsedDays: number): number {
  if (elapsedDays < 0) return 0;
  return getCumulativeReviewCurve()[Math.min(elapsedDays, REVIEW_CURVE_DAY_COUNT - 1)];
}

/**
 * Forecasts the daily load of learning wordCount words, in time linear in the number of days.
 * Element n of scheduledReviewCounts is the number of already learned words due n days from today.
 */
export function forecastLoad(
  wordCount: number,
  dailyCount: number,
  scheduledReviewCounts: number[] = [],
): Forecast {
  const { days, lastDayCount } = derivePace(wordCount, { dailyCount });
  const lastDayIndex = Math.max(days - 1, 0);
  const trailingDayCount = Math.max(Math.round(days * TRAILING_DAY_RATIO), MIN_TRAILING_DAY_COUNT);

  let dueCount = 0;
  const dayLoads = range(days + trailingDayCount).map((dayIndex): DayLoad => {
    const sinceLastDay = getExpectedReviewTotal(dayIndex - lastDayIndex);
    dueCount +=
      dailyCount * (getExpectedReviewTotal(dayIndex) - sinceLastDay) +
      lastDayCount * (sinceLastDay - getExpectedReviewTotal(dayIndex - lastDayIndex - 1)) +
      (scheduledReviewCounts[dayIndex] ?? 0);
    // Reviews above the limit stay due and carry over to the next day.
    const reviewCount = Math.min(Math.floor(dueCount), getReviewLimit(dailyCount));
    dueCount -= reviewCount;
    const newCount = Math.max(Math.min(wordCount - dayIndex * dailyCount, dailyCount), 0);
    return { newCount, reviewCount };
  });

  const reviewsPerDay = Math.round(
    meanBy(dayLoads.slice(0, lastDayIndex + 1), (load) => load.reviewCount),
  );
  const typicalLoad = { newCount: Math.min(dailyCount, wordCount), reviewCount: reviewsPerDay };
  return { dayLoads, reviewsPerDay, minutesPerDay: estimateMinutes(typicalLoad) };
}
