import { eq, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { bookWords, wordBooks } from './tables';

export type BookColumns = Omit<typeof wordBooks.$inferInsert, 'wordCount'>;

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
  await transaction.delete(bookWords).where(eq(bookWords.bookId, book.id));
  await transaction.insert(bookWords).select(sql`
    select ${book.id}, word_id, ordinality - 1
    from unnest(${sql.param(wordIds)}::text[]) with ordinality as word_id`);
}
