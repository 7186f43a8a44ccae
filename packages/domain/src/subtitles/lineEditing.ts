import { minBy, uniq } from 'es-toolkit';

import { collapseWhitespace, validLineSchema, type SubtitleLine } from './subtitleLine';

/** Kana, Han characters and full-width punctuation, which are written without spaces. */
const UNSPACED_CHARACTER_PATTERN = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

/** Where text may be split, best first: after a sentence, a clause, a word or a CJK character. */
const BOUNDARY_PATTERNS = [
  /(?<!\b(?:Mr|Mrs|Ms|Dr|St))[.!?…]["”’]?\s+|[。！？]+[」』”]?/g,
  /[,;:–—]\s+|[，、；：]/g,
  /\s+/g,
  /[\u3040-\u309f](?=[\u30a0-\u30ff\u3400-\u9fff])/g,
  /[\u3040-\u30ff\u3400-\u9fff](?=\p{L})/gu,
];

/** A boundary is not suggested when it leaves less than this share of the text on one side. */
const MIN_SPLIT_SHARE = 0.15;

/** Joins texts with a space, or with none between Japanese or Chinese characters. */
export function joinTexts(texts: string[]): string {
  const parts = texts.filter((text) => text !== '');
  return parts
    .map((part, index) => {
      const isUnspaced =
        index === 0 ||
        (UNSPACED_CHARACTER_PATTERN.test(parts[index - 1].slice(-1)) &&
          UNSPACED_CHARACTER_PATTERN.test(part[0]));
      return isUnspaced ? part : ` ${part}`;
    })
    .join('');
}

function findBoundaryOffsets(text: string, pattern: RegExp): number[] {
  return [...text.matchAll(pattern)]
    .map((match) => match.index + match[0].length)
    .filter((offset) => offset < text.length);
}

/** Returns every offset at which text can be split, in ascending order. */
export function listSplitOffsets(text: string): number[] {
  const offsets = BOUNDARY_PATTERNS.flatMap((pattern) => findBoundaryOffsets(text, pattern));
  return uniq(offsets).sort((first, second) => first - second);
}

/** Returns the most natural split offset near the middle of text, or null when it has none. */
export function suggestSplitOffset(text: string): number | null {
  const middle = text.length / 2;
  const measureDistance = (offset: number): number => Math.abs(offset - middle);
  for (const pattern of BOUNDARY_PATTERNS) {
    const offset = minBy(findBoundaryOffsets(text, pattern), measureDistance);
    if (offset !== undefined && measureDistance(offset) <= text.length * (0.5 - MIN_SPLIT_SHARE)) {
      return offset;
    }
  }
  return minBy(listSplitOffsets(text), measureDistance) ?? null;
}

/**
 * Splits a line at textOffset and divides its time in the same proportion.
 * The translation stays whole on the first part, since its word order differs.
 */
export function splitLine(line: SubtitleLine, textOffset: number): [SubtitleLine, SubtitleLine] {
  if (textOffset < 1 || textOffset >= line.text.length) {
    throw new RangeError(`textOffset must be from 1 to ${line.text.length - 1}, got ${textOffset}`);
  }
  const firstShare = textOffset / line.text.length;
  const splitMs = line.startMs + Math.ceil((line.endMs - line.startMs) * firstShare);
  return [
    { ...line, endMs: splitMs, text: line.text.slice(0, textOffset).trim() },
    {
      ...line,
      startMs: splitMs,
      endMs: Math.max(line.endMs, splitMs + 1),
      text: line.text.slice(textOffset).trim(),
      translation: '',
    },
  ];
}

/** Returns both lines as one, or null when the result would be too long to record. */
export function mergeLines(first: SubtitleLine, second: SubtitleLine): SubtitleLine | null {
  const merged = {
    startMs: Math.min(first.startMs, second.startMs),
    endMs: Math.max(first.endMs, second.endMs),
    text: joinTexts([first.text, second.text]),
    speaker: first.speaker || second.speaker,
    translation: joinTexts([first.translation, second.translation]),
  };
  return validLineSchema.safeParse(merged).success ? merged : null;
}

export function sortLines<Line extends { startMs: number }>(lines: Line[]): Line[] {
  return [...lines].sort((first, second) => first.startMs - second.startMs);
}

/** Moves sorted lines by offsetMs. A negative offset stops where the first line starts at 0. */
export function shiftLines(lines: SubtitleLine[], offsetMs: number): SubtitleLine[] {
  const shiftMs = Math.max(offsetMs, -(lines.at(0)?.startMs ?? 0));
  return lines.map((line) => ({
    ...line,
    startMs: line.startMs + shiftMs,
    endMs: line.endMs + shiftMs,
  }));
}

/** Returns the speakers' names in order of first appearance. */
export function listSpeakers(lines: { speaker: string }[]): string[] {
  return uniq(lines.map((line) => line.speaker)).filter((speaker) => speaker !== '');
}

/** Renames all speakers at once, so that two of them can swap names. */
export function renameSpeakers(
  lines: SubtitleLine[],
  newNames: Map<string, string>,
): SubtitleLine[] {
  return lines.map((line) => ({
    ...line,
    speaker: collapseWhitespace(newNames.get(line.speaker) ?? line.speaker),
  }));
}
