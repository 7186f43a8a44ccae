import type { Profile, ProfileFields } from '@cuebird/domain/accounts/profile';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/apiError';
import { deriveMembership, type Membership } from '../membership/membership';
import { subscriptions } from '../membership/tables';
import { levelRecords, users, type UserRow } from './tables';

/** A signed-in user with the membership that holds at the time of the request. */
export type Learner = UserRow & Membership;

export async function getLearner(context: ServerContext, userId: string): Promise<Learner> {
  const [row] = await context.database
    .select({ user: users, subscription: subscriptions })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, userId));
  if (!row) throw createNotFoundError('learner', userId);
  return { ...row.user, ...deriveMembership(row.subscription, context.clock.getNow()) };
}

/** Returns the id of the account with this canonical address, creating the account if needed. */
export async function findOrCreateUser(context: ServerContext, recipient: string): Promise<string> {
  const [user] = await context.database
    .insert(users)
    .values({ recipient, createdAt: context.clock.getNow() })
    .onConflictDoUpdate({ target: users.recipient, set: { recipient } })
    .returning({ id: users.id });
  return user.id;
}

export function convertToProfile({ levels, ...learner }: Learner): Profile {
  return {
    ...learner,
    isOnboarded: learner.displayName !== '',
    cefrLevel: levels[getStudyLanguage(learner.learnLang)] ?? null,
    memberUntil: learner.memberUntil?.toISOString() ?? null,
    createdAt: learner.createdAt.toISOString(),
  };
}

export async function updateProfile(
  context: ServerContext,
  learner: Learner,
  changes: Partial<ProfileFields>,
): Promise<Profile> {
  if (Object.keys(changes).length > 0) {
    await context.database.update(users).set(changes).where(eq(users.id, learner.id));
  }
  return convertToProfile({ ...learner, ...changes });
}

/** Sets the learner's level in one study language and appends it to the level history. */
export async function saveLevel(
  transaction: Database,
  record: typeof levelRecords.$inferInsert,
): Promise<void> {
  const levelChange = JSON.stringify({ [record.studyLanguage]: record.level });
  await transaction
    .update(users)
    .set({ levels: sql`${users.levels} || ${levelChange}::jsonb` })
    .where(eq(users.id, record.userId));
  await transaction.insert(levelRecords).values(record);
}
