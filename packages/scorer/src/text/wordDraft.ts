import type { ExpectedPhoneme } from './preparedText';

/** UTF-16 offsets; endOffset is exclusive. */
export interface TextRange {
  startOffset: number;
  endOffset: number;
}

/** A word as a language module returns it. Its offsets refer to the normalized text. */
export interface WordDraft extends TextRange {
  reading: string | null;
  /** Defaults to the word's text. */
  baseForm?: string;
  pronunciations: ExpectedPhoneme[][];
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { startOffset: match.index, endOffset: match.index + match[0].length };
}

export function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.startOffset < second.endOffset && second.startOffset < first.endOffset;
}

/** Returns ranges in text order. Of two that overlap, the one listed first is kept. */
export function removeOverlaps<Range extends TextRange>(ranges: Range[]): Range[] {
  const keptRanges: Range[] = [];
  for (const range of ranges) {
    if (!keptRanges.some((keptRange) => hasOverlap(keptRange, range))) keptRanges.push(range);
  }
  return keptRanges.sort((first, second) => first.startOffset - second.startOffset);
}

/** Replaces each range of text with underscores, so that later patterns do not match in it. */
export function maskRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduce(
    (result, { startOffset, endOffset }) =>
      result.slice(0, startOffset).padEnd(endOffset, '_') + result.slice(endOffset),
    text,
  );
}
