import { timeRangeSchema } from '@cuebird/domain/scoring/assessment';
import { z } from 'zod';

export const REFERENCE_FRAME_MS = 20;

/**
 * Measurements of a line's original voice, with times relative to the start of the line.
 * It holds nothing specific to a model, so it stays valid when the scorer is retrained.
 */
export const lineReferenceSchema = z.object({
  speechRange: timeRangeSchema,
  /** Offsets index the line's text, so timings survive a change in word segmentation. */
  wordTimings: z.array(timeRangeSchema.extend({ startOffset: z.int(), endOffset: z.int() })),
  /** Fundamental frequency of each frame, rounded; 0 when unvoiced. */
  pitchHz: z.array(z.int()),
  /** RMS level of each frame in dBFS, rounded. */
  levelsDb: z.array(z.int()),
});
export type LineReference = z.infer<typeof lineReferenceSchema>;
