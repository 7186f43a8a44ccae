import { LATIN_WORD_PATTERN } from '../latinWords';
import type { OverrideMatch } from '../readingOverrides';
import {
  getMatchRange,
  hasOverlap,
  maskRanges,
  removeOverlaps,
  type TextRange,
  type WordDraft,
} from '../wordDraft';
import { QUANTITY_PATTERN, readQuantity } from './counters';
import { groupMorphemes, isInflecting } from './groupMorphemes';
import { KANA_ONLY_PATTERN } from './kana';
import { readLatinWord } from './loanwords';
import { splitMorphemes, type Morpheme } from './morphemes';
import { pronounceWord } from './pronounceWord';

const KANA_RUN_PATTERN = /[ぁ-ゖァ-ヶー]+/g;
/** Kanji, digits, or hiragana that may be a particle, an ending or several words. */
const NEEDS_TOKENIZER_PATTERN =
  /[\p{Script=Han}\d]|(?<=\S)[はへを]|[ぁ-ゖ]{5}|(?<=[ァ-ヶー_])[ぁ-ゖ]/u;

function createMorpheme(text: string, range: TextRange, spokenForms: string[]): Morpheme {
  const wordText = text.slice(range.startOffset, range.endOffset);
  return {
    startOffset: range.startOffset,
    endOffset: range.endOffset,
    text: wordText,
    baseForm: wordText,
    partOfSpeech: '名詞/一般',
    reading: spokenForms.at(0) ?? '',
    spokenForms,
  };
}

function readOverride(text: string, override: OverrideMatch): Morpheme {
  const reading = override.reading.replace(/[\s\p{P}]/gu, '');
  if (!KANA_ONLY_PATTERN.test(reading)) {
    throw new RangeError(`a Japanese reading must be kana, got "${override.reading}"`);
  }
  const morpheme = createMorpheme(text, override, [reading]);
  const endsWithParticle = /.は$/.test(morpheme.text);
  if (endsWithParticle) morpheme.spokenForms.unshift(reading.replace(/は$/, 'わ'));
  return morpheme;
}

function findLatinWords(text: string): Promise<Morpheme[]> {
  return Promise.all(
    [...text.matchAll(LATIN_WORD_PATTERN)].map(async (match) =>
      createMorpheme(text, getMatchRange(match), await readLatinWord(match[0])),
    ),
  );
}

/** Finds numbers with their counters, but not the kanji numerals of words such as 一緒 and 千葉. */
function findQuantities(text: string, morphemes: Morpheme[]): Morpheme[] {
  return [...text.matchAll(QUANTITY_PATTERN)].flatMap((match) => {
    const range = getMatchRange(match);
    const covered = morphemes.filter((morpheme) => hasOverlap(morpheme, range));
    const isPartOfWord = covered.map((morpheme) => morpheme.text).join('') !== match[0];
    if (isPartOfWord && !/\d/.test(match[0])) return [];

    const textBefore = text.slice(0, range.startOffset);
    const readings = readQuantity(match[0], textBefore);
    // 十分 is both "ten minutes" and "enough".
    const isDictionaryWord = covered.length === 1 && /^\D{2,}$/.test(match[0]);
    if (isDictionaryWord && !/[時月]$/.test(textBefore)) readings.unshift(covered[0].reading);
    return [createMorpheme(text, range, readings)];
  });
}

/** Puts replacement in place of the morphemes that it overlaps, and splits what is left of them. */
async function replaceMorphemes(
  text: string,
  morphemes: Morpheme[],
  replacement: Morpheme,
): Promise<Morpheme[]> {
  const covered = morphemes.filter((morpheme) => hasOverlap(morpheme, replacement));
  const [first] = covered;
  const last = covered[covered.length - 1];
  const okurigana = text.slice(replacement.endOffset, last.endOffset);
  const isInflectedForm =
    isInflecting(first) &&
    first.startOffset === replacement.startOffset &&
    /^[ぁ-ゖ]*$/.test(okurigana) &&
    groupMorphemes(covered).length === 1;
  const replacements = isInflectedForm
    ? [
        {
          ...first,
          text: replacement.text + okurigana,
          endOffset: last.endOffset,
          reading: replacement.reading + okurigana,
          spokenForms: replacement.spokenForms.map((spokenForm) => spokenForm + okurigana),
        },
      ]
    : [
        ...(await splitMorphemes(text, { ...first, endOffset: replacement.startOffset })),
        replacement,
        ...(await splitMorphemes(text, { ...last, startOffset: replacement.endOffset })),
      ];
  return morphemes.toSpliced(morphemes.indexOf(first), covered.length, ...replacements);
}

async function findMorphemes(text: string, overrides: OverrideMatch[]): Promise<Morpheme[]> {
  const overridden = overrides.map((override) => readOverride(text, override));
  const latinWords = await findLatinWords(text);
  const remainingText = maskRanges(text, overrides);
  if (!NEEDS_TOKENIZER_PATTERN.test(remainingText)) {
    const kanaRuns = [...remainingText.matchAll(KANA_RUN_PATTERN)].map((match) =>
      createMorpheme(text, getMatchRange(match), [match[0]]),
    );
    return removeOverlaps([...overridden, ...latinWords, ...kanaRuns]);
  }

  let morphemes = await splitMorphemes(text, { startOffset: 0, endOffset: text.length });
  const quantities = findQuantities(remainingText, morphemes);
  for (const replacement of removeOverlaps([...overridden, ...quantities, ...latinWords])) {
    morphemes = await replaceMorphemes(text, morphemes, replacement);
  }
  return morphemes;
}

export async function draftJapaneseWords(
  text: string,
  overrides: OverrideMatch[],
): Promise<WordDraft[]> {
  return groupMorphemes(await findMorphemes(text, overrides)).map(pronounceWord);
}
