import type { WordScore } from '@cuebird/domain/scoring/assessment';
import type { SubScores } from '@cuebird/domain/scoring/scoreRules';
import { sumBy } from 'es-toolkit';

import { SILENCE_STATE } from '../alignment/states';
import { countFrames } from '../features/frames';
import { getAccuracyRating } from './expertRatings';
import { rateFluency } from './fluency';
import { applyScale, MAX_SCORE, type Scale, toScore } from './scales';
import type { TakeAnalysis } from './takeAnalysis';
import { averagePhonemeScores } from './wordScores';

/** The rest of accuracy is the mean phoneme score, so that every wrong sound and tone counts. */
const RATING_WEIGHT = 0.7;
/** When little of the text was said and little of the speech is the text, matches are chance. */
const MATCH_SCALE: Scale = [0.3, 0.75];
/** A few words of a line are too little to earn its whole accuracy and fluency. */
const COMPLETENESS_SCALE: Scale = [0, 0.45];

function rateAccuracy({ take, saidWords }: TakeAnalysis, wordScores: WordScore[]): number {
  const saidScores = wordScores.filter(({ timeRange }) => timeRange !== null);
  const phonemeAccuracy = averagePhonemeScores(saidScores) / MAX_SCORE;
  const rating = getAccuracyRating(take, saidWords[0].judgedPhonemes[0]) ?? phonemeAccuracy;
  return RATING_WEIGHT * rating + (1 - RATING_WEIGHT) * phonemeAccuracy;
}

/** Accuracy and fluency judge the words that were said; completeness alone counts the others. */
export function calculateSubScores(analysis: TakeAnalysis, wordScores: WordScore[]): SubScores {
  const { take, saidWords } = analysis;
  if (saidWords.length === 0) return { accuracy: 0, fluency: 0, completeness: 0 };

  const completeness = saidWords.length / wordScores.length;
  const speechFrameCount = take.frameStates.filter((state) => state !== SILENCE_STATE).length;
  const matchedShare = sumBy(saidWords, countFrames) / speechFrameCount;
  const credit = Math.min(
    applyScale(Math.max(completeness, matchedShare), MATCH_SCALE),
    applyScale(completeness, COMPLETENESS_SCALE),
  );

  return {
    accuracy: toScore(credit * rateAccuracy(analysis, wordScores)),
    fluency: toScore(credit * rateFluency(analysis)),
    completeness: toScore(completeness),
  };
}
