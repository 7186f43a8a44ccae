import { SAMPLES_PER_FRAME } from './frames';

/** The level of digital silence. */
export const MIN_LEVEL_DB = -120;
/** A click is shorter than this, so it does not set the speech level. */
const SPEECH_LEVEL_FRAME_COUNT = 8;
const NOISE_LEVEL_QUANTILE = 0.1;
/** Frames this far under the speech are digital silence or codec padding, not room tone. */
const MAX_NOISE_DEPTH_DB = 70;

export interface LevelSummary {
  speechLevelDb: number;
  noiseLevelDb: number;
}

/** Returns the RMS level of each frame in dBFS, without its DC offset. */
export function measureLevels(samples: Float32Array, frameSize = SAMPLES_PER_FRAME): Float32Array {
  const levelsDb = new Float32Array(Math.floor(samples.length / frameSize));
  for (let frame = 0; frame < levelsDb.length; frame++) {
    let sum = 0;
    let squareSum = 0;
    for (let index = frame * frameSize; index < (frame + 1) * frameSize; index++) {
      sum += samples[index];
      squareSum += samples[index] * samples[index];
    }
    const variance = squareSum / frameSize - (sum / frameSize) ** 2;
    levelsDb[frame] = Math.max(10 * Math.log10(Math.max(variance, 0)), MIN_LEVEL_DB);
  }
  return levelsDb;
}

export function summarizeLevels(levelsDb: Float32Array): LevelSummary {
  const sortedLevels = levelsDb.toSorted();
  const speechLevelDb = sortedLevels.at(-SPEECH_LEVEL_FRAME_COUNT) ?? MIN_LEVEL_DB;
  const audibleLevels = sortedLevels.filter((level) => level >= speechLevelDb - MAX_NOISE_DEPTH_DB);
  const noiseLevelDb = audibleLevels.at(audibleLevels.length * NOISE_LEVEL_QUANTILE);
  return { speechLevelDb, noiseLevelDb: noiseLevelDb ?? MIN_LEVEL_DB };
}
