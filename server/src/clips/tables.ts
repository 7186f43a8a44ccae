import type { ClipKind, ClipStatus, LineWord, Speaker, Tempo } from '@cuebird/domain/clips/clip';
import type {
  CefrLevel,
  LearningLanguage,
  LocalizedText,
  Translations,
} from '@cuebird/domain/languages';
import type { LineReference } from '@cuebird/scorer/lineReference';
import type { PreparedText } from '@cuebird/scorer/text/preparedText';
import {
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
import { instant } from '../database/columns';

export const series = pgTable('series', {
  id: text().primaryKey(),
  lang: text().$type<LearningLanguage>().notNull(),
  title: text().notNull(),
  titleTranslations: jsonb().$type<Translations>().notNull(),
  description: jsonb().$type<LocalizedText>().notNull(),
});

export const clips = pgTable(
  'clips',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    titleTranslations: jsonb().$type<Translations>().notNull().default({}),
    lang: text().$type<LearningLanguage>().notNull(),
    kind: text().$type<ClipKind>().notNull(),
    level: text().$type<CefrLevel>().notNull(),
    tags: text().array().notNull().default([]),
    status: text().$type<ClipStatus>().notNull(),
    membersOnly: boolean().notNull().default(false),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    seriesId: text().references(() => series.id),
    episodeNumber: integer(),
    /** Position in lists, ascending. */
    sortOrder: integer().notNull(),
    durationMs: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    lineCount: integer().notNull(),
    speakers: jsonb().$type<Speaker[]>().notNull(),
    tempo: jsonb().$type<Tempo>(),
    /** Media keys are null once the clip is deleted. */
    mediaKey: text(),
    coverKey: text(),
    backgroundKey: text(),
    /** Title, tags and lines, normalized for search. */
    searchText: text().notNull(),
    /** Set on catalogue clips, so that an import can skip those that are unchanged. */
    contentHash: text(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.lang, table.status, table.sortOrder, table.id),
    index().on(table.lang, table.status, table.kind, table.sortOrder, table.id),
    index().on(table.seriesId),
    index().on(table.ownerId),
  ],
);
export type ClipRow = typeof clips.$inferSelect;

export const clipLines = pgTable(
  'clip_lines',
  {
    clipId: text()
      .notNull()
      .references(() => clips.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    text: text().notNull(),
    speaker: text().notNull(),
    translations: jsonb().$type<Translations>().notNull(),
    words: jsonb().$type<LineWord[]>().notNull(),
    waveform: jsonb().$type<number[]>().notNull(),
    preparedText: jsonb().$type<PreparedText>().notNull(),
    reference: jsonb().$type<LineReference>(),
  },
  (table) => [primaryKey({ columns: [table.clipId, table.index] })],
);
export type ClipLineRow = typeof clipLines.$inferSelect;
