import { z } from 'zod';

import { slugSchema } from '../api/endpoint';
import { MAX_HEADWORD_LENGTH, wordSchema, wordSummarySchema } from '../dictionary/word';
import { studyLanguageSchema } from '../languages';

export const MIN_QUESTION_COUNT = 10;
export const MAX_QUESTION_COUNT = 100;
export const MIN_SECONDS_PER_QUESTION = 5;
export const MAX_SECONDS_PER_QUESTION = 30;
export const MAX_ANSWER_LENGTH = MAX_HEADWORD_LENGTH * 2;

export const QUESTION_TYPES = ['meaning', 'spelling', 'listening'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

/** The `plan` range holds the words of the plan's book that the learner has met. */
export const testRangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('book'), bookId: slugSchema }),
  z.object({ kind: z.literal('notebook') }),
  z.object({ kind: z.literal('plan') }),
  z.object({ kind: z.literal('missed'), testId: z.uuid() }),
]);
export type TestRange = z.infer<typeof testRangeSchema>;

export const testSettingsSchema = z.object({
  range: testRangeSchema,
  /** A `missed` range asks every missed word, however few. */
  questionCount: z.int().min(MIN_QUESTION_COUNT).max(MAX_QUESTION_COUNT),
  types: z.array(z.enum(QUESTION_TYPES)).min(1).max(QUESTION_TYPES.length),
  secondsPerQuestion: z.int().min(MIN_SECONDS_PER_QUESTION).max(MAX_SECONDS_PER_QUESTION),
});
export type TestSettings = z.infer<typeof testSettingsSchema>;

const choiceQuestionSchema = z.object({
  type: z.enum(['meaning', 'listening']),
  word: wordSchema,
  options: z.array(wordSummarySchema),
});
export type ChoiceQuestion = z.infer<typeof choiceQuestionSchema>;

const spellingQuestionSchema = z.object({
  type: z.literal('spelling'),
  word: wordSchema,
  /** As foldSpelling gives them, that of the learner's accent first. */
  spellings: z.array(z.string()),
});
export type SpellingQuestion = z.infer<typeof spellingQuestionSchema>;
export type Question = ChoiceQuestion | SpellingQuestion;

export const answerSchema = z.object({
  /** The id of the chosen option, or the typed text. Empty when nothing was answered. */
  value: z.string().max(MAX_ANSWER_LENGTH),
  durationMs: z
    .int()
    .min(0)
    .max(MAX_SECONDS_PER_QUESTION * 1000),
});
export type Answer = z.infer<typeof answerSchema>;

export const wordTestSchema = z.object({
  id: z.uuid(),
  studyLanguage: studyLanguageSchema,
  settings: testSettingsSchema,
  questions: z.array(z.discriminatedUnion('type', [choiceQuestionSchema, spellingQuestionSchema])),
  /** One for each question; null until the test is finished. */
  answers: z.array(answerSchema).nullable(),
});
export type WordTest = z.infer<typeof wordTestSchema>;

export const wordTestSummarySchema = z.object({
  id: z.uuid(),
  range: testRangeSchema,
  questionCount: z.int(),
  score: z.int(),
  finishedAt: z.iso.datetime(),
});
export type WordTestSummary = z.infer<typeof wordTestSummarySchema>;

export const rangeSizeSchema = z.object({ wordCount: z.int(), sceneWordCount: z.int() });
export type RangeSize = z.infer<typeof rangeSizeSchema>;

/** Without a device voice, a listening question needs a word that a scene says. */
export function needsScenes(types: QuestionType[], hasVoice: boolean): boolean {
  return !hasVoice && types.every((type) => type === 'listening');
}
