import { z } from 'zod';

import { defineEndpoint, slugParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { cefrLevelSchema, learningLanguageSchema } from '../languages';
import { clipKindSchema, clipSchema, clipSummarySchema } from './clip';

export const MAX_SEARCH_LENGTH = 100;

const clipListQuerySchema = pageQuerySchema.extend({
  lang: learningLanguageSchema.optional(),
  kind: clipKindSchema.optional(),
  level: cefrLevelSchema.optional(),
  search: z.string().max(MAX_SEARCH_LENGTH).optional(),
});
export type ClipListQuery = z.infer<typeof clipListQuerySchema>;

export const listClipsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/clips',
  summary: "List public clips. lang defaults to the learner's language",
  access: 'learner',
  query: clipListQuerySchema,
  response: createPageSchema(clipSummarySchema),
});

export const getClipEndpoint = defineEndpoint({
  method: 'GET',
  path: '/clips/:id',
  summary: 'Get a clip with its lines and media',
  access: 'learner',
  params: slugParamsSchema,
  response: clipSchema,
});
