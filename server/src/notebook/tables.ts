import type { StudyLanguage } from '@cuebird/domain/languages';
import type { EntrySource } from '@cuebird/domain/notebook/notebookEntry';
import { bigint, boolean, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { words } from '../dictionary/tables';

export const notebookEntries = pgTable(
  'notebook_entries',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    normalizedText: text().notNull(),
    text: text().notNull(),
    source: jsonb().$type<EntrySource>(),
    wordId: text().references(() => words.id),
    isMastered: boolean().notNull(),
    /** A deleted entry stays, so that an older event from another device cannot revive it. */
    isDeleted: boolean().notNull(),
    addedAtMs: bigint({ mode: 'number' }).notNull(),
    presenceChangedAtMs: bigint({ mode: 'number' }).notNull(),
    masteryChangedAtMs: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.studyLanguage, table.normalizedText] })],
);
