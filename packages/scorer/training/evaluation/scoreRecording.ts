import type { Assessment } from '@cuebird/domain/scoring/assessment';

import { scoreOmittedWord } from '../../src/assessment/wordScores';
import type { Scorer, ScoringResult } from '../../src/scorerTypes';
import type { PreparedText } from '../../src/text/preparedText';
import type { Recording } from '../corpus/recording';

export type Scores = Pick<
  Assessment,
  'score' | 'accuracy' | 'fluency' | 'completeness' | 'overall' | 'wordScores'
>;

/** A recording with its scores against its own text. */
export interface ScoredRecording extends Recording {
  samples: Float32Array;
  scores: Scores;
}

/** A take without speech scores 0. */
export function getScores(result: ScoringResult, { words }: PreparedText): Scores {
  if (result.status === 'scored') return result.assessment;
  const wordScores = words.map(scoreOmittedWord);
  return { score: 0, accuracy: 0, fluency: 0, completeness: 0, overall: 0, wordScores };
}

export async function scoreSamples(
  scorer: Scorer,
  samples: Float32Array,
  preparedText: PreparedText,
): Promise<Scores> {
  const result = await scorer.scoreTake({ samples, preparedText, mode: 'speech', reference: null });
  return getScores(result, preparedText);
}
