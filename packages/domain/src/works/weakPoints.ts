import { groupBy, maxBy, meanBy, sortBy, sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { Line } from '../clips/clip';
import {
  scoreSchema,
  timeRangeSchema,
  type PhonemeScore,
  type TimeRange,
  type WordScore,
} from '../scoring/assessment';
import { GOOD_SCORE_MIN } from '../scoring/scoreRules';

const MAX_EXAMPLE_COUNT = 3;

/** One phoneme or Mandarin tone, as the learner said it in one word. */
export interface SoundScore {
  soundId: string;
  score: number;
  heardAs: string | null;
  wordIndex: number;
  wordText: string;
  wordReading: string | null;
  /** Offsets into wordReading, or wordText in English. */
  startOffset: number;
  endOffset: number;
  takeRange: TimeRange;
}

type SoundVerdict = Pick<SoundScore, 'soundId' | 'score' | 'heardAs'>;

function listSoundVerdicts({ phoneme, score, heardAs, tone }: PhonemeScore): SoundVerdict[] {
  const phonemeVerdict = { soundId: phoneme, score, heardAs };
  if (!tone) return [phonemeVerdict];
  const toneVerdict = {
    soundId: `tone${tone.expected}`,
    score: tone.score,
    heardAs: tone.heardAs === null ? null : `tone${tone.heardAs}`,
  };
  // A wrong tone lowers its final's score, which then says nothing about the final itself.
  const isOnlyToneWrong = tone.score < GOOD_SCORE_MIN && heardAs === null;
  return isOnlyToneWrong ? [toneVerdict] : [phonemeVerdict, toneVerdict];
}

/** Lists the sounds of the words that were said. An omitted word says nothing about its sounds. */
export function listSoundScores(wordScores: WordScore[]): SoundScore[] {
  return wordScores.flatMap(({ text, reading, timeRange, phonemeScores }, wordIndex) => {
    if (timeRange === null) return [];
    const word = { wordIndex, wordText: text, wordReading: reading, takeRange: timeRange };
    return phonemeScores.flatMap((phonemeScore) => {
      const { startOffset, endOffset } = phonemeScore;
      return listSoundVerdicts(phonemeScore).map((verdict) => ({
        ...word,
        ...verdict,
        startOffset,
        endOffset,
      }));
    });
  });
}

const weakPointExampleSchema = z.object({
  wordText: z.string(),
  wordReading: z.string().nullable(),
  startOffset: z.int(),
  endOffset: z.int(),
  score: scoreSchema,
  takeAudioUrl: z.string(),
  takeRange: timeRangeSchema,
  /** Where the word lies in the clip. */
  originalRange: timeRangeSchema,
});
export type WeakPointExample = z.infer<typeof weakPointExampleSchema>;

export const weakPointSchema = z.object({
  soundId: z.string(),
  /** The mean over the occurrences that were below GOOD_SCORE_MIN. */
  score: scoreSchema,
  occurrenceCount: z.int(),
  heardAs: z.string().nullable(),
  examples: z.array(weakPointExampleSchema),
});
export type WeakPoint = z.infer<typeof weakPointSchema>;

export interface ScoredLine {
  line: Line;
  wordScores: WordScore[];
  takeAudioUrl: string;
}

type WeakOccurrence = SoundScore & WeakPointExample;

function listWeakOccurrences({ line, wordScores, takeAudioUrl }: ScoredLine): WeakOccurrence[] {
  return listSoundScores(wordScores)
    .filter((sound) => sound.score < GOOD_SCORE_MIN)
    .map((sound) => {
      const { startMs, endMs } = line.words[sound.wordIndex];
      return { ...sound, takeAudioUrl, originalRange: { startMs, endMs } };
    });
}

function findCommonestSubstitute(occurrences: WeakOccurrence[]): string | null {
  const substitutes = occurrences.flatMap((occurrence) => occurrence.heardAs ?? []);
  const groups = Object.values(groupBy(substitutes, (soundId) => soundId));
  return maxBy(groups, (group) => group.length)?.[0] ?? null;
}

/** Returns the sounds that fell below GOOD_SCORE_MIN, the one that lost most points first. */
export function findWeakPoints(scoredLines: ScoredLine[]): WeakPoint[] {
  const occurrences = sortBy(scoredLines.flatMap(listWeakOccurrences), ['score']);
  const groups = Object.values(groupBy(occurrences, (occurrence) => occurrence.soundId));
  const rankedGroups = sortBy(groups, [
    (group) => sumBy(group, ({ score }) => score - GOOD_SCORE_MIN),
  ]);
  return rankedGroups.map((group) => ({
    soundId: group[0].soundId,
    score: Math.round(meanBy(group, ({ score }) => score)),
    occurrenceCount: group.length,
    heardAs: findCommonestSubstitute(group),
    examples: uniqBy(group, ({ wordText }) => wordText.toLowerCase()).slice(0, MAX_EXAMPLE_COUNT),
  }));
}
