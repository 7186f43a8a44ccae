import type { StudyLanguage } from '@cuebird/domain/languages';
import { groupBy, meanBy, sortBy, uniq } from 'es-toolkit';

import type { CorpusRow, Recording } from './recording';

const MIN_FLUENT_RATING = 9;
const GROUP_COUNT = 7;
const HELD_OUT_GROUP = 5;
/** English needs a second group to have enough British speakers. */
const CALIBRATION_GROUPS: Record<StudyLanguage, number[]> = { en: [1, 3], ja: [1], zh: [1] };
/** Each fold of learners is left out of one acoustic model, which then supplies their features. */
const LEARNER_FOLDS = [
  [0, 4],
  [1, 3],
  [2, 6],
];
export const LEARNER_FOLD_COUNT = LEARNER_FOLDS.length;

/**
 * Assigns the speakers of one set to groups in turn, ordered by clip count and then by rating,
 * so that every group has about the same range of both.
 */
export function assignSpeakerGroups(rows: CorpusRow[]): Record<string, number> {
  const speakers = sortBy(Object.values(groupBy(rows, (row) => row.speaker)), [
    (speakerRows) => -speakerRows.length,
    (speakerRows) => meanBy(speakerRows, (row) => row.labels?.total ?? 0),
  ]);
  return Object.fromEntries(speakers.map(([{ speaker }], index) => [speaker, index % GROUP_COUNT]));
}

/** No model trains on a held-out speaker. */
export type Split = 'training' | 'heldOut';

export function getSplit(speakerGroup: number): Split {
  return speakerGroup === HELD_OUT_GROUP ? 'heldOut' : 'training';
}

export function isLearner({ labels }: Recording): boolean {
  return labels !== undefined;
}

export function isFluentLearner({ labels }: Recording): boolean {
  return labels !== undefined && labels.total >= MIN_FLUENT_RATING;
}

export function isInLearnerFold(recording: Recording, fold: number): boolean {
  return isLearner(recording) && LEARNER_FOLDS[fold].includes(recording.speakerGroup);
}

/** Native speakers who are left out of pretraining, so that the head is fitted on unseen voices. */
export function isCalibrationSpeaker(recording: Recording): boolean {
  return (
    !isLearner(recording) && CALIBRATION_GROUPS[recording.language].includes(recording.speakerGroup)
  );
}

/** Returns the cross-validation fold of each recording. A speaker's recordings share one fold. */
export function assignFolds(recordings: Recording[], foldCount: number): number[] {
  const speakers = uniq(recordings.map(({ speaker }) => speaker));
  return recordings.map(({ speaker }) => speakers.indexOf(speaker) % foldCount);
}
