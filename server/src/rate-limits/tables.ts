import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  /** An HMAC of the limit's name and its subject, so that no address is stored. */
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
