import { GOOD_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { sortBy } from 'es-toolkit';

import type { Scorer } from '../../src/scorerTypes';
import { groupFluentSpeakers, type ScoredRecording, scoreSamples } from './scoreRecording';
import { formatRate } from './statistics';

const MAX_WRONG_TEXT_OVERALL = 30;

/** Scores each recording against the text of the one nearest to it in duration. */
async function measureTextMatching(scorer: Scorer, recordings: ScoredRecording[]): Promise<object> {
  const isRejected: boolean[] = [];
  for (const { samples, text } of recordings) {
    const [other] = sortBy(
      recordings.filter((candidate) => candidate.text !== text),
      [(candidate) => Math.abs(candidate.samples.length - samples.length)],
    );
    const { overall } = await scoreSamples(scorer, samples, other.preparedText);
    isRejected.push(overall <= MAX_WRONG_TEXT_OVERALL);
  }
  return {
    'score 80+': formatRate(recordings.map(({ scores }) => scores.score >= GOOD_SCORE_MIN)),
    'overall 80+': formatRate(recordings.map(({ scores }) => scores.overall >= GOOD_SCORE_MIN)),
    'other text: overall 30 or less': formatRate(isRejected),
  };
}

export async function reportTextMatching(
  scorer: Scorer,
  recordings: ScoredRecording[],
): Promise<void> {
  const rows: Record<string, object> = {};
  for (const [name, group] of Object.entries(groupFluentSpeakers(recordings))) {
    rows[name] = await measureTextMatching(scorer, group);
  }
  console.log('Native and fluent sentences');
  console.table(rows);
}
