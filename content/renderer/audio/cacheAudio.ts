import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AUDIO_VERSION } from '../rendererVersions';
import { hashValue } from '../tools/hashValue';

const CACHE_DIRECTORY = path.resolve(import.meta.dirname, '../../.cache/voices');

/** Returns the samples stored for inputs, calling createSamples when there are none. */
export async function cacheAudio(
  inputs: unknown,
  createSamples: () => Promise<Float32Array>,
): Promise<Float32Array> {
  const cachePath = path.join(CACHE_DIRECTORY, `${hashValue([AUDIO_VERSION, inputs])}.f32`);
  if (existsSync(cachePath)) {
    return new Float32Array(new Uint8Array(await readFile(cachePath)).buffer);
  }
  const samples = await createSamples();
  const stagingPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(stagingPath, samples);
  await rename(stagingPath, cachePath);
  return samples;
}
