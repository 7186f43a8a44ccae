import { sum } from 'es-toolkit';

import type { ToneEvidence } from '../evidence/toneEvidence';
import { computeLogits, loadSession } from './onnx';

export interface ToneModel {
  /** Maps each syllable's phonemeIndex to the probabilities of tones 1 to 4 and the neutral tone. */
  classifyTones(syllables: ToneEvidence[]): Promise<Map<number, number[]>>;
}

function toProbabilities(logits: number[]): number[] {
  const odds = logits.map(Math.exp);
  const total = sum(odds);
  return odds.map((value) => value / total);
}

export async function loadToneModel(modelPath: string): Promise<ToneModel> {
  const session = await loadSession(modelPath);
  return {
    async classifyTones(syllables) {
      const rows = syllables.map(({ features }) => features);
      const logits = await computeLogits(session, rows);
      return new Map(
        syllables.map(({ phonemeIndex }, index) => [phonemeIndex, toProbabilities(logits[index])]),
      );
    },
  };
}
