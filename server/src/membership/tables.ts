import type { Subscription } from '@cuebird/domain/membership/subscription';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';

/** Of a learner's purchases and grants, the one that lasts longest. */
export const subscriptions = pgTable('subscriptions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  productId: text().notNull(),
  state: text().$type<Subscription['state']>().notNull(),
  renewsAt: instant().notNull(),
  willRenew: boolean().notNull().default(false),
  /** Null for a granted membership. */
  purchaseId: text(),
});
export type SubscriptionRow = typeof subscriptions.$inferSelect;

/** Binds each store purchase to the first account that claimed it. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purchaseToken: text().notNull(),
    /** When the store is asked again. Null once the purchase has expired. */
    nextVerificationAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.nextVerificationAt)],
);
