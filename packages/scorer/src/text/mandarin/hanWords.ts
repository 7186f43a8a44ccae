import modernDictionary from '@pinyin-pro/data/modern';
import simplifiedCharacters from '@pinyin-pro/data/traditional';
import { compact } from 'es-toolkit';
import { addDict, OutputFormat, segment } from 'pinyin-pro';
import type { TextRange } from '../wordDraft';
import { ALL_TONES, formatSyllable, NEUTRAL_TONE, parsePinyin, type Syllable } from './pinyin';
import { COMMON_READINGS, INTERJECTION_PATTERN, POLYPHONE_READINGS } from './readingTables';

export interface MandarinWord extends TextRange {
  /** The syllables of each accepted reading before tone sandhi, preferred first. */
  readings: Syllable[][];
}

interface Segment {
  text: string;
  /** One tone-marked syllable for each character. */
  pinyin: string[];
}

/** Words of one character that Intl.Segmenter joins to their neighbours, as in 我是 and 很好. */
const FUNCTION_WORD_PATTERN =
  /[我你他她它您是想的了不很在有去也都一这那个要会就没和吗呢吧啊得地着过给到把太请再越两几三五六七八九十]/;
const SUBJECT_OR_ADVERB_PATTERN = /^$|[我你他她您们还就也都总可]$/;
/** The dictionary would read 十分钟, "ten minutes", as 十分, "very", and 钟, "clock". */
const WORD_BOUNDARY_PATTERN = /(?=分钟)/;

const wordSegmenter = new Intl.Segmenter('zh', { granularity: 'word' });

addDict(modernDictionary, 'modern');
addDict(
  Object.fromEntries(
    Object.entries(COMMON_READINGS)
      .filter(([word]) => word.length > 1 && !(word in modernDictionary))
      .map(([word, readings]) => [
        word,
        (parsePinyin(readings.split('/')[0]) ?? []).map(formatSyllable).join(' '),
      ]),
  ),
  'common',
);

/** Keeps characters such as 著 and 乾, which simplified Chinese also uses, and every offset. */
function simplifyText(text: string): string {
  return text.replace(/\p{Script=Han}/gu, (character) => {
    const simplified = simplifiedCharacters[character];
    const isTraditional =
      simplified?.length === character.length && !(character in modernDictionary);
    return isTraditional ? simplified : character;
  });
}

/** The dictionary lacks most names, so characters that Intl.Segmenter knows as a word are joined. */
function splitSegments(hanText: string): Segment[] {
  const knownWords = wordSegmenter.segment(hanText);
  const segments: Segment[] = [];
  let offset = 0;
  for (const characters of segment(hanText, { format: OutputFormat.AllArray, toneSandhi: false })) {
    const text = characters.map(({ origin }) => origin).join('');
    // Without toneSandhi, pinyin-pro also undoes the neutral 不 of words such as 对不起.
    const entrySyllables = modernDictionary[text]?.[0].split(' ') ?? [];
    const pinyin = characters.map(({ result }, index) =>
      entrySyllables[index] === 'bu' ? 'bu' : result,
    );
    const previous = segments.at(-1);
    const knownWord = knownWords.containing(offset);
    const continuesName =
      previous &&
      characters.length === 1 &&
      knownWord?.index === offset - previous.text.length &&
      !FUNCTION_WORD_PATTERN.test(knownWord.segment);
    const isRepeated = previous?.text === text && /^[^的了是不对我你他她]$/.test(text);
    if (previous && (continuesName || isRepeated || text === '儿')) {
      previous.text += text;
      previous.pinyin.push(text === '儿' ? 'er' : pinyin[0]);
    } else {
      segments.push({ text, pinyin });
    }
    offset += text.length;
  }
  return segments;
}

/** Chooses between the particle and the content word that 得 and 地 can each be. */
function getContextReading(text: string, previousText: string, nextText: string): string | null {
  if (text === '得') {
    if (nextText === '了' || previousText + nextText === '') return 'dé';
    return SUBJECT_OR_ADVERB_PATTERN.test(previousText) ? 'děi' : 'de';
  }
  if (text === '只') return /[一两三四五六七八九十几这那哪每]$/.test(previousText) ? 'zhī' : 'zhǐ';
  return text === '地' && previousText.length > 1 && nextText !== '' ? 'de' : null;
}

/** Pairs syllables with the characters of text, and turns an unstressed 儿 into erhua. */
function attachCharacters(text: string, syllables: Syllable[]): Syllable[] {
  const characters = [...text];
  const otherTones = INTERJECTION_PATTERN.test(text) ? ALL_TONES : [];
  const isErhua = (index: number): boolean =>
    index > 0 &&
    characters[index] === '儿' &&
    (syllables[index].tone === NEUTRAL_TONE || characters[index - 1] === '孩');
  return syllables
    .map((syllable, index) => ({
      ...syllable,
      otherTones,
      character: characters[index],
      hasErhua: isErhua(index + 1),
    }))
    .filter((_, index) => !isErhua(index));
}

function listReadings(segments: Segment[], index: number): Syllable[][] {
  const { text, pinyin } = segments[index];
  const readings = compact([
    getContextReading(text, segments[index - 1]?.text ?? '', segments[index + 1]?.text ?? ''),
    COMMON_READINGS[text] ?? pinyin.join(' ').replace(/[ńňǹ]g?/g, 'èn'),
    POLYPHONE_READINGS[text],
  ]).flatMap((alternatives) => alternatives.split('/'));
  return compact(readings.map(parsePinyin)).map((syllables) => attachCharacters(text, syllables));
}

/** Finds the words in Chinese characters. A word that the dictionary lacks has no readings. */
export function findHanWords(text: string): MandarinWord[] {
  return [...simplifyText(text).matchAll(/\p{Script=Han}+/gu)].flatMap((match) => {
    const segments = match[0].split(WORD_BOUNDARY_PATTERN).flatMap(splitSegments);
    let endOffset = match.index;
    return segments.map(({ text: wordText }, index) => {
      const startOffset = endOffset;
      endOffset += wordText.length;
      return { startOffset, endOffset, readings: listReadings(segments, index) };
    });
  });
}
