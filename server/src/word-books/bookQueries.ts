import type { Page } from '@cuebird/domain/api/pages';
import { foldReading } from '@cuebird/domain/dictionary/searchKeys';
import type { ListedWord, WordState } from '@cuebird/domain/dictionary/word';
import { createWordId, normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import type { StudyLanguage } from '@cuebird/domain/languages';
import type { BookWordsQuery } from '@cuebird/domain/word-books/endpoints';
import type { WordBook, WordBookInfo } from '@cuebird/domain/word-books/wordBook';
import { and, count, eq, getTableColumns, gt, or, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import type { Database } from '../database/connection';
import { words } from '../dictionary/tables';
import { convertToListedWord, isProgressOf, LISTED_WORD_COLUMNS } from '../dictionary/listedWords';
import { createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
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

/** Returns 0 for the word itself, 1 for words that start with search, 2 for other matches. */
function rankMatch(studyLanguage: StudyLanguage, search: string): SQL<number | null> {
  const wordId = createWordId(studyLanguage, search);
  const reading = foldReading(studyLanguage, search) || search;
  const containsSearch = or(
    sql`strpos(substr(${words.id}, 4), ${search}) > 0`,
    sql`strpos(${words.meaning} ->> 'zh', ${search}) > 0`,
    // Nearly every English definition would match a short English text.
    studyLanguage === 'en'
      ? undefined
      : sql`strpos(lower(${words.meaning} ->> 'en'), ${search}) > 0`,
  );
  return sql`case
    when ${words.id} = ${wordId} or ${search} = any(${words.forms}) then 0
    when starts_with(${words.id}, ${wordId}) or starts_with(${words.searchKey}, ${reading}) then 1
    when ${containsSearch} then 2
  end`;
}

const sortKeySchema = z.object({ matchRank: z.int32(), position: z.int32() });

export async function listBookWords(
  database: Database,
  learner: Learner,
  bookId: string,
  query: BookWordsQuery,
): Promise<Page<ListedWord>> {
  const book = await getWordBookInfo(database, bookId);
  const after = decodeCursor(query.cursor, sortKeySchema) ?? { matchRank: 0, position: -1 };
  const search = normalizeWordText(query.search ?? '');
  const matchRank = search ? rankMatch(book.lang, search) : sql<number>`0::integer`;
  const rows = await database
    .select({ ...LISTED_WORD_COLUMNS, matchRank, position: bookWords.position })
    .from(bookWords)
    .innerJoin(words, eq(words.id, bookWords.wordId))
    .leftJoin(wordProgress, isProgressOf(learner.id, bookWords.wordId))
    .where(
      and(
        eq(bookWords.bookId, bookId),
        query.state && eq(LISTED_WORD_COLUMNS.state, query.state),
        search
          ? sql`(${matchRank}, ${bookWords.position}) > (${after.matchRank}, ${after.position})`
          : gt(bookWords.position, after.position),
      ),
    )
    .orderBy(matchRank, bookWords.position)
    .limit(query.limit + 1);
  return createPage(
    rows,
    query.limit,
    (row) => convertToListedWord(row, learner.learnLang),
    (row) => ({ matchRank: row.matchRank, position: row.position }),
  );
}
