import { LATIN_WORD_PATTERN, pronounceLatinWord } from '../latinWords';
import { parsePairs } from '../parsePairs';
import type { OverrideMatch } from '../readingOverrides';
import { getMatchRange, maskRanges, removeOverlaps, type WordDraft } from '../wordDraft';
import type { MandarinWord } from './hanWords';
import { NUMERAL_PATTERN, spellNumeral } from './mandarinNumbers';
import { ALL_TONES, parsePinyin } from './pinyin';
import { pronounceWord } from './pronounceWord';

const HAN_PATTERN = /\p{Script=Han}/u;
const PINYIN_WORD_PATTERN = /\p{Script=Latin}(?:[\p{Script=Latin}\d]|'(?=\p{Script=Latin})| r5)*/gu;
const TONE_MARK_PATTERN = /[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]/i;

/** The nearest Mandarin sound to each English one. */
const PHONEMES_BY_ARPABET = parsePairs(`
  AA:a AE:ai AH:e AO:ao AW:ao AY:ai EH:ai ER:er EY:ei IH:i IY:i OW:ou OY:ui UH:u UW:u
  B:b CH:q D:d DH:z F:f G:g HH:h JH:j K:k L:l M:m N:n NG:n P:p R:r S:s SH:x T:t TH:s V:w
  W:w Y:y Z:z ZH:r
`);

function readOverride(text: string, override: OverrideMatch): MandarinWord {
  const syllables = parsePinyin(override.reading);
  if (!syllables) {
    throw new RangeError(`a Mandarin reading must be pinyin, got "${override.reading}"`);
  }
  const characters = [...text.slice(override.startOffset, override.endOffset)].filter((character) =>
    HAN_PATTERN.test(character),
  );
  const reading = syllables.map((syllable) => {
    const [character = ''] = characters.splice(0, syllable.hasErhua ? 2 : 1);
    return { ...syllable, character };
  });
  return { ...override, readings: [reading] };
}

/** Among characters, only a tone mark tells pinyin from English: "A4" and "fan" are not pinyin. */
function findPinyinWords(text: string, hasCharacters: boolean): MandarinWord[] {
  const hasTones = TONE_MARK_PATTERN.test(text) || /[a-zü][0-5]/i.test(text);
  return [...text.matchAll(PINYIN_WORD_PATTERN)].flatMap((match) => {
    const syllables = parsePinyin(match[0]);
    if (!syllables || (hasCharacters && !TONE_MARK_PATTERN.test(match[0]))) return [];
    const otherTones = hasTones ? [] : ALL_TONES;
    const reading = syllables.map((syllable) => ({ ...syllable, otherTones }));
    return [{ ...getMatchRange(match), readings: [reading] }];
  });
}

/** Finds the words in characters and in digits. The dictionary loads on first use. */
async function findDictionaryWords(text: string): Promise<MandarinWord[]> {
  if (!HAN_PATTERN.test(text) && !/\d/.test(text)) return [];
  const { findHanWords } = await import('./hanWords');
  const numerals = [...text.matchAll(NUMERAL_PATTERN)].map((match) => ({
    ...getMatchRange(match),
    readings: spellNumeral(match).map((form) =>
      findHanWords(form).flatMap(({ readings }) => readings[0]),
    ),
  }));
  return [...numerals, ...findHanWords(text).filter(({ readings }) => readings.length > 0)];
}

/** A Latin word has no tones, and its reading is its own spelling. */
async function draftLatinWord(match: RegExpExecArray): Promise<WordDraft> {
  const pronunciations = (await pronounceLatinWord(match[0])).map((phonemes) =>
    phonemes.map(({ phoneme, startOffset, endOffset }) => ({
      phoneme: PHONEMES_BY_ARPABET[phoneme],
      startOffset,
      endOffset,
    })),
  );
  return { ...getMatchRange(match), reading: match[0], pronunciations };
}

/** Tone sandhi does not cross punctuation, or the space that subtitles use as a comma. */
function splitPhrases(text: string, words: MandarinWord[]): MandarinWord[][] {
  const phrases: MandarinWord[][] = [];
  words.forEach((word, index) => {
    const previousEnd = words[index - 1]?.endOffset ?? 0;
    const gap = text.slice(previousEnd, word.startOffset);
    const isSpacedPinyinOrDigit =
      gap === ' ' && /[\p{Script=Latin}\d]/u.test(text[previousEnd - 1] + text[word.startOffset]);
    if (index > 0 && (gap === '' || isSpacedPinyinOrDigit)) phrases[phrases.length - 1].push(word);
    else phrases.push([word]);
  });
  return phrases;
}

function pronouncePhrase(words: MandarinWord[]): WordDraft[] {
  const preferredReadings = words.map(({ readings }) => readings[0]);
  return words.map((word, index) =>
    pronounceWord(word, {
      before: preferredReadings[index - 1] ?? [],
      after: preferredReadings.slice(index + 1, index + 3).flat(),
    }),
  );
}

export async function draftMandarinWords(
  text: string,
  overrides: OverrideMatch[],
): Promise<WordDraft[]> {
  const words = overrides.map((override) => readOverride(text, override));
  words.push(...findPinyinWords(maskRanges(text, words), HAN_PATTERN.test(text)));
  words.push(...(await findDictionaryWords(maskRanges(text, words))));
  const latinMatches = [...maskRanges(text, words).matchAll(LATIN_WORD_PATTERN)];
  return removeOverlaps([
    ...splitPhrases(text, removeOverlaps(words)).flatMap(pronouncePhrase),
    ...(await Promise.all(latinMatches.map(draftLatinWord))),
  ]);
}
