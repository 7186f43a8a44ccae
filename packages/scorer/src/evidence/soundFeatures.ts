import { clamp, range } from 'es-toolkit';

import type { AlignedTake } from '../alignment/alignTake';
import type { AlignedPhoneme } from '../alignment/alignWords';
import { getPhonemeStates, SILENCE_STATE } from '../alignment/states';
import { countFrames, type FrameMatrix, type FrameRange } from '../features/frames';
import type { LikelihoodRatios } from './likelihoodRatios';
import { MIN_RATIO } from './rivals';

const MAX_RATIO = 120;
const RIVAL_COUNT = 3;
/** The ratings that precede the one for each phoneme, as in acoustic_model.py. */
const GENERAL_RATING_COUNT = 3;

/** Keeps the sign of a ratio, and the resolution near zero where the decision lies. */
export function compressRatio(ratio: number): number {
  return Math.asinh(clamp(ratio, MIN_RATIO, MAX_RATIO) / 4);
}

function averageFrames(frames: FrameRange, readFrame: (frame: number) => number): number {
  let sum = 0;
  for (let frame = frames.startFrame; frame < frames.endFrame; frame++) sum += readFrame(frame);
  return sum / countFrames(frames);
}

function getValue({ values, columnCount }: FrameMatrix, frame: number, column: number): number {
  return values[frame * columnCount + column];
}

export function getRatioFeatures(ratios: LikelihoodRatios, phoneme: AlignedPhoneme): number[] {
  const rivalRatios = new Float32Array(ratios.substitutions).sort().reverse();
  return [
    ...rivalRatios.subarray(0, RIVAL_COUNT),
    (8 * rivalRatios[0]) / countFrames(phoneme),
    ratios.deletion,
    ratios.insertionBefore,
    ratios.insertionAfter,
  ]
    .map(compressRatio)
    .concat(Math.log1p(rivalRatios.findIndex((ratio) => ratio <= 0)));
}

/** How well the frames of a phoneme fit it, as distances from each frame's best state. */
export function getFitFeatures(take: AlignedTake, phoneme: AlignedPhoneme): number[] {
  const { stateScores, unadjustedScores, frameStates } = take;
  const frames = range(phoneme.startFrame, phoneme.endFrame);
  return [
    // The goodness of pronunciation (GOP) of Witt and Young (2000).
    averageFrames(phoneme, (frame) => getValue(stateScores, frame, frameStates[frame])),
    averageFrames(phoneme, (frame) => getValue(unadjustedScores, frame, SILENCE_STATE)),
    ...getPhonemeStates(phoneme.phonemeId).map((state) =>
      Math.max(...frames.map((frame) => getValue(stateScores, frame, state))),
    ),
  ].map((score) => Math.log1p(-score));
}

export function getLevelFeatures({ features }: AlignedTake, phoneme: AlignedPhoneme): number[] {
  const levelDb = averageFrames(phoneme, (frame) => features.levelsDb[frame]);
  return [
    clamp(levelDb - features.speechLevelDb, -40, 0),
    clamp(levelDb - features.noiseLevelDb, 0, 15),
  ];
}

export function getRatingFeatures(take: AlignedTake, phoneme: AlignedPhoneme): number[] {
  const columns = [...range(GENERAL_RATING_COUNT), GENERAL_RATING_COUNT + phoneme.phonemeId];
  if (take.language !== 'en') return columns.map(() => 0);
  return columns.map((column) =>
    averageFrames(phoneme, (frame) => getValue(take.ratings, frame, column)),
  );
}
