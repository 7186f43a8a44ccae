import type { Page } from '@cuebird/domain/api/pages';
import type { ClipSummary } from '@cuebird/domain/clips/clip';
import type { ClipLike, LikedClipsQuery } from '@cuebird/domain/discovery/endpoints';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import { getVisibleClipRow } from '../clips/clipAccess';
import { convertToClipSummary, getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../http/cursors';
import { isPublicIn } from './clipConditions';
import { clipLikes } from './tables';

function isOwnLike(learner: Learner, clipId: string): SQL | undefined {
  return and(eq(clipLikes.userId, learner.id), eq(clipLikes.clipId, clipId));
}

async function countLikes(database: Database, learner: Learner, clipId: string): Promise<ClipLike> {
  const [likeCount, ownLikeCount] = await Promise.all([
    database.$count(clipLikes, eq(clipLikes.clipId, clipId)),
    database.$count(clipLikes, isOwnLike(learner, clipId)),
  ]);
  return { likeCount, isLiked: ownLikeCount > 0 };
}

export async function getClipLike(
  database: Database,
  learner: Learner,
  clipId: string,
): Promise<ClipLike> {
  await getVisibleClipRow(database, learner, clipId);
  return countLikes(database, learner, clipId);
}

export async function setClipLike(
  database: Database,
  learner: Learner,
  clipId: string,
  isLiked: boolean,
): Promise<ClipLike> {
  await getVisibleClipRow(database, learner, clipId);
  if (isLiked) {
    await database.insert(clipLikes).values({ userId: learner.id, clipId }).onConflictDoNothing();
  } else {
    await database.delete(clipLikes).where(isOwnLike(learner, clipId));
  }
  return countLikes(database, learner, clipId);
}

export async function listLikedClips(
  context: ServerContext,
  learner: Learner,
  { lang = learner.learnLang, cursor, limit }: LikedClipsQuery,
): Promise<Page<ClipSummary>> {
  const { sequenceNumber } = clipLikes;
  const lastSequenceNumber = decodeCursor(cursor, z.int());
  const rows = await context.database
    .select({ ...getClipSummaryColumns(learner), sequenceNumber })
    .from(clipLikes)
    .innerJoin(clips, eq(clips.id, clipLikes.clipId))
    .where(
      and(
        eq(clipLikes.userId, learner.id),
        isPublicIn(lang),
        lastSequenceNumber === undefined ? undefined : lt(sequenceNumber, lastSequenceNumber),
      ),
    )
    .orderBy(desc(sequenceNumber))
    .limit(limit + 1);
  return createPage(
    rows,
    limit,
    (row) => convertToClipSummary(context, learner, row),
    (row) => row.sequenceNumber,
  );
}
