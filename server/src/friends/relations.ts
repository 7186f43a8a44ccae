import type { RelatedLearner, Relation } from '@cuebird/domain/community/learners';
import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { getLearnerSummaryColumns } from '../accounts/learnerSummaries';
import { users } from '../accounts/tables';
import type { Database } from '../database/connection';
import { ApiError } from '../http/apiError';
import { blocks, friendships } from './tables';

/** Matches rows whose two columns hold the two learners, in either order. */
export function isPairOf(
  [first, second]: [Column, Column],
  learnerId: string,
  otherId: string | Column,
): SQL | undefined {
  return or(
    and(eq(first, learnerId), eq(second, otherId)),
    and(eq(first, otherId), eq(second, learnerId)),
  );
}

export function isFriendshipOf(learnerId: string, otherId: string | Column): SQL | undefined {
  return isPairOf([friendships.requesterId, friendships.addresseeId], learnerId, otherId);
}

function isBlockBetween(learnerId: string, otherId: string | Column): SQL | undefined {
  return isPairOf([blocks.blockerId, blocks.blockedId], learnerId, otherId);
}

/** Matches rows whose learner in otherColumn has not blocked learnerId, nor been blocked by them. */
export function hasNoBlockWith(learnerId: string, otherColumn: Column): SQL {
  return sql`not exists (select from ${blocks} where ${isBlockBetween(learnerId, otherColumn)})`;
}

export async function hasBlock(
  database: Database,
  learnerId: string,
  otherId: string,
): Promise<boolean> {
  return (await database.$count(blocks, isBlockBetween(learnerId, otherId))) > 0;
}

/** Throws unless learnerId may send otherId a request or an invitation. */
export async function checkCanContact(
  database: Database,
  learnerId: string,
  otherId: string,
): Promise<void> {
  if (learnerId === otherId)
    throw new ApiError(400, 'cannotInviteSelf', 'A learner cannot invite their own account');
  const blockRows = await database.select().from(blocks).where(isBlockBetween(learnerId, otherId));
  if (blockRows.some(({ blockerId }) => blockerId === learnerId))
    throw new ApiError(403, 'learnerBlocked', `The caller has blocked learner ${otherId}`);
  if (blockRows.length > 0)
    throw new ApiError(403, 'learnerUnavailable', `Learner ${otherId} cannot be contacted`);
}

export async function areFriends(
  database: Database,
  learnerId: string,
  otherId: string,
): Promise<boolean> {
  const isAccepted = and(isFriendshipOf(learnerId, otherId), friendships.isAccepted);
  return (await database.$count(friendships, isAccepted)) > 0;
}

export async function checkAreFriends(
  database: Database,
  learnerId: string,
  otherId: string,
): Promise<void> {
  if (!(await areFriends(database, learnerId, otherId)))
    throw new ApiError(403, 'notFriends', `Learner ${otherId} is not a friend`);
}

function getFriendshipRelation(
  friendship: typeof friendships.$inferSelect,
  learnerId: string,
): Relation {
  if (friendship.isAccepted) return 'friend';
  return friendship.requesterId === learnerId ? 'requestSent' : 'requestReceived';
}

/** Lists the friends, pending requests and blocked learners of learnerId, by name. */
export async function listRelatedLearners(
  database: Database,
  learnerId: string,
): Promise<RelatedLearner[]> {
  const friendRows = await database
    .select({ learner: getLearnerSummaryColumns(users), friendship: friendships })
    .from(friendships)
    .innerJoin(users, isFriendshipOf(learnerId, users.id));
  const blockedLearners = await database
    .select(getLearnerSummaryColumns(users))
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, learnerId));
  return sortBy(
    [
      ...friendRows.map(({ learner, friendship }) => ({
        ...learner,
        relation: getFriendshipRelation(friendship, learnerId),
      })),
      ...blockedLearners.map((learner) => ({ ...learner, relation: 'blocked' as const })),
    ],
    ['displayName'],
  );
}
