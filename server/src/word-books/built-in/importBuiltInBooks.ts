import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  loadBookDefinitions,
  WORD_BOOKS_DIRECTORY,
} from '@cuebird/content/word-books/bookDefinitions';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { eq, sql } from 'drizzle-orm';
import { limitAsync, omit } from 'es-toolkit';
import { Piscina } from 'piscina';

import type { ServerContext } from '../../context';
import { saveWords } from '../../dictionary/saveWords';
import { deleteScenes } from '../../dictionary/sceneIndex';
import { words } from '../../dictionary/tables';
import { refreshImportedBooks, saveBook } from '../saveBook';
import { bookWords, wordBooks } from '../tables';
import type { ContentRequest, SerializedContent } from './languageContent';

/** Increase this after changing a rule in dictionary/sources or upgrading a dictionary package. */
const RULES_VERSION = 3;

/** With the default size, garbage collection takes a fifth of a thread's time. */
const YOUNG_GENERATION_SIZE_MB = 96;

const CONTENT_DIRECTORIES = { en: 'english', ja: 'japanese', zh: 'mandarin' };

/** The groups take about equally long and run concurrently. Two threads bound the memory. */
const LANGUAGE_GROUPS: StudyLanguage[][] = [['en'], ['zh', 'ja']];

async function calculateContentHash({ studyLanguage, books }: ContentRequest): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify([RULES_VERSION, books]));
  const directory = path.join(WORD_BOOKS_DIRECTORY, CONTENT_DIRECTORIES[studyLanguage]);
  for (const fileName of (await readdir(directory)).sort()) {
    hash.update(await readFile(path.join(directory, fileName)));
  }
  return hash.digest('hex');
}

/** The source dictionaries take hundreds of megabytes, so a thread reads them and then exits. */
async function buildContentInThread(request: ContentRequest): Promise<SerializedContent> {
  const pool = new Piscina<ContentRequest, SerializedContent>({
    filename: new URL('./contentThreadEntry.mjs', import.meta.url).href,
    maxThreads: 1,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
  });
  try {
    return await pool.run(request);
  } finally {
    await pool.destroy();
  }
}

async function importLanguage(
  { database, logger }: ServerContext,
  request: ContentRequest,
  buildContent: typeof buildContentInThread,
): Promise<'current' | 'imported'> {
  const { studyLanguage, books } = request;
  const contentHash = await calculateContentHash(request);
  const currentBookCount = await database.$count(wordBooks, eq(wordBooks.contentHash, contentHash));
  if (currentBookCount === books.length) return 'current';

  logger.info({ studyLanguage }, 'Importing the dictionary and the word books');
  const { wordBatches, bookWordIds } = await buildContent(request);
  await database.transaction(async (transaction) => {
    await saveWords(transaction, wordBatches);
    for (const [sortOrder, book] of books.entries()) {
      const columns = { ...omit(book, ['words']), sortOrder, contentHash };
      await saveBook(transaction, columns, bookWordIds[sortOrder]);
    }
    await refreshImportedBooks(transaction, studyLanguage);
    await deleteScenes(transaction, studyLanguage);
  });
  return 'imported';
}

/**
 * Loads the dictionary and the built-in books of each language whose stored ones are outdated.
 * That language then has no scenes until indexClipsWithoutScenes runs.
 */
export async function importBuiltInBooks(context: ServerContext): Promise<void> {
  const definitions = await loadBookDefinitions();
  const imports = LANGUAGE_GROUPS.flatMap((group) => {
    const buildContent = limitAsync(buildContentInThread, 1);
    return group.map((studyLanguage) => {
      const books = definitions.filter((book) => book.lang === studyLanguage);
      return importLanguage(context, { studyLanguage, books }, buildContent);
    });
  });
  const outcomes = await Promise.all(imports).finally(() => Promise.allSettled(imports));
  if (!outcomes.includes('imported')) return;
  // Queries are slow until the planner has statistics and the GIN indexes merge their pending lists.
  await context.database.execute(sql`vacuum analyze ${words}, ${bookWords}`);
}
