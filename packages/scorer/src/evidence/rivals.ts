import { isVowel, PHONEMES } from '@cuebird/domain/sounds/inventories';

import { type AlignedTake, getPronunciation } from '../alignment/alignTake';
import type { AlignedWord } from '../alignment/alignWords';
import { type ExpectedPhoneme, formatPronunciation } from '../text/preparedText';
import type { LikelihoodRatios } from './likelihoodRatios';

/** The ratio of an alternative that cannot have been said, or that would be no error. */
export const MIN_RATIO = -60;

/** Americans flap the /t/ of "forty" to a /d/, and many say "cot" and "caught" alike. */
function listAmericanAllophones(pronunciation: ExpectedPhoneme[], position: number): string[] {
  const { phoneme } = pronunciation[position];
  const previous = pronunciation[position - 1]?.phoneme;
  const next = pronunciation.at(position + 1);
  if (phoneme === 'AA') return next?.phoneme === 'R' ? [] : ['AO'];
  const isFlapped =
    phoneme === 'T' &&
    next?.stress === 0 &&
    (isVowel('en', previous) || ['R', 'N'].includes(previous));
  return isFlapped ? ['D'] : [];
}

function listAllophones(
  take: AlignedTake,
  pronunciation: ExpectedPhoneme[],
  position: number,
): string[] {
  if (take.preparedText.lang === 'en-US') return listAmericanAllophones(pronunciation, position);
  const { phoneme } = pronunciation[position];
  // A melody overrides the length of a Japanese vowel.
  const hasFreeLength = take.language === 'ja' && take.mode === 'song' && isVowel('ja', phoneme);
  return hasFreeLength ? [phoneme[0], `${phoneme[0]}:`] : [];
}

/**
 * Returns the ratios of the phoneme at position in word, with MIN_RATIO for each alternative that
 * is also correct: an allophone, or one that gives another accepted pronunciation.
 */
export function selectRivalRatios(
  take: AlignedTake,
  word: AlignedWord,
  position: number,
  ratios: LikelihoodRatios,
): LikelihoodRatios {
  const pronunciation = getPronunciation(take, word);
  const context = formatPronunciation(pronunciation.toSpliced(position, 1));
  const variants = take.preparedText.words[word.wordIndex].pronunciations;
  const acceptedPhonemes = variants
    .filter((variant) => variant.length === pronunciation.length)
    .filter((variant) => formatPronunciation(variant.toSpliced(position, 1)) === context)
    .map((variant) => variant[position].phoneme);
  const isOptional = variants.some((variant) => formatPronunciation(variant) === context);
  const substitutions = [...ratios.substitutions];
  for (const phoneme of [...acceptedPhonemes, ...listAllophones(take, pronunciation, position)]) {
    substitutions[PHONEMES[take.language].indexOf(phoneme)] = MIN_RATIO;
  }
  return { ...ratios, substitutions, deletion: isOptional ? MIN_RATIO : ratios.deletion };
}
