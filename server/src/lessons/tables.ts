import type { CefrLevel, StudyLanguage } from '@cuebird/domain/languages';
import type { LevelTestSubmission } from '@cuebird/domain/lessons/endpoints';
import type { Correction } from '@cuebird/domain/lessons/levelTest';
import { date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';

/** A copy of a bank item with its options shuffled, so that editing the bank changes no test. */
export interface DrawnItem extends Omit<Correction, 'audioUrl' | 'outcome' | 'chosenIndex'> {
  bankItemId: string;
  level: CefrLevel;
  audioKey: string | null;
}

export const levelTests = pgTable(
  'level_tests',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    sequenceNumber: integer().notNull().generatedAlwaysAsIdentity(),
    items: jsonb().$type<DrawnItem[]>().notNull(),
    /** Null until the test is finished. */
    submission: jsonb().$type<LevelTestSubmission>(),
    finishedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
export type LevelTestRow = typeof levelTests.$inferSelect;

export const lessonAttempts = pgTable(
  'lesson_attempts',
  {
    id: uuid().primaryKey(),
    sequenceNumber: integer().notNull().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    lessonId: text().notNull(),
    score: integer().notNull(),
    localDate: date().notNull(),
  },
  (table) => [index().on(table.userId, table.studyLanguage, table.lessonId)],
);
