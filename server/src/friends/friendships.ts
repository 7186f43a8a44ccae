import { randomInt } from 'node:crypto';

import {
  FRIEND_CODE_ALPHABET,
  FRIEND_CODE_LENGTH,
  normalizeFriendCode,
  type RelatedLearner,
} from '@cuebird/domain/community/learners';
import { and, eq, not } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError, createNotFoundError } from '../http/apiError';
import { addInboxItem } from '../inbox/inboxItems';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rateLimits';
import { checkCanContact, isFriendshipOf, listRelatedLearners } from './relations';
import { friendCodes, friendships } from './tables';

const FRIEND_REQUEST_LIMIT: RateLimit = {
  name: 'Sending friend requests',
  maxCount: 100,
  windowSec: 24 * 60 * 60,
  errorCode: 'rateLimited',
};

export async function getOrCreateFriendCode(database: Database, userId: string): Promise<string> {
  const [row] = await database.select().from(friendCodes).where(eq(friendCodes.userId, userId));
  if (row) return row.code;
  const characters = Array.from(
    { length: FRIEND_CODE_LENGTH },
    () => FRIEND_CODE_ALPHABET[randomInt(FRIEND_CODE_ALPHABET.length)],
  );
  // A conflict is a concurrent call or a code that is taken; reading again resolves both.
  await database
    .insert(friendCodes)
    .values({ userId, code: characters.join('') })
    .onConflictDoNothing();
  return getOrCreateFriendCode(database, userId);
}

/** Accepts the request of requesterId. Without a pending request it does nothing. */
export async function acceptFriendRequest(
  context: ServerContext,
  learnerId: string,
  requesterId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const acceptedRows = await transaction
      .update(friendships)
      .set({ isAccepted: true })
      .where(
        and(
          eq(friendships.requesterId, requesterId),
          eq(friendships.addresseeId, learnerId),
          not(friendships.isAccepted),
        ),
      )
      .returning();
    if (acceptedRows.length === 0) return;
    await addInboxItem(transaction, {
      userId: requesterId,
      senderId: learnerId,
      event: { kind: 'friendAccepted' },
      createdAt: context.clock.getNow(),
    });
  });
}

export async function requestFriendship(
  context: ServerContext,
  learnerId: string,
  typedCode: string,
): Promise<RelatedLearner> {
  const { database } = context;
  await consumeRateLimit(context, FRIEND_REQUEST_LIMIT, learnerId);
  const [owner] = await database
    .select()
    .from(friendCodes)
    .where(eq(friendCodes.code, normalizeFriendCode(typedCode)));
  if (!owner) throw new ApiError(404, 'friendCodeUnknown', 'No learner has this friendCode');
  await checkCanContact(database, learnerId, owner.userId);

  await database.transaction(async (transaction) => {
    const newRows = await transaction
      .insert(friendships)
      .values({ requesterId: learnerId, addresseeId: owner.userId })
      .onConflictDoNothing()
      .returning();
    if (newRows.length === 0) return;
    await addInboxItem(transaction, {
      userId: owner.userId,
      senderId: learnerId,
      event: { kind: 'friendRequested' },
      createdAt: context.clock.getNow(),
    });
  });
  // Two learners who request each other are friends.
  await acceptFriendRequest(context, learnerId, owner.userId);

  const relatedLearner = (await listRelatedLearners(database, learnerId)).find(
    ({ id }) => id === owner.userId,
  );
  if (!relatedLearner) throw createNotFoundError('learner', owner.userId);
  return relatedLearner;
}

export async function removeFriendship(
  database: Database,
  learnerId: string,
  otherId: string,
): Promise<void> {
  await database.delete(friendships).where(isFriendshipOf(learnerId, otherId));
}
