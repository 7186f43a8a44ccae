import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { MediaStore } from './mediaStore';

/** Runs operation with an empty directory and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'cuebird-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Copies a stored file into directory and returns its path, since ffmpeg needs a seekable file. */
export async function downloadMediaFile(
  mediaStore: MediaStore,
  key: string,
  directory: string,
): Promise<string> {
  const filePath = path.join(directory, randomUUID() + path.extname(key));
  await writeFile(filePath, await mediaStore.openReadStream(key));
  return filePath;
}
