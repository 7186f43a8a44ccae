import { groupBy, uniq } from 'es-toolkit';
import type { ExpectedPhoneme } from '../preparedText';
import { combineVariants, interleaveVariants } from '../variants';
import { getMatchRange, type TextRange, type WordDraft } from '../wordDraft';
import { formatSyllable, splitSyllable, type Syllable } from './pinyin';
import { applyWrittenSandhi, listSpokenTones, type SandhiContext } from './toneSandhi';
import type { MandarinWord } from './hanWords';
import { parsePairs } from '../parsePairs';

/** Erhua drops the -i or -n of a final: 玩儿 wánr is said wár. */
const ERHUA_FINALS = parsePairs('ai:a an:a ian:ia uai:ua uan:ua ei:e en:e ii:e iii:e');

function pronounceSyllable(
  { letters, hasErhua }: Syllable,
  tones: number[],
  range: TextRange,
): ExpectedPhoneme[][] {
  const { initial, final } = splitSyllable(letters);
  // An alternative reading is not the one displayed, so its letters cannot be told apart.
  const isDisplayed = range.endOffset - range.startOffset === letters.length + Number(hasErhua);
  const getRange = (start: number, end: number): TextRange =>
    isDisplayed
      ? { startOffset: range.startOffset + start, endOffset: range.startOffset + end }
      : range;

  const onset = initial === '' ? [] : [{ phoneme: initial, ...getRange(0, initial.length) }];
  const rhyme = { phoneme: final, ...getRange(initial.length, letters.length), tones };
  if (!hasErhua) return [[...onset, rhyme]];
  const suffix = { phoneme: 'er', ...getRange(letters.length, letters.length + 1) };
  return [
    [...onset, rhyme, suffix],
    [...onset, { ...rhyme, phoneme: ERHUA_FINALS[final] ?? final }, suffix],
    [...onset, rhyme],
  ];
}

export function pronounceWord(word: MandarinWord, context: SandhiContext): WordDraft {
  const readings = word.readings.map((syllables) => applyWrittenSandhi(syllables, context));
  const reading = readings[0].map(formatSyllable).join(' ');
  const syllableRanges = [...reading.matchAll(/\S+/g)].map(getMatchRange);
  const wholeRange = { startOffset: 0, endOffset: reading.length };

  // Readings that differ only in tone are one pronunciation with several accepted tones.
  const homophoneGroups = groupBy(readings, (syllables) =>
    syllables.map(({ letters }) => letters).join(' '),
  );
  const variantsByReading = Object.values(homophoneGroups).map((homophones) => {
    const toneLists = homophones.map((syllables) => listSpokenTones(syllables, context));
    const [syllables] = homophones;
    return combineVariants(
      syllables.map((syllable, index) =>
        pronounceSyllable(
          syllable,
          uniq(toneLists.flatMap((tones) => tones[index])),
          syllables.length === syllableRanges.length ? syllableRanges[index] : wholeRange,
        ),
      ),
    );
  });
  return {
    startOffset: word.startOffset,
    endOffset: word.endOffset,
    reading,
    pronunciations: interleaveVariants(variantsByReading),
  };
}
