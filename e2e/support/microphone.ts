import { writeFile } from 'node:fs/promises';

import { createLineAudio, createSilence } from '@cuebird/dev/server/testing/lineAudio';

/** Chromium reads its microphone file anew for each recording. */
export function createMicrophone(filePath: string) {
  return {
    filePath,
    /** The next recordings hear a line of a catalogue clip. */
    async feedLine(clipId: string, lineIndex: number, leadInMs = 1000) {
      await writeFile(
        filePath,
        await createLineAudio(clipId, lineIndex, { format: 'wav', leadInMs }),
      );
    },
    async feedSilence() {
      await writeFile(filePath, await createSilence(1000));
    },
  };
}

export type Microphone = ReturnType<typeof createMicrophone>;
