import { isCalibrationSpeaker, isInLearnerFold } from '../corpus/speakerGroups';
import { runStage } from '../stageCache';
import { type AcousticStage, trainAcousticModel } from './trainAcousticModel';
import type { Utterance } from './utterances';

/** Native speech only, so that the model learns the target sounds before any accent. */
const PRETRAINING: AcousticStage = {
  name: 'pretrained',
  dilations: [1, 1, 2, 2, 3, 1, 1],
  chunkCounts: {
    'en-native': 21,
    'en-excerpts': 3,
    'ja-sentences': 7,
    'ja-words': 3,
    'ja-excerpts': 1,
    'zh-sentences': 17,
    'zh-syllables': 2,
    'zh-excerpts': 2,
  },
  heldVowelProbability: 0.08,
  noteProbability: 0.7,
  ratingWeight: 0,
  stepCount: 4000,
  learningRate: 0.008,
  priorScale: 0.3,
  maxPrior: 0.12,
};
const FINE_TUNING: AcousticStage = {
  ...PRETRAINING,
  name: 'fine-tuned',
  initialStageName: PRETRAINING.name,
  chunkCounts: {
    'en-learners': 15,
    'en-native': 13,
    'en-excerpts': 2,
    'ja-sentences': 6,
    'ja-words': 3,
    'ja-excerpts': 1,
    'zh-sentences': 13,
    'zh-syllables': 1,
    'zh-excerpts': 2,
  },
  heldVowelProbability: 0.1,
  ratingWeight: 2.5,
  stepCount: 3200,
  learningRate: 0.005,
};
/** Draws each learner about as often as FINE_TUNING does, so that the two behave alike in English. */
const FOLD_TUNING: AcousticStage = {
  ...FINE_TUNING,
  chunkCounts: { 'en-learners': 30, 'en-native': 13, 'en-excerpts': 2 },
  stepCount: 950,
};

function runAcousticStage(stage: AcousticStage, utterances: Utterance[]): Promise<string> {
  return runStage(stage.name, () => trainAcousticModel(stage, utterances));
}

/** Trains the model that the others start from, without learners and calibration speakers. */
export function pretrainModel(utterances: Utterance[]): Promise<string> {
  const included = utterances.filter(({ recording }) => !isCalibrationSpeaker(recording));
  return runAcousticStage(PRETRAINING, included);
}

/** Trains a model like the final one, without the learners of fold or any calibration speaker. */
export function trainFoldModel(utterances: Utterance[], fold: number): Promise<string> {
  const included = utterances.filter(
    ({ recording }) => !isCalibrationSpeaker(recording) && !isInLearnerFold(recording, fold),
  );
  return runAcousticStage({ ...FOLD_TUNING, name: `fold-${fold}` }, included);
}

export function trainFinalModel(utterances: Utterance[]): Promise<string> {
  return runAcousticStage(FINE_TUNING, utterances);
}
