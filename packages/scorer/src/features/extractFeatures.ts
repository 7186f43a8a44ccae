import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { clamp, range } from 'es-toolkit';

import {
  FRAME_MS,
  type FrameMatrix,
  type FrameRange,
  SAMPLES_PER_FRAME,
  slicePadded,
} from './frames';
import { type LevelSummary, measureLevels, summarizeLevels } from './levels';
import { computeLogMel } from './logMel';

const MIN_SPEECH_LEVEL_DB = -80;
const NOISE_MARGIN_DB = 6;
/** Frames within this range of the speech level are loud: mostly vowels. */
const LOUD_RANGE_DB = 20;
const AUDIBLE_RANGE_DB = 40;
/** Keeps weak consonants next to the first and last audible frames. */
const MARGIN_FRAME_COUNT = 24;
/** The acoustic model reads this many frames a step. */
const FRAME_STRIDE = 3;

/** Where the audible part lies in its recording. */
export interface Timeline {
  /** The frame of the recording at which the part starts; negative when silence was prepended. */
  originFrame: number;
  /** The duration of the whole recording. */
  durationMs: number;
}

/** The audible part of a recording. All frame indexes in the scorer count from its start. */
export interface AudioFeatures extends Timeline, LevelSummary {
  /** The level that separates sound from the background. */
  audibleLevelDb: number;
  samples: Float32Array;
  levelsDb: Float32Array;
  logMel: FrameMatrix;
}

/** Drops the silence around a recording and analyses the rest. Returns null if all is silence. */
export function extractFeatures(recording: Float32Array): AudioFeatures | null {
  const recordingLevelsDb = measureLevels(recording);
  const { speechLevelDb, noiseLevelDb } = summarizeLevels(recordingLevelsDb);
  if (!(speechLevelDb >= MIN_SPEECH_LEVEL_DB)) return null;

  const loudLevelDb = speechLevelDb - LOUD_RANGE_DB;
  const audibleLevelDb = clamp(
    noiseLevelDb + NOISE_MARGIN_DB,
    speechLevelDb - AUDIBLE_RANGE_DB,
    loudLevelDb,
  );
  const isAudible = (levelDb: number): boolean => levelDb >= audibleLevelDb;
  const originFrame = recordingLevelsDb.findIndex(isAudible) - MARGIN_FRAME_COUNT;
  const endFrame = recordingLevelsDb.findLastIndex(isAudible) + MARGIN_FRAME_COUNT;
  const frameCount = FRAME_STRIDE * Math.ceil((endFrame - originFrame) / FRAME_STRIDE);

  const samples = slicePadded(
    recording,
    originFrame * SAMPLES_PER_FRAME,
    (originFrame + frameCount) * SAMPLES_PER_FRAME,
  );
  const levelsDb = measureLevels(samples);
  const loudFrames = range(frameCount).filter((frame) => levelsDb[frame] >= loudLevelDb);
  const logMel = computeLogMel(samples, loudFrames);
  return {
    originFrame,
    durationMs: FRAME_MS * recordingLevelsDb.length,
    speechLevelDb,
    noiseLevelDb,
    audibleLevelDb,
    samples,
    levelsDb,
    logMel,
  };
}

/** Converts frame indexes to times in the whole recording. */
export function toTimeRange({ originFrame, durationMs }: Timeline, frames: FrameRange): TimeRange {
  const toMs = (frame: number): number => clamp(FRAME_MS * (originFrame + frame), 0, durationMs);
  return { startMs: toMs(frames.startFrame), endMs: toMs(frames.endFrame) };
}
