import { isVowel } from '@cuebird/domain/sounds/inventories';
import { parsePairs } from '../parsePairs';

export const NEUTRAL_TONE = 5;
export const ALL_TONES = [1, 2, 3, 4, NEUTRAL_TONE];

export interface Syllable {
  /** Toneless pinyin with v for ü, without the r of erhua. */
  letters: string;
  /** The tone that is written. */
  tone: number;
  /** Tones that are accepted besides the written one. */
  otherTones: number[];
  hasErhua: boolean;
  /** The simplified character; empty when the line is written in pinyin. */
  character: string;
}

/** The combining marks of tones 1 to 4. */
const TONE_MARKS = ['\u0304', '\u0301', '\u030C', '\u0300'];
const TONE_MARK_SOURCE = `(?:${TONE_MARKS.join('|')})`;
/** The tone mark goes on a, e or o, or else on the last vowel. */
const MARKED_VOWEL_PATTERN = /[aeo]|[iuü](?![aeiou])/;
const INITIAL_SOURCE = '(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?';
const SYLLABLE_PATTERN = new RegExp(
  `(${INITIAL_SOURCE}(?:[aeiouv]${TONE_MARK_SOURCE}?){1,3}(?:ng?(?![aeiouv]))?)` +
    `(r(?![aeiouv]))?([0-5])?( ?r5?(?![a-z]))?`,
  'g',
);

/** Pinyin abbreviates these finals after y and w. */
const GLIDE_FINALS = parsePairs(`
  ya:ia yan:ian yang:iang yao:iao ye:ie yong:iong you:iu yu:v yuan:van yue:ve yun:vn
  wa:ua wai:uai wan:uan wang:uang wei:ui wen:un
`);

/** Returns the phonemes of a syllable; initial is empty in syllables such as "an". */
export function splitSyllable(letters: string): { initial: string; final: string } {
  const spelling = letters.replace(new RegExp(`^${INITIAL_SOURCE}`), '');
  const initial = letters.slice(0, letters.length - spelling.length);
  return { initial, final: GLIDE_FINALS[letters] ?? getFinal(initial, spelling) };
}

function getFinal(initial: string, spelling: string): string {
  if (/^[jqx]$/.test(initial) || spelling === 'ue') return spelling.replace(/^u/, 'v');
  if (spelling === 'i' && /^[zcs]$/.test(initial)) return 'ii';
  if (spelling === 'i' && /^([zcs]h|r)$/.test(initial)) return 'iii';
  return spelling === 'o' ? 'uo' : spelling;
}

function parseSyllable([, markedLetters, erhua, digit, lateErhua]: RegExpExecArray): Syllable {
  const letters = markedLetters.replace(/\p{M}/gu, '');
  const markedTone = TONE_MARKS.findIndex((mark) => markedLetters.includes(mark)) + 1;
  const isEr = letters === 'e' && Boolean(erhua);
  return {
    letters: isEr ? 'er' : letters,
    tone: markedTone || Number(digit) || NEUTRAL_TONE,
    otherTones: [],
    hasErhua: !isEr && Boolean(erhua ?? lateErhua),
    character: '',
  };
}

/** Parses "nǐhǎo", "ni3 hao3" or "nǎr". Returns null when text is not pinyin. */
export function parsePinyin(text: string): Syllable[] | null {
  const decomposedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/u\u0308|u:/g, 'v');
  const syllables = [...decomposedText.matchAll(SYLLABLE_PATTERN)].map(parseSyllable);
  const isPinyin =
    syllables.length > 0 &&
    !/[\p{L}\d]/u.test(decomposedText.replace(SYLLABLE_PATTERN, '')) &&
    syllables.every(({ letters }) => isVowel('zh', splitSyllable(letters).final));
  return isPinyin ? syllables : null;
}

export function formatSyllable({ letters, tone, hasErhua }: Syllable): string {
  const mark = tone === NEUTRAL_TONE ? '' : TONE_MARKS[tone - 1];
  const spelling = letters.replace('v', 'ü').replace(MARKED_VOWEL_PATTERN, `$&${mark}`);
  return spelling.normalize('NFC') + (hasErhua ? 'r' : '');
}
