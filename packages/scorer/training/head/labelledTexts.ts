import type { ExpectedPhoneme, PreparedWord } from '../../src/text/preparedText';
import type { Recording } from '../corpus/recording';
import {
  type AlteredWord,
  alterWord,
  listConfusions,
  listInsertions,
  listSubstitutions,
  removeConsonant,
} from '../minimalPairs';
import type { Random } from '../random';

const ALTERED_WORD_PROBABILITY = 0.2;
/** A learner's word is altered only if it was said well, or the new sound might be what they said. */
const MIN_ALTERABLE_RATING = 1.6;

/** A word of the text that a recording is scored against, with the truth about it. */
export type LabelledWord =
  | { kind: 'said'; word: PreparedWord; ratings?: number[] }
  | { kind: 'altered'; word: PreparedWord; wrongPhoneme: ExpectedPhoneme }
  | { kind: 'absent'; word: PreparedWord };

export function createOwnText({ preparedText, labels }: Recording): LabelledWord[] {
  return preparedText.words.map((word, index) => ({
    kind: 'said',
    word,
    ratings: labels?.phonemeScores[index],
  }));
}

function alterRandomly(
  word: PreparedWord,
  { language }: Recording,
  random: Random,
): AlteredWord | null {
  if (random.drawFlag(0.08)) return removeConsonant(word, language, random);
  if (random.drawFlag(0.08)) return alterWord(word, language, listInsertions, random);
  return alterWord(
    word,
    language,
    random.drawFlag(0.6) ? listConfusions : listSubstitutions,
    random,
  );
}

/** The recording's text with one sound changed in at least one word. */
export function createAlteredText(recording: Recording, random: Random): LabelledWord[] {
  const words = createOwnText(recording);
  const chosenWord = random.drawItem(words);
  return words.map((labelled, index) => {
    const ratings = recording.labels?.phonemeScores[index] ?? [];
    const isChosen = labelled === chosenWord || random.drawFlag(ALTERED_WORD_PROBABILITY);
    if (!isChosen || ratings.some((rating) => rating < MIN_ALTERABLE_RATING)) return labelled;
    const altered = alterRandomly(labelled.word, recording, random);
    return altered ? { kind: 'altered', ...altered } : labelled;
  });
}

/** The text of another recording, without the words that the two share. */
export function createOtherText(recording: Recording, other: Recording): LabelledWord[] {
  const getKey = (word: PreparedWord): string => word.reading ?? word.text.toLowerCase();
  const ownKeys = recording.preparedText.words.map(getKey);
  return other.preparedText.words
    .filter((word) => !ownKeys.includes(getKey(word)))
    .map((word) => ({ kind: 'absent', word }));
}

/** The recording's text with words added, as if the speaker had skipped one or stopped early. */
export function createLongerText(
  recording: Recording,
  other: Recording,
  random: Random,
): LabelledWord[] {
  const words = createOwnText(recording);
  const absentWords = createOtherText(recording, other);
  if (absentWords.length === 0 || random.drawFlag(0.3)) return [...words, ...absentWords];
  const index = Math.floor(random.drawNumber(0, words.length + 1));
  return words.toSpliced(index, 0, random.drawItem(absentWords));
}
