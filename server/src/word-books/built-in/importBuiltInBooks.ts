import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  loadBookDefinitions,
  WORD_BOOKS_DIRECTORY,
  type BookDefinition,
} from '@cuebird/content/word-books/bookDefinitions';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { Piscina } from 'piscina';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { saveWords } from '../../dictionary/saveWords';
import { words } from '../../dictionary/tables';
import { saveBook } from '../saveBook';
import { bookWords, wordBooks } from '../tables';
import type { ContentRequest, LanguageContent } from './languageContent';

/** Increase this after changing a rule in dictionary/sources or upgrading a dictionary package. */
const RULES_VERSION = 1;

/** With the default size, garbage collection takes a fifth of the threads' time. */
const YOUNG_GENERATION_SIZE_MB = 192;

/** One thread for each group. Mandarin and English share CC-CEDICT, which takes seconds to load. */
const LANGUAGE_GROUPS: StudyLanguage[][] = [['zh', 'en'], ['ja']];

async function calculateContentHash(): Promise<string> {
  const hash = createHash('sha256').update(String(RULES_VERSION));
  const relativePaths = await readdir(WORD_BOOKS_DIRECTORY, { recursive: true });
  for (const relativePath of relativePaths.filter((each) => path.extname(each) !== '').sort()) {
    hash.update(await readFile(path.join(WORD_BOOKS_DIRECTORY, relativePath)));
  }
  return hash.digest('hex');
}

/** The dictionaries take about a gigabyte, so they are read in a thread that then exits. */
async function importLanguages(
  transaction: Database,
  studyLanguages: StudyLanguage[],
  definitions: BookDefinition[],
  contentHash: string,
): Promise<void> {
  const pool = new Piscina<ContentRequest, LanguageContent>({
    filename: new URL('./contentThreadEntry.mjs', import.meta.url).href,
    maxThreads: 1,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
  });

  async function importLanguage(studyLanguage: StudyLanguage): Promise<void> {
    const books = definitions.filter((book) => book.lang === studyLanguage);
    const { entries, bookWordIds } = await pool.run({ studyLanguage, books });
    await saveWords(transaction, studyLanguage, entries);
    for (const [index, book] of books.entries()) {
      const sortOrder = definitions.indexOf(book);
      const columns = { ...omit(book, ['words']), sortOrder, contentHash };
      await saveBook(transaction, columns, bookWordIds[index]);
    }
  }

  try {
    await Promise.all(studyLanguages.map(importLanguage));
  } finally {
    await pool.destroy();
  }
}

/** Loads the dictionary and the built-in books, unless the stored ones are current. */
export async function importBuiltInBooks({ database, logger }: ServerContext): Promise<void> {
  const definitions = await loadBookDefinitions();
  const contentHash = await calculateContentHash();
  const currentBookCount = await database.$count(wordBooks, eq(wordBooks.contentHash, contentHash));
  if (currentBookCount === definitions.length) return;

  logger.info('Importing the dictionary and the word books');
  await database.transaction(async (transaction) => {
    await Promise.all(
      LANGUAGE_GROUPS.map((group) => importLanguages(transaction, group, definitions, contentHash)),
    );
  });
  // Queries are slow until the planner has statistics and the GIN indexes merge their pending lists.
  await database.execute(sql`vacuum analyze ${words}, ${bookWords}`);
}
