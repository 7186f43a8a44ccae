import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

export const friendCodes = pgTable('friend_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  code: text().notNull().unique(),
});

export const friendships = pgTable(
  'friendships',
  {
    requesterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    addresseeId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    isAccepted: boolean().notNull().default(false),
  },
  ({ requesterId, addresseeId }) => [
    primaryKey({ columns: [requesterId, addresseeId] }),
    index().on(addresseeId),
    uniqueIndex('friendships_pair_index').on(
      sql`least(${requesterId}, ${addresseeId})`,
      sql`greatest(${requesterId}, ${addresseeId})`,
    ),
    check('friendships_distinct_check', sql`${requesterId} <> ${addresseeId}`),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
