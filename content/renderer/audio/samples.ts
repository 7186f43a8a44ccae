import { sumBy } from 'es-toolkit';

/** All audio inside the renderer is mono PCM from -1 to 1 at this rate. */
export const SAMPLE_RATE_HZ = 32_000;

export function toSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function getDurationMs(samples: Float32Array): number {
  return (samples.length * 1000) / SAMPLE_RATE_HZ;
}

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array(toSampleCount(durationMs));
}

export function sliceAudio(samples: Float32Array, startMs: number, endMs: number): Float32Array {
  return samples.slice(toSampleCount(startMs), toSampleCount(endMs));
}

export function concatenateAudio(parts: Float32Array[]): Float32Array {
  const result = new Float32Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export interface TimedAudio {
  samples: Float32Array;
  startMs: number;
}

/** Sums sources into a track of durationMs. Audio past the end is dropped. */
export function mixAudio(sources: TimedAudio[], durationMs: number): Float32Array {
  const track = createSilence(durationMs);
  for (const { samples, startMs } of sources) {
    const offset = toSampleCount(startMs);
    const sampleCount = Math.min(samples.length, track.length - offset);
    for (let index = 0; index < sampleCount; index++) track[offset + index] += samples[index];
  }
  return track;
}

export function applyFades(samples: Float32Array, inMs: number, outMs: number): Float32Array {
  const inCount = toSampleCount(inMs);
  const outCount = toSampleCount(outMs);
  return samples.map(
    (sample, index) => sample * Math.min(1, index / inCount, (samples.length - index) / outCount),
  );
}
