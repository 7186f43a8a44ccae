import { z } from 'zod';

import { clipSummarySchema, type Line } from '../clips/clip';
import {
  phonemeScoreSchema,
  scoreSchema,
  timeRangeSchema,
  wordScoreSchema,
} from '../scoring/assessment';

export const MAX_TAKE_DURATION_MS = 60_000;
export const MAX_TAKE_BYTES = 10_000_000;
export const SCORING_TIMEOUT_MS = 15_000;

const takeStatusSchema = z.enum(['scored', 'unscored', 'noSpeech']);
export type TakeStatus = z.infer<typeof takeStatusSchema>;

/** The part of a score that every learner sees straight after recording. */
export const speechResultSchema = z.object({
  status: takeStatusSchema,
  score: scoreSchema.nullable(),
  phonemeScores: z.array(phonemeScoreSchema),
  wordScores: z.array(wordScoreSchema),
  /** Peak levels over speechRange, 0 to 1. */
  waveform: z.array(z.number()),
  speechRange: timeRangeSchema.nullable(),
});
export type SpeechResult = z.infer<typeof speechResultSchema>;

export const takeSchema = speechResultSchema.extend({
  id: z.uuid(),
  workId: z.uuid(),
  lineIndex: z.int(),
  audioUrl: z.string(),
  createdAt: z.iso.datetime(),
});
export type Take = z.infer<typeof takeSchema>;

/** A finished work stays `scoring` until every take is scored and the mix is stored. */
const workStatusSchema = z.enum(['draft', 'recording', 'scoring', 'done', 'published', 'removed']);
export type WorkStatus = z.infer<typeof workStatusSchema>;

export const UNFINISHED_STATUSES: WorkStatus[] = ['draft', 'recording'];

export function isUnfinished(work: { status: WorkStatus }): boolean {
  return UNFINISHED_STATUSES.includes(work.status);
}

export const workSummarySchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  clipId: z.string(),
  clip: clipSummarySchema,
  /** The role that the learner dubs; null for all lines. */
  speaker: z.string().nullable(),
  /** The other learner of a joint dub. */
  partnerId: z.uuid().nullable(),
  status: workStatusSchema,
  roleLineCount: z.int(),
  recordedLineCount: z.int(),
  overall: scoreSchema.nullable(),
  /** This and the next three are null for a learner without report detail. */
  accuracy: scoreSchema.nullable(),
  fluency: scoreSchema.nullable(),
  completeness: scoreSchema.nullable(),
  intonation: scoreSchema.nullable(),
  mixUrl: z.string().nullable(),
  likes: z.int(),
  boosted: z.boolean(),
  /** True when a take is a digital copy of the clip's audio. Such a work is unranked. */
  hasCopiedTake: z.boolean(),
  createdAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
});
export type WorkSummary = z.infer<typeof workSummarySchema>;

export const workSchema = workSummarySchema.extend({
  /** In the order in which they were recorded or restored. */
  takes: z.array(takeSchema),
});
export type Work = z.infer<typeof workSchema>;

/** Returns the lines that a learner who dubs speaker must record. */
export function selectRoleLines<RoleLine extends Pick<Line, 'speaker' | 'words'>>(
  lines: RoleLine[],
  speaker: string | null,
): RoleLine[] {
  return lines.filter(
    (line) => line.words.length > 0 && (speaker === null || line.speaker === speaker),
  );
}

/** Maps each lineIndex to the take that counts: the last one in takes that is not silent. */
export function selectCurrentTakes<LineTake extends { lineIndex: number; status: string }>(
  takes: LineTake[],
): Map<number, LineTake> {
  const audibleTakes = takes.filter((take) => take.status !== 'noSpeech');
  return new Map(audibleTakes.map((take) => [take.lineIndex, take]));
}
