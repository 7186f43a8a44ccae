import type { StudyLanguage } from '@cuebird/domain/languages';
import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

/** Totals of each sound's scores over all that a learner said on one day. */
export const dailySoundScores = pgTable(
  'daily_sound_scores',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    localDate: date().notNull(),
    soundId: text().notNull(),
    scoreSum: integer().notNull(),
    occurrenceCount: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'daily_sound_scores_pk',
      columns: [table.userId, table.studyLanguage, table.localDate, table.soundId],
    }),
  ],
);
