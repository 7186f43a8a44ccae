import { range } from 'es-toolkit';

import { getPhonemeStates, SILENCE_STATE, type WordVariants } from '../../src/alignment/states';
import type { AudioFeatures } from '../../src/features/extractFeatures';

const SPEECH_RANGE_DB = 30;
/** Where speech begins between the noise level (0) and the speech level (1). */
const NOISY_SPEECH_THRESHOLD = 0.35;
const SMOOTHING_RADIUS = 7;

/** The alignment before any model exists: equal shares of the loud frames for every state. */
export function segmentUniformly(
  { levelsDb, speechLevelDb, noiseLevelDb }: AudioFeatures,
  words: WordVariants[],
): Int32Array {
  const thresholdDb = Math.max(
    speechLevelDb - SPEECH_RANGE_DB,
    noiseLevelDb + NOISY_SPEECH_THRESHOLD * (speechLevelDb - noiseLevelDb),
  );
  const speechFrames = range(levelsDb.length).filter((frame) => {
    let loudCount = 0;
    for (let index = frame - SMOOTHING_RADIUS; index <= frame + SMOOTHING_RADIUS; index++) {
      if (levelsDb[index] >= thresholdDb) loudCount++;
    }
    return loudCount >= SMOOTHING_RADIUS;
  });
  const states = words.flatMap(([preferred]) => preferred.flatMap(getPhonemeStates));
  const frameStates = new Int32Array(levelsDb.length).fill(SILENCE_STATE);
  for (const [index, frame] of speechFrames.entries()) {
    frameStates[frame] = states[Math.floor((index * states.length) / speechFrames.length)];
  }
  return frameStates;
}
