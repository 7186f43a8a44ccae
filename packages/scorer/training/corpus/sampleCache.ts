import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';

import { chunk } from 'es-toolkit';

import { getInputArguments, runFfmpeg } from '../../src/audio/ffmpeg';
import { SCORER_SAMPLE_RATE_HZ } from '../../src/scorerTypes';
import { readFloatFile } from '../tables';
import { WORK_DIRECTORY } from '../workDirectory';
import { cutExcerpt } from './excerpts';
import type { Recording } from './recording';

const CACHE_DIRECTORY = join(WORK_DIRECTORY, 'samples');
/** Starting ffmpeg costs more than decoding a sentence, so one process decodes many files. */
const FILES_PER_PROCESS = 50;
const DECODE_TIMEOUT_MS = 300_000;

function getCachePath(id: string): string {
  return join(CACHE_DIRECTORY, `${id}.f32`);
}

/** Decodes each of files that is not in the cache yet. */
export async function cacheSamples(files: Recording[]): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const missingFiles = files.filter((file) => !existsSync(getCachePath(file.id)));
  for (const batch of chunk(missingFiles, FILES_PER_PROCESS)) {
    const inputs = batch.flatMap((file) => getInputArguments(file.filePath));
    const outputs = batch.flatMap((file, index) => [
      ...['-map', `${index}:a:0`, '-ac', '1', '-ar', String(SCORER_SAMPLE_RATE_HZ)],
      ...['-f', 'f32le', '-y', `${getCachePath(file.id)}.partial`],
    ]);
    await runFfmpeg([...inputs, ...outputs], { timeoutMs: DECODE_TIMEOUT_MS });
    for (const file of batch)
      await rename(`${getCachePath(file.id)}.partial`, getCachePath(file.id));
  }
}

export async function readSamples({ id, excerpt }: Recording): Promise<Float32Array> {
  const samples = await readFloatFile(getCachePath(excerpt?.sourceId ?? id));
  return excerpt ? cutExcerpt(samples, excerpt) : samples;
}
