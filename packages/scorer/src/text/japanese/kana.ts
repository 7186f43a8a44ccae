import { toRomaji } from 'wanakana';
import { parsePairs } from '../parsePairs';
import type { ExpectedPhoneme } from '../preparedText';
import { combineVariants } from '../variants';
import { getMatchRange, type TextRange } from '../wordDraft';

export const KANA_ONLY_PATTERN = /^[ぁ-ゖァ-ヶー]+$/;

const MORA_PATTERN = /(?![んっあえお])[ぁ-ゖ][ゃゅょぁぃぅぇぉ]?|[ぁ-ゖー]/g;
const SPECIAL_ROMAJI = parsePairs('ん:N っ:Q を:o ゐ:i ゑ:e ゔ:bu ゎ:wa ゕ:ka ゖ:ka');
const VOICELESS_CONSONANTS = ['k', 's', 'sh', 't', 'ch', 'ts', 'h', 'f', 'p', 'Q'];
/** Vowel pairs that are usually one long vowel, and two vowels in careful speech. */
const MERGING_VOWEL_PAIRS = ['ou', 'ei'];

interface Mora extends TextRange {
  consonants: string[];
  /** Empty in ん and っ. */
  vowel: string;
}

interface Syllable extends Mora {
  /** The following mora when it lengthens the vowel. */
  extension?: Mora;
}

/** Converts kana one for one, so that offsets are preserved and ー stays as it is. */
export function convertToHiragana(text: string): string {
  const scriptDistance = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
  return text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - scriptDistance),
  );
}

function parseMora(kana: string, smallKana: string | undefined): Omit<Mora, keyof TextRange> {
  const romaji = SPECIAL_ROMAJI[kana] ?? toRomaji(kana);
  const consonant = romaji.replace(/[aiueo]$/, '');
  const consonants = consonant === '' ? [] : [consonant];
  if (!smallKana) return { consonants, vowel: romaji.slice(consonant.length) };

  const isPalatal = 'ゃゅょ'.includes(smallKana) || kana === 'い';
  if (isPalatal && !['sh', 'j', 'ch', 'y'].includes(consonant)) consonants.push('y');
  else if (kana === 'う') consonants.push('w');
  return { consonants, vowel: toRomaji(smallKana).slice(-1) };
}

function parseSyllables(kana: string): Syllable[] {
  // A small vowel that repeats the vowel before it lengthens it, as in ねぇ.
  const hiragana = convertToHiragana(kana).replace(
    /(?<=(.))[ぁぃぅぇぉ]/g,
    (smallKana, previous) => (toRomaji(previous).endsWith(toRomaji(smallKana)) ? 'ー' : smallKana),
  );
  const syllables: Syllable[] = [];
  for (const match of hiragana.matchAll(MORA_PATTERN)) {
    const previous = syllables.at(-1);
    const sounds =
      match[0] === 'ー'
        ? { consonants: [], vowel: previous?.vowel ?? '' }
        : parseMora(match[0][0], match[0].at(1));
    const mora = { ...sounds, ...getMatchRange(match) };
    const isExtension =
      previous?.vowel &&
      previous.endOffset === mora.startOffset &&
      !previous.extension &&
      mora.consonants.length === 0 &&
      (mora.vowel === previous.vowel || MERGING_VOWEL_PAIRS.includes(previous.vowel + mora.vowel));
    if (isExtension) previous.extension = mora;
    else if (match[0] !== 'ー') syllables.push(mora);
  }
  return syllables;
}

/** Short i and u are whispered or dropped between voiceless consonants and at the end of a word. */
function canDevoice(syllables: Syllable[], index: number): boolean {
  const { consonants, vowel } = syllables[index];
  const next = syllables.at(index + 1);
  return (
    ['i', 'u'].includes(vowel) &&
    VOICELESS_CONSONANTS.includes(consonants.join('')) &&
    (next ? VOICELESS_CONSONANTS.includes(next.consonants[0]) : index > 0)
  );
}

function createPhoneme(phoneme: string, { startOffset, endOffset }: TextRange): ExpectedPhoneme {
  return { phoneme, startOffset, endOffset };
}

function listSyllableVariants(syllables: Syllable[], index: number): ExpectedPhoneme[][] {
  const syllable = syllables[index];
  const { vowel, extension } = syllable;
  const onset = syllable.consonants.map((consonant) => createPhoneme(consonant, syllable));
  if (vowel === '') {
    // A final っ, as in あっ, only cuts the vowel short.
    const isOptional = syllable.consonants[0] === 'Q' && index === syllables.length - 1;
    return isOptional ? [[]] : [onset];
  }
  const shortForm = [...onset, createPhoneme(vowel, syllable)];
  if (!extension) return canDevoice(syllables, index) ? [shortForm, onset] : [shortForm];

  const longRange = { startOffset: syllable.startOffset, endOffset: extension.endOffset };
  const longForm = [...onset, createPhoneme(`${vowel}:`, longRange)];
  if (extension.vowel === vowel) return [longForm];
  return [longForm, [...shortForm, createPhoneme(extension.vowel, extension)]];
}

/** Returns the pronunciations of kana that is written as it is spoken, with offsets into it. */
export function pronounceKana(kana: string): ExpectedPhoneme[][] {
  const syllables = parseSyllables(kana);
  return combineVariants(syllables.map((_, index) => listSyllableVariants(syllables, index)));
}
