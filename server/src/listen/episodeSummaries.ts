import { getChannelId, type EpisodeSummary } from '@cuebird/domain/listen/episode';
import { EMPTY_PROGRESS } from '@cuebird/domain/listen/progress';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import { users } from '../accounts/tables';
import type { Database } from '../database/connection';
import { hasNoBlockWith } from '../friends/relations';
import { episodeProgress, episodes, type EpisodeRow } from './tables';

interface SummaryRow extends Pick<EpisodeRow, 'mediaKey' | 'sortOrder' | 'transcript'> {
  summary: EpisodeSummary;
}

interface SummaryQuery {
  conditions: (SQL | undefined)[];
  /** Comes before the catalogue's order. */
  orderBy?: SQL[];
  limit: number;
  includesTranscript?: boolean;
}

export function createVisibleCondition(learner: Learner): SQL {
  const isUnblocked = sql`(${episodes.ownerId} is null or ${hasNoBlockWith(learner.id, episodes.ownerId)})`;
  return sql`(${episodes.ownerId} = ${learner.id} or (${episodes.status} = 'approved' and ${isUnblocked}))`;
}

export function createUnlockedCondition(learner: Learner): SQL | undefined {
  return learner.isMember ? undefined : eq(episodes.membersOnly, false);
}

export function createProgressJoinCondition(learner: Learner): SQL | undefined {
  return and(eq(episodeProgress.episodeId, episodes.id), eq(episodeProgress.userId, learner.id));
}

/** Selects among the episodes that learner may see, each with the learner's progress. */
export async function selectEpisodeSummaries(
  database: Database,
  learner: Learner,
  { conditions, orderBy = [], limit, includesTranscript }: SummaryQuery,
): Promise<SummaryRow[]> {
  const rows = await database
    .select({
      episode: omit(getTableColumns(episodes), ['lines', 'transcript', 'contentHash']),
      transcript: includesTranscript ? episodes.transcript : sql<string>`''`,
      progress: episodeProgress,
      ownerName: users.displayName,
    })
    .from(episodes)
    .leftJoin(episodeProgress, createProgressJoinCondition(learner))
    .leftJoin(users, eq(users.id, episodes.ownerId))
    .where(and(createVisibleCondition(learner), ...conditions))
    .orderBy(...orderBy, episodes.sortOrder, episodes.id)
    .limit(limit);

  return rows.map(({ episode: { mediaKey, sortOrder, ...episode }, ...row }) => ({
    mediaKey,
    sortOrder,
    transcript: row.transcript,
    summary: {
      ...episode,
      channelId: getChannelId(episode.lang, episode.theme),
      durationSec: Math.round(episode.durationMs / 1000),
      ownerName: row.ownerName,
      progress: row.progress ? omit(row.progress, ['userId', 'episodeId']) : EMPTY_PROGRESS,
    },
  }));
}
