import type { CefrLevel, LearningLanguage } from '@cuebird/domain/languages';
import type { SubtitleLine } from '@cuebird/domain/subtitles/subtitleLine';
import type { UploadType } from '@cuebird/domain/uploads/limits';
import type { UploadFailure, UploadState } from '@cuebird/domain/uploads/upload';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';

/** A clip or episode made from an upload. Times are on the timeline of the uploaded media. */
export interface StoredOutput {
  id: string;
  lang: LearningLanguage;
  startMs: number;
  endMs: number;
  lineCount: number;
  mediaKey: string;
  /** The default cover. Null for an episode, and once the creator's cover has replaced it. */
  frameKey: string | null;
  backgroundKey: string | null;
}

export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().$type<UploadType>().notNull(),
    title: text().notNull(),
    lang: text().$type<LearningLanguage>().notNull(),
    level: text().$type<CefrLevel>().notNull(),
    lines: jsonb().$type<SubtitleLine[]>().notNull(),
    state: text().$type<UploadState>().notNull(),
    reason: text(),
    failure: jsonb().$type<UploadFailure>(),
    revision: integer().notNull().default(1),
    /** The content is the files of fileSizesBytes, then the background track: sizeBytes in all. */
    fileSizesBytes: integer().array().notNull(),
    backgroundSizeBytes: integer(),
    sizeBytes: integer().notNull(),
    /** The cover that the creator chose. */
    coverKey: text(),
    durationMs: integer(),
    outputs: jsonb().$type<StoredOutput[]>().notNull().default([]),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.state, table.updatedAt, table.id),
  ],
);
export type UploadRow = typeof uploads.$inferSelect;

/** A row for each tus resource that a request is reading or writing. */
export const uploadLocks = pgTable('upload_locks', {
  contentKey: text().primaryKey(),
  holderId: uuid().notNull(),
  expiresAt: instant().notNull(),
  isReleaseRequested: boolean().notNull(),
});
