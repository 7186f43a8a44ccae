import { groupBy, mapValues, meanBy, round } from 'es-toolkit';

import { toProbability } from '../../src/assessment/scales';
import { HEAD_OUTPUT_COUNT, type PhonemeJudgement, toJudgement } from '../../src/models/headModel';
import { isFluentLearner, isLearner } from '../corpus/speakerGroups';
import { calculateCorrelation } from '../evaluation/statistics';
import type { HeadExample } from './headExamples';
import type { LabelledWord } from './labelledTexts';

const IDENTITY_THRESHOLDS = [-1, -0.5, 0, 0.5, 1, 1.5];

interface JudgedExample extends HeadExample {
  judgements: PhonemeJudgement[];
}

function hasOwnText({ text }: HeadExample): boolean {
  return text.every(({ kind }) => kind === 'said');
}

function measureCorrelations(examples: JudgedExample[]): object {
  const pairs: Record<string, [number, number][]> = { phoneme: [], accuracy: [], fluency: [] };
  for (const { recording, wordIndexes, judgements } of examples.filter(hasOwnText)) {
    const { labels, excerpt } = recording;
    if (!labels || excerpt) continue;
    const ratings = labels.phonemeScores.filter((_, index) => wordIndexes.includes(index)).flat();
    for (const [index, rating] of ratings.entries()) {
      pairs.phoneme.push([rating, toProbability(judgements[index].qualityLogit)]);
    }
    pairs.accuracy.push([labels.accuracy, toProbability(judgements[0].accuracyLogit)]);
    pairs.fluency.push([labels.fluency, toProbability(judgements[0].fluencyLogit)]);
  }
  return mapValues(pairs, (ratedPairs) => round(calculateCorrelation(ratedPairs), 3));
}

/** Returns the lowest identity logit in each aligned word of kind. */
function listWordLogits(examples: JudgedExample[], kind: LabelledWord['kind']): number[] {
  return examples.flatMap(({ text, wordIndexes, judgements }) =>
    text.flatMap((word, wordIndex) => {
      const logits = judgements
        .filter((_, row) => wordIndexes[row] === wordIndex)
        .map(({ identityLogit }) => identityLogit);
      return word.kind === kind && logits.length > 0 ? Math.min(...logits) : [];
    }),
  );
}

function measureMarkedWords(examples: JudgedExample[]): object {
  const wordLogits = [
    listWordLogits(examples, 'altered'),
    listWordLogits(examples.filter(hasOwnText), 'said'),
  ];
  return Object.fromEntries(
    IDENTITY_THRESHOLDS.map((threshold) => [
      `under ${threshold}`,
      wordLogits
        .map((logits) => round(100 * meanBy(logits, (logit) => Number(logit < threshold)), 1))
        .join(' / '),
    ]),
  );
}

function getGroupName({ recording, text }: HeadExample): string {
  const speakers = isLearner(recording) ? 'fluent learners' : recording.lang;
  return `${speakers}, ${text.length === 1 ? 'single words' : 'sentences'}`;
}

/**
 * Prints how the head judges clean recordings of training speakers that it was not fitted on. The
 * values in identityThresholds.ts are chosen from the second table.
 */
export function reportCrossValidation(examples: HeadExample[], logits: Float32Array): void {
  let rowIndex = 0;
  const judged = examples
    .map((example) => ({
      ...example,
      judgements: example.wordIndexes.map(() =>
        toJudgement(logits.subarray(HEAD_OUTPUT_COUNT * rowIndex++)),
      ),
    }))
    .filter(({ isDegraded }) => !isDegraded);
  console.log("Cross-validation: correlation of the head's outputs with the experts");
  console.table(measureCorrelations(judged));

  const fluent = judged.filter(
    ({ recording }) => !isLearner(recording) || isFluentLearner(recording),
  );
  console.log('Cross-validation: % of changed / true words, by their lowest identity logit');
  console.table(mapValues(groupBy(fluent, getGroupName), measureMarkedWords));
}
