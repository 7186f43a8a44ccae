export interface SubScores {
  accuracy: number;
  fluency: number;
  completeness: number;
}

export const GOOD_SCORE_MIN = 80;
export const FAIR_SCORE_MIN = 60;
const EXCELLENT_SCORE_MIN = 90;

export function calculateOverall({ accuracy, fluency, completeness }: SubScores): number {
  return Math.round(0.4 * accuracy + 0.3 * fluency + 0.3 * completeness);
}

/** Selects the colour and underline of a score. */
export type ScoreGrade = 'good' | 'fair' | 'weak';

export function getScoreGrade(score: number): ScoreGrade {
  if (score >= GOOD_SCORE_MIN) return 'good';
  return score >= FAIR_SCORE_MIN ? 'fair' : 'weak';
}

/** The band of a report, in the manner of a school speaking exam. */
export type ScoreBand = 'excellent' | 'good' | 'pass' | 'keepPractising';

export function getScoreBand(score: number): ScoreBand {
  if (score >= EXCELLENT_SCORE_MIN) return 'excellent';
  if (score >= GOOD_SCORE_MIN) return 'good';
  return score >= FAIR_SCORE_MIN ? 'pass' : 'keepPractising';
}
