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
import { groupBy } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import { getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { words, wordScenes } from '../dictionary/tables';
import { equalsAny } from '../dictionary/wordQueries';
import { wordProgress } from '../word-plan/tables';
import { getLevelDistance, isDubbedBy, isPublicIn, subqueryBuilder } from './clipConditions';
import { clipLikes, clipRecommendations, clipSounds } from './tables';

const MAX_CANDIDATE_COUNT = 100;
const REPEAT_INTERVAL_MS = 12 * 60 * 60 * 1000;

type ShortlistedClip = Omit<ClipCandidate, 'dueHeadwords'>;

function followsEpisodeDubbedBy(learner: Learner): SQL<boolean> {
  const dubbed = alias(clips, 'dubbed_episodes');
  const following = alias(clips, 'following_episodes');
  const followingIds = subqueryBuilder
    .select({ id: following.id })
    .from(dubbed)
    .innerJoin(following, eq(following.seriesId, dubbed.seriesId))
    .where(
      and(
        isDubbedBy(learner, dubbed.id),
        eq(following.episodeNumber, sql`${dubbed.episodeNumber} + 1`),
      ),
    );
  return sql`${inArray(clips.id, followingIds)}`;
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
  const followsDubbedEpisode = followsEpisodeDubbedBy(learner);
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
      getLevelDistance(profile.level),
      desc(columns.isLiked),
      desc(arrayOverlaps(clips.tags, listPreferredTags(profile))),
      clips.sortOrder,
      clips.id,
    ])
    .limit(MAX_CANDIDATE_COUNT);
  const unrecommendedRows = rows.filter((row) => row.recommendedAt === null);
  return unrecommendedRows.length > 0 ? unrecommendedRows : rows.slice(0, 1);
}

function listDueWords(
  database: Database,
  learner: Learner,
  clipIds: string[],
  localDate: LocalDate,
): Promise<{ clipId: string; headword: string }[]> {
  const britishHeadword = sql<string>`coalesce(${words.britishHeadword}, ${words.headword})`;
  return database
    .select({
      clipId: wordScenes.clipId,
      headword: learner.learnLang === 'en-GB' ? britishHeadword : words.headword,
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
    .orderBy(wordProgress.dueDate, words.id);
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
  const dueWords = await listDueWords(context.database, learner, clipIds, localDate);
  const dueWordsByClipId = groupBy(dueWords, (word) => word.clipId);
  return shortlist.map((clip) => ({
    ...clip,
    dueHeadwords: dueWordsByClipId[clip.id]?.map((word) => word.headword) ?? [],
  }));
}
