import type { Page } from '@cuebird/domain/api/pages';
import type { InvitationAnswer } from '@cuebird/domain/community/invitations';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { identity } from 'es-toolkit';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import { getUnlockedClipRow } from '../clips/clipAccess';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rateLimits';

const INVITATION_LIMIT: RateLimit = {
  name: 'Sending invitations',
  maxCount: 50,
  windowSec: 24 * 60 * 60,
  errorCode: 'rateLimited',
};

const sortKeySchema = z.object({ expiresAt: z.iso.datetime(), id: z.uuid() });
type SortKey = z.infer<typeof sortKeySchema>;

/** Matches the contests or joint dubs that follow cursor, in a list with the newest first. */
export function isAfterCursor(
  table: Record<keyof SortKey, Column>,
  cursor: string | undefined,
): SQL | undefined {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  return sortKey && sql`(${table.expiresAt}, ${table.id}) < (${sortKey.expiresAt}, ${sortKey.id})`;
}

export function createInvitationPage<Item extends SortKey>(
  items: Item[],
  limit: number,
): Page<Item> {
  return createPage(items, limit, identity, ({ expiresAt, id }) => ({ expiresAt, id }));
}

/** Throws unless learner may dub clipId together with others. */
export async function checkClipIsShareable(
  database: Database,
  learner: Learner,
  clipId: string,
): Promise<void> {
  const clip = await getUnlockedClipRow(database, learner, clipId);
  if (clip.status !== 'approved')
    throw new ApiError(409, 'clipNotPublic', `Clip ${clipId} has status ${clip.status}`);
}

export function consumeInvitationLimit(context: ServerContext, learner: Learner): Promise<void> {
  return consumeRateLimit(context, INVITATION_LIMIT, learner.id);
}

/** Throws unless a contest or joint-dub invitation can take this answer from the caller. */
export function checkCanAnswer(
  invitation: { id: string; state: string },
  answer: InvitationAnswer,
  isInviter: boolean,
): void {
  if (isInviter && answer === 'accept')
    throw new ApiError(400, 'cannotInviteSelf', 'The inviter cannot accept');
  if (isInviter !== (answer === 'cancel'))
    throw new ApiError(403, 'forbidden', `answer ${answer} is for the other learner`);
  if (invitation.state === 'expired')
    throw new ApiError(409, 'invitationExpired', `Invitation ${invitation.id} has expired`);
  if (invitation.state !== 'invited' && invitation.state !== 'pending') {
    throw new ApiError(
      409,
      'invitationAnswered',
      `Invitation ${invitation.id} has state ${invitation.state}`,
    );
  }
}
