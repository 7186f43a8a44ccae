import type { WorkSummary } from '@cuebird/domain/works/work';

const DIMENSIONS = ['accuracy', 'fluency', 'completeness', 'intonation'] as const;

/** Lists the sub-scores that the learner may see. */
export function listDimensionScores(
  work: WorkSummary,
): { dimension: (typeof DIMENSIONS)[number]; score: number }[] {
  return DIMENSIONS.flatMap((dimension) =>
    work[dimension] === null ? [] : { dimension, score: work[dimension] },
  );
}
