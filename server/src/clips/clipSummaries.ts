import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { and, eq, max, sql, type SQL } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import { signOptionalMediaUrl } from '../media/mediaUrls';
import { works } from '../works/tables';
import { isClipLocked, isClipVisible } from './clipAccess';
import { clips, series, type ClipRow } from './tables';

export interface ClipSummaryRow {
  clip: ClipRow;
  seriesTitle: string | null;
  bestScore: number | null;
}

type ClipSummaryColumns = {
  clip: typeof clips;
  seriesTitle: SQL<string | null>;
  bestScore: SQL<number | null>;
};

/** Returns the selection of a ClipSummaryRow, for any query that includes the clips table. */
export function getClipSummaryColumns(learner: Learner): ClipSummaryColumns {
  const ownWorks = alias(works, 'own_works');
  const seriesTitle = new QueryBuilder()
    .select({ title: series.title })
    .from(series)
    .where(eq(series.id, clips.seriesId));
  const bestScore = new QueryBuilder()
    .select({ score: max(ownWorks.overall) })
    .from(ownWorks)
    .where(and(eq(ownWorks.userId, learner.id), eq(ownWorks.clipId, clips.id)));
  return { clip: clips, seriesTitle: sql`${seriesTitle}`, bestScore: sql`${bestScore}` };
}

export function convertToClipSummary(
  context: ServerContext,
  learner: Learner,
  { clip, seriesTitle, bestScore }: ClipSummaryRow,
): ClipSummary {
  const { seriesId, episodeNumber } = clip;
  return {
    id: clip.id,
    ...pick(clip, ['title', 'titleTranslations', 'lang', 'kind', 'level', 'tags']),
    ...pick(clip, ['lineCount', 'membersOnly', 'ownerId', 'status']),
    durationSec: Math.round(clip.durationMs / 1000),
    aspectRatio: clip.width / clip.height,
    coverUrl: isClipVisible(clip, learner) ? signOptionalMediaUrl(context, clip.coverKey) : null,
    isLocked: isClipLocked(clip, learner),
    series:
      seriesId && seriesTitle && episodeNumber
        ? { id: seriesId, title: seriesTitle, episodeNumber }
        : null,
    bestScore,
  };
}
