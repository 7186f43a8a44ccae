import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { WORD_BOOKS_DIRECTORY } from '@cuebird/content/word-books/bookDefinitions';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

export function readContentFile(relativePath: string): Promise<string> {
  return readFile(path.join(WORD_BOOKS_DIRECTORY, relativePath), 'utf8');
}

/** Reads one of our own tab-separated files, whose first line names the columns. */
export async function readContentTable<Row>(
  relativePath: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const text = await readContentFile(relativePath);
  return z.array(rowSchema).parse(parse(text, { columns: true, delimiter: '\t', quote: false }));
}
