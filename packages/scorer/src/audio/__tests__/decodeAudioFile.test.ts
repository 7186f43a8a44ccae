import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, expect, it, vi } from 'vitest';

import { decodeAudioFile, startAudioDecoder, UnreadableMediaError } from '../decodeAudioFile';
import { runFfmpeg } from '../ffmpeg';

const OPTIONS = { sampleRateHz: 16_000 };
const directory = await mkdtemp(join(tmpdir(), 'cuebird-decode-'));

afterAll(() => rm(directory, { recursive: true }));
afterEach(() => vi.unstubAllEnvs());

async function createToneFile(fileName: string, durationSec = 1) {
  const filePath = join(directory, fileName);
  await runFfmpeg(['-f', 'lavfi', '-i', `sine=duration=${durationSec}`, '-y', filePath], {
    timeoutMs: 60_000,
  });
  return filePath;
}

const wavPath = await createToneFile('tone.wav');

it.each(['m4a', 'webm', 'opus'])('decodes a file in %s format', async (extension) => {
  const samples = await decodeAudioFile(await createToneFile(`tone.${extension}`), OPTIONS);

  expect(samples.length / OPTIONS.sampleRateHz).toBeCloseTo(1, 1);
});

it.each(['m4a', 'webm', 'opus', 'wav'])(
  'decodes the bytes of a 30 s %s file to the same samples as the file',
  async (extension) => {
    const filePath = await createToneFile(`long.${extension}`, 30);

    const samples = await startAudioDecoder(OPTIONS)(await readFile(filePath));

    const expectedSamples = await decodeAudioFile(filePath, OPTIONS);
    expect(Buffer.from(samples.buffer).equals(Buffer.from(expectedSamples.buffer))).toBe(true);
  },
);

it('decodes no more than maxDurationMs', async () => {
  expect(await decodeAudioFile(wavPath, { ...OPTIONS, maxDurationMs: 250 })).toHaveLength(4000);
});

it('starts at startMs', async () => {
  expect(await decodeAudioFile(wavPath, { ...OPTIONS, startMs: 500 })).toHaveLength(8000);
});

it.each([
  ['an empty file', ''],
  ['a text file', 'This is not audio.'],
  ['a playlist that names another file', 'ffconcat version 1.0\nfile tone.wav\n'],
])('rejects %s as unreadable', async (_, content) => {
  const filePath = join(directory, 'take.m4a');
  await writeFile(filePath, content);

  await expect(decodeAudioFile(filePath, OPTIONS)).rejects.toThrow(UnreadableMediaError);
});

it('does not report the file as unreadable when ffmpeg is missing', async () => {
  vi.stubEnv('PATH', directory);

  await expect(decodeAudioFile(wavPath, OPTIONS)).rejects.toThrow('ffmpeg could not run');
});

it('stops ffmpeg after timeoutMs', async () => {
  const endlessArguments = ['-re', '-f', 'lavfi', '-i', 'sine', '-f', 'null', '-'];

  await expect(runFfmpeg(endlessArguments, { timeoutMs: 200 })).rejects.toThrow('timeoutMs 200');
});
