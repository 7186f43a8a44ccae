import { fileURLToPath } from 'node:url';

import type { LearningLanguage } from '@cuebird/domain/languages';
import type { Assessment } from '@cuebird/domain/scoring/assessment';
import { assert } from 'vitest';

import { decodeAudioFile } from '../audio/decodeAudioFile';
import { createScorer } from '../createScorer';
import { type DeliveryMode, SCORER_SAMPLE_RATE_HZ, type ScoringRequest } from '../scorerTypes';
import { prepareText } from '../text/prepareText';

export const SAMPLES_PER_MS = SCORER_SAMPLE_RATE_HZ / 1000;
export const THINK_TEXT = 'I think the ship will leave before the morning.';

export const scorer = await createScorer();

export async function loadTake(
  audioName: string,
  text = THINK_TEXT,
  lang: LearningLanguage = 'en-US',
  mode: DeliveryMode = 'speech',
): Promise<ScoringRequest> {
  const filePath = fileURLToPath(new URL(`audio/${audioName}.ogg`, import.meta.url));
  const samples = await decodeAudioFile(filePath, { sampleRateHz: SCORER_SAMPLE_RATE_HZ });
  return { samples, preparedText: await prepareText(text, lang), mode, reference: null };
}

export async function getAssessment(take: ScoringRequest, changes: Partial<ScoringRequest> = {}) {
  const result = await scorer.scoreTake({ ...take, ...changes });
  assert(result.status === 'scored', `expected status scored, got ${result.status}`);
  return result.assessment;
}

export function listWeakPhonemes({ wordScores }: Assessment) {
  return wordScores.flatMap(({ text, phonemeScores }) =>
    phonemeScores.filter(({ score }) => score < 60).map((phoneme) => ({ word: text, ...phoneme })),
  );
}

export function getWordRange({ wordScores }: Assessment, text: string) {
  const timeRange = wordScores.find((word) => word.text === text)?.timeRange;
  assert(timeRange, `word ${text} was not said`);
  return timeRange;
}

export function createSilence(durationMs: number) {
  return new Float32Array(durationMs * SAMPLES_PER_MS);
}

export function replaceRange(
  samples: Float32Array,
  { startMs, endMs }: { startMs: number; endMs: number },
  replacement: Float32Array,
) {
  return Float32Array.from([
    ...samples.subarray(0, startMs * SAMPLES_PER_MS),
    ...replacement,
    ...samples.subarray(endMs * SAMPLES_PER_MS),
  ]);
}

export function insertSilence(samples: Float32Array, timeMs: number, durationMs: number) {
  return replaceRange(samples, { startMs: timeMs, endMs: timeMs }, createSilence(durationMs));
}
