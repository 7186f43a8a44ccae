import { REFERENCE_FRAME_MS, type LineReference } from '@cuebird/scorer/lineReference';
import { range, round } from 'es-toolkit';

const BAR_COUNT = 48;

export function calculateRms(amplitudes: Float32Array): number {
  let sumOfSquares = 0;
  for (const amplitude of amplitudes) sumOfSquares += amplitude * amplitude;
  return Math.sqrt(sumOfSquares / Math.max(amplitudes.length, 1));
}

/** Reduces amplitudes to BAR_COUNT levels, scaled so that the loudest is 1. */
export function createWaveform(amplitudes: Float32Array): number[] {
  const barLength = amplitudes.length / BAR_COUNT;
  const levels = range(BAR_COUNT).map((barIndex) =>
    calculateRms(
      amplitudes.subarray(Math.floor(barIndex * barLength), Math.ceil((barIndex + 1) * barLength)),
    ),
  );
  const peakLevel = Math.max(...levels, Number.EPSILON);
  return levels.map((level) => round(level / peakLevel, 2));
}

/** Returns the RMS amplitude of each frame of an original line's speech. */
export function getSpeechAmplitudes({ levelsDb, speechRange }: LineReference): Float32Array {
  const speechLevelsDb = levelsDb.slice(
    Math.floor(speechRange.startMs / REFERENCE_FRAME_MS),
    Math.ceil(speechRange.endMs / REFERENCE_FRAME_MS),
  );
  return Float32Array.from(speechLevelsDb, (levelDb) => 10 ** (levelDb / 20));
}
