import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';

/** Totals derived from published works, kept so that a rank is one index scan. */
export const leaderboardEntries = pgTable(
  'leaderboard_entries',
  {
    /** `<weekly board>/<lang>/<week start>` or `clip/<clip id>`. */
    boardKey: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    value: integer().notNull(),
    workCount: integer().notNull(),
    /** Of equal values, the one that was reached first ranks higher. */
    reachedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.boardKey] }),
    index('leaderboard_entries_rank_index').on(
      table.boardKey,
      table.value.desc().nullsFirst(),
      table.reachedAt,
      table.userId,
    ),
  ],
);
