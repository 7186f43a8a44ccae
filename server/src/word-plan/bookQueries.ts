import type { LearningLanguage } from '@cuebird/domain/languages';
import { MAX_BOOK_WORD_COUNT, type WordBook } from '@cuebird/domain/word-books/wordBook';
import { and, count, desc, eq, notInArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../database/connection';
import { hasScene } from '../dictionary/sceneQueries';
import { getWordBookInfo } from '../word-books/bookQueries';
import { bookWords } from '../word-books/tables';
import { wordProgress, type WordPlanRow } from './tables';

export function isInBook(wordId: PgColumn, bookId: string): SQL<boolean> {
  const isMatch = and(eq(bookWords.bookId, bookId), eq(bookWords.wordId, wordId));
  return sql`exists (select from ${bookWords} where ${isMatch})`;
}

export async function getBookProgress(
  database: Database,
  userId: string,
  bookId: string,
): Promise<WordBook & { skippedCount: number }> {
  const countWhere = (condition: SQL): SQL<number> => count(sql`case when ${condition} then 1 end`);
  const [book, [counts]] = await Promise.all([
    getWordBookInfo(database, bookId),
    database
      .select({
        learningCount: countWhere(eq(wordProgress.state, 'learning')),
        masteredCount: countWhere(eq(wordProgress.state, 'mastered')),
        skippedCount: countWhere(eq(wordProgress.isSkipped, true)),
      })
      .from(wordProgress)
      .where(and(eq(wordProgress.userId, userId), isInBook(wordProgress.wordId, bookId))),
  ]);
  return { ...book, ...counts };
}

interface UnlearnedWordOptions {
  limit?: number;
  /** Words with a scene in this language come first. */
  sceneLang?: LearningLanguage;
}

/** Lists the new words of the plan's book by frequency. */
export async function listUnlearnedWordIds(
  database: Database,
  plan: WordPlanRow,
  { limit = MAX_BOOK_WORD_COUNT, sceneLang }: UnlearnedWordOptions = {},
): Promise<string[]> {
  // The subquery is uncorrelated, so PostgreSQL runs and hashes it once.
  const startedWordIds = database
    .select({ wordId: wordProgress.wordId })
    .from(wordProgress)
    .where(eq(wordProgress.userId, plan.userId));
  const sceneOrder = sceneLang ? [desc(hasScene(bookWords.wordId, sceneLang))] : [];
  const rows = await database
    .select({ wordId: bookWords.wordId })
    .from(bookWords)
    .where(and(eq(bookWords.bookId, plan.bookId), notInArray(bookWords.wordId, startedWordIds)))
    .orderBy(...sceneOrder, bookWords.position)
    .limit(limit);
  return rows.map((row) => row.wordId);
}
