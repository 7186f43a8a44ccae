import { studyLanguageSchema } from '@cuebird/domain/languages';
import { sumBy } from 'es-toolkit';

import { countStates } from '../../src/alignment/states';
import { getOutputRange } from '../../src/models/acousticModel';
import type { SetName } from '../corpus/recording';
import { runPythonJob } from '../pythonJob';
import { getStagePath } from '../stageCache';
import { getTable, writeTable } from '../tables';
import { getFeatureTable } from './featureTables';
import { createFrameLabels, LABEL_COLUMN_COUNT } from './frameLabels';
import { splitBySet, type Utterance } from './utterances';

/** How far a chunk may be slowed. Learners, and words said alone, are slower than native sentences. */
const MAX_STRETCHES: Record<SetName, number> = {
  'en-learners': 1.2,
  'en-native': 1.5,
  'en-excerpts': 1.9,
  'ja-sentences': 1.4,
  'ja-words': 1.3,
  'ja-excerpts': 1.7,
  'zh-sentences': 1.35,
  'zh-syllables': 1.1,
  'zh-excerpts': 2,
};

export interface AcousticStage {
  name: string;
  /** The stage whose weights this one starts from. */
  initialStageName?: string;
  /** One residual block for each entry. */
  dilations: number[];
  /** How many chunks of each set go into a batch. */
  chunkCounts: Partial<Record<SetName, number>>;
  /** The share of chunks whose vowels are held, and the share of those that get sung notes. */
  heldVowelProbability: number;
  noteProbability: number;
  /** The weight of the experts' ratings in the loss, relative to the HMM states. */
  ratingWeight: number;
  stepCount: number;
  learningRate: number;
  /** The exponent of the state priors by which the posteriors are divided. */
  priorScale: number;
  /** Limits the prior of silence, or the first and last phonemes of a take would absorb it. */
  maxPrior: number;
}

/** Resolves to the path of the stage's ONNX model. */
export async function trainAcousticModel(
  stage: AcousticStage,
  utterances: Utterance[],
): Promise<string> {
  const { name, initialStageName, chunkCounts } = stage;
  const sources: object[] = [];
  for (const set of splitBySet(utterances)) {
    const { setName, language } = set[0].recording;
    if (!chunkCounts[setName]) continue;
    const labelTable = getTable(`${name}-${setName}`, LABEL_COLUMN_COUNT);
    sources.push({
      features: getFeatureTable(setName),
      labels: await writeTable(labelTable, set.map(createFrameLabels)),
      chunkCount: chunkCounts[setName],
      maxStretch: MAX_STRETCHES[setName],
      outputRange: getOutputRange(language),
    });
  }
  return runPythonJob('train_acoustic_model.py', name, {
    ...stage,
    sources,
    music: getFeatureTable('music'),
    stateCount: sumBy(studyLanguageSchema.options, countStates),
    initialCheckpointPath: initialStageName ? getStagePath(`${initialStageName}.pt`) : null,
    checkpointPath: getStagePath(`${name}.pt`),
  });
}
