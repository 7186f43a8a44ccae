import { UNDECIDED_STATES } from '@cuebird/domain/community/contests';
import { getLeaderboardWeek } from '@cuebird/domain/community/leaderboards';
import { calculateFeedScore, type Publication } from '@cuebird/domain/community/publications';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import { clips } from '../clips/tables';
import { findContestOfWork } from '../contests/settlement';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/apiError';
import { findJointDubOfWork, notifyPartner } from '../joint-dubs/jointDubRows';
import { works, type WorkRow } from '../works/tables';
import { getOwnWorkRow } from '../works/workRows';
import { publications } from './tables';
import { listDubWorkIds, refreshVisibility } from './visibility';

/** Returns why work cannot be published, or null if it can. */
async function findPublishingError(
  context: ServerContext,
  work: WorkRow,
): Promise<ApiError | null> {
  if (work.status !== 'done' && work.status !== 'published') {
    return new ApiError(409, 'workNotPublishable', `Work ${work.id} has status ${work.status}`);
  }
  if (
    (await context.database.$count(
      clips,
      and(eq(clips.id, work.clipId), eq(clips.status, 'approved')),
    )) === 0
  ) {
    return new ApiError(409, 'clipNotPublic', `Clip ${work.clipId} is not approved`);
  }
  const contest = await findContestOfWork(context, work.id);
  if (contest && UNDECIDED_STATES.includes(contest.state)) {
    return new ApiError(409, 'contestEntryHidden', `Contest ${contest.id} is not decided`);
  }
  return null;
}

async function hasConsent(database: Database, workId: string): Promise<boolean> {
  return (
    (await database.$count(
      publications,
      and(eq(publications.workId, workId), publications.hasConsent),
    )) > 0
  );
}

async function getPublicationState(
  context: ServerContext,
  work: WorkRow,
): Promise<Publication['state']> {
  if (work.status === 'published') return 'published';
  if (await findPublishingError(context, work)) return 'unavailable';
  return (await hasConsent(context.database, work.id)) ? 'awaitingPartner' : 'private';
}

export async function getPublication(
  context: ServerContext,
  learner: Learner,
  workId: string,
): Promise<Publication> {
  const work = await getOwnWorkRow(context.database, learner, workId);
  return {
    state: await getPublicationState(context, work),
    contestId: (await findContestOfWork(context, workId))?.id ?? null,
    jointDubId: (await findJointDubOfWork(context.database, workId))?.id ?? null,
  };
}

/** Raises the feed score of a dub to what its current scores, likes and boost give. */
export async function raiseFeedScore(transaction: Database, workIds: string[]): Promise<void> {
  const rows = await transaction
    .select({ work: works, publishedAt: publications.publishedAt })
    .from(publications)
    .innerJoin(works, eq(works.id, publications.workId))
    .where(inArray(publications.workId, workIds));
  const feedScore = Math.max(
    ...rows.map(({ work, publishedAt }) =>
      calculateFeedScore({ ...work, overall: work.overall ?? 0, publishedAt }),
    ),
  );
  await transaction
    .update(publications)
    .set({ feedScore: sql`greatest(${publications.feedScore}, ${feedScore})` })
    .where(inArray(publications.workId, workIds));
}

async function lockDubWorks(transaction: Database, work: WorkRow): Promise<string[]> {
  const workIds = listDubWorkIds(work);
  await transaction
    .select({ id: works.id })
    .from(works)
    .where(inArray(works.id, workIds))
    .orderBy(works.id)
    .for('no key update');
  return workIds;
}

export async function publishWork(
  context: ServerContext,
  learner: Learner,
  workId: string,
): Promise<void> {
  const work = await getOwnWorkRow(context.database, learner, workId);
  const error = await findPublishingError(context, work);
  if (error) throw error;

  await context.database.transaction(async (transaction) => {
    const workIds = await lockDubWorks(transaction, work);
    if (await hasConsent(transaction, workId)) return;
    const publishedAt = context.clock.getNow();
    const { weekStart } = getLeaderboardWeek(
      work.finishedAt ?? publishedAt,
      context.config.LEADERBOARD_TIME_ZONE,
    );
    await transaction
      .insert(publications)
      .values({ workId, lang: work.lang, hasConsent: true, feedScore: 0, weekStart, publishedAt })
      .onConflictDoUpdate({ target: publications.workId, set: { hasConsent: true } });
    await transaction.update(works).set({ boosted: learner.isMember }).where(eq(works.id, workId));
    await raiseFeedScore(transaction, workIds);
    await refreshVisibility(transaction, inArray(works.id, workIds));
    if (work.partnerWorkId && !(await hasConsent(transaction, work.partnerWorkId))) {
      await notifyPartner(context, transaction, work, 'jointDubPublishRequested');
    }
  });
}

export async function unpublishWork(
  context: ServerContext,
  learner: Learner,
  workId: string,
): Promise<void> {
  const work = await getOwnWorkRow(context.database, learner, workId);
  await context.database.transaction(async (transaction) => {
    const workIds = await lockDubWorks(transaction, work);
    await transaction
      .update(publications)
      .set({ hasConsent: false })
      .where(eq(publications.workId, workId));
    await refreshVisibility(transaction, inArray(works.id, workIds));
  });
}
