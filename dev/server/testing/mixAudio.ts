import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import { decodeAudioFile } from '@cuebird/scorer/audio/decodeAudioFile';
import { runInTemporaryDirectory } from '@cuebird/server/media/localFiles';
import { calculateRms } from '@cuebird/server/scoring/waveform';
import { maxBy, mean, range, sumBy } from 'es-toolkit';

import type { TestApiClient } from './apiClient';

const SAMPLES_PER_MS = 8;
const ENVELOPE_STEP_MS = 5;
const ENVELOPE_WINDOW_MS = 20;
const SEARCH_RADIUS_MS = 400;

/** Downloads a signed media URL and decodes its audio for the functions below. */
export async function downloadAudio(
  client: TestApiClient,
  mediaUrl: string,
): Promise<Float32Array> {
  const response = await client.fetch(mediaUrl);
  return runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'media');
    await writeFile(filePath, Buffer.from(await response.arrayBuffer()));
    return decodeAudioFile(filePath, { sampleRateHz: SAMPLES_PER_MS * 1000 });
  });
}

export function sliceAudio(samples: Float32Array, { startMs, endMs }: TimeRange): Float32Array {
  return samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
}

function calculateEnvelope(samples: Float32Array): number[] {
  const frameStartsMs = range(
    0,
    samples.length / SAMPLES_PER_MS - ENVELOPE_WINDOW_MS,
    ENVELOPE_STEP_MS,
  );
  return frameStartsMs.map((startMs) =>
    calculateRms(sliceAudio(samples, { startMs, endMs: startMs + ENVELOPE_WINDOW_MS })),
  );
}

function calculateCorrelation(first: number[], second: number[]): number {
  const [firstMean, secondMean] = [mean(first), mean(second)];
  const deviations = second.map((value, index) => [first[index] - firstMean, value - secondMean]);
  const covariance = sumBy(deviations, ([x, y]) => x * y);
  return (
    covariance / Math.sqrt(sumBy(deviations, ([x]) => x * x) * sumBy(deviations, ([, y]) => y * y))
  );
}

/** Finds where, near expectedStartMs, the loudness envelope of mix best matches that of excerpt. */
export function locateExcerpt(
  mix: Float32Array,
  excerpt: Float32Array,
  expectedStartMs: number,
): { startMs: number; correlation: number } {
  const mixEnvelope = calculateEnvelope(mix);
  const excerptEnvelope = calculateEnvelope(excerpt);
  const firstFrame = Math.max(
    0,
    Math.round((expectedStartMs - SEARCH_RADIUS_MS) / ENVELOPE_STEP_MS),
  );
  const matches = range(firstFrame, firstFrame + (2 * SEARCH_RADIUS_MS) / ENVELOPE_STEP_MS).map(
    (frame) => ({
      startMs: frame * ENVELOPE_STEP_MS,
      correlation: calculateCorrelation(
        excerptEnvelope,
        mixEnvelope.slice(frame, frame + excerptEnvelope.length),
      ),
    }),
  );
  return maxBy(matches, (match) => match.correlation) ?? matches[0];
}
