import { z } from 'zod';

import { defineEndpoint, slugSchema } from '../api/endpoint';
import { wordIdSchema } from '../dictionary/word';
import { learningLanguageSchema } from '../languages';
import { localDateSchema } from '../localDate';
import { MAX_BOOK_WORD_COUNT } from '../word-books/wordBook';
import { deckSchema, deckScopeSchema, wordPlanSchema } from './deck';
import { planEventSchema } from './planEvent';
import { MAX_QUICK_CHECK_QUESTION_COUNT, quickCheckSchema } from './quickCheck';

export const MAX_PLAN_EVENT_BATCH_SIZE = 500;

const wordPlanRequestSchema = z.object({
  bookId: slugSchema,
  dailyCount: z.int().min(1).optional(),
  days: z.int().min(1).optional(),
  examDate: localDateSchema.nullish(),
  /** Defaults to the date in UTC. */
  localDate: localDateSchema.optional(),
});
export type WordPlanRequest = z.infer<typeof wordPlanRequestSchema>;

export const saveWordPlanEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/plans/words',
  summary: 'Start or change the word plan from dailyCount, else from days, else from examDate',
  access: 'learner',
  body: wordPlanRequestSchema,
  response: wordPlanSchema,
});

export const pauseWordPlanEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/plans/words',
  summary: 'Pause or resume the word plan',
  access: 'learner',
  body: z.object({ isPaused: z.boolean(), localDate: localDateSchema }),
  response: wordPlanSchema,
});

export const getDeckEndpoint = defineEndpoint({
  method: 'GET',
  path: '/plans/words/deck',
  summary: 'Get the word plan with the cards of localDate and the next days; null without a plan',
  access: 'learner',
  query: z.object({
    localDate: localDateSchema,
    lang: learningLanguageSchema.optional(),
    scope: deckScopeSchema.default('offlineDays'),
  }),
  response: z.object({ deck: deckSchema.nullable() }),
});

export const recordPlanEventsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/plans/words/events',
  summary: 'Merge card answers and completed days. An event that is already stored is ignored',
  access: 'learner',
  body: z.object({ events: z.array(planEventSchema).min(1).max(MAX_PLAN_EVENT_BATCH_SIZE) }),
});

export const getQuickCheckEndpoint = defineEndpoint({
  method: 'GET',
  path: '/plans/words/quick-check',
  summary: "Draw questions from the unlearned words of the plan's book, the easiest first",
  access: 'learner',
  response: quickCheckSchema,
});

const skipRequestSchema = z.object({
  id: z.uuid(),
  passedWordCount: z.int().min(1).max(MAX_BOOK_WORD_COUNT),
  missedWordIds: z.array(wordIdSchema).max(MAX_QUICK_CHECK_QUESTION_COUNT),
  localDate: localDateSchema,
});
export type SkipRequest = z.infer<typeof skipRequestSchema>;

export const skipEasyWordsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/plans/words/skipped',
  summary: 'Retire the easiest passedWordCount unlearned words, except missedWordIds',
  access: 'learner',
  body: skipRequestSchema,
});

export const restoreSkippedWordsEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/plans/words/skipped',
  summary: "Make the skipped words of the plan's book new again",
  access: 'learner',
});
