import { readFile, stat } from 'node:fs/promises';

import type { StudyLanguage } from '@cuebird/domain/languages';
import { COVER_COLORS } from '@cuebird/domain/word-books/wordBook';
import { eq } from 'drizzle-orm';
import { uniq, uniqBy } from 'es-toolkit';

import type { Database } from '../database/connection';
import { saveWords } from '../dictionary/saveWords';
import { indexScenes } from '../dictionary/sceneIndex';
import { serializeWords } from '../dictionary/serializeWords';
import { transcribeWithGuesses } from '../dictionary/sources/english/guessedPronunciation';
import type { DictionaryEntry } from '../dictionary/sources/entry';
import { OperatorError } from '../operatorError';
import { decodeText } from '../subtitles/decodeText';
import { saveBook } from './saveBook';
import { wordBooks } from './tables';
import { resolveRows } from './wordListEntries';
import { parseWordList, type WordListRow } from './wordListFile';

const MAX_FILE_BYTES = 20_000_000;
/** After every built-in book. Imported books are then ordered by name. */
const IMPORTED_SORT_ORDER = 1000;

export interface BookOptions {
  id: string;
  name: string;
  lang: StudyLanguage;
  coverLabel: string;
  chineseName?: string;
}

export interface ImportReport {
  wordCount: number;
  newWordCount: number;
  duplicateCount: number;
  /** One sentence for each row that was left out. */
  omissions: string[];
}

async function readWordList(filePath: string): Promise<WordListRow[]> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new OperatorError(`File ${filePath} does not exist.`);
  if (stats.size > MAX_FILE_BYTES) {
    throw new OperatorError(
      `File ${filePath} has ${stats.size} bytes; the limit is ${MAX_FILE_BYTES}.`,
    );
  }
  return parseWordList(decodeText(await readFile(filePath)));
}

async function checkBookId(database: Database, { id, lang }: BookOptions): Promise<void> {
  const [book] = await database.select().from(wordBooks).where(eq(wordBooks.id, id));
  if (book?.contentHash) throw new OperatorError(`Book ${id} is built in. Choose another --id.`);
  if (book && book.lang !== lang) {
    throw new OperatorError(`Book ${id} has language ${book.lang}. Choose another --id.`);
  }
}

async function addMissingPhonetics(entries: DictionaryEntry[]): Promise<void> {
  for (const entry of entries.filter(({ phonetic }) => phonetic === '')) {
    const { american, british } = await transcribeWithGuesses(entry);
    entry.phonetic = american;
    entry.britishPhonetic = british;
  }
}

/** Adds a book from a CSV file, in the file's order, or replaces the imported book with that id. */
export async function importWordBook(
  database: Database,
  filePath: string,
  options: BookOptions,
): Promise<ImportReport> {
  const { id, name, lang, coverLabel, chineseName } = options;
  await checkBookId(database, options);
  const resolvedRows = await resolveRows(database, lang, await readWordList(filePath));
  const omissions = resolvedRows.flatMap(({ row, ...result }) =>
    result.kind === 'unusable'
      ? `Line ${row.lineNumber}, "${row.headword}": ${result.reason}.`
      : [],
  );
  const listedIds = resolvedRows.flatMap((row) => (row.kind === 'unusable' ? [] : row.wordId));
  if (omissions.length >= listedIds.length) {
    throw new OperatorError(
      `${omissions.length} of ${resolvedRows.length} rows are unusable; check --lang. ${omissions[0]}`,
    );
  }

  const wordIds = uniq(listedIds);
  const newEntries = uniqBy(
    resolvedRows.flatMap((row) => (row.kind === 'new' ? row.entry : [])),
    (entry) => entry.id,
  );
  if (lang === 'en') await addMissingPhonetics(newEntries);
  await database.transaction(async (transaction) => {
    await saveWords(transaction, serializeWords(lang, newEntries));
    await saveBook(
      transaction,
      {
        id,
        name,
        nameTranslations: { zh: chineseName },
        description: {},
        lang,
        group: 'imported',
        coverLabel,
        coverColor: COVER_COLORS[id.charCodeAt(id.length - 1) % COVER_COLORS.length],
        isUnofficial: false,
        sortOrder: IMPORTED_SORT_ORDER,
      },
      wordIds,
    );
    if (newEntries.length > 0) await indexScenes(transaction);
  });
  return {
    wordCount: wordIds.length,
    newWordCount: newEntries.length,
    duplicateCount: listedIds.length - wordIds.length,
    omissions,
  };
}
