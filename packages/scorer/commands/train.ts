import { copyFile } from 'node:fs/promises';

import { MODEL_PATHS } from '../src/models/loadModels';
import { alignCorpus } from '../training/acoustic/alignCorpus';
import { pretrainModel, trainFinalModel } from '../training/acoustic/recipe';
import { loadCorpus } from '../training/corpus/loadCorpus';
import { collectHeadExamples } from '../training/head/collectExamples';
import { trainHead } from '../training/head/trainHead';
import { removeStages, runStage } from '../training/stageCache';
import { trainToneModel } from '../training/tone/trainToneModel';
import { getPathArgument } from './pathArgument';

const dataDirectory = getPathArgument('scorer:train', 'data directory');
const recordings = await runStage('corpus', () => loadCorpus(dataDirectory, 'training'));
const corpus = await alignCorpus(recordings);
const [tonePath] = await Promise.all([
  trainToneModel(recordings, corpus.alignerPath),
  pretrainModel(corpus.utterances),
]);
const [acousticPath, headPath] = await Promise.all([
  trainFinalModel(corpus.utterances),
  collectHeadExamples(recordings, corpus).then(trainHead),
]);

await copyFile(acousticPath, MODEL_PATHS.acoustic);
await copyFile(headPath, MODEL_PATHS.head);
await copyFile(tonePath, MODEL_PATHS.tone);
await removeStages();
