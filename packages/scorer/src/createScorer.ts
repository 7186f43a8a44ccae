import { analyzeReference } from './analyzeReference';
import { loadModels } from './models/loadModels';
import type { Scorer } from './scorerTypes';
import { scoreTake } from './scoreTake';

/** Loads the models once. The scorer keeps no other state, and computes on the calling thread. */
export async function createScorer(): Promise<Scorer> {
  const models = await loadModels();
  return {
    scoreTake: (request) => scoreTake(models, request),
    analyzeReference: (original) => analyzeReference(models, original),
  };
}
