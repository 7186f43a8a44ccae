import type { Assessment } from '@cuebird/domain/scoring/assessment';
import { groupBy } from 'es-toolkit';

import { scoreOmittedWord } from '../../src/assessment/wordScores';
import type { Scorer, ScoringResult } from '../../src/scorerTypes';
import type { PreparedText } from '../../src/text/preparedText';
import type { Recording } from '../corpus/recording';
import { readSamples } from '../corpus/sampleCache';
import { isFluentLearner, isLearner } from '../corpus/speakerGroups';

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

export async function scoreRecordings(
  scorer: Scorer,
  recordings: Recording[],
): Promise<ScoredRecording[]> {
  const scored: ScoredRecording[] = [];
  for (const recording of recordings) {
    const samples = await readSamples(recording);
    const scores = await scoreSamples(scorer, samples, recording.preparedText);
    scored.push({ ...recording, samples, scores });
  }
  return scored;
}

/** Returns the native speakers by lang, and the fluent learners. */
export function groupFluentSpeakers(
  recordings: ScoredRecording[],
): Record<string, ScoredRecording[]> {
  const natives = recordings.filter((recording) => !isLearner(recording));
  return {
    ...groupBy(natives, ({ lang }) => lang),
    'fluent learners': recordings.filter(isFluentLearner),
  };
}
