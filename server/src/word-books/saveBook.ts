import type { StudyLanguage } from '@cuebird/domain/languages';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { words } from '../dictionary/tables';
import { bookWords, wordBooks } from './tables';

type BookColumns = Omit<typeof wordBooks.$inferInsert, 'wordCount'>;

/** An English word's definition is left out, since nearly all would match a short search. */
const SEARCH_TEXT = sql`lower(concat_ws(
  chr(10),
  ${words.headword},
  ${words.britishHeadword},
  ${words.meaning} ->> 'zh',
  case when ${words.studyLanguage} <> 'en' then ${words.meaning} ->> 'en' end
))`;

async function saveBookWords(
  transaction: Database,
  bookId: string,
  wordIds: string[],
): Promise<void> {
  await transaction.delete(bookWords).where(eq(bookWords.bookId, bookId));
  await transaction.insert(bookWords).select(sql`
    select ${bookId}, word_id, ordinality - 1, ${words.forms}, ${words.searchKey}, ${SEARCH_TEXT}
    from unnest(${sql.param(wordIds)}::text[]) with ordinality as word_id
    left join ${words} on ${words.id} = word_id`);
}

/** Inserts or replaces a book. Progress is kept by word, so no learner loses any. */
export async function saveBook(
  transaction: Database,
  book: BookColumns,
  wordIds: string[],
): Promise<void> {
  const columns = { ...book, wordCount: wordIds.length };
  await transaction
    .insert(wordBooks)
    .values(columns)
    .onConflictDoUpdate({ target: wordBooks.id, set: columns });
  await saveBookWords(transaction, book.id, wordIds);
}

/** Updates the search columns of the operator's books after their dictionary has changed. */
export async function refreshImportedBooks(
  transaction: Database,
  studyLanguage: StudyLanguage,
): Promise<void> {
  const books = await transaction
    .select({
      id: wordBooks.id,
      wordIds: sql<string[]>`array_agg(${bookWords.wordId} order by ${bookWords.position})`,
    })
    .from(wordBooks)
    .innerJoin(bookWords, eq(bookWords.bookId, wordBooks.id))
    .where(and(eq(wordBooks.lang, studyLanguage), isNull(wordBooks.contentHash)))
    .groupBy(wordBooks.id);
  for (const book of books) await saveBookWords(transaction, book.id, book.wordIds);
}
