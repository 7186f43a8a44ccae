import type { StudyLanguage } from '@cuebird/domain/languages';
import { addDays, getLocalDate, type LocalDate } from '@cuebird/domain/localDate';
import type { WordScore } from '@cuebird/domain/scoring/assessment';
import { GOOD_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { listSoundScores } from '@cuebird/domain/works/weakPoints';
import { and, between, eq, sql } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { dailySoundScores } from './tables';

const RECENT_DAY_COUNT = 30;

interface LearnerLanguage {
  userId: string;
  studyLanguage: StudyLanguage;
}

export interface SoundAverage {
  soundId: string;
  averageScore: number;
  occurrenceCount: number;
}

/** Adds the sounds of one scored recording to the learner's daily totals. */
export async function recordSoundScores(
  transaction: Database,
  day: LearnerLanguage & { localDate: LocalDate },
  wordScores: WordScore[],
): Promise<void> {
  const soundsById = groupBy(listSoundScores(wordScores), (sound) => sound.soundId);
  // A fixed row order keeps concurrent upserts from deadlocking.
  const rows = Object.keys(soundsById)
    .sort()
    .map((soundId) => ({
      ...day,
      soundId,
      scoreSum: sumBy(soundsById[soundId], (sound) => sound.score),
      occurrenceCount: soundsById[soundId].length,
    }));
  if (rows.length === 0) return;
  const { userId, studyLanguage, localDate, soundId, scoreSum, occurrenceCount } = dailySoundScores;
  await transaction
    .insert(dailySoundScores)
    .values(rows)
    .onConflictDoUpdate({
      target: [userId, studyLanguage, localDate, soundId],
      set: {
        scoreSum: sql`${scoreSum} + excluded.score_sum`,
        occurrenceCount: sql`${occurrenceCount} + excluded.occurrence_count`,
      },
    });
}

/** Lists each sound's average from startDate to endDate inclusive, the lowest first. */
export function listSoundAverages(
  database: Database,
  period: LearnerLanguage & { startDate: LocalDate; endDate: LocalDate },
): Promise<SoundAverage[]> {
  const { userId, studyLanguage, localDate, soundId, scoreSum, occurrenceCount } = dailySoundScores;
  const averageScore = sql<number>`round(sum(${scoreSum})::numeric / sum(${occurrenceCount}))::integer`;
  return database
    .select({
      soundId,
      averageScore,
      occurrenceCount: sql<number>`sum(${occurrenceCount})::integer`,
    })
    .from(dailySoundScores)
    .where(
      and(
        eq(userId, period.userId),
        eq(studyLanguage, period.studyLanguage),
        between(localDate, period.startDate, period.endDate),
      ),
    )
    .groupBy(soundId)
    .orderBy(averageScore, soundId);
}

/** Lists the sounds that averaged below GOOD_SCORE_MIN in the last 30 days, the lowest first. */
export async function listRecentWeakSounds(
  context: ServerContext,
  learnerLanguage: LearnerLanguage,
): Promise<SoundAverage[]> {
  const today = getLocalDate(context.clock.getNow(), 'utc');
  const averages = await listSoundAverages(context.database, {
    ...learnerLanguage,
    startDate: addDays(today, -RECENT_DAY_COUNT),
    // The learner's date can be a day ahead of UTC.
    endDate: addDays(today, 1),
  });
  return averages.filter((sound) => sound.averageScore < GOOD_SCORE_MIN);
}
