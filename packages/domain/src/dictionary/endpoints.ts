import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { createPageSchema } from '../api/pages';
import { listedWordSchema, MAX_HEADWORD_LENGTH, wordIdSchema, wordSchema } from './word';

export const searchWordsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/words',
  summary: "Search the dictionary of the learner's language by spelling, reading or meaning",
  access: 'learner',
  query: z.object({ search: z.string().max(MAX_HEADWORD_LENGTH) }),
  response: createPageSchema(listedWordSchema),
});

export const getWordEndpoint = defineEndpoint({
  method: 'GET',
  path: '/words/:id',
  summary: 'Get a word with its example and scene',
  access: 'learner',
  params: z.object({ id: wordIdSchema }),
  response: wordSchema,
});
