import { runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';
import { expect, it, vi } from 'vitest';

import { createRecordingDecoder } from '../recordingDecoder';

const tone = await runFfmpeg(['-f', 'lavfi', '-i', 'sine=duration=1', '-f', 'wav', '-'], {
  timeoutMs: 60_000,
});

it('decodes a recording although its idle process has failed', async () => {
  vi.stubEnv('PATH', import.meta.dirname);
  const decodeRecording = createRecordingDecoder(2000);
  vi.unstubAllEnvs();

  expect(await decodeRecording(tone)).toHaveLength(16_000);
});

it('gives null for bytes that are not audio', async () => {
  expect(await createRecordingDecoder(2000)(Buffer.from('This is not audio.'))).toBeNull();
});
