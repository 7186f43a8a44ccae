import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { wordBookInfoSchema } from '@cuebird/domain/word-books/wordBook';
import { parse } from 'yaml';
import { z } from 'zod';

export const WORD_BOOKS_DIRECTORY = import.meta.dirname;

/** Selects the ECDICT words that have one of tags, all requiredTags and none of excludedTags. */
const tagSelectionSchema = z.object({
  tags: z.array(z.string()),
  requiredTags: z.array(z.string()).default([]),
  excludedTags: z.array(z.string()).default([]),
  maxRank: z.int().optional(),
});
export type TagSelection = z.infer<typeof tagSelectionSchema>;

const bookDefinitionSchema = wordBookInfoSchema.omit({ wordCount: true }).extend({
  isUnofficial: z.boolean().default(false),
  words: z.union([
    tagSelectionSchema,
    z.object({ commonestCount: z.int() }),
    z.object({ file: z.string() }),
  ]),
});
export type BookDefinition = z.infer<typeof bookDefinitionSchema>;

export async function loadBookDefinitions(): Promise<BookDefinition[]> {
  const text = await readFile(path.join(WORD_BOOKS_DIRECTORY, 'books.yaml'), 'utf8');
  return z.array(bookDefinitionSchema).parse(parse(text));
}
