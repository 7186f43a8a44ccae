import { groupBy, range, sortBy } from 'es-toolkit';

import type { AlignmentCosts } from '../../src/alignment/viterbi';
import type { Recording } from '../corpus/recording';
import { isCalibrationSpeaker, isLearner, LEARNER_FOLDS } from '../corpus/speakerGroups';
import { type FeatureTables, writeFeatureTables } from './featureTables';
import { type Stage, trainAcousticModel } from './trainAcousticModel';
import { createUtterances, realignUtterances, type Utterance } from './utterances';

const FORCED_COSTS: AlignmentCosts = { skipCost: 100, fillerCost: 20 };
/** Lets a word with a wrong transcript or reading be skipped. */
const TOLERANT_COSTS: AlignmentCosts = { skipCost: 10, fillerCost: 4 };

const BOOTSTRAP_FRACTION = 0.4;

/** It sees almost no context, so it cannot learn the errors of a uniform segmentation. */
const BOOTSTRAP = {
  name: 'bootstrap',
  roundCount: 5,
  dilations: [],
  chunkCounts: {
    'en-learners': 6,
    'en-native': 8,
    'ja-sentences': 5,
    'ja-words': 4,
    'zh-sentences': 11,
    'zh-syllables': 2,
  },
  heldVowelProbability: 0.08,
  noteProbability: 0,
  stepCount: 150,
  learningRate: 0.01,
  priorScale: 1,
  maxPrior: 0.02,
};
const ALIGNER = {
  ...BOOTSTRAP,
  name: 'aligner',
  roundCount: 2,
  dilations: [1, 1],
  stepCount: 400,
  maxPrior: 0.12,
};

/** Native speech only, so that the model learns the target sounds before it hears an accent. */
const PRETRAINING: Stage = {
  ...ALIGNER,
  name: 'pretrained',
  dilations: [1, 1, 2, 2, 3, 1, 1],
  chunkCounts: {
    'en-native': 24,
    'ja-sentences': 9,
    'ja-words': 4,
    'zh-sentences': 17,
    'zh-syllables': 2,
  },
  stepCount: 3600,
  learningRate: 0.008,
  priorScale: 0.3,
};
const FINE_TUNING: Stage = {
  ...PRETRAINING,
  name: 'fine-tuned',
  initialStageName: PRETRAINING.name,
  chunkCounts: {
    'en-learners': 18,
    'en-native': 13,
    'ja-sentences': 7,
    'ja-words': 3,
    'zh-sentences': 13,
    'zh-syllables': 2,
  },
  stepCount: 1100,
  learningRate: 0.004,
};
/** Sees each learner about as often as FINE_TUNING does, so that the two behave alike in English. */
const FOLD_TUNING: Stage = {
  ...FINE_TUNING,
  chunkCounts: { 'en-learners': 30, 'en-native': 14 },
  stepCount: 400,
};
/** Teaches the model that a steady note can be a voice, which it has so far heard only as music. */
const SINGING: Stage = {
  ...FINE_TUNING,
  name: 'singing',
  initialStageName: FINE_TUNING.name,
  heldVowelProbability: 0.2,
  noteProbability: 0.8,
  stepCount: 600,
  learningRate: 0.002,
};

export interface AcousticModelPaths {
  aligner: string;
  /** Has heard no learner and no calibration speaker. */
  pretrained: string;
  /** Has heard no calibration speaker, nor the learners of the same index in LEARNER_FOLDS. */
  folds: string[];
  final: string;
}

/**
 * Alternates alignment and training, and resolves to the path of the last model. Without
 * initialModelPath, the first round trains on the alignments that utterances already have.
 */
async function trainInRounds(
  stage: Stage & { roundCount: number },
  utterances: Utterance[],
  features: FeatureTables,
  initialModelPath?: string,
): Promise<string> {
  const trainRound = (round: number, alignerPath?: string): Promise<string> =>
    trainAcousticModel(
      {
        ...stage,
        name: `${stage.name}-${round}`,
        initialStageName: round > 0 ? `${stage.name}-${round - 1}` : undefined,
      },
      () => (alignerPath ? realignUtterances(utterances, alignerPath, FORCED_COSTS) : utterances),
      features,
    );
  let modelPath = await trainRound(0, initialModelPath);
  for (const round of range(1, stage.roundCount)) modelPath = await trainRound(round, modelPath);
  return modelPath;
}

/** Starts from the shortest utterances, where a uniform segmentation is nearest to the truth. */
async function trainAligner(utterances: Utterance[], features: FeatureTables): Promise<string> {
  const shortest = Object.values(groupBy(utterances, ({ setName }) => setName)).flatMap((set) =>
    sortBy(set, [({ logMel }) => logMel.frameCount]).slice(0, set.length * BOOTSTRAP_FRACTION),
  );
  const bootstrapPath = await trainInRounds(BOOTSTRAP, shortest, features);
  return trainInRounds(ALIGNER, utterances, features, bootstrapPath);
}

async function trainFoldModels(
  utterances: Utterance[],
  features: FeatureTables,
): Promise<string[]> {
  const modelPaths: string[] = [];
  for (const [index, groups] of LEARNER_FOLDS.entries()) {
    const others = utterances.filter(
      (utterance) => !(isLearner(utterance) && groups.includes(utterance.speakerGroup)),
    );
    const stage = { ...FOLD_TUNING, name: `fold-${index}` };
    modelPaths.push(await trainAcousticModel(stage, () => others, features));
  }
  return modelPaths;
}

export async function trainAcousticModels(recordings: Recording[]): Promise<AcousticModelPaths> {
  const unaligned = await createUtterances(recordings);
  const features = await writeFeatureTables(unaligned);
  const isTrainable = (utterance: Utterance): boolean => !isCalibrationSpeaker(utterance);

  const aligner = await trainAligner(unaligned, features);
  const aligned = await realignUtterances(unaligned, aligner, TOLERANT_COSTS);
  const pretrained = await trainAcousticModel(
    PRETRAINING,
    () => aligned.filter(isTrainable),
    features,
  );

  const natives = aligned.filter((utterance) => !isLearner(utterance));
  const realigned = [
    ...aligned.filter(isLearner),
    ...(await realignUtterances(natives, pretrained, TOLERANT_COSTS)),
  ];
  const [, folds] = await Promise.all([
    trainAcousticModel(FINE_TUNING, () => realigned, features),
    trainFoldModels(realigned.filter(isTrainable), features),
  ]);
  const final = await trainAcousticModel(SINGING, () => realigned, features);
  return { aligner, pretrained, folds, final };
}
