import { compact, intersection, maxBy, orderBy, sumBy, union } from 'es-toolkit';

import type { Goal, Identity } from '../accounts/profile';
import { CEFR_LEVELS, type CefrLevel } from '../languages';
import { GOOD_SCORE_MIN } from '../scoring/scoreRules';
import type { RecommendationReason } from './recommendation';

const MAX_REASON_COUNT = 3;
const MIN_SOUND_OCCURRENCE_COUNT = 2;
const MAX_DUE_WORD_COUNT = 3;

const POINTS = {
  nextEpisode: 5,
  weakSound: 4,
  dueWord: 1,
  liked: 2,
  goal: 2,
  identity: 1,
  unsuitableTopic: -3,
  levelBelow: -2,
  levelAbove: -3,
  dubbedBelowGood: -5,
  dubbedGood: -15,
};

const GOAL_TAGS: Record<Goal, string[]> = {
  conversation: ['conversation'],
  exams: ['exams'],
  travel: ['travel'],
  work: ['work'],
  entertainment: ['entertainment', 'music'],
};

const IDENTITY_TAGS: Record<Identity, { suitable: string[]; unsuitable: string[] }> = {
  primarySchool: { suitable: ['kids', 'school'], unsuitable: ['work'] },
  middleSchool: { suitable: ['school'], unsuitable: ['work'] },
  highSchool: { suitable: ['school', 'exams'], unsuitable: ['kids'] },
  university: { suitable: ['school', 'exams'], unsuitable: ['kids'] },
  workingAdult: { suitable: ['work'], unsuitable: ['kids'] },
};

export interface RankingProfile {
  level: CefrLevel;
  isLevelAssumed: boolean;
  identity: Identity;
  goal: Goal;
  /** The weakest first. */
  weakSoundIds: string[];
}

export interface ClipCandidate {
  id: string;
  level: CefrLevel;
  tags: string[];
  lineCount: number;
  bestScore: number | null;
  isLiked: boolean;
  followsDubbedEpisode: boolean;
  /** How often the clip's lines say each sound, by soundId. */
  soundCounts: Partial<Record<string, number>>;
  /** The learner's due words that the clip says, the longest overdue first. */
  dueHeadwords: string[];
}

interface Signal {
  points: number;
  reason?: RecommendationReason;
}

interface RankedClip {
  id: string;
  points: number;
  reasons: RecommendationReason[];
}

/** Lists the tags that add points for this learner. */
export function listPreferredTags({ goal, identity }: RankingProfile): string[] {
  return union(GOAL_TAGS[goal], IDENTITY_TAGS[identity].suitable);
}

function hasAnyTag(clip: ClipCandidate, tags: string[]): boolean {
  return intersection(clip.tags, tags).length > 0;
}

function rateHistory({ bestScore, followsDubbedEpisode, isLiked }: ClipCandidate): Signal | null {
  if (bestScore !== null) {
    return {
      points: bestScore < GOOD_SCORE_MIN ? POINTS.dubbedBelowGood : POINTS.dubbedGood,
      reason: { kind: 'beatScore', bestScore },
    };
  }
  if (followsDubbedEpisode) return { points: POINTS.nextEpisode, reason: { kind: 'nextEpisode' } };
  return isLiked ? { points: POINTS.liked, reason: { kind: 'liked' } } : null;
}

/** Returns occurrences per line, or 0 when there are too few for practice. */
function getSoundDensity(clip: ClipCandidate, soundId: string): number {
  const occurrenceCount = clip.soundCounts[soundId] ?? 0;
  return occurrenceCount < MIN_SOUND_OCCURRENCE_COUNT ? 0 : occurrenceCount / clip.lineCount;
}

/** Density is relative to the densest candidate, so that a rare sound counts as a common one does. */
function rateWeakSounds(clip: ClipCandidate, maxDensities: Map<string, number>): Signal | null {
  const signals = [...maxDensities]
    .filter(([soundId]) => getSoundDensity(clip, soundId) > 0)
    .map(([soundId, maxDensity]): Signal => {
      const occurrenceCount = clip.soundCounts[soundId] ?? 0;
      return {
        points: (POINTS.weakSound * getSoundDensity(clip, soundId)) / maxDensity,
        reason: { kind: 'weakSound', soundId, occurrenceCount },
      };
    });
  return maxBy(signals, (signal) => signal.points) ?? null;
}

function rateDueWords(clip: ClipCandidate): Signal | null {
  const headwords = clip.dueHeadwords.slice(0, MAX_DUE_WORD_COUNT);
  if (headwords.length === 0) return null;
  return { points: POINTS.dueWord * headwords.length, reason: { kind: 'dueWords', headwords } };
}

function rateGoal(clip: ClipCandidate, goal: Goal): Signal | null {
  if (!hasAnyTag(clip, GOAL_TAGS[goal])) return null;
  return { points: POINTS.goal, reason: { kind: 'goal', goal } };
}

function rateIdentity(clip: ClipCandidate, identity: Identity): Signal | null {
  const { suitable, unsuitable } = IDENTITY_TAGS[identity];
  if (hasAnyTag(clip, unsuitable)) return { points: POINTS.unsuitableTopic };
  if (!hasAnyTag(clip, suitable)) return null;
  return { points: POINTS.identity, reason: { kind: 'identity', identity } };
}

function rateLevel({ level }: ClipCandidate, profile: RankingProfile): Signal {
  const difference = CEFR_LEVELS.indexOf(level) - CEFR_LEVELS.indexOf(profile.level);
  if (difference === 0) {
    const fit = profile.isLevelAssumed ? 'assumed' : 'same';
    return { points: 0, reason: { kind: 'level', fit, level } };
  }
  const distance = Math.abs(difference);
  // The penalty is quadratic, so that no topic outweighs a gap of two levels.
  const points = (difference > 0 ? POINTS.levelAbove : POINTS.levelBelow) * distance ** 2;
  if (distance > 1 || profile.isLevelAssumed) return { points };
  return { points, reason: { kind: 'level', fit: difference > 0 ? 'harder' : 'easier', level } };
}

/** Ranks candidates for the learner, the best first. Equal points keep the given order. */
export function rankClips(candidates: ClipCandidate[], profile: RankingProfile): RankedClip[] {
  const maxDensities = new Map(
    profile.weakSoundIds.map((soundId) => [
      soundId,
      Math.max(...candidates.map((clip) => getSoundDensity(clip, soundId))),
    ]),
  );
  const rankedClips = candidates.map((clip): RankedClip => {
    const signals = compact([
      rateHistory(clip),
      rateWeakSounds(clip, maxDensities),
      rateDueWords(clip),
      rateGoal(clip, profile.goal),
      rateLevel(clip, profile),
      rateIdentity(clip, profile.identity),
    ]);
    const reasons = compact(signals.map((signal) => signal.reason)).slice(0, MAX_REASON_COUNT);
    return {
      id: clip.id,
      points: sumBy(signals, (signal) => signal.points),
      reasons: reasons.length > 0 ? reasons : [{ kind: 'notDubbed' }],
    };
  });
  return orderBy(rankedClips, ['points'], ['desc']);
}
