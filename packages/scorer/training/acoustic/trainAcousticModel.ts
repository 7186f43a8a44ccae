import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { studyLanguageSchema } from '@cuebird/domain/languages';
import { sumBy } from 'es-toolkit';

import { countStates } from '../../src/alignment/states';
import { getOutputRange } from '../../src/models/acousticModel';
import type { SetName } from '../corpus/recording';
import { runPythonJob, writeTable } from '../pythonJob';
import { WORK_DIRECTORY } from '../workDirectory';
import type { FeatureTables } from './featureTables';
import { createFrameLabels, LABEL_COLUMN_COUNT } from './frameLabels';
import type { Utterance } from './utterances';

export const STAGE_DIRECTORY = join(WORK_DIRECTORY, 'stages');

export interface Stage {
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
  stepCount: number;
  learningRate: number;
  /** The exponent of the state priors by which the posteriors are divided. */
  priorScale: number;
  /** Limits the prior of silence, or the first and last phonemes of a take would absorb it. */
  maxPrior: number;
}

/** Resolves to the path of the stage's ONNX model. A stage that has a model is not trained again. */
export async function trainAcousticModel(
  stage: Stage,
  getUtterances: () => Utterance[] | Promise<Utterance[]>,
  features: FeatureTables,
): Promise<string> {
  const { name, initialStageName, chunkCounts } = stage;
  const modelPath = join(STAGE_DIRECTORY, `${name}.onnx`);
  if (existsSync(modelPath)) return modelPath;

  const utterances = await getUtterances();
  const sources = await Promise.all(
    Object.entries(chunkCounts).map(async ([setName, chunkCount]) => {
      const setUtterances = utterances.filter((utterance) => utterance.setName === setName);
      const rows = setUtterances.map(createFrameLabels);
      const labels = await writeTable(`${name}-${setName}`, rows, LABEL_COLUMN_COUNT);
      return { labels, chunkCount, outputRange: getOutputRange(setUtterances[0].language) };
    }),
  );
  await runPythonJob('train_acoustic_model.py', name, {
    ...stage,
    features,
    sources,
    stateCount: sumBy(studyLanguageSchema.options, countStates),
    initialCheckpointPath: initialStageName
      ? join(STAGE_DIRECTORY, `${initialStageName}.pt`)
      : null,
    checkpointPath: join(STAGE_DIRECTORY, `${name}.pt`),
    modelPath,
  });
  return modelPath;
}
