import { range } from 'es-toolkit';

import type { AudioFeatures } from '../features/extractFeatures';
import { FRAME_MS, SAMPLES_PER_FRAME } from '../features/frames';
import { measureLevels } from '../features/levels';
import type { PitchTrack } from '../features/pitch';
import { REFERENCE_FRAME_MS } from '../lineReference';

const FRAMES_PER_REFERENCE_FRAME = REFERENCE_FRAME_MS / FRAME_MS;
export const SAMPLES_PER_REFERENCE_FRAME = FRAMES_PER_REFERENCE_FRAME * SAMPLES_PER_FRAME;

export function measureReferenceLevels(samples: Float32Array): number[] {
  return Array.from(measureLevels(samples, SAMPLES_PER_REFERENCE_FRAME));
}

/** Returns the pitch of the whole recording in the form that a LineReference stores. */
export function resamplePitch(features: AudioFeatures, { pitchHz }: PitchTrack): number[] {
  return range(Math.floor(features.durationMs / REFERENCE_FRAME_MS)).map((index) =>
    Math.round(pitchHz[index * FRAMES_PER_REFERENCE_FRAME - features.originFrame] ?? 0),
  );
}
