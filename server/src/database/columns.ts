import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A `timestamptz` column. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, mode: 'date', precision: 3 });
}
