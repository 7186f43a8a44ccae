import type { ActivityKind } from '@cuebird/domain/activity/endpoints';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

export const activityEvents = pgTable(
  'activity_events',
  {
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    kind: text().$type<ActivityKind>().notNull(),
    localDate: date().notNull(),
    durationMs: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.localDate),
  ],
);
