import type { WordScore } from '@cuebird/domain/scoring/assessment';
import type { SubScores } from '@cuebird/domain/scoring/scoreRules';
import { mean, meanBy, median, sumBy } from 'es-toolkit';

import type { AlignedTake } from '../alignment/alignTake';
import { SILENCE_STATE } from '../alignment/states';
import { listWordDelaysMs, type OriginalTimings } from '../evidence/timing';
import { countFrames } from '../features/frames';
import { applyScale, MAX_SCORE, type Scale, toProbability, toScore } from './scales';
import { averagePhonemeScores, type SaidWord } from './wordScores';

/** The experts' ratings are stretched, so that 9 of 10 is excellent and 5 of 10 fails. */
const ACCURACY_SCALE: Scale = [0.3, 0.92];
const FLUENCY_SCALE: Scale = [0.35, 0.92];
/** When little of the text was said and little of the speech is the text, matches are chance. */
const MATCH_SCALE: Scale = [0.2, 0.65];
/** The mean distance of sung words from their time in the original. */
const SONG_TIMING_SCALE_MS: Scale = [700, 60];

/** Returns null when no sung word has a time in the original. A late start costs nothing. */
function rateSongTiming(wordScores: WordScore[], originalTimings: OriginalTimings): number | null {
  const delaysMs = listWordDelaysMs(wordScores, originalTimings);
  if (delaysMs.length === 0) return null;
  const typicalDelayMs = median(delaysMs);
  const errorMs = meanBy(delaysMs, (delayMs) => Math.abs(delayMs - typicalDelayMs));
  return applyScale(errorMs, SONG_TIMING_SCALE_MS);
}

/** Accuracy and fluency judge the words that were said; completeness alone counts the others. */
export function calculateSubScores(
  take: AlignedTake,
  saidWords: SaidWord[],
  wordScores: WordScore[],
  originalTimings: OriginalTimings,
): SubScores {
  if (saidWords.length === 0) return { accuracy: 0, fluency: 0, completeness: 0 };

  const completeness = saidWords.length / wordScores.length;
  const speechFrameCount = take.frameStates.filter((state) => state !== SILENCE_STATE).length;
  const matchedShare = sumBy(saidWords, countFrames) / speechFrameCount;
  const match = applyScale(Math.max(completeness, matchedShare), MATCH_SCALE);

  const { accuracyLogit, fluencyLogit } = saidWords[0].judgedPhonemes[0];
  const saidScores = wordScores.filter(({ timeRange }) => timeRange !== null);
  const phonemeAccuracy = averagePhonemeScores(saidScores) / MAX_SCORE;
  const ratedAccuracy = applyScale(toProbability(accuracyLogit), ACCURACY_SCALE);
  const ratedFluency = applyScale(toProbability(fluencyLogit), FLUENCY_SCALE);
  // The experts rated speech, so their ratings say nothing about singing.
  const [accuracy, fluency] =
    take.mode === 'song'
      ? [phonemeAccuracy, rateSongTiming(wordScores, originalTimings) ?? ratedFluency]
      : [mean([phonemeAccuracy, ratedAccuracy]), ratedFluency];
  return {
    accuracy: toScore(match * accuracy),
    fluency: toScore(match * fluency),
    completeness: toScore(completeness),
  };
}
