import { z } from 'zod';

import { defineEndpoint, uuidParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { studyLanguageSchema } from '../languages';
import { deviceTimeSchema, localDateSchema } from '../localDate';
import {
  answerSchema,
  MAX_QUESTION_COUNT,
  rangeSizeSchema,
  testRangeSchema,
  testSettingsSchema,
  wordTestSchema,
  wordTestSummarySchema,
} from './wordTest';

export const getRangeSizeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/word-tests/range-size',
  summary: 'Count the words that a test of this range can ask',
  access: 'learner',
  query: testRangeSchema,
  response: rangeSizeSchema,
});

const newWordTestSchema = z.object({
  id: z.uuid(),
  settings: testSettingsSchema,
  /** False when the device cannot speak the learning language. */
  hasVoice: z.boolean().default(true),
});
export type NewWordTest = z.infer<typeof newWordTestSchema>;

export const createWordTestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/word-tests',
  summary: 'Draw the questions of a test. An id that is already stored returns that test',
  access: 'learner',
  body: newWordTestSchema,
  response: wordTestSchema,
});

export const getWordTestEndpoint = defineEndpoint({
  method: 'GET',
  path: '/word-tests/:id',
  summary: 'Get a test with its questions and answers',
  access: 'learner',
  params: uuidParamsSchema,
  response: wordTestSchema,
});

const testSubmissionSchema = z.object({
  answers: z.array(answerSchema).max(MAX_QUESTION_COUNT),
  localDate: localDateSchema,
  finishedAt: deviceTimeSchema,
});
export type TestSubmission = z.infer<typeof testSubmissionSchema>;

export const finishWordTestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/word-tests/:id/finish',
  summary: 'Grade the answers and bring missed words forward. Only the first submission counts',
  access: 'learner',
  params: uuidParamsSchema,
  body: testSubmissionSchema,
  response: wordTestSchema,
});

const wordTestListQuerySchema = pageQuerySchema.extend({
  studyLanguage: studyLanguageSchema.optional(),
});
export type WordTestListQuery = z.infer<typeof wordTestListQuerySchema>;

export const listWordTestsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/word-tests',
  summary: "List finished tests, the latest first. studyLanguage defaults to the learner's",
  access: 'learner',
  query: wordTestListQuerySchema,
  response: createPageSchema(wordTestSummarySchema),
});
