import { meanBy, range } from 'es-toolkit';

import { getDurationMs, sliceAudio } from './samples';

export const LEVEL_FRAME_MS = 10;
const SILENCE_DB = -100;
/** Frames this far below the loudest one are pauses, and do not count towards loudness. */
const LOUDNESS_GATE_DB = 25;
const LIMITER_KNEE = 0.6;
const LIMITER_HEADROOM = 0.25;

function toPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

function toLevelDb(power: number): number {
  return Math.max(SILENCE_DB, 10 * Math.log10(power));
}

export function toGain(changeDb: number): number {
  return Math.sqrt(toPower(changeDb));
}

/** Returns the RMS level in dBFS. */
export function measureLevelDb(samples: Float32Array): number {
  return toLevelDb(samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length);
}

export function measureFrameLevelsDb(samples: Float32Array, frameMs = LEVEL_FRAME_MS): number[] {
  return range(Math.floor(getDurationMs(samples) / frameMs)).map((index) =>
    measureLevelDb(sliceAudio(samples, index * frameMs, (index + 1) * frameMs)),
  );
}

/** Scales samples so that their RMS level, pauses excluded, is targetDb. */
export function normalizeLoudness(samples: Float32Array, targetDb: number): Float32Array {
  const levelsDb = measureFrameLevelsDb(samples);
  const gateDb = Math.max(...levelsDb) - LOUDNESS_GATE_DB;
  const activeLevelsDb = levelsDb.filter((levelDb) => levelDb > gateDb);
  const gain = toGain(targetDb - toLevelDb(meanBy(activeLevelsDb, toPower)));
  return samples.map((sample) => sample * gain);
}

/** Compresses peaks smoothly, which leaves the AAC encoder room to overshoot. */
export function limitPeaks(samples: Float32Array): Float32Array {
  return samples.map((sample) => {
    const excess = Math.abs(sample) - LIMITER_KNEE;
    if (excess <= 0) return sample;
    const magnitude = LIMITER_KNEE + LIMITER_HEADROOM * Math.tanh(excess / LIMITER_HEADROOM);
    return Math.sign(sample) * magnitude;
  });
}

/** Removes the leading and trailing frames that are more than the ranges below the loudest one. */
export function trimSilence(
  samples: Float32Array,
  startRangeDb: number,
  endRangeDb = startRangeDb,
): Float32Array {
  const levelsDb = measureFrameLevelsDb(samples);
  const peakDb = Math.max(...levelsDb);
  const firstIndex = levelsDb.findIndex((levelDb) => levelDb > peakDb - startRangeDb);
  const lastIndex = levelsDb.findLastIndex((levelDb) => levelDb > peakDb - endRangeDb);
  return sliceAudio(samples, firstIndex * LEVEL_FRAME_MS, (lastIndex + 1) * LEVEL_FRAME_MS);
}
