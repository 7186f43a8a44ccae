import type { RenderedEpisode } from '@cuebird/content/catalogue/renderedCatalogue';
import type { ClipStatus, Line } from '@cuebird/domain/clips/clip';
import type { CefrLevel, LearningLanguage, Translations } from '@cuebird/domain/languages';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

export const episodes = pgTable(
  'episodes',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    titleTranslations: jsonb().$type<Translations>().notNull().default({}),
    lang: text().$type<LearningLanguage>().notNull(),
    /** Learners' uploads have the theme `community`. */
    theme: text().$type<RenderedEpisode['theme'] | 'community'>().notNull(),
    level: text().$type<CefrLevel>().notNull(),
    status: text().$type<Exclude<ClipStatus, 'deleted'>>().notNull(),
    membersOnly: boolean().notNull().default(false),
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    sortOrder: integer().notNull(),
    durationMs: integer().notNull(),
    mediaKey: text().notNull(),
    sizeBytes: integer().notNull(),
    lines: jsonb().$type<Line[]>().notNull(),
    contentHash: text(),
  },
  (table) => [index().on(table.lang, table.theme, table.sortOrder), index().on(table.ownerId)],
);
