import { mkdtempSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';
import { afterAll } from 'vitest';

const directory = mkdtempSync(join(tmpdir(), 'cuebird-fixtures-'));
let fileCount = 0;

afterAll(() => rm(directory, { recursive: true }));

export function createFixturePath(name) {
  fileCount += 1;
  return join(directory, `${fileCount}-${name}`);
}

/** Runs ffmpeg with args and returns the path of its output, whose format follows name. */
export async function renderFixture(name, args) {
  const outputPath = createFixturePath(name);
  await runFfmpeg([...args, outputPath], { timeoutMs: 60_000 });
  return outputPath;
}

export function getPictureInput(durationSec, { size = '64x36', rate = 5 } = {}) {
  return ['-f', 'lavfi', '-i', `testsrc=d=${durationSec}:s=${size}:r=${rate},format=yuv420p`];
}

export function getToneInput(durationSec) {
  return ['-f', 'lavfi', '-i', `sine=d=${durationSec}:r=8000`];
}

export async function createVideo(durationSec = 4) {
  const args = [...getPictureInput(durationSec), ...getToneInput(durationSec)];
  return readFile(await renderFixture('video.mp4', args));
}

export async function createAudio(durationSec = 4, extension = 'mp3') {
  return readFile(await renderFixture(`audio.${extension}`, getToneInput(durationSec)));
}

export async function createImage(colour, { size = '80x60', extension = 'png' } = {}) {
  const args = ['-f', 'lavfi', '-i', `color=${colour}:s=${size},format=rgba`, '-frames:v', '1'];
  return readFile(await renderFixture(`image.${extension}`, args));
}

/** Returns which of red, green and blue are bright in the frame at timeMs: "rgb" for white. */
export async function readBrightChannels(filePath, timeMs = 0) {
  const pixel = await runFfmpeg(
    [
      ...['-i', filePath, '-ss', `${timeMs}ms`, '-frames:v', '1'],
      ...['-vf', 'format=rgb24,scale=1:1', '-f', 'rawvideo', 'pipe:1'],
    ],
    { timeoutMs: 60_000 },
  );
  return [...'rgb'].filter((_channel, index) => pixel[index] > 200).join('');
}
