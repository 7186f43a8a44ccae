import {
  listPreferredTags,
  type ClipCandidate,
  type RankingProfile,
} from '@cuebird/domain/discovery/rankClips';
import type { LocalDate } from '@cuebird/domain/localDate';
import {
  and,
  arrayOverlaps,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Learner } from '../accounts/learners';
import { getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { words, wordScenes } from '../dictionary/tables';
import { equalsAny } from '../dictionary/equalsAny';
import { wordProgress } from '../word-plan/tables';
import {
  getLevelDistance,
  isDubbedBy,
  isPublicIn,
  selectDubbedClipIds,
  subqueryBuilder,
} from './clipConditions';
import { clipLikes, clipRecommendations, clipSounds } from './tables';

const MAX_CANDIDATE_COUNT = 100;
const REPEAT_INTERVAL_MS = 12 * 60 * 60 * 1000;

type ShortlistedClip = Omit<ClipCandidate, 'dueHeadwords'>;

/** Lists the episodes that come directly after one that learner has dubbed. */
async function listFollowingEpisodeIds(database: Database, learner: Learner): Promise<string[]> {
  const dubbed = alias(clips, 'dubbed_episodes');
  const rows = await database
    .select({ id: clips.id })
    .from(dubbed)
    .innerJoin(clips, eq(clips.seriesId, dubbed.seriesId))
    .where(
      and(
        // Unlike `in`, an array is looked up in the index, however long the history is.
        sql`${dubbed.id} = any(array${selectDubbedClipIds(learner)})`,
        eq(dubbed.kind, 'series'),
        eq(clips.episodeNumber, sql`${dubbed.episodeNumber} + 1`),
      ),
    );
  return rows.map((row) => row.id);
}

function isLikedBy(learner: Learner): SQL<boolean> {
  const likedIds = subqueryBuilder
    .select({ clipId: clipLikes.clipId })
    .from(clipLikes)
    .where(eq(clipLikes.userId, learner.id));
  return sql`${inArray(clips.id, likedIds)}`;
}

/**
 * Lists the clips that learner can open and that fit best by history, level and tags. Recently
 * recommended clips are left out; when no other remains, the one recommended first is returned.
 */
async function loadShortlist(
  { database, clock }: ServerContext,
  learner: Learner,
  profile: RankingProfile,
): Promise<ShortlistedClip[]> {
  const { recommendedAt } = clipRecommendations;
  const followingEpisodeIds = await listFollowingEpisodeIds(database, learner);
  const followsDubbedEpisode = sql<boolean>`${equalsAny(clips.id, followingEpisodeIds)}`;
  const isLiked = isLikedBy(learner);
  const soundCounts = subqueryBuilder
    .select({ soundCounts: clipSounds.soundCounts })
    .from(clipSounds)
    .where(eq(clipSounds.clipId, clips.id));
  const rows = await database
    .select({
      id: clips.id,
      level: clips.level,
      tags: clips.tags,
      lineCount: clips.lineCount,
      bestScore: getClipSummaryColumns(learner).bestScore,
      soundCounts: sql<Record<string, number>>`coalesce(${soundCounts}, '{}')`,
      followsDubbedEpisode: followsDubbedEpisode.as('follows_dubbed_episode'),
      isLiked: isLiked.as('is_liked'),
      recommendedAt,
    })
    .from(clips)
    .leftJoin(
      clipRecommendations,
      and(
        eq(clipRecommendations.userId, learner.id),
        eq(clipRecommendations.clipId, clips.id),
        gt(recommendedAt, new Date(clock.getNow().getTime() - REPEAT_INTERVAL_MS)),
      ),
    )
    .where(
      and(
        isPublicIn(learner.learnLang),
        learner.isMember ? undefined : eq(clips.membersOnly, false),
        or(isNull(clips.seriesId), eq(clips.episodeNumber, 1), followsDubbedEpisode),
      ),
    )
    .orderBy((columns) => [
      sql`${recommendedAt} nulls first`,
      isDubbedBy(learner),
      desc(columns.followsDubbedEpisode),
      getLevelDistance(clips.level, profile.level),
      desc(columns.isLiked),
      desc(arrayOverlaps(clips.tags, listPreferredTags(profile))),
      clips.sortOrder,
      clips.id,
    ])
    .limit(MAX_CANDIDATE_COUNT);
  const unrecommendedRows = rows.filter((row) => row.recommendedAt === null);
  return unrecommendedRows.length > 0 ? unrecommendedRows : rows.slice(0, 1);
}

/** Returns each clip's due words by clipId, the longest overdue first. */
async function loadDueHeadwords(
  database: Database,
  learner: Learner,
  clipIds: string[],
  localDate: LocalDate,
): Promise<Map<string, string[]>> {
  const britishHeadword = sql<string>`coalesce(${words.britishHeadword}, ${words.headword})`;
  const headword = learner.learnLang === 'en-GB' ? britishHeadword : words.headword;
  const rows = await database
    .select({
      clipId: wordScenes.clipId,
      headwords: sql<string[]>`json_agg(${headword} order by ${wordProgress.dueDate}, ${words.id})`,
    })
    .from(wordScenes)
    .innerJoin(wordProgress, eq(wordProgress.wordId, wordScenes.wordId))
    .innerJoin(words, eq(words.id, wordProgress.wordId))
    .where(
      and(
        equalsAny(wordScenes.clipId, clipIds),
        eq(wordProgress.userId, learner.id),
        lte(wordProgress.dueDate, localDate),
      ),
    )
    .groupBy(wordScenes.clipId);
  return new Map(rows.map((row) => [row.clipId, row.headwords]));
}

/** Loads the clips to rank for learner, with the sounds and due words of each. */
export async function loadCandidates(
  context: ServerContext,
  learner: Learner,
  profile: RankingProfile,
  localDate: LocalDate,
): Promise<ClipCandidate[]> {
  const shortlist = await loadShortlist(context, learner, profile);
  const clipIds = shortlist.map((clip) => clip.id);
  const dueHeadwords = await loadDueHeadwords(context.database, learner, clipIds, localDate);
  return shortlist.map((clip) => ({
    ...clip,
    dueHeadwords: dueHeadwords.get(clip.id) ?? [],
  }));
}
