import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';

import { chunk } from 'es-toolkit';

import { getInputArguments, runFfmpeg } from '../../src/audio/ffmpeg';
import { SCORER_SAMPLE_RATE_HZ } from '../../src/scorerTypes';
import { WORK_DIRECTORY } from '../workDirectory';

const CACHE_DIRECTORY = join(WORK_DIRECTORY, 'samples');
/** Starting ffmpeg costs more than decoding a sentence, so one process decodes many files. */
const FILES_PER_PROCESS = 50;
const DECODE_TIMEOUT_MS = 300_000;

interface AudioFile {
  id: string;
  filePath: string;
}

function getCachePath({ id }: AudioFile): string {
  return join(CACHE_DIRECTORY, `${id}.f32`);
}

/** Decodes each of files that is not in the cache yet. */
export async function cacheSamples(files: AudioFile[]): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const missingFiles = files.filter((file) => !existsSync(getCachePath(file)));
  for (const batch of chunk(missingFiles, FILES_PER_PROCESS)) {
    const inputs = batch.flatMap((file) => getInputArguments(file.filePath));
    const outputs = batch.flatMap((file, index) => [
      ...['-map', `${index}:a:0`, '-ac', '1', '-ar', String(SCORER_SAMPLE_RATE_HZ)],
      ...['-f', 'f32le', '-y', `${getCachePath(file)}.partial`],
    ]);
    await runFfmpeg([...inputs, ...outputs], { timeoutMs: DECODE_TIMEOUT_MS });
    for (const file of batch) await rename(`${getCachePath(file)}.partial`, getCachePath(file));
  }
}

export async function readCachedSamples(file: AudioFile): Promise<Float32Array> {
  return new Float32Array(new Uint8Array(await readFile(getCachePath(file))).buffer);
}
