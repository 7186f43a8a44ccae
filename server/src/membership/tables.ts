import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';

export const subscriptions = pgTable('subscriptions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  productId: text().notNull(),
  state: text().$type<'active' | 'grace' | 'expired'>().notNull(),
  renewsAt: instant().notNull(),
});
export type SubscriptionRow = typeof subscriptions.$inferSelect;
