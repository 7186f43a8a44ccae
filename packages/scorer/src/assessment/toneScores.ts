import type { PhonemeScore } from '@cuebird/domain/scoring/assessment';
import { sumBy } from 'es-toolkit';

import { NEUTRAL_TONE } from '../text/mandarin/pinyin';
import { toScore } from './scales';

/** The probability of the expected tone that scores 50. */
const MIDPOINT_PROBABILITY = 0.035;
/** Speakers often give a neutral syllable some of its full tone. */
const NEUTRAL_MIDPOINT_PROBABILITY = 0.003;
const MIN_HEARD_PROBABILITY = 0.85;

/** probabilities are those of tones 1 to 4 and the neutral tone. */
export function scoreTone(acceptedTones: number[], probabilities: number[]): PhonemeScore['tone'] {
  const [expected] = acceptedTones;
  const probability = sumBy(acceptedTones, (tone) => probabilities[tone - 1]);
  const midpoint = expected === NEUTRAL_TONE ? NEUTRAL_MIDPOINT_PROBABILITY : MIDPOINT_PROBABILITY;
  const bestProbability = Math.max(...probabilities);
  const isConfident = probability < midpoint && bestProbability >= MIN_HEARD_PROBABILITY;
  return {
    expected,
    heardAs: isConfident ? probabilities.indexOf(bestProbability) + 1 : null,
    score: toScore((probability * (1 + midpoint)) / (probability + midpoint)),
  };
}
