import { isVowel, PHONEMES } from '@cuebird/domain/sounds/inventories';
import { getSoundGuide } from '@cuebird/domain/sounds/soundGuide';
import { sortBy } from 'es-toolkit';

import type { AlignedTake } from '../alignment/alignTake';
import type { PhonemeEvidence } from '../evidence/phonemeEvidence';
import { LANGUAGE_PROFILES } from '../languageProfiles';

const MIN_CLEAR_RATIO = 12;
const MIN_CLEAR_LEAD = 8;
/** Native speakers vary their vowels more than the consonants before them. */
const VOWEL_RATIO_FACTOR = 3;

/** The phoneme that fits the audio better than the expected one. */
interface HeardPhoneme {
  phoneme: string;
  /** It also clearly beats every other alternative. */
  isUnambiguous: boolean;
  /**
   * It is a usual confusion of learners, such as "sink" for "think", with a high likelihood ratio.
   * The head would let many of these pass, because the experts who rated its training data did.
   */
  isUsualError: boolean;
}

export function findHeardPhoneme(
  { language, preparedText }: AlignedTake,
  { phonemeId, rivalRatios }: PhonemeEvidence,
  precedesVowel: boolean,
): HeardPhoneme | null {
  const { substitutions, deletion } = rivalRatios;
  if (Math.max(...substitutions) < Math.max(MIN_CLEAR_RATIO, deletion)) return null;

  const expected = PHONEMES[language][phonemeId];
  const { confusions } = getSoundGuide(preparedText.lang, expected);
  const rivals = PHONEMES[language].map((phoneme, id) => ({
    phoneme,
    ratio: substitutions[id],
    isUsual: confusions.some(({ soundId }) => soundId === phoneme),
  }));
  // An unusual rival must clearly beat the usual ones.
  const [best, second] = sortBy(rivals, [
    ({ ratio, isUsual }) => -ratio - (isUsual ? MIN_CLEAR_LEAD : 0),
  ]);
  const { uncertainPairs, minUsualErrorRatio } = LANGUAGE_PROFILES[language];
  if (uncertainPairs.some((pair) => pair.includes(expected) && pair.includes(best.phoneme)))
    return null;

  const isCertain = isVowel(language, expected)
    ? best.ratio >= VOWEL_RATIO_FACTOR * minUsualErrorRatio
    : best.ratio >= minUsualErrorRatio && precedesVowel;
  return {
    phoneme: best.phoneme,
    isUnambiguous: best.ratio - Math.max(second.ratio, deletion) >= MIN_CLEAR_LEAD,
    isUsualError: best.isUsual && isCertain,
  };
}
