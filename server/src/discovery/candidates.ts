import {
  listPreferredTags,
  type ClipCandidate,
  type RankingProfile,
} from '@cuebird/domain/discovery/rankClips';
import type { LocalDate } from '@cuebird/domain/localDate';
import {
  and,
  arrayOverlaps,
  eq,
  gt,
  inArray,
  isNull,
  lte,
  or,
  sql,
  type SQLWrapper,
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
import { CATALOGUE_ORDER, selectLeadingClipIds } from './leadingClips';
import { clipLikes, clipRecommendations, clipSounds } from './tables';

const MAX_CANDIDATE_COUNT = 50;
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

function selectLikedClipIds(learner: Learner): SQLWrapper {
  return subqueryBuilder
    .select({ clipId: clipLikes.clipId })
    .from(clipLikes)
    .where(eq(clipLikes.userId, learner.id));
}

/** Lists the clips that were recommended within REPEAT_INTERVAL_MS, the earliest first. */
async function listRecentlyRecommendedIds(
  { database, clock }: ServerContext,
  learner: Learner,
): Promise<string[]> {
  const { userId, clipId, recommendedAt } = clipRecommendations;
  const cutoff = new Date(clock.getNow().getTime() - REPEAT_INTERVAL_MS);
  const rows = await database
    .select({ clipId })
    .from(clipRecommendations)
    .where(and(eq(userId, learner.id), gt(recommendedAt, cutoff)))
    .orderBy(recommendedAt);
  return rows.map((row) => row.clipId);
}

/**
 * Lists the clips that learner can open and that fit best by history, level and tags. Recently
 * recommended clips are left out; when no other remains, the one recommended first is returned.
 */
async function loadShortlist(
  context: ServerContext,
  learner: Learner,
  profile: RankingProfile,
): Promise<ShortlistedClip[]> {
  const [followingIds, recentIds] = await Promise.all([
    listFollowingEpisodeIds(context.database, learner),
    listRecentlyRecommendedIds(context, learner),
  ]);
  const followsDubbedEpisode = sql<boolean>`${equalsAny(clips.id, followingIds)}`;
  const isRecent = sql<boolean>`${equalsAny(clips.id, recentIds)}`;
  const isLiked = sql<boolean>`${inArray(clips.id, selectLikedClipIds(learner))}`;
  const isDubbed = isDubbedBy(learner);
  const levelDistance = getLevelDistance(clips.level, profile.level);
  const hasPreferredTag = arrayOverlaps(clips.tags, listPreferredTags(profile));

  const canOpen = and(
    isPublicIn(learner.learnLang),
    learner.isMember ? undefined : eq(clips.membersOnly, false),
    or(isNull(clips.seriesId), eq(clips.episodeNumber, 1), followsDubbedEpisode),
  );
  const order = sql`
    case when ${isRecent} then array_position(${sql.param(recentIds)}::text[], ${clips.id}) else 0 end,
    ${isDubbed}, ${followsDubbedEpisode} desc, ${levelDistance}, ${isLiked} desc,
    ${hasPreferredTag} desc, ${CATALOGUE_ORDER}`;
  const leadingIds = selectLeadingClipIds({
    condition: canOpen,
    isPoorFit: sql`(${isRecent} or ${isDubbed} or ${levelDistance} > 0 or not ${hasPreferredTag})`,
    order,
    limit: MAX_CANDIDATE_COUNT,
  });
  // A following episode or a liked clip can outrank every leading clip.
  const candidateIds = sql`array${leadingIds} || array${selectLikedClipIds(learner)} || ${sql.param(followingIds)}::text[]`;
  const soundCounts = subqueryBuilder
    .select({ soundCounts: clipSounds.soundCounts })
    .from(clipSounds)
    .where(eq(clipSounds.clipId, clips.id));

  const rows = await context.database
    .select({
      id: clips.id,
      level: clips.level,
      tags: clips.tags,
      lineCount: clips.lineCount,
      bestScore: getClipSummaryColumns(learner).bestScore,
      soundCounts: sql<Record<string, number>>`coalesce(${soundCounts}, '{}')`,
      followsDubbedEpisode,
      isLiked,
      isRecent,
    })
    .from(clips)
    .where(and(canOpen, sql`${clips.id} = any(${candidateIds})`))
    .orderBy(order)
    .limit(MAX_CANDIDATE_COUNT);
  const unrecommendedRows = rows.filter((row) => !row.isRecent);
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
