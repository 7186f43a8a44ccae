import type { Page } from '@cuebird/domain/api/pages';
import type { EpisodeListQuery } from '@cuebird/domain/listen/endpoints';
import { isEpisodeLocked, type Episode, type ListedEpisode } from '@cuebird/domain/listen/episode';
import { slugSchema } from '@cuebird/domain/api/endpoint';
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import { ApiError, createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { signMediaUrl } from '../media/mediaUrls';
import { createUnlockedCondition, selectEpisodeSummaries } from './episodeSummaries';
import { episodes } from './tables';

const sortKeySchema = z.object({ sortOrder: z.int32(), id: slugSchema });

function createAfterCondition({ sortOrder, id }: z.infer<typeof sortKeySchema>): SQL {
  return sql`(${episodes.sortOrder}, ${episodes.id}) > (${sortOrder}, ${id})`;
}

export async function listEpisodes(
  context: ServerContext,
  learner: Learner,
  query: EpisodeListQuery,
): Promise<Page<ListedEpisode>> {
  const after = decodeCursor(query.cursor, sortKeySchema);
  const rows = await selectEpisodeSummaries(context.database, learner, {
    conditions: [
      eq(episodes.lang, query.lang ?? learner.learnLang),
      query.theme && eq(episodes.theme, query.theme),
      after && createAfterCondition(after),
    ],
    limit: query.limit + 1,
    includesTranscript: query.transcripts === 'include',
  });
  return createPage(
    rows,
    query.limit,
    ({ summary, mediaKey, transcript }) =>
      isEpisodeLocked(summary, learner)
        ? { ...summary, isLocked: true, audioUrl: null, transcript: '' }
        : { ...summary, isLocked: false, audioUrl: signMediaUrl(context, mediaKey), transcript },
    ({ sortOrder, summary }) => ({ sortOrder, id: summary.id }),
  );
}

export async function getEpisode(
  context: ServerContext,
  learner: Learner,
  episodeId: string,
): Promise<Episode> {
  const { database } = context;
  const hasId = eq(episodes.id, episodeId);
  const [[row], [content]] = await Promise.all([
    selectEpisodeSummaries(database, learner, { conditions: [hasId], limit: 1 }),
    database
      .select({ lines: episodes.lines, transcript: episodes.transcript })
      .from(episodes)
      .where(hasId),
  ]);
  if (!row || !content) throw createNotFoundError('episode', episodeId);
  const { summary, sortOrder, mediaKey } = row;
  if (isEpisodeLocked(summary, learner))
    throw new ApiError(403, 'membershipRequired', `Episode ${episodeId} is members-only`);

  const nextRows = await selectEpisodeSummaries(database, learner, {
    conditions: [
      eq(episodes.lang, summary.lang),
      eq(episodes.theme, summary.theme),
      createUnlockedCondition(learner),
      createAfterCondition({ sortOrder, id: episodeId }),
    ],
    limit: 1,
  });
  return {
    ...summary,
    ...content,
    audioUrl: signMediaUrl(context, mediaKey),
    nextEpisodeId: nextRows.at(0)?.summary.id ?? null,
  };
}
