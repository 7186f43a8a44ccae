import { clamp, maxBy, range } from 'es-toolkit';

import type { TimeRange } from '../scoring/assessment';

/** A part of a video that becomes one clip. Times are on the timeline of the whole video. */
export interface Scene<Line> extends TimeRange {
  lines: Line[];
}

const MAX_SINGLE_CLIP_DURATION_MS = 180_000;
const MAX_SCENE_DIALOGUE_MS = 90_000;
const MAX_SCENE_LINE_COUNT = 20;
/** A pause of this length ends a scene. */
const SCENE_BREAK_MS = 20_000;
/** The video kept before a scene's first line and after its last. */
const SCENE_MARGIN_MS = 1500;

function getEndMs(lines: TimeRange[]): number {
  return Math.max(...lines.map((line) => line.endMs));
}

/** Returns the index of the line that starts a new scene, or undefined when lines fit in one. */
function findBreakIndex(lines: TimeRange[]): number | undefined {
  const measurePause = (index: number): number => lines[index].startMs - lines[index - 1].endMs;
  const indexes = range(1, lines.length);
  const longestPauseIndex = maxBy(indexes, measurePause);
  if (longestPauseIndex !== undefined && measurePause(longestPauseIndex) >= SCENE_BREAK_MS) {
    return longestPauseIndex;
  }
  const dialogueMs = getEndMs(lines) - lines[0].startMs;
  if (dialogueMs <= MAX_SCENE_DIALOGUE_MS && lines.length <= MAX_SCENE_LINE_COUNT) {
    return undefined;
  }
  // Only the middle third is searched, so that neither part is a fragment.
  const middleIndexes = indexes.filter(
    (index) => index >= lines.length / 3 && index <= (lines.length * 2) / 3,
  );
  return maxBy(middleIndexes, measurePause);
}

function groupLines<Line extends TimeRange>(lines: Line[]): Line[][] {
  const breakIndex = findBreakIndex(lines);
  return breakIndex === undefined
    ? [lines]
    : [...groupLines(lines.slice(0, breakIndex)), ...groupLines(lines.slice(breakIndex))];
}

/**
 * Divides a video into scenes of dubbing length, at the longest pauses between its sorted lines.
 * A video of up to MAX_SINGLE_CLIP_DURATION_MS stays whole.
 */
export function planScenes<Line extends TimeRange>(
  lines: Line[],
  durationMs: number,
): Scene<Line>[] {
  if (durationMs <= MAX_SINGLE_CLIP_DURATION_MS || lines.length === 0) {
    return [{ startMs: 0, endMs: durationMs, lines }];
  }
  const groups = groupLines(lines);
  return groups.map((group, index) => {
    const dialogueStartMs = group[0].startMs;
    const dialogueEndMs = getEndMs(group);
    const previousEndMs = index === 0 ? 0 : getEndMs(groups[index - 1]);
    const nextStartMs = groups.at(index + 1)?.[0].startMs ?? durationMs;
    return {
      startMs: dialogueStartMs - clampMargin(dialogueStartMs - previousEndMs),
      endMs: dialogueEndMs + clampMargin(nextStartMs - dialogueEndMs),
      lines: group,
    };
  });
}

function clampMargin(pauseMs: number): number {
  return clamp(pauseMs, 0, SCENE_MARGIN_MS);
}
