import { FAIR_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { meanBy, round, zip } from 'es-toolkit';

import type { ExpertLabels } from '../corpus/recording';
import type { ScoredRecording, Scores } from './scoreRecording';
import { calculateCorrelation, formatRate } from './statistics';

const MIN_ADULT_AGE = 18;

interface RatedTake {
  labels: ExpertLabels;
  scores: Scores;
  isAdult: boolean;
}

/** Returns [rating, score] for every phoneme. */
function pairPhonemes(takes: RatedTake[]): [number, number][] {
  return takes.flatMap(({ labels, scores }) =>
    zip(
      labels.phonemeScores.flat(),
      scores.wordScores.flatMap(({ phonemeScores }) => phonemeScores.map(({ score }) => score)),
    ),
  );
}

function measureCorrelations(takes: RatedTake[]): object {
  const correlate = (getPair: (take: RatedTake) => [number, number]): number =>
    round(calculateCorrelation(takes.map(getPair)), 3);
  return {
    takes: takes.length,
    phoneme: round(calculateCorrelation(pairPhonemes(takes)), 3),
    accuracy: correlate(({ labels, scores }) => [labels.accuracy, scores.accuracy]),
    fluency: correlate(({ labels, scores }) => [labels.fluency, scores.fluency]),
    overall: correlate(({ labels, scores }) => [labels.total, scores.overall]),
  };
}

function measureMeans(takes: RatedTake[]): object {
  const names = ['score', 'accuracy', 'fluency', 'completeness', 'overall'] as const;
  const getMean = (name: (typeof names)[number]): number =>
    meanBy(takes, ({ scores }) => scores[name]);
  return {
    takes: takes.length,
    ...Object.fromEntries(names.map((name) => [name, round(getMean(name), 1)])),
  };
}

export function reportExpertAgreement(recordings: ScoredRecording[]): void {
  const takes = recordings.flatMap(({ labels, scores, age = MIN_ADULT_AGE }) =>
    labels ? { labels, scores, isAdult: age >= MIN_ADULT_AGE } : [],
  );
  console.log('Correlation with the experts');
  console.table({
    all: measureCorrelations(takes),
    children: measureCorrelations(takes.filter(({ isAdult }) => !isAdult)),
    adults: measureCorrelations(takes.filter(({ isAdult }) => isAdult)),
  });

  console.log("Mean scores by the experts' total");
  console.table({
    '9 to 10': measureMeans(takes.filter(({ labels }) => labels.total >= 9)),
    '6 to 8': measureMeans(takes.filter(({ labels }) => labels.total > 5 && labels.total < 9)),
    '5 or less': measureMeans(takes.filter(({ labels }) => labels.total <= 5)),
  });

  const phonemes = pairPhonemes(takes);
  const formatMarkedRate = (pairs: [number, number][]): string =>
    formatRate(pairs.map(([, score]) => score < FAIR_SCORE_MIN));
  console.log(`Learners' phonemes that score under ${FAIR_SCORE_MIN}, by the experts' rating`);
  console.table({
    'wrong (under 1)': formatMarkedRate(phonemes.filter(([rating]) => rating < 1)),
    'correct (2)': formatMarkedRate(phonemes.filter(([rating]) => rating === 2)),
  });
}
