import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { type AcousticModel, loadAcousticModel } from './acousticModel';
import { type HeadModel, loadHeadModel } from './headModel';
import { loadToneModel, type ToneModel } from './toneModel';

const MODEL_DIRECTORY = fileURLToPath(new URL('../../models/', import.meta.url));

export const MODEL_PATHS = {
  acoustic: join(MODEL_DIRECTORY, 'acoustic.onnx'),
  head: join(MODEL_DIRECTORY, 'head.onnx'),
  tone: join(MODEL_DIRECTORY, 'tone.onnx'),
};

export type Models = AcousticModel & HeadModel & ToneModel;

export async function loadModels(): Promise<Models> {
  return {
    ...(await loadAcousticModel(MODEL_PATHS.acoustic)),
    ...(await loadHeadModel(MODEL_PATHS.head)),
    ...(await loadToneModel(MODEL_PATHS.tone)),
  };
}
