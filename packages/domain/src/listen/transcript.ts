import type { TimeRange } from '../scoring/assessment';

// A player reports a position slightly before the one that it was told to seek to.
const SEEK_TOLERANCE_MS = 50;
const MAX_RESUME_REWIND_MS = 10_000;

/** Returns the index of the line that is spoken at positionMs or was spoken last, or else 0. */
export function findLineIndex(lines: TimeRange[], positionMs: number): number {
  return Math.max(
    0,
    lines.findLastIndex((line) => line.startMs <= positionMs + SEEK_TOLERANCE_MS),
  );
}

/** Returns where playback resumes: the start of the line that positionMs interrupted. */
export function calculateResumePositionMs(
  { lines, durationMs }: { lines: TimeRange[]; durationMs: number },
  positionMs: number,
): number {
  if (positionMs >= durationMs) return 0;
  const line = lines.find(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs);
  return Math.max(line?.startMs ?? positionMs, positionMs - MAX_RESUME_REWIND_MS);
}
