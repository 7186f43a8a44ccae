import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { AUDIO_DIRECTORY } from '@cuebird/content/level-test/itemBank';

import type { ServerContext } from '../context';

export function getAudioKey(fileName: string): string {
  return `catalogue/level-test/${fileName}`;
}

export async function importLevelTestAudio({ mediaStore }: ServerContext): Promise<void> {
  for (const fileName of await readdir(AUDIO_DIRECTORY)) {
    const key = getAudioKey(fileName);
    if ((await mediaStore.getSize(key)) !== null) continue;
    await mediaStore.writeFile(key, createReadStream(path.join(AUDIO_DIRECTORY, fileName)));
  }
}
