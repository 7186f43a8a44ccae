import type { Page } from '@cuebird/domain/api/pages';
import type { Clip, ClipSummary, Line } from '@cuebird/domain/clips/clip';
import type { ClipListQuery } from '@cuebird/domain/clips/endpoints';
import { UNFINISHED_STATUSES } from '@cuebird/domain/works/work';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { signOptionalMediaUrl } from '../media/mediaUrls';
import { works } from '../works/tables';
import { isClipVisible } from './clipAccess';
import { convertToClipSummary, getClipSummaryColumns } from './clipSummaries';
import { normalizeSearchText } from './searchText';
import { clipLines, clips } from './tables';

const sortKeySchema = z.object({ sortOrder: z.int32(), id: z.string() });

export async function listClips(
  context: ServerContext,
  learner: Learner,
  query: ClipListQuery,
): Promise<Page<ClipSummary>> {
  const after = decodeCursor(query.cursor, sortKeySchema);
  const searchTerms = normalizeSearchText(query.search ?? '')
    .split(' ')
    .filter(Boolean);
  const rows = await context.database
    .select(getClipSummaryColumns(learner))
    .from(clips)
    .where(
      and(
        eq(clips.lang, query.lang ?? learner.learnLang),
        eq(clips.status, 'approved'),
        query.kind && eq(clips.kind, query.kind),
        query.level && eq(clips.level, query.level),
        ...searchTerms.map((term) => sql`strpos(${clips.searchText}, ${term}) > 0`),
        after && sql`(${clips.sortOrder}, ${clips.id}) > (${after.sortOrder}, ${after.id})`,
      ),
    )
    .orderBy(clips.sortOrder, clips.id)
    .limit(query.limit + 1);
  return createPage(
    rows,
    query.limit,
    (row) => convertToClipSummary(context, learner, row),
    ({ clip }) => ({ sortOrder: clip.sortOrder, id: clip.id }),
  );
}

export function listClipLines(database: Database, clipId: string): Promise<Line[]> {
  return database
    .select(omit(getTableColumns(clipLines), ['clipId', 'preparedText', 'reference']))
    .from(clipLines)
    .where(eq(clipLines.clipId, clipId))
    .orderBy(clipLines.index);
}

async function hasUnfinishedWork(
  database: Database,
  learner: Learner,
  clipId: string,
): Promise<boolean> {
  const isUnfinishedWork = and(
    eq(works.userId, learner.id),
    eq(works.clipId, clipId),
    inArray(works.status, UNFINISHED_STATUSES),
  );
  return (await database.$count(works, isUnfinishedWork)) > 0;
}

export async function getClip(
  context: ServerContext,
  learner: Learner,
  clipId: string,
): Promise<Clip> {
  const { database } = context;
  const [row] = await database
    .select(getClipSummaryColumns(learner))
    .from(clips)
    .where(eq(clips.id, clipId));
  if (!row || !isClipVisible(row.clip, learner)) throw createNotFoundError('clip', clipId);

  const summary = convertToClipSummary(context, learner, row);
  // A work that was started during a membership can be finished after it lapses.
  const canPlay = !summary.isLocked || (await hasUnfinishedWork(database, learner, clipId));
  return {
    ...summary,
    mediaUrl: canPlay ? signOptionalMediaUrl(context, row.clip.mediaKey) : null,
    backgroundUrl: canPlay ? signOptionalMediaUrl(context, row.clip.backgroundKey) : null,
    speakers: row.clip.speakers,
    tempo: row.clip.tempo,
    lines: await listClipLines(database, clipId),
  };
}
