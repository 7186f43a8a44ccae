import { randomUUID } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaStore } from './mediaStore';

export function createDirectoryMediaStore(mediaDirectory: string): MediaStore {
  const rootDirectory = path.resolve(mediaDirectory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new RangeError(`key must lie inside the media directory, got ${key}`);
    }
    return filePath;
  }

  return {
    async writeFile(key, content) {
      const filePath = resolveKey(key);
      const stagingPath = `${filePath}.${randomUUID()}.partial`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(stagingPath, content);
        await rename(stagingPath, filePath);
      } finally {
        await rm(stagingPath, { force: true });
      }
    },
    async getSize(key) {
      return statSync(resolveKey(key), { throwIfNoEntry: false })?.size ?? null;
    },
    async openReadStream(key, range) {
      return createReadStream(resolveKey(key), range);
    },
    async deleteRecursively(key) {
      await rm(resolveKey(key), { recursive: true, force: true });
    },
  };
}
