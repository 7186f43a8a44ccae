import type { ClipStatus, Line } from '@cuebird/domain/clips/clip';
import type { CefrLevel, LearningLanguage, Translations } from '@cuebird/domain/languages';
import type { ChannelTheme } from '@cuebird/domain/listen/episode';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

export const episodes = pgTable(
  'episodes',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    titleTranslations: jsonb().$type<Translations>().notNull().default({}),
    lang: text().$type<LearningLanguage>().notNull(),
    theme: text().$type<ChannelTheme>().notNull(),
    level: text().$type<CefrLevel>().notNull(),
    status: text().$type<Exclude<ClipStatus, 'deleted'>>().notNull(),
    membersOnly: boolean().notNull().default(false),
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    sortOrder: integer().notNull(),
    durationMs: integer().notNull(),
    mediaKey: text().notNull(),
    sizeBytes: integer().notNull(),
    lines: jsonb().$type<Line[]>().notNull(),
    /** The text of lines, so that a list need not read their words and times. */
    transcript: text().notNull().default(''),
    contentHash: text(),
  },
  (table) => [
    index().on(table.lang, table.theme, table.sortOrder, table.id),
    index().on(table.lang, table.sortOrder, table.id),
    index().on(table.ownerId),
  ],
);
export type EpisodeRow = typeof episodes.$inferSelect;

export const episodeProgress = pgTable(
  'episode_progress',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    episodeId: text()
      .notNull()
      .references(() => episodes.id, { onDelete: 'cascade' }),
    positionMs: integer().notNull(),
    playedAtMs: bigint({ mode: 'number' }).notNull(),
    isHeard: boolean().notNull(),
    markedAtMs: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.episodeId] }),
    index().on(table.episodeId),
  ],
);
