import type { StudyLanguage, Translations } from '@cuebird/domain/languages';
import type { CoverColor, WordBookGroup } from '@cuebird/domain/word-books/wordBook';
import { boolean, integer, jsonb, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';

import { words } from '../dictionary/tables';

export const wordBooks = pgTable('word_books', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameTranslations: jsonb().$type<Translations>().notNull(),
  description: jsonb().$type<Translations>().notNull(),
  lang: text().$type<StudyLanguage>().notNull(),
  group: text().$type<WordBookGroup>().notNull(),
  coverLabel: text().notNull(),
  coverColor: text().$type<CoverColor>().notNull(),
  isUnofficial: boolean().notNull(),
  wordCount: integer().notNull(),
  /** Position on the shelf, ascending. */
  sortOrder: integer().notNull(),
  /** Set on built-in books, so that a start can skip an import that would change nothing. */
  contentHash: text(),
});
export type WordBookRow = typeof wordBooks.$inferSelect;

export const bookWords = pgTable(
  'book_words',
  {
    bookId: text()
      .notNull()
      .references(() => wordBooks.id, { onDelete: 'cascade' }),
    wordId: text()
      .notNull()
      .references(() => words.id),
    /** From 0, the most frequent word first. */
    position: integer().notNull(),
    // Copies from words, so that a search reads one book's rows and joins only its results.
    forms: text().array().notNull().default([]),
    searchKey: text(),
    /** The headword and the glosses, in lower case. */
    searchText: text().notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.bookId, table.position] }),
    unique().on(table.wordId, table.bookId),
  ],
);
