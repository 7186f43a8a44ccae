import { MAX_MEDIA_DURATION_MS } from './limits';

/** Encoders pad a recording of exactly the maximum duration by a few frames. */
const DURATION_TOLERANCE_MS = 1000;

/** Returns why lines cannot go with media of durationMs, which is null until it is measured. */
export function findTimingProblem(
  lines: { startMs: number }[],
  durationMs: number | null,
): 'mediaTooLong' | 'linesPastEnd' | null {
  const lastStartMs = Math.max(0, ...lines.map((line) => line.startMs));
  if ((durationMs ?? lastStartMs) > MAX_MEDIA_DURATION_MS + DURATION_TOLERANCE_MS) {
    return 'mediaTooLong';
  }
  return durationMs !== null && lastStartMs >= durationMs ? 'linesPastEnd' : null;
}
