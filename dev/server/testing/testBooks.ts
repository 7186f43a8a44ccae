import { createWordId } from '@cuebird/domain/dictionary/wordText';
import type { Database } from '@cuebird/server/database/connection';
import { saveWords } from '@cuebird/server/dictionary/saveWords';
import { saveBook } from '@cuebird/server/word-books/saveBook';

/** Saves an English book of made-up words and returns their ids in the book's order. */
export async function createTestBook(
  database: Database,
  { id, wordCount }: { id: string; wordCount: number },
): Promise<string[]> {
  const entries = Array.from({ length: wordCount }, (_, index) => ({
    id: createWordId('en', `${id}-${index}`),
    headword: `${id}-${index}`,
    phonetic: 'wɜːrd',
    partOfSpeech: 'noun' as const,
    meaning: { en: `meaning${index}`, zh: `释义${index}` },
    forms: [],
  }));
  const wordIds = entries.map((entry) => entry.id);
  await saveWords(database, 'en', entries);
  await saveBook(
    database,
    {
      id,
      name: id,
      nameTranslations: {},
      description: {},
      lang: 'en',
      group: 'imported',
      coverLabel: 'TEST',
      coverColor: 'teal',
      isUnofficial: false,
      sortOrder: 1000,
    },
    wordIds,
  );
  return wordIds;
}
