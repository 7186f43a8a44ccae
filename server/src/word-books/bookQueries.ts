import type { WordBookInfo } from '@cuebird/domain/word-books/wordBook';
import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/apiError';
import { wordBooks } from './tables';

const BOOK_INFO_COLUMNS = omit(getTableColumns(wordBooks), ['sortOrder', 'contentHash']);

export async function getWordBookInfo(database: Database, bookId: string): Promise<WordBookInfo> {
  const [book] = await database
    .select(BOOK_INFO_COLUMNS)
    .from(wordBooks)
    .where(eq(wordBooks.id, bookId));
  if (!book) throw createNotFoundError('word book', bookId);
  return book;
}
