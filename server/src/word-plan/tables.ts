import type { StudyLanguage } from '@cuebird/domain/languages';
import type { Pause } from '@cuebird/domain/word-plan/deck';
import { MAX_DAILY_COUNT, MIN_DAILY_COUNT } from '@cuebird/domain/word-plan/pace';
import { WORD_EVENT_KINDS } from '@cuebird/domain/word-plan/planEvent';
import { between } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';
import { wordBooks } from '../word-books/tables';

export const wordPlans = pgTable(
  'word_plans',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    bookId: text()
      .notNull()
      .references(() => wordBooks.id),
    dailyCount: smallint().notNull(),
    startDate: date().notNull(),
    targetFinishDate: date().notNull(),
    examDate: date(),
    pausedDate: date(),
    pastPauses: jsonb().$type<Pause[]>().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.studyLanguage] }),
    check(
      'word_plans_daily_count_range',
      between(table.dailyCount, MIN_DAILY_COUNT, MAX_DAILY_COUNT).inlineParams(),
    ),
  ],
);
export type WordPlanRow = typeof wordPlans.$inferSelect;

export const completedWordDays = pgTable(
  'completed_word_days',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    localDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.studyLanguage, table.localDate] })],
);

export const wordEvents = pgTable(
  'word_events',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    wordId: text().notNull(),
    /** The words of one test or one quick check share its id. */
    id: uuid().notNull(),
    kind: text({ enum: WORD_EVENT_KINDS }).notNull(),
    localDate: date().notNull(),
    occurredAt: instant().notNull(),
    undoneEventId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.wordId, table.id] })],
);

/** The replay of wordEvents, stored for queries. A word without a row is new. */
export const wordProgress = pgTable(
  'word_progress',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    wordId: text().notNull(),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    state: text({ enum: ['learning', 'mastered'] }).notNull(),
    learnedDate: date(),
    reviewedDate: date(),
    forgottenDate: date(),
    answeredDate: date().notNull(),
    answeredAtMs: bigint({ mode: 'number' }).notNull(),
    dueDate: date(),
    isSkipped: boolean().notNull(),
    stability: doublePrecision().notNull(),
    difficulty: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.wordId] })],
);
