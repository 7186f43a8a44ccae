import { groupBy, meanBy, sortBy } from 'es-toolkit';

import type { CorpusRow, Recording } from './recording';

const GROUP_COUNT = 7;
const HELD_OUT_GROUP = 5;
const CALIBRATION_GROUP = 1;
/** Each fold of learners is left out of one acoustic model, which then supplies their features. */
export const LEARNER_FOLDS = [
  [0, 4],
  [1, 3],
  [2, 6],
];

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

/** Native speakers who are left out of pretraining, so that the head is fitted on unseen voices. */
export function isCalibrationSpeaker(recording: Recording): boolean {
  return !isLearner(recording) && recording.speakerGroup === CALIBRATION_GROUP;
}
