import { difference, orderBy, sortBy } from 'es-toolkit';
import { z } from 'zod';

import { cefrLevelSchema } from '../languages';
import { localDateSchema } from '../localDate';
import { GOOD_SCORE_MIN } from '../scoring/scoreRules';

/** The reported week and the weeks before it that its trend charts show. */
export const REPORT_WEEK_COUNT = 6;

const MIN_SOUND_OCCURRENCE_COUNT = 3;
const MIN_IMPROVEMENT_POINTS = 5;
const MAX_LISTED_SOUND_COUNT = 3;

const weekTotalsSchema = z.object({
  weekStart: localDateSchema,
  minutes: z.int(),
  /** The mean overall score of the works finished in the week; null without one. */
  averageScore: z.int().nullable(),
  learnedWordCount: z.int(),
});

const soundTrendSchema = z.object({
  soundId: z.string(),
  score: z.int(),
  previousScore: z.int().nullable(),
});
export type SoundTrend = z.infer<typeof soundTrendSchema>;

export const weeklyReportSchema = z.object({
  /** REPORT_WEEK_COUNT weeks in ascending order, ending with the reported one. */
  weeks: z.array(weekTotalsSchema),
  /** Monday to Sunday of the reported week. */
  days: z.array(z.object({ date: localDateSchema, minutes: z.int(), learnedWordCount: z.int() })),
  /** The study plan's daily minutes at the end of the week. */
  targetMin: z.int().nullable(),
  /** The level changes up to the end of the week, the oldest first. */
  levelHistory: z.array(z.object({ level: cefrLevelSchema, date: localDateSchema })),
  improvedSounds: z.array(soundTrendSchema),
  weakSounds: z.array(soundTrendSchema),
  hasEarlierWeek: z.boolean(),
});
export type WeeklyReport = z.infer<typeof weeklyReportSchema>;

interface SoundAverage {
  soundId: string;
  averageScore: number;
  occurrenceCount: number;
}

/** Lists the sounds that improved and others that need work. Rarely spoken sounds are left out. */
export function compareSounds(
  averages: SoundAverage[],
  previousAverages: SoundAverage[],
): Pick<WeeklyReport, 'improvedSounds' | 'weakSounds'> {
  const isReliable = (sound: SoundAverage): boolean =>
    sound.occurrenceCount >= MIN_SOUND_OCCURRENCE_COUNT;
  const previousScores = new Map(
    previousAverages.filter(isReliable).map((sound) => [sound.soundId, sound.averageScore]),
  );
  const trends = averages.filter(isReliable).map(({ soundId, averageScore }) => ({
    soundId,
    score: averageScore,
    previousScore: previousScores.get(soundId) ?? null,
  }));

  const getGain = ({ score, previousScore }: SoundTrend): number =>
    score - (previousScore ?? score);
  const improvedSounds = orderBy(trends, [getGain], ['desc'])
    .filter((trend) => getGain(trend) >= MIN_IMPROVEMENT_POINTS)
    .slice(0, MAX_LISTED_SOUND_COUNT);
  const weakSounds = sortBy(difference(trends, improvedSounds), ['score'])
    .filter((trend) => trend.score < GOOD_SCORE_MIN)
    .slice(0, MAX_LISTED_SOUND_COUNT);
  return { improvedSounds, weakSounds };
}
