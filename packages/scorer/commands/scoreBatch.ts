import { dirname, resolve } from 'node:path';

import { pick, round } from 'es-toolkit';
import { z } from 'zod';

import { decodeAudioFile } from '../src/audio/decodeAudioFile';
import { createScorer } from '../src/createScorer';
import { type Scorer, SCORER_SAMPLE_RATE_HZ } from '../src/scorerTypes';
import {
  type ManifestRow,
  manifestRowSchema,
  prepareRowText,
  readManifestLines,
} from '../training/corpus/manifest';
import { getScores } from '../training/evaluation/scoreRecording';
import { getPathArgument } from './pathArgument';

async function scoreRow(scorer: Scorer, row: ManifestRow, directory: string): Promise<object> {
  const preparedText = await prepareRowText(row);
  const samples = await decodeAudioFile(resolve(directory, row.file), {
    sampleRateHz: SCORER_SAMPLE_RATE_HZ,
  });
  const startTime = performance.now();
  const result = await scorer.scoreTake({ samples, preparedText, mode: 'speech', reference: null });
  const scoringMs = round(performance.now() - startTime, 1);
  const scores = getScores(result, preparedText);
  return {
    id: row.id,
    status: result.status,
    ...pick(scores, ['score', 'accuracy', 'fluency', 'completeness', 'overall']),
    scoringMs,
    wordScores: scores.wordScores.map(({ text, score, phonemeScores }) => ({
      text,
      score,
      phonemeScores: phonemeScores.map((phoneme) => pick(phoneme, ['phoneme', 'score'])),
    })),
  };
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

const manifestPath = getPathArgument('score:batch', 'manifest.jsonl');
const scorer = await createScorer();
for (const [index, line] of (await readManifestLines(manifestPath)).entries()) {
  let id: ManifestRow['id'] | null = null;
  try {
    const json: unknown = JSON.parse(line);
    id = manifestRowSchema.pick({ id: true }).parse(json).id;
    const output = await scoreRow(scorer, manifestRowSchema.parse(json), dirname(manifestPath));
    console.log(JSON.stringify(output));
  } catch (error) {
    const message = `row ${index + 1}: ${describeError(error)}`;
    console.log(JSON.stringify({ id, status: 'error', error: message }));
  }
}
