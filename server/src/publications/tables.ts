import type { LearningLanguage } from '@cuebird/domain/languages';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';
import { works } from '../works/tables';

/** The row outlives unpublishing, so that publishing again does not make a work new. */
export const publications = pgTable(
  'publications',
  {
    workId: uuid()
      .primaryKey()
      .references(() => works.id, { onDelete: 'cascade' }),
    lang: text().$type<LearningLanguage>().notNull(),
    /** Whether the work's owner wants it public. */
    hasConsent: boolean().notNull(),
    /** True while the work is public, except for the second work of a joint dub. */
    isInFeed: boolean().notNull().default(false),
    /** Never decreases, so that a later page of the feed cannot repeat a work. */
    feedScore: doublePrecision().notNull(),
    /** The leaderboard week in which the work was finished. */
    weekStart: date().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [
    index()
      .on(table.lang, table.feedScore, table.workId)
      .where(sql`${table.isInFeed}`),
  ],
);

export const workLikes = pgTable(
  'work_likes',
  {
    workId: uuid()
      .notNull()
      .references(() => works.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.workId, table.userId] }), index().on(table.userId)],
);
