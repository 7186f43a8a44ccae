import { z } from 'zod';

import { wordSummarySchema } from '../dictionary/word';
import type { CefrLevel } from '../languages';

/** The unlearned words of a book, by frequency, form this many bands of equal size. */
const BAND_COUNT = 10;
/** The hardest bands are never skipped. */
const CHECKED_BAND_COUNT = 8;
export const QUESTIONS_PER_BAND = 5;
const MAX_MISS_COUNT = 2;
export const MIN_QUICK_CHECK_WORD_COUNT = 100;
export const MAX_QUICK_CHECK_QUESTION_COUNT = CHECKED_BAND_COUNT * QUESTIONS_PER_BAND;

export const quickCheckSchema = z.object({
  bandWordCount: z.int(),
  /** QUESTIONS_PER_BAND questions for each band, the easiest band first. */
  questions: z.array(z.object({ word: wordSummarySchema, options: z.array(wordSummarySchema) })),
});
export type QuickCheck = z.infer<typeof quickCheckSchema>;

/** A learner beyond A2 probably knows a new book's first words, which are the commonest. */
export function isQuickCheckAdvised(level: CefrLevel | null, remainingWordCount: number): boolean {
  const isBeginner = level === null || level === 'A1' || level === 'A2';
  return !isBeginner && remainingWordCount >= MIN_QUICK_CHECK_WORD_COUNT;
}

/** Splits items, the easiest first, into the bands that the quick check asks about. */
export function splitIntoBands<Item>(items: Item[]): Item[][] {
  const bandWordCount = Math.floor(items.length / BAND_COUNT);
  return Array.from({ length: CHECKED_BAND_COUNT }, (_, bandIndex) =>
    items.slice(bandIndex * bandWordCount, (bandIndex + 1) * bandWordCount),
  );
}

export interface QuickCheckResult {
  isFinished: boolean;
  /** The size of the bands that were answered in full before the check ended. */
  passedWordCount: number;
  /** Missed words inside the passed bands. They stay in the plan. */
  missedWordIds: string[];
}

/** answers holds true for each correct answer so far. The check ends at the second miss. */
export function evaluateQuickCheck(check: QuickCheck, answers: boolean[]): QuickCheckResult {
  const missIndexes = answers.flatMap((isCorrect, index) => (isCorrect ? [] : [index]));
  const countedAnswerCount = missIndexes.at(MAX_MISS_COUNT - 1) ?? answers.length;
  const passedBandCount = Math.floor(countedAnswerCount / QUESTIONS_PER_BAND);
  return {
    isFinished: missIndexes.length >= MAX_MISS_COUNT || answers.length >= check.questions.length,
    passedWordCount: passedBandCount * check.bandWordCount,
    missedWordIds: missIndexes
      .filter((index) => index < passedBandCount * QUESTIONS_PER_BAND)
      .map((index) => check.questions[index].word.id),
  };
}
