import type { StudyLanguage } from '@cuebird/domain/languages';
import type { Answer, Question, TestSettings } from '@cuebird/domain/word-tests/wordTest';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';

export const wordTests = pgTable(
  'word_tests',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    settings: jsonb().$type<TestSettings>().notNull(),
    /** Copies of the words, so that a result stays as it was shown. */
    questions: jsonb().$type<Question[]>().notNull(),
    questionCount: integer().notNull(),
    createdAt: instant().notNull(),
    /** These three are null until the test is finished. */
    answers: jsonb().$type<Answer[]>(),
    score: integer(),
    finishedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.studyLanguage, table.finishedAt, table.id),
  ],
);
