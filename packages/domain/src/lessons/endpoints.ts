import { z } from 'zod';

import { defineEndpoint, slugParamsSchema, slugSchema, uuidParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { cefrLevelSchema, learningLanguageSchema, studyLanguageSchema } from '../languages';
import { localDateSchema } from '../localDate';
import { scoreSchema } from '../scoring/assessment';
import { lessonModuleSchema, lessonSchema, lessonSummarySchema } from './lesson';
import {
  LEVEL_TEST_ITEM_COUNT,
  levelTestAnswerSchema,
  levelTestItemSchema,
  levelTestResultSchema,
  levelTestSummarySchema,
} from './levelTest';

export const listLessonsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/lessons',
  summary: 'List the lessons of a module in teaching order, with the latest results',
  access: 'learner',
  query: z.object({ lang: learningLanguageSchema, module: lessonModuleSchema }),
  response: createPageSchema(lessonSummarySchema),
});

export const getLessonEndpoint = defineEndpoint({
  method: 'GET',
  path: '/lessons/:id',
  summary: 'Get a lesson with its exercises',
  access: 'learner',
  params: slugParamsSchema,
  query: z.object({ lang: learningLanguageSchema }),
  response: lessonSchema,
});

export const lessonAttemptSchema = z.object({
  id: z.uuid(),
  lang: learningLanguageSchema,
  lessonId: slugSchema,
  score: scoreSchema,
  localDate: localDateSchema,
});
export type LessonAttempt = z.infer<typeof lessonAttemptSchema>;

export const recordLessonAttemptEndpoint = defineEndpoint({
  method: 'POST',
  path: '/lesson-attempts',
  summary: 'Record a finished lesson. An id that is already stored is ignored',
  access: 'learner',
  body: lessonAttemptSchema,
});

export const startLevelTestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/level-tests',
  summary: 'Draw the items of a level test, without their answers',
  access: 'learner',
  body: z.object({ id: z.uuid() }),
  response: z.object({ id: z.uuid(), items: z.array(levelTestItemSchema) }),
});

const levelTestSubmissionSchema = z.object({
  /** In the order of the items. The list is shorter when the time ran out. */
  answers: z.array(levelTestAnswerSchema).max(LEVEL_TEST_ITEM_COUNT),
  localDate: localDateSchema,
});
export type LevelTestSubmission = z.infer<typeof levelTestSubmissionSchema>;

export const finishLevelTestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/level-tests/:id/finish',
  summary: 'Grade a level test and save the level. The first submission stands',
  access: 'learner',
  params: uuidParamsSchema,
  body: levelTestSubmissionSchema,
  response: levelTestResultSchema,
});

export const getLevelTestResultEndpoint = defineEndpoint({
  method: 'GET',
  path: '/level-tests/:id',
  summary: 'Get the result of a finished level test',
  access: 'learner',
  params: uuidParamsSchema,
  response: levelTestResultSchema,
});

export const listLevelTestsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/level-tests',
  summary: 'List finished level tests, the latest first',
  access: 'learner',
  query: pageQuerySchema,
  response: createPageSchema(levelTestSummarySchema),
});

export const chooseLevelEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/me/level',
  summary: 'Save a self-assessed level in Japanese or Mandarin',
  access: 'learner',
  body: z.object({
    studyLanguage: studyLanguageSchema.exclude(['en']),
    level: cefrLevelSchema,
    localDate: localDateSchema,
  }),
});
