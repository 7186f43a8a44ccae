import type { AvatarId, Goal, Identity, Role } from '@cuebird/domain/accounts/profile';
import type { CefrLevel, LearningLanguage, StudyLanguage } from '@cuebird/domain/languages';
import { date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  recipient: text().notNull().unique(),
  /** Empty until onboarding is complete. */
  displayName: text().notNull().default(''),
  avatarId: text().$type<AvatarId>().notNull().default('mia'),
  learnLang: text().$type<LearningLanguage>().notNull().default('en-US'),
  identity: text().$type<Identity>().notNull().default('workingAdult'),
  goal: text().$type<Goal>().notNull().default('conversation'),
  levels: jsonb().$type<Partial<Record<StudyLanguage, CefrLevel>>>().notNull().default({}),
  role: text().$type<Role>().notNull().default('learner'),
  createdAt: instant().notNull().defaultNow(),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const verificationCodes = pgTable('verification_codes', {
  recipient: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const levelRecords = pgTable(
  'level_records',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    level: text().$type<CefrLevel>().notNull(),
    localDate: date().notNull(),
  },
  (table) => [index().on(table.userId, table.studyLanguage)],
);
