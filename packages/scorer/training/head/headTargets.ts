import type { ExpectedPhoneme } from '../../src/text/preparedText';
import { MAX_PHONEME_RATING, MAX_SENTENCE_RATING, type Recording } from '../corpus/recording';
import type { LabelledWord } from './labelledTexts';

interface Target {
  /** From 0 to 1. */
  value: number;
  weight: number;
}

const UNKNOWN: Target = { value: 0, weight: 0 };
/** No expert rated the native speakers, so their ratings are assumed, and count for less. */
const NATIVE_PHONEME: Target = { value: 0.99, weight: 0.3 };
const NATIVE_SENTENCE: Target = { value: 0.93, weight: 0.1 };
/** Altered words are rare in the generated sentences, and common among the single words. */
const WRONG_PHONEME_WEIGHTS = { sentence: 4, singleWord: 0.6 };
/** An omitted word is rarely aligned at all, so the few examples must count for more. */
const OMITTED_WORD_WEIGHT = 8;

/** The phoneme at position in one word of text. */
interface LabelledPhoneme {
  text: LabelledWord[];
  word: LabelledWord;
  position: number;
  phoneme: ExpectedPhoneme;
}

function getQualityTarget({ word, position }: LabelledPhoneme): Target {
  if (word.kind !== 'said') return UNKNOWN;
  if (!word.ratings) return NATIVE_PHONEME;
  return { value: word.ratings[position] / MAX_PHONEME_RATING, weight: 1 };
}

function getIdentityTarget({ text, word, position, phoneme }: LabelledPhoneme): Target {
  if (word.kind === 'absent') return { value: 0, weight: 0.05 };
  if (word.kind === 'altered') {
    const weight = WRONG_PHONEME_WEIGHTS[text.length > 1 ? 'sentence' : 'singleWord'];
    return phoneme === word.wrongPhoneme ? { value: 0, weight } : { value: 1, weight: 0.5 };
  }
  const rating = word.ratings?.[position] ?? MAX_PHONEME_RATING;
  // A sound that any expert doubted is left to the quality logit.
  return rating === MAX_PHONEME_RATING ? { value: 1, weight: 1 } : UNKNOWN;
}

function getPresenceTarget({ text, word }: LabelledPhoneme): Target {
  if (word.kind !== 'absent') return { value: 1, weight: 1 };
  const isOtherText = text.every(({ kind }) => kind === 'absent');
  return { value: 0, weight: isOtherText ? 1 : OMITTED_WORD_WEIGHT };
}

/** Returns the targets of the quality, identity and presence logits. */
export function getPhonemeTargets(phoneme: LabelledPhoneme): Target[] {
  return [getQualityTarget(phoneme), getIdentityTarget(phoneme), getPresenceTarget(phoneme)];
}

/** Returns the targets of the accuracy and fluency logits. */
export function getTakeTargets({ labels, excerpt }: Recording, words: LabelledWord[]): Target[] {
  if (words.every(({ kind }) => kind === 'absent')) return [UNKNOWN, UNKNOWN];
  const [accuracy, fluency] = [labels?.accuracy, labels?.fluency].map((rating) =>
    rating === undefined ? NATIVE_SENTENCE : { value: rating / MAX_SENTENCE_RATING, weight: 1 },
  );
  const isAltered = words.some(({ kind }) => kind === 'altered');
  if (isAltered) return [UNKNOWN, UNKNOWN];
  // A learner's fluency in a sentence does not apply to one word of it.
  return [accuracy, labels && excerpt ? UNKNOWN : fluency];
}
