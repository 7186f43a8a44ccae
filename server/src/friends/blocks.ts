import { and, eq } from 'drizzle-orm';

import { getLearner } from '../accounts/learners';
import { contests } from '../contests/tables';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { inboxItems } from '../inbox/tables';
import { jointDubs } from '../joint-dubs/tables';
import { deleteEmptyDrafts } from '../works/workRows';
import { removeFriendship } from './friendships';
import { isPairOf } from './relations';
import { blocks } from './tables';

export async function blockLearner(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId)
    throw new ApiError(400, 'invalidRequest', 'A learner cannot block their own account');
  await getLearner(context, blockedId);
  await context.database.transaction(async (transaction) => {
    await transaction.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    await removeFriendship(transaction, blockerId, blockedId);
    await transaction
      .delete(inboxItems)
      .where(isPairOf([inboxItems.userId, inboxItems.senderId], blockerId, blockedId));
    const cancelledContests = await transaction
      .update(contests)
      .set({ state: 'cancelled' })
      .where(
        and(
          eq(contests.state, 'invited'),
          isPairOf([contests.challengerId, contests.opponentId], blockerId, blockedId),
        ),
      )
      .returning({ workId: contests.challengerWorkId });
    const cancelledJointDubs = await transaction
      .update(jointDubs)
      .set({ state: 'cancelled' })
      .where(
        and(
          eq(jointDubs.state, 'pending'),
          isPairOf([jointDubs.hostId, jointDubs.guestId], blockerId, blockedId),
        ),
      )
      .returning({ workId: jointDubs.hostWorkId });
    await deleteEmptyDrafts(
      transaction,
      [...cancelledContests, ...cancelledJointDubs].map(({ workId }) => workId),
    );
  });
}

export async function unblockLearner(
  { database }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}
