import type { Page } from '@cuebird/domain/api/pages';
import type { Clip } from '@cuebird/domain/clips/clip';
import type { FeedQuery } from '@cuebird/domain/discovery/endpoints';
import { and, eq, inArray, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import { getVisibleClipRow } from '../clips/clipAccess';
import { convertToClipSummary, getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../http/cursors';
import { signOptionalMediaUrl } from '../media/mediaUrls';
import { isPublicIn, subqueryBuilder } from './clipConditions';
import { loadLinesByClipId } from './clipLineQueries';
import { feedViews } from './tables';

const MAX_SCENE_DURATION_MS = 60_000;

const sortKeySchema = z.object({ rank: z.int32(), sortOrder: z.int32(), id: z.string() });

const isFeedMaterial = or(
  eq(clips.kind, 'feed'),
  and(inArray(clips.kind, ['vocab', 'dub']), lte(clips.durationMs, MAX_SCENE_DURATION_MS)),
);

/** Ranks firstClipId, then unwatched clips, then watched ones; in each group feed clips lead. */
function getFeedRank(learner: Learner, { visitId, firstClipId }: FeedQuery): SQL<number> {
  const watchedClipIds = subqueryBuilder
    .select({ clipId: feedViews.clipId })
    .from(feedViews)
    .where(
      and(eq(feedViews.userId, learner.id), visitId ? ne(feedViews.visitId, visitId) : undefined),
    );
  const isFeedKind = eq(clips.kind, 'feed');
  return sql`case
    when ${clips.id} = ${firstClipId ?? null} then 0
    when ${clips.id} not in ${watchedClipIds} then case when ${isFeedKind} then 1 else 2 end
    else case when ${isFeedKind} then 3 else 4 end
  end`;
}

export async function listFeed(
  context: ServerContext,
  learner: Learner,
  query: FeedQuery,
): Promise<Page<Clip>> {
  const after = decodeCursor(query.cursor, sortKeySchema);
  const rank = getFeedRank(learner, query);
  const sortKey = sql`${rank}, ${clips.sortOrder}, ${clips.id}`;
  const rows = await context.database
    .select({ ...getClipSummaryColumns(learner), rank })
    .from(clips)
    .where(
      and(
        isPublicIn(query.lang ?? learner.learnLang),
        isFeedMaterial,
        after && sql`(${sortKey}) > (${after.rank}, ${after.sortOrder}, ${after.id})`,
      ),
    )
    .orderBy(sortKey)
    .limit(query.limit + 1);
  const clipIds = rows.map((row) => row.clip.id);
  const linesByClipId = await loadLinesByClipId(context.database, clipIds);
  return createPage(
    rows,
    query.limit,
    (row) => {
      const summary = convertToClipSummary(context, learner, row);
      const { id, mediaKey, backgroundKey, speakers, tempo } = row.clip;
      return {
        ...summary,
        mediaUrl: summary.isLocked ? null : signOptionalMediaUrl(context, mediaKey),
        backgroundUrl: summary.isLocked ? null : signOptionalMediaUrl(context, backgroundKey),
        speakers,
        tempo,
        lines: linesByClipId[id] ?? [],
      };
    },
    (row) => ({ rank: row.rank, sortOrder: row.clip.sortOrder, id: row.clip.id }),
  );
}

export async function recordFeedView(
  database: Database,
  learner: Learner,
  view: { clipId: string; visitId: string },
): Promise<void> {
  await getVisibleClipRow(database, learner, view.clipId);
  await database
    .insert(feedViews)
    .values({ ...view, userId: learner.id })
    .onConflictDoNothing();
}
