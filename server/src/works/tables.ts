import type { Line } from '@cuebird/domain/clips/clip';
import type { LearningLanguage } from '@cuebird/domain/languages';
import type { Assessment } from '@cuebird/domain/scoring/assessment';
import type { TakeStatus, WorkStatus } from '@cuebird/domain/works/work';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  smallint,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { clips } from '../clips/tables';
import { instant } from '../database/columns';

export const works = pgTable(
  'works',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    clipId: text()
      .notNull()
      .references(() => clips.id),
    lang: text().$type<LearningLanguage>().notNull(),
    speaker: text(),
    /** In a joint dub each learner has a work, and each work names the other. */
    partnerWorkId: uuid().references((): AnyPgColumn => works.id, { onDelete: 'set null' }),
    status: text().$type<WorkStatus>().notNull(),
    startedAsMember: boolean().notNull(),
    overall: smallint(),
    accuracy: smallint(),
    fluency: smallint(),
    completeness: smallint(),
    intonation: smallint(),
    hasCopiedTake: boolean().notNull().default(false),
    mixKey: text(),
    likes: integer().notNull().default(0),
    boosted: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    finishedAt: instant(),
    finishedLocalDate: date(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.userId, table.clipId),
    index().on(table.clipId),
    index().on(table.partnerWorkId),
  ],
);
export type WorkRow = typeof works.$inferSelect;

export const takes = pgTable(
  'takes',
  {
    id: uuid().primaryKey(),
    workId: uuid()
      .notNull()
      .references(() => works.id, { onDelete: 'cascade' }),
    lineIndex: integer().notNull(),
    /** The line as it was recorded, so that a report outlives a change to the clip. */
    line: jsonb().$type<Line>().notNull(),
    /** Increases with each new or restored take; a line's highest audible take counts. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    status: text().$type<TakeStatus>().notNull(),
    assessment: jsonb().$type<Assessment>(),
    waveform: jsonb().$type<number[]>().notNull().default([]),
    speechRms: real(),
    audioKey: text().notNull(),
    localDate: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.workId, table.sequenceNumber)],
);
export type TakeRow = typeof takes.$inferSelect;
