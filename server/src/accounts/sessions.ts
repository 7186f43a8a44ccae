import { createHash, randomBytes } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { deriveMembership } from '../membership/membership';
import { subscriptions } from '../membership/tables';
import type { Learner } from './learners';
import { sessions, users } from './tables';

const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
const LAST_USED_PRECISION_MS = 60 * 60 * 1000;

export interface Authentication {
  learner: Learner;
  sessionToken: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** A session that was last used at or before this instant has expired. */
export function getSessionCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
}

/** Returns the token of a new session. */
export async function createSession(context: ServerContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await context.database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: context.clock.getNow() });
  return token;
}

export async function revokeSession(context: ServerContext, sessionToken: string): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.tokenHash, hashToken(sessionToken)));
}

/** Resolves an Authorization header to its learner, or throws 401. */
export async function authenticate(
  context: ServerContext,
  authorization: string | undefined,
): Promise<Authentication> {
  const sessionToken = authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
  const now = context.clock.getNow();
  const isSession = eq(sessions.tokenHash, hashToken(sessionToken));
  const [row] = await context.database
    .select({ user: users, subscription: subscriptions, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(and(isSession, gt(sessions.lastUsedAt, getSessionCutoff(now))));
  if (!row)
    throw new ApiError(401, 'unauthenticated', 'The bearer token is missing, revoked or expired');

  if (now.getTime() - row.lastUsedAt.getTime() > LAST_USED_PRECISION_MS) {
    await context.database.update(sessions).set({ lastUsedAt: now }).where(isSession);
  }
  return { sessionToken, learner: { ...row.user, ...deriveMembership(row.subscription, now) } };
}
