import { clamp, meanBy, range } from 'es-toolkit';

import type { AudioFeatures } from '../features/extractFeatures';
import { type FrameMatrix, getFrameRow } from '../features/frames';
import { SILENCE_STATE } from './states';

/** The foreground of a take is its loudest sound. A quiet background allows a wider range. */
const MIN_RANGE_DB = 10;
const MAX_RANGE_DB = 24;
const BACKGROUND_MARGIN_DB = 10;
const MAX_SILENCE_SCORE_IN_SPEECH = -2.5;
const SILENCE_SCORE_IN_NOTE = -8;

function listForegroundFrames({ levelsDb, speechLevelDb, noiseLevelDb }: AudioFeatures): number[] {
  const minLevelDb = clamp(
    noiseLevelDb + BACKGROUND_MARGIN_DB,
    speechLevelDb - MAX_RANGE_DB,
    speechLevelDb - MIN_RANGE_DB,
  );
  return range(levelsDb.length).filter((frame) => levelsDb[frame] >= minLevelDb);
}

/** The silence state also stands for noise and music. */
export function isSpeechFrame({ values, columnCount }: FrameMatrix, frame: number): boolean {
  return values[frame * columnCount + SILENCE_STATE] <= MAX_SILENCE_SCORE_IN_SPEECH;
}

export function measureSpeechShare(stateScores: FrameMatrix, features: AudioFeatures): number {
  return meanBy(listForegroundFrames(features), (frame) =>
    Number(isSpeechFrame(stateScores, frame)),
  );
}

/**
 * A long, steady note sounds like an instrument to the model. Returns scores in which only the
 * phonemes compete for the foreground.
 */
export function treatForegroundAsVoice(
  stateScores: FrameMatrix,
  features: AudioFeatures,
): FrameMatrix {
  const adjusted = { ...stateScores, values: stateScores.values.slice() };
  for (const frame of listForegroundFrames(features)) {
    if (isSpeechFrame(stateScores, frame)) continue;
    const scores = getFrameRow(adjusted, frame);
    const bestScore = Math.max(...scores.subarray(SILENCE_STATE + 1));
    for (let state = 0; state < scores.length; state++) scores[state] -= bestScore;
    scores[SILENCE_STATE] = SILENCE_SCORE_IN_NOTE;
  }
  return adjusted;
}
