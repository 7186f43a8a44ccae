import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, expect, it, vi } from 'vitest';

import { decodeAudioFile, UnreadableMediaError } from '../decodeAudioFile';
import { runFfmpeg } from '../ffmpeg';

const OPTIONS = { sampleRateHz: 16_000 };
const directory = await mkdtemp(join(tmpdir(), 'cuebird-decode-'));

afterAll(() => rm(directory, { recursive: true }));
afterEach(() => vi.unstubAllEnvs());

async function createToneFile(fileName: string) {
  const filePath = join(directory, fileName);
  await runFfmpeg(['-f', 'lavfi', '-i', 'sine=duration=1', '-y', filePath], { timeoutMs: 60_000 });
  return filePath;
}

const wavPath = await createToneFile('tone.wav');

it.each(['m4a', 'webm', 'opus'])('decodes a file in %s format', async (extension) => {
  const samples = await decodeAudioFile(await createToneFile(`tone.${extension}`), OPTIONS);

  expect(samples.length / OPTIONS.sampleRateHz).toBeCloseTo(1, 1);
});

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
