import { sortLines, splitLine, suggestSplitOffset } from '@cuebird/domain/subtitles/lineEditing';
import {
  MAX_LINE_DURATION_MS,
  MAX_LINE_TEXT_LENGTH,
  MAX_TRANSLATION_LENGTH,
  type SubtitleLine,
} from '@cuebird/domain/subtitles/subtitleLine';

/** One kana or Han character takes about as long to say as three Latin letters. */
const CJK_CHARACTER_WEIGHT = 3;
/** Shorter text is said well within MAX_LINE_DURATION_MS, however long its cue is displayed. */
const SHORT_TEXT_WEIGHT = 80;
/** An overlap is kept when removing it would leave less than this. */
const MIN_TRIMMED_DURATION_MS = 500;

function measureTextWeight(text: string): number {
  const cjkCharacterCount = text.match(/[\u3040-\u30ff\u3400-\u9fff]/g)?.length ?? 0;
  return text.length + cjkCharacterCount * (CJK_CHARACTER_WEIGHT - 1);
}

/** Splits a line in two. A translation that is too long for the first part is split as well. */
function splitNearMiddle(line: SubtitleLine): SubtitleLine[] {
  const findOffset = (text: string): number =>
    suggestSplitOffset(text) ?? Math.floor(text.length / 2);
  const [first, second] = splitLine(line, findOffset(line.text));
  if (line.translation.length <= MAX_TRANSLATION_LENGTH) {
    return [first, second];
  }
  const translationOffset = findOffset(line.translation);
  return [
    { ...first, translation: line.translation.slice(0, translationOffset).trim() },
    { ...second, translation: line.translation.slice(translationOffset).trim() },
  ];
}

function splitLongLine(line: SubtitleLine): SubtitleLine[] {
  const isTimeTooLong = line.endMs - line.startMs > MAX_LINE_DURATION_MS;
  const maxWeight = isTimeTooLong ? SHORT_TEXT_WEIGHT : MAX_LINE_TEXT_LENGTH;
  if (measureTextWeight(line.text) > maxWeight) {
    return splitNearMiddle(line).flatMap(splitLongLine);
  }
  return [
    {
      ...line,
      endMs: Math.min(line.endMs, line.startMs + MAX_LINE_DURATION_MS),
      translation: line.translation.slice(0, MAX_TRANSLATION_LENGTH),
    },
  ];
}

/** Makes lines recordable: each short enough to score, and ending before the next one starts. */
export function fitLines(lines: SubtitleLine[]): SubtitleLine[] {
  const sortedLines = sortLines(lines.flatMap(splitLongLine));
  return sortedLines.map((line, index) => {
    const nextStartMs = sortedLines.at(index + 1)?.startMs ?? Infinity;
    const canTrim = nextStartMs - line.startMs >= MIN_TRIMMED_DURATION_MS;
    return canTrim ? { ...line, endMs: Math.min(line.endMs, nextStartMs) } : line;
  });
}
