import { escapeRegExp } from 'es-toolkit';
import { normalizeText } from './normalizeText';
import { getMatchRange, removeOverlaps, type TextRange } from './wordDraft';

/** Maps a written word to the kana or pinyin that replaces its dictionary reading. */
export type ReadingOverrides = Record<string, string>;

export interface OverrideMatch extends TextRange {
  reading: string;
}

/** Finds every overridden word in normalizedText. A longer word takes precedence. */
export function findOverrides(normalizedText: string, readings: ReadingOverrides): OverrideMatch[] {
  const matches = Object.entries(readings)
    .map(([word, reading]) => ({ word: normalizeText(word).text, reading }))
    .filter(({ word }) => word !== '')
    .sort((first, second) => second.word.length - first.word.length)
    .flatMap(({ word, reading }) =>
      [...normalizedText.matchAll(new RegExp(escapeRegExp(word), 'g'))].map((match) => ({
        ...getMatchRange(match),
        reading: normalizeText(reading).text,
      })),
    );
  return removeOverlaps(matches);
}
