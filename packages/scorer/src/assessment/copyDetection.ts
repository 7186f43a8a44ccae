import { mean, meanBy, median, range } from 'es-toolkit';

import { slicePadded } from '../features/frames';
import { toSemitones } from '../features/pitch';
import { type LineReference, REFERENCE_FRAME_MS } from '../lineReference';
import { measureReferenceLevels, SAMPLES_PER_REFERENCE_FRAME } from './referenceFrames';

/** Only the original's loud frames are compared, since the clip's ambience fills the quiet ones. */
const COMPARED_RANGE_DB = 15;
const MIN_COMPARED_FRAME_COUNT = 8;
const DELAY_CORRECTIONS_MS = range(-30, 31, 2);
const MAX_PITCH_ERROR_SEMITONES = 0.3;
const MAX_LEVEL_ERROR_DB = 0.7;

export interface SuspectedCopy {
  samples: Float32Array;
  /** In the form that a LineReference stores. */
  pitchHz: number[];
  /** How much later the take's words come than the original's. */
  delayMs: number;
}

function hasSamePitch({ pitchHz, delayMs }: SuspectedCopy, reference: LineReference): boolean {
  const frameOffset = Math.round(delayMs / REFERENCE_FRAME_MS);
  const errors = reference.pitchHz.flatMap((originalHz, frame) => {
    const takeHz = pitchHz[frame + frameOffset];
    return originalHz > 0 && takeHz > 0 ? Math.abs(toSemitones(takeHz / originalHz)) : [];
  });
  return median(errors) <= MAX_PITCH_ERROR_SEMITONES;
}

function hasSameLevels({ samples, delayMs }: SuspectedCopy, { levelsDb }: LineReference): boolean {
  const minLevelDb = Math.max(...levelsDb) - COMPARED_RANGE_DB;
  const loudFrames = range(levelsDb.length).filter((frame) => levelsDb[frame] >= minLevelDb);
  if (loudFrames.length < MIN_COMPARED_FRAME_COUNT) return false;
  return DELAY_CORRECTIONS_MS.some((correctionMs) => {
    const start = Math.round(
      ((delayMs + correctionMs) / REFERENCE_FRAME_MS) * SAMPLES_PER_REFERENCE_FRAME,
    );
    const end = start + levelsDb.length * SAMPLES_PER_REFERENCE_FRAME;
    const takeLevelsDb = measureReferenceLevels(slicePadded(samples, start, end));
    const gainsDb = loudFrames.map((frame) => takeLevelsDb[frame] - levelsDb[frame]);
    const meanGainDb = mean(gainsDb);
    return meanBy(gainsDb, (gainDb) => Math.abs(gainDb - meanGainDb)) <= MAX_LEVEL_ERROR_DB;
  });
}

/** True when pitch and level follow the original frame by frame, which no imitation achieves. */
export function detectCopy(take: SuspectedCopy, reference: LineReference): boolean {
  return hasSamePitch(take, reference) && hasSameLevels(take, reference);
}
