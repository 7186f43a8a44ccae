import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { users } from '../accounts/tables';
import { clips } from '../clips/tables';
import type { Database } from '../database/connection';
import { refreshLeaderboardEntries } from '../leaderboards/entries';
import { works, type WorkRow } from '../works/tables';
import { publications, workLikes } from './tables';

/** Returns the ids of a work and of its partner's work. The first stands for both in the feed. */
export function listDubWorkIds(work: Pick<WorkRow, 'id' | 'partnerWorkId'>): string[] {
  return compact([work.id, work.partnerWorkId]).sort();
}

/**
 * Derives the status, feed listing and leaderboard entries of the matching works. A work is public
 * while its clip is approved and everyone whose voice it holds consents.
 */
export async function refreshVisibility(transaction: Database, isChangedWork: SQL): Promise<void> {
  const isAffectedWork = sql`${isChangedWork} and exists (select from ${publications} where ${publications.workId} = ${works.id})`;
  // Without this lock, two concurrent changes of one learner would each total without the other.
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(
      inArray(users.id, transaction.select({ id: works.userId }).from(works).where(isAffectedWork)),
    )
    .orderBy(users.id)
    .for('no key update');

  const consentCount = transaction.$count(
    publications,
    sql`${publications.hasConsent} and ${publications.workId} in (${works.id}, ${works.partnerWorkId})`,
  );
  const isPublic = sql`${consentCount} = num_nonnulls(${works.id}, ${works.partnerWorkId})
    and exists (select from ${clips} where ${clips.id} = ${works.clipId} and ${clips.status} = 'approved')`;
  await transaction
    .update(works)
    .set({ status: sql`case when ${isPublic} then 'published' else 'done' end` })
    .where(and(isAffectedWork, inArray(works.status, ['done', 'published'])));
  await transaction
    .update(publications)
    .set({
      isInFeed: sql`${works.status} = 'published' and ${works.id} = least(${works.id}, ${works.partnerWorkId})`,
    })
    .from(works)
    .where(and(eq(works.id, publications.workId), isChangedWork));
  await refreshLeaderboardEntries(transaction, isChangedWork);
}

/**
 * Takes back the consent of each work's owner, and of the partner in a joint dub. The likes go too,
 * because they were given to a mix that is about to change.
 */
export async function withdrawPublications(
  transaction: Database,
  withdrawnWorks: Pick<WorkRow, 'id' | 'partnerWorkId'>[],
): Promise<void> {
  const workIds = withdrawnWorks.flatMap(listDubWorkIds);
  await transaction
    .update(publications)
    .set({ hasConsent: false })
    .where(inArray(publications.workId, workIds));
  await transaction.delete(workLikes).where(inArray(workLikes.workId, workIds));
  await transaction.update(works).set({ likes: 0 }).where(inArray(works.id, workIds));
  await refreshVisibility(transaction, inArray(works.id, workIds));
}
