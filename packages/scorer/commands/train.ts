import { copyFile, mkdir, rm } from 'node:fs/promises';

import { MODEL_PATHS } from '../src/models/loadModels';
import { trainAcousticModels } from '../training/acoustic/recipe';
import { STAGE_DIRECTORY } from '../training/acoustic/trainAcousticModel';
import { loadCorpus } from '../training/corpus/loadCorpus';
import { trainHead } from '../training/head/trainHead';
import { trainToneModel } from '../training/tone/trainToneModel';
import { getPathArgument } from './pathArgument';

const recordings = await loadCorpus(getPathArgument('scorer:train', 'data directory'), 'training');

// An interrupted run resumes from the stages in this directory; a finished run removes them.
await mkdir(STAGE_DIRECTORY, { recursive: true });
const acousticModelPaths = await trainAcousticModels(recordings);
await trainToneModel(recordings, acousticModelPaths.aligner);
await trainHead(recordings, acousticModelPaths);
await copyFile(acousticModelPaths.final, MODEL_PATHS.acoustic);
await rm(STAGE_DIRECTORY, { recursive: true });
