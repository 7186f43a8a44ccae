import { mean, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { lineSchema } from '../clips/clip';
import {
  intonationSchema,
  pauseSchema,
  scoreSchema,
  timeRangeSchema,
  wordScoreSchema,
  type Assessment,
} from '../scoring/assessment';
import { calculateOverall, type SubScores } from '../scoring/scoreRules';
import { weakPointSchema } from './weakPoints';
import { workSummarySchema } from './work';

export const FREE_WEAK_POINT_COUNT = 3;

const lineReportSchema = z.object({
  line: lineSchema,
  score: scoreSchema,
  wordScores: z.array(wordScoreSchema),
  pauses: z.array(pauseSchema),
  intonation: intonationSchema.nullable(),
  takeAudioUrl: z.string(),
  speechRange: timeRangeSchema,
});
export type LineReport = z.infer<typeof lineReportSchema>;

export const reportSchema = z.object({
  work: workSummarySchema,
  /** The overall score of the learner's previous work on this clip and role. */
  previousOverall: scoreSchema.nullable(),
  /** Null when the learner can no longer play the clip. */
  originalMediaUrl: z.string().nullable(),
  weakPoints: z.array(weakPointSchema),
  /** How many more weak points a member would see. */
  withheldWeakPointCount: z.int(),
  isDetailLocked: z.boolean(),
  /** Empty when isDetailLocked. */
  lines: z.array(lineReportSchema),
});
export type Report = z.infer<typeof reportSchema>;

export interface WorkScores extends SubScores {
  overall: number;
  intonation: number | null;
}

/** Combines the assessments of a work's lines, each weighted by its word count. */
export function calculateWorkScores(assessments: Assessment[]): WorkScores {
  const wordCount = sumBy(assessments, ({ wordScores }) => wordScores.length);

  function calculateWeightedMean(dimension: keyof SubScores): number {
    const total = sumBy(
      assessments,
      (assessment) => assessment[dimension] * assessment.wordScores.length,
    );
    return Math.round(total / wordCount);
  }

  const subScores = {
    accuracy: calculateWeightedMean('accuracy'),
    fluency: calculateWeightedMean('fluency'),
    completeness: calculateWeightedMean('completeness'),
  };
  const intonationScores = assessments.flatMap(({ intonation }) => intonation?.score ?? []);
  return {
    ...subScores,
    overall: calculateOverall(subScores),
    intonation: intonationScores.length > 0 ? Math.round(mean(intonationScores)) : null,
  };
}
