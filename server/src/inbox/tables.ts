import type { InboxEvent } from '@cuebird/domain/community/inbox';
import { bigint, boolean, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';

export const inboxItems = pgTable(
  'inbox_items',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    senderId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    event: jsonb().$type<InboxEvent>().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.senderId)],
);
