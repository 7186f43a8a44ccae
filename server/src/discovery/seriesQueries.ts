import {
  calculateSeriesProgress,
  listRoles,
  type Series,
  type SeriesSummary,
} from '@cuebird/domain/discovery/series';
import type { LearningLanguage } from '@cuebird/domain/languages';
import { and, desc, eq, inArray, isNotNull, min, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import {
  convertToClipSummary,
  getClipSummaryColumns,
  type ClipSummaryRow,
} from '../clips/clipSummaries';
import { clips, series } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/apiError';
import { works, type WorkRow } from '../works/tables';
import { isDubbedBy, isPublicIn } from './clipConditions';
import { loadLinesByClipId } from './clipLineQueries';

type RoleWork = Pick<WorkRow, 'clipId' | 'speaker' | 'overall'>;

function listEpisodeRows(
  database: Database,
  learner: Learner,
  seriesIds: string[],
): Promise<ClipSummaryRow[]> {
  return database
    .select(getClipSummaryColumns(learner))
    .from(clips)
    .where(and(inArray(clips.seriesId, seriesIds), eq(clips.status, 'approved')))
    .orderBy(clips.episodeNumber);
}

/** Lists the series in progress, then those not started, then the completed ones. */
export async function listSeriesSummaries(
  context: ServerContext,
  learner: Learner,
  lang: LearningLanguage,
  limit: number,
): Promise<SeriesSummary[]> {
  const { database } = context;
  const isCompleted = sql`bool_and(${isDubbedBy(learner)})`;
  const isStarted = sql`bool_or(${isDubbedBy(learner)})`;
  const rankedRows = await database
    .select({ id: sql<string>`${clips.seriesId}` })
    .from(clips)
    .where(and(isPublicIn(lang), eq(clips.kind, 'series'), isNotNull(clips.seriesId)))
    .groupBy(clips.seriesId)
    .orderBy(isCompleted, desc(isStarted), min(clips.sortOrder))
    .limit(limit);
  const seriesIds = rankedRows.map((row) => row.id);
  const [seriesRows, episodeRows] = await Promise.all([
    database.select().from(series).where(inArray(series.id, seriesIds)),
    listEpisodeRows(database, learner, seriesIds),
  ]);
  const episodes = episodeRows.map((row) => convertToClipSummary(context, learner, row));
  return sortBy(seriesRows, [(row) => seriesIds.indexOf(row.id)]).map((row) => ({
    ...row,
    ...calculateSeriesProgress(episodes.filter((episode) => episode.series?.id === row.id)),
  }));
}

function findBestScore(ownWorks: RoleWork[], clipId: string, speaker: string): number | null {
  const scores = ownWorks
    .filter((work) => work.clipId === clipId && (work.speaker === null || work.speaker === speaker))
    .flatMap((work) => work.overall ?? []);
  return scores.length > 0 ? Math.max(...scores) : null;
}

export async function getSeries(
  context: ServerContext,
  learner: Learner,
  seriesId: string,
): Promise<Series> {
  const { database } = context;
  const [[seriesRow], episodeRows] = await Promise.all([
    database.select().from(series).where(eq(series.id, seriesId)),
    listEpisodeRows(database, learner, [seriesId]),
  ]);
  if (episodeRows.length === 0) throw createNotFoundError('series', seriesId);

  const clipIds = episodeRows.map((row) => row.clip.id);
  const [linesByClipId, ownWorks] = await Promise.all([
    loadLinesByClipId(database, clipIds),
    database
      .select({ clipId: works.clipId, speaker: works.speaker, overall: works.overall })
      .from(works)
      .where(and(eq(works.userId, learner.id), inArray(works.clipId, clipIds)))
      .orderBy(desc(works.createdAt)),
  ]);
  return {
    ...seriesRow,
    lastSpeaker: ownWorks.find((work) => work.speaker !== null)?.speaker ?? null,
    episodes: episodeRows.map((row) => {
      const { id, speakers } = row.clip;
      const roles = listRoles({ speakers, lines: linesByClipId[id] ?? [] });
      return {
        ...convertToClipSummary(context, learner, row),
        roles: roles.map((role) => ({
          ...role,
          bestScore: findBestScore(ownWorks, id, role.name),
        })),
      };
    }),
  };
}
