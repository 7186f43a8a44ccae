import { z } from 'zod';

import { defineEndpoint, slugSchema, uuidParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { learningLanguageSchema } from '../languages';
import { localDateSchema } from '../localDate';
import { reportSchema } from './report';
import {
  MAX_TAKE_BYTES,
  speechResultSchema,
  takeSchema,
  workSchema,
  workSummarySchema,
} from './work';

const MAX_UTTERANCE_LENGTH = 200;

export const createWorkEndpoint = defineEndpoint({
  method: 'POST',
  path: '/works',
  summary: 'Start a work on a clip, for all its lines or those of one speaker',
  access: 'learner',
  body: z.object({
    id: z.uuid(),
    clipId: slugSchema,
    speaker: z.string().max(100).nullable().default(null),
  }),
  response: workSchema,
});

const workListQuerySchema = pageQuerySchema.extend({
  stage: z.enum(['unfinished', 'finished']).optional(),
  clipId: slugSchema.optional(),
});
export type WorkListQuery = z.infer<typeof workListQuerySchema>;

export const listWorksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/works',
  summary: "List the learner's own drafts or finished works, newest first",
  access: 'learner',
  query: workListQuerySchema,
  response: createPageSchema(workSummarySchema),
});

export const getWorkEndpoint = defineEndpoint({
  method: 'GET',
  path: '/works/:id',
  summary: "Get one of the learner's own works with its takes",
  access: 'learner',
  params: uuidParamsSchema,
  response: workSchema,
});

export const deleteWorkEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/works/:id',
  summary: 'Delete a work with its takes and mix',
  access: 'learner',
  params: uuidParamsSchema,
});

export const finishWorkEndpoint = defineEndpoint({
  method: 'POST',
  path: '/works/:id/finish',
  summary: 'Finish a work: total its scores and mix its takes',
  access: 'learner',
  params: uuidParamsSchema,
  query: z.object({ localDate: localDateSchema.optional() }),
  response: workSchema,
});

export const getReportEndpoint = defineEndpoint({
  method: 'GET',
  path: '/works/:id/report',
  summary: 'Get the dubbing report of a work',
  access: 'learner',
  params: uuidParamsSchema,
  response: reportSchema,
});

const takeFieldsSchema = z.object({
  id: z.uuid(),
  workId: z.uuid(),
  lineIndex: z
    .string()
    .regex(/^\d{1,6}$/, 'must be a non-negative integer')
    .transform(Number),
  localDate: localDateSchema.optional(),
});
export type TakeFields = z.infer<typeof takeFieldsSchema>;

export const submitTakeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/takes',
  summary: 'Store and score the recording of one line',
  access: 'learner',
  multipart: {
    fields: takeFieldsSchema,
    fileField: 'audio',
    maxFileBytes: MAX_TAKE_BYTES,
  },
  response: takeSchema,
});

export const rescoreTakeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/takes/:id/score',
  summary: 'Score an unscored take now. Any other take is returned unchanged',
  access: 'learner',
  params: uuidParamsSchema,
  response: takeSchema,
});

export const restoreTakeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/takes/:id/restore',
  summary: 'Make an earlier take the one that counts for its line',
  access: 'learner',
  params: uuidParamsSchema,
});

const utteranceFieldsSchema = z.object({
  lang: learningLanguageSchema,
  text: z.string().min(1).max(MAX_UTTERANCE_LENGTH),
  /** Kana or pinyin of the whole text, in place of the dictionary's reading. */
  reading: z.string().max(MAX_UTTERANCE_LENGTH).optional(),
  localDate: localDateSchema.optional(),
});
export type UtteranceFields = z.infer<typeof utteranceFieldsSchema>;

export const scoreUtteranceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/utterances',
  summary: 'Score a word or phrase outside any work. The audio is not stored',
  access: 'learner',
  multipart: {
    fields: utteranceFieldsSchema,
    fileField: 'audio',
    maxFileBytes: MAX_TAKE_BYTES,
  },
  response: speechResultSchema,
});
