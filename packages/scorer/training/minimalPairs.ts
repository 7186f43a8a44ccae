import type { StudyLanguage } from '@cuebird/domain/languages';
import { isVowel, PHONEMES } from '@cuebird/domain/sounds/inventories';

import {
  type ExpectedPhoneme,
  formatPronunciation,
  type PreparedWord,
} from '../src/text/preparedText';
import type { Random } from './random';

/** Contrasts that learners commonly miss (model-written). */
const CONFUSIONS: Record<StudyLanguage, string> = {
  en: `TH/S TH/F TH/T DH/D DH/Z V/W V/B V/F L/R L/N R/W N/NG N/M S/SH SH/CH CH/JH S/Z P/B T/D K/G
    F/P F/HH IY/IH AE/EH UW/UH EH/EY EH/IH AE/AH AA/AH AO/OW ER/AO EY/AY`,
  ja: `a/a: i/i: u/u: e/e: o/o: k/g t/d p/b s/z s/ts s/sh ts/ch sh/ch ch/j z/j r/d r/n m/n h/b k/t
    i/e u/o a/o`,
  zh: `zh/z ch/c sh/s zh/j ch/q sh/x b/p d/t g/k j/q z/c zh/ch q/x n/l r/l f/h an/ang in/ing en/eng
    ian/iang uan/uang u/v i/v ie/ve ou/uo e/uo ai/ei ao/ou`,
};

/** A word of the text that differs from what was said in one sound. */
export interface AlteredWord {
  word: PreparedWord;
  /** The phoneme of word that should be marked. */
  wrongPhoneme: ExpectedPhoneme;
}

/** Returns the possible replacements of one phoneme; the first of each is the one to be marked. */
type ListEdits = (phoneme: string, language: StudyLanguage) => string[][];

export const listConfusions: ListEdits = (phoneme, language) =>
  CONFUSIONS[language]
    .split(/\s+/)
    .map((pair) => pair.split('/'))
    .filter((pair) => pair.includes(phoneme))
    .map((pair) => pair.filter((other) => other !== phoneme));

export const listSubstitutions: ListEdits = (phoneme, language) =>
  PHONEMES[language]
    .filter((other) => other !== phoneme && isVowel(language, other) === isVowel(language, phoneme))
    .map((other) => [other]);

/** Adds a consonant that the speaker did not say. In Japanese it doubles the next one. */
export const listInsertions: ListEdits = (phoneme, language) => {
  if (language === 'ja') return /^[kstpc]/.test(phoneme) ? [['Q', phoneme]] : [];
  const consonants = language === 'en' ? ['S', 'T', 'D', 'L', 'R', 'N', 'K', 'HH'] : [];
  return consonants.filter((other) => other !== phoneme).map((other) => [other, phoneme]);
};

/** Returns null when the change gives another accepted pronunciation of the same word. */
function createAlteredWord(
  word: PreparedWord,
  pronunciations: ExpectedPhoneme[][],
  wrongPhoneme: ExpectedPhoneme,
): AlteredWord | null {
  const accepted = word.pronunciations.map(formatPronunciation);
  if (pronunciations.some((variant) => accepted.includes(formatPronunciation(variant))))
    return null;
  return { word: { ...word, pronunciations }, wrongPhoneme };
}

/** Applies one random edit to every variant of word that has the phoneme. Null if none applies. */
export function alterWord(
  word: PreparedWord,
  language: StudyLanguage,
  listEdits: ListEdits,
  random: Random,
): AlteredWord | null {
  const edits = word.pronunciations[0].flatMap((original) =>
    listEdits(original.phoneme, language).map((phonemes) => ({ original, phonemes })),
  );
  if (edits.length === 0) return null;
  const { original, phonemes } = random.drawItem(edits);
  const replacement = phonemes.map((phoneme) => ({ ...original, phoneme, soundId: undefined }));
  const pronunciations = word.pronunciations.flatMap((variant) => {
    const index = variant.findIndex(
      ({ phoneme, startOffset }) =>
        phoneme === original.phoneme && startOffset === original.startOffset,
    );
    return index < 0 ? [] : [variant.toSpliced(index, 1, ...replacement)];
  });
  return createAlteredWord(word, pronunciations, replacement[0]);
}

/** Removes a consonant that the speaker did say. The phoneme next to it should be marked. */
export function removeConsonant(
  word: PreparedWord,
  language: StudyLanguage,
  random: Random,
): AlteredWord | null {
  const phonemes = structuredClone(word.pronunciations[0]);
  const consonants = phonemes.filter(({ phoneme }) => !isVowel(language, phoneme));
  if (consonants.length === 0 || phonemes.length < 3) return null;
  const removed = consonants.find(({ phoneme }) => phoneme === 'Q') ?? random.drawItem(consonants);
  const index = phonemes.indexOf(removed);
  const wrongPhoneme = phonemes.at(index + 1) ?? phonemes[index - 1];
  return createAlteredWord(word, [phonemes.toSpliced(index, 1)], wrongPhoneme);
}

/** Gives one syllable of word a tone that is not accepted for it. Neutral tones are left alone. */
export function alterTone(word: PreparedWord, random: Random): AlteredWord | null {
  const [phonemes] = word.pronunciations;
  const finals = phonemes.filter(({ tones }) => tones !== undefined && tones[0] <= 4);
  if (finals.length === 0) return null;
  const final = random.drawItem(finals);
  const tone = random.drawItem([1, 2, 3, 4].filter((other) => !final.tones?.includes(other)));
  const wrongPhoneme = { ...final, tones: [tone] };
  const pronunciations = [phonemes.with(phonemes.indexOf(final), wrongPhoneme)];
  return { word: { ...word, pronunciations }, wrongPhoneme };
}
