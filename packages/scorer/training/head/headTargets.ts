import type { ExpectedPhoneme } from '../../src/text/preparedText';
import { MAX_PHONEME_RATING, MAX_SENTENCE_RATING, type Recording } from '../corpus/recording';
import type { LabelledWord } from './labelledTexts';

export interface Target {
  /** From 0 to 1. */
  value: number;
  weight: number;
}

const UNKNOWN: Target = { value: 0, weight: 0 };
/** No expert rated the native speakers, so their ratings are assumed, and count for less. */
const NATIVE_PHONEME: Target = { value: 0.99, weight: 0.3 };
const NATIVE_SENTENCE: Target = { value: 0.93, weight: 0.1 };
/** Wrong sounds are rare among the examples. */
const WRONG_PHONEME: Target = { value: 0, weight: 4 };
const MIN_CORRECT_RATING = 1.8;
const MAX_WRONG_RATING = 0.6;

function getQualityTarget(word: LabelledWord, position: number): Target {
  if (word.kind !== 'said') return UNKNOWN;
  if (!word.ratings) return NATIVE_PHONEME;
  return { value: word.ratings[position] / MAX_PHONEME_RATING, weight: 1 };
}

function getIdentityTarget(word: LabelledWord, position: number, phoneme: ExpectedPhoneme): Target {
  if (word.kind === 'absent') return { value: 0, weight: 0.05 };
  if (word.kind === 'altered') {
    return phoneme === word.wrongPhoneme ? WRONG_PHONEME : { value: 1, weight: 0.5 };
  }
  const rating = word.ratings?.[position] ?? MAX_PHONEME_RATING;
  if (rating <= MAX_WRONG_RATING) return { value: 0, weight: 1 };
  return rating >= MIN_CORRECT_RATING ? { value: 1, weight: 1 } : UNKNOWN;
}

/** Returns the targets of the quality, identity and presence logits. */
export function getPhonemeTargets(
  word: LabelledWord,
  position: number,
  phoneme: ExpectedPhoneme,
): Target[] {
  return [
    getQualityTarget(word, position),
    getIdentityTarget(word, position, phoneme),
    { value: Number(word.kind !== 'absent'), weight: 1 },
  ];
}

/** Returns the targets of the accuracy and fluency logits. */
export function getTakeTargets({ labels }: Recording, words: LabelledWord[]): Target[] {
  if (words.every(({ kind }) => kind === 'absent')) return [UNKNOWN, UNKNOWN];
  const [accuracy, fluency] = [labels?.accuracy, labels?.fluency].map((rating) =>
    rating === undefined ? NATIVE_SENTENCE : { value: rating / MAX_SENTENCE_RATING, weight: 1 },
  );
  const isAltered = words.some(({ kind }) => kind === 'altered');
  return isAltered ? [UNKNOWN, UNKNOWN] : [accuracy, fluency];
}
