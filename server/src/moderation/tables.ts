import type { DecisionRecord } from '@cuebird/domain/moderation/decision';
import type { ReportReason, ReportTarget } from '@cuebird/domain/moderation/report';
import { bigint, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../database/columns';

/** Learners' open reports. A decision deletes all those on its target. */
export const contentReports = pgTable(
  'content_reports',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    targetKind: text().$type<ReportTarget['kind']>().notNull(),
    targetId: text().notNull(),
    /** Null for the starter catalogue. */
    authorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text().$type<ReportReason>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.targetKind, table.targetId, table.reporterId)],
);

export const moderationDecisions = pgTable(
  'moderation_decisions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    decision: text().$type<DecisionRecord['decision']>().notNull(),
    targetKind: text().$type<DecisionRecord['targetKind']>().notNull(),
    targetId: text().notNull(),
    title: text().notNull(),
    reason: text(),
    authorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.authorId), index().on(table.moderatorId)],
);
