import type { ContestState } from '@cuebird/domain/community/contests';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { clips } from '../clips/tables';
import { instant } from '../database/columns';
import { works } from '../works/tables';

export const contests = pgTable(
  'contests',
  {
    id: uuid().primaryKey(),
    clipId: text()
      .notNull()
      .references(() => clips.id),
    state: text().$type<ContestState>().notNull(),
    /** `open` challenges are listed in the lobby, and have no opponent until one accepts. */
    kind: text().$type<'direct' | 'open'>().notNull(),
    challengerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    opponentId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    challengerWorkId: uuid().references(() => works.id, { onDelete: 'set null' }),
    opponentWorkId: uuid().references(() => works.id, { onDelete: 'set null' }),
    winnerId: uuid(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.challengerId),
    index().on(table.opponentId),
    index().on(table.challengerWorkId),
    index().on(table.opponentWorkId),
    index().on(table.state, table.expiresAt),
  ],
);
export type ContestRow = typeof contests.$inferSelect;
