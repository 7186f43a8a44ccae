import { SCORER_SAMPLE_RATE_HZ } from '../scorerTypes';

export const FRAME_MS = 10;
export const SAMPLES_PER_FRAME = (SCORER_SAMPLE_RATE_HZ * FRAME_MS) / 1000;

/** Includes startFrame and excludes endFrame. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

/** A row-major matrix with one row for each frame. */
export interface FrameMatrix {
  values: Float32Array;
  frameCount: number;
  columnCount: number;
}

export function countFrames({ startFrame, endFrame }: FrameRange): number {
  return endFrame - startFrame;
}

export function getFrameRow({ values, columnCount }: FrameMatrix, frame: number): Float32Array {
  return values.subarray(frame * columnCount, (frame + 1) * columnCount);
}

/** Copies values from start to end, with zeros where the range lies outside values. */
export function slicePadded(values: Float32Array, start: number, end: number): Float32Array {
  const slice = new Float32Array(end - start);
  slice.set(values.subarray(Math.max(start, 0), end), Math.max(-start, 0));
  return slice;
}
