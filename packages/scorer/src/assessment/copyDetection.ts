import { clamp, mean, meanBy, median, range, sortBy } from 'es-toolkit';

import { MIN_LEVEL_DB } from '../features/levels';
import { toSemitones } from '../features/pitch';
import { type LineReference, REFERENCE_FRAME_MS } from '../lineReference';
import { measureReferenceLevels, SAMPLES_PER_REFERENCE_FRAME } from './referenceFrames';

/** Only the original's loud frames are compared, since the clip's ambience fills the quiet ones. */
const COMPARED_RANGE_DB = 15;
const SEARCH_RADIUS_FRAME_COUNT = 10;
/** A copy can start anywhere within a frame. */
const SAMPLE_OFFSETS = range(0, SAMPLES_PER_REFERENCE_FRAME, SAMPLES_PER_REFERENCE_FRAME / 5);
const MAX_PITCH_ERROR_SEMITONES = 0.5;
const MAX_LEVEL_ERROR_DB = 1.2;
/** A shorter line can match by chance, so it must match more closely. */
const FULL_TOLERANCE_FRAME_COUNT = 36;

interface SuspectedCopy {
  samples: Float32Array;
  /** In the form that a LineReference stores. */
  pitchHz: number[];
  /** About how much later the take's words come than the original's. */
  delayMs: number;
}

/** Returns the delay in frames at which the take has the original's levels; null if at none. */
function findMatchingDelay({ samples, delayMs }: SuspectedCopy, levelsDb: number[]): number | null {
  const minLevelDb = Math.max(...levelsDb) - COMPARED_RANGE_DB;
  const loudFrames = range(levelsDb.length).filter((frame) => levelsDb[frame] >= minLevelDb);
  const centre = Math.round(delayMs / REFERENCE_FRAME_MS);
  const delays = range(centre - SEARCH_RADIUS_FRAME_COUNT, centre + SEARCH_RADIUS_FRAME_COUNT);
  const matches = SAMPLE_OFFSETS.flatMap((sampleOffset) => {
    const takeLevelsDb = measureReferenceLevels(samples.subarray(sampleOffset));
    return delays.map((delay) => {
      const gainsDb = loudFrames.map(
        (frame) => (takeLevelsDb[frame + delay] ?? MIN_LEVEL_DB) - levelsDb[frame],
      );
      const meanGainDb = mean(gainsDb);
      return {
        delay: delay + Math.round(sampleOffset / SAMPLES_PER_REFERENCE_FRAME),
        errorDb: meanBy(gainsDb, (gainDb) => Math.abs(gainDb - meanGainDb)),
      };
    });
  });
  const [best] = sortBy(matches, ['errorDb']);
  const tolerance = clamp(loudFrames.length / FULL_TOLERANCE_FRAME_COUNT, 0, 1);
  return best.errorDb <= tolerance * MAX_LEVEL_ERROR_DB ? best.delay : null;
}

/** True when level and pitch follow the original frame by frame, which no imitation achieves. */
export function detectCopy(take: SuspectedCopy, reference: LineReference): boolean {
  const delay = findMatchingDelay(take, reference.levelsDb);
  if (delay === null) return false;
  const pitchErrors = reference.pitchHz.flatMap((originalHz, frame) => {
    const takeHz = take.pitchHz[frame + delay];
    return originalHz > 0 && takeHz > 0 ? Math.abs(toSemitones(takeHz / originalHz)) : [];
  });
  return median(pitchErrors) <= MAX_PITCH_ERROR_SEMITONES;
}
