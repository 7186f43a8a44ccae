import type { WordState } from '@cuebird/domain/dictionary/word';
import type { StudyLanguage } from '@cuebird/domain/languages';
import type { WordBook, WordBookInfo } from '@cuebird/domain/word-books/wordBook';
import { count, eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Database } from '../database/connection';
import { isProgressOf } from '../dictionary/listedWords';
import { createNotFoundError } from '../http/apiError';
import { wordProgress } from '../word-plan/tables';
import { bookWords, wordBooks } from './tables';

const BOOK_INFO_COLUMNS = omit(getTableColumns(wordBooks), ['sortOrder', 'contentHash']);

export async function getWordBookInfo(database: Database, bookId: string): Promise<WordBookInfo> {
  const [book] = await database
    .select(BOOK_INFO_COLUMNS)
    .from(wordBooks)
    .where(eq(wordBooks.id, bookId));
  if (!book) throw createNotFoundError('word book', bookId);
  return book;
}

export async function listWordBooks(
  database: Database,
  userId: string,
  studyLanguage: StudyLanguage,
): Promise<WordBook[]> {
  const [books, stateCounts] = await Promise.all([
    database
      .select(BOOK_INFO_COLUMNS)
      .from(wordBooks)
      .where(eq(wordBooks.lang, studyLanguage))
      .orderBy(wordBooks.sortOrder, wordBooks.name),
    database
      .select({ bookId: bookWords.bookId, state: wordProgress.state, wordCount: count() })
      .from(bookWords)
      .innerJoin(wordProgress, isProgressOf(userId, bookWords.wordId))
      .groupBy(bookWords.bookId, wordProgress.state),
  ]);
  const countWords = (bookId: string, state: WordState): number =>
    stateCounts.find((row) => row.bookId === bookId && row.state === state)?.wordCount ?? 0;
  return books.map((book) => ({
    ...book,
    learningCount: countWords(book.id, 'learning'),
    masteredCount: countWords(book.id, 'mastered'),
  }));
}
