import { and, eq, inArray, or, sql } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { works } from '../works/tables';
import { getPublicWork } from './feed';
import { raiseFeedScore } from './publishing';
import { workLikes } from './tables';

/** Both works of a joint dub carry its like count. Returns the ids of the changed works. */
async function changeLikeCounts(
  transaction: Database,
  likes: { workId: string }[],
  change: number,
): Promise<string[]> {
  const workIds = likes.map((like) => like.workId);
  const changedWorks = await transaction
    .update(works)
    .set({ likes: sql`${works.likes} + ${change}` })
    .where(or(inArray(works.id, workIds), inArray(works.partnerWorkId, workIds)))
    .returning({ id: works.id });
  return changedWorks.map((work) => work.id);
}

/** Deletes a learner's like of one work, or without workId all their likes. */
export async function deleteLikes(
  transaction: Database,
  userId: string,
  workId?: string,
): Promise<void> {
  const deletedLikes = await transaction
    .delete(workLikes)
    .where(and(eq(workLikes.userId, userId), workId ? eq(workLikes.workId, workId) : undefined))
    .returning();
  await changeLikeCounts(transaction, deletedLikes, -1);
}

export async function setWorkLike(
  context: ServerContext,
  learner: Learner,
  requestedWorkId: string,
  isLiked: boolean,
): Promise<void> {
  const { id: workId } = await getPublicWork(context, learner, requestedWorkId);
  await context.database.transaction(async (transaction) => {
    if (!isLiked) return deleteLikes(transaction, learner.id, workId);
    const newLikes = await transaction
      .insert(workLikes)
      .values({ workId, userId: learner.id })
      .onConflictDoNothing()
      .returning();
    if (newLikes.length > 0)
      await raiseFeedScore(transaction, await changeLikeCounts(transaction, newLikes, 1));
  });
}
