import { z } from 'zod';

import { defineEndpoint, slugParamsSchema } from '../api/endpoint';
import { createPageSchema, pageQuerySchema } from '../api/pages';
import { listedWordSchema, MAX_HEADWORD_LENGTH, wordStateSchema } from '../dictionary/word';
import { learningLanguageSchema } from '../languages';
import { wordBookSchema } from './wordBook';

export const listWordBooksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/wordbooks',
  summary: "List the word books with the learner's progress. lang defaults to their language",
  access: 'learner',
  query: z.object({ lang: learningLanguageSchema.optional() }),
  response: createPageSchema(wordBookSchema),
});

const bookWordsQuerySchema = pageQuerySchema.extend({
  state: wordStateSchema.optional(),
  search: z.string().max(MAX_HEADWORD_LENGTH).optional(),
});
export type BookWordsQuery = z.infer<typeof bookWordsQuerySchema>;

export const listBookWordsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/wordbooks/:id/words',
  summary: "List a book's words, the most frequent first",
  access: 'learner',
  params: slugParamsSchema,
  query: bookWordsQuerySchema,
  response: createPageSchema(listedWordSchema),
});
