import { z } from 'zod';

import { CEFR_LEVELS, cefrLevelSchema, localizedTextSchema, type CefrLevel } from '../languages';
import { localDateSchema } from '../localDate';

export const ITEMS_PER_LEVEL = 2;
export const LEVEL_TEST_ITEM_COUNT = CEFR_LEVELS.length * ITEMS_PER_LEVEL;
export const LEVEL_TEST_DURATION_MS = 5 * 60_000;
export const LEVEL_TEST_OPTION_COUNT = 4;

export const LEVEL_TEST_SKILLS = ['listening', 'reading', 'grammar', 'vocabulary'] as const;
export type LevelTestSkill = (typeof LEVEL_TEST_SKILLS)[number];

/** An item as the learner sees it during the test. */
export const levelTestItemSchema = z.object({
  skill: z.enum(LEVEL_TEST_SKILLS),
  passage: z.string().nullable(),
  audioUrl: z.string().nullable(),
  question: z.string(),
  options: z.array(z.string()),
});
export type LevelTestItem = z.infer<typeof levelTestItemSchema>;

export const levelTestAnswerSchema = z.object({
  /** Null is "I don't know". */
  optionIndex: z.int().min(0).lt(LEVEL_TEST_OPTION_COUNT).nullable(),
  /** The time on the countdown that had been used when the learner answered. */
  elapsedMs: z.int().min(0),
});
type LevelTestAnswer = z.infer<typeof levelTestAnswerSchema>;

const outcomeSchema = z.enum(['correct', 'wrong', 'unknown', 'unanswered']);
export type AnswerOutcome = z.infer<typeof outcomeSchema>;

const correctionSchema = levelTestItemSchema.extend({
  outcome: outcomeSchema,
  chosenIndex: z.int().nullable(),
  answerIndex: z.int(),
  transcript: z.string().nullable(),
  explanation: localizedTextSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

export const levelTestSummarySchema = z.object({
  id: z.uuid(),
  level: cefrLevelSchema,
  correctCount: z.int(),
  localDate: localDateSchema,
});
export type LevelTestSummary = z.infer<typeof levelTestSummarySchema>;

export const levelTestResultSchema = levelTestSummarySchema.extend({
  corrections: z.array(correctionSchema),
});
export type LevelTestResult = z.infer<typeof levelTestResultSchema>;

/** 0–2 correct answers are A1, 3–4 A2, 5–6 B1, 7–8 B2, 9–10 C1 and 11–12 C2. */
export function calculateLevel(correctCount: number): CefrLevel {
  if (!Number.isInteger(correctCount) || correctCount < 0 || correctCount > LEVEL_TEST_ITEM_COUNT) {
    throw new RangeError(
      `correctCount must be an integer from 0 to ${LEVEL_TEST_ITEM_COUNT}, got ${correctCount}`,
    );
  }
  return CEFR_LEVELS[Math.max(0, Math.ceil(correctCount / ITEMS_PER_LEVEL) - 1)];
}

export function gradeAnswer(
  answer: LevelTestAnswer | undefined,
  answerIndex: number,
): AnswerOutcome {
  if (!answer || answer.elapsedMs > LEVEL_TEST_DURATION_MS) return 'unanswered';
  if (answer.optionIndex === null) return 'unknown';
  return answer.optionIndex === answerIndex ? 'correct' : 'wrong';
}

export function countCorrect(corrections: Pick<Correction, 'outcome'>[]): number {
  return corrections.filter(({ outcome }) => outcome === 'correct').length;
}
