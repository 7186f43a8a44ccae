import { bigserial, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { clips } from '../clips/tables';
import { instant } from '../database/columns';

const learnerClipColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  clipId: text()
    .notNull()
    .references(() => clips.id, { onDelete: 'cascade' }),
};

export const clipLikes = pgTable(
  'clip_likes',
  { ...learnerClipColumns, sequenceNumber: bigserial({ mode: 'number' }) },
  (table) => [
    primaryKey({ columns: [table.userId, table.clipId] }),
    index().on(table.clipId),
    index().on(table.userId, table.sequenceNumber),
  ],
);

/** The feed visit in which a learner first watched a clip. */
export const feedViews = pgTable(
  'feed_views',
  { ...learnerClipColumns, visitId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.clipId] })],
);

/** The latest recommendation of each clip to a learner. */
export const clipRecommendations = pgTable(
  'clip_recommendations',
  { ...learnerClipColumns, recommendedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.clipId] })],
);

/** How often the lines of a clip say each sound. It is derived from clipLines. */
export const clipSounds = pgTable('clip_sounds', {
  clipId: text()
    .primaryKey()
    .references(() => clips.id, { onDelete: 'cascade' }),
  soundCounts: jsonb().$type<Record<string, number>>().notNull(),
});
