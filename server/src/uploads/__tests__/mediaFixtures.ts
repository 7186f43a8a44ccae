import { mkdtempSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runFfmpeg } from '@cuebird/scorer/audio/ffmpeg';
import { onTestFinished } from 'vitest';

import { runInTemporaryDirectory } from '../../media/localFiles';

let testDirectory = null;
let fileCount = 0;

/** Returns a new path in a directory that is deleted when the running test ends. */
export function createFixturePath(name) {
  if (testDirectory === null) {
    const directory = mkdtempSync(join(tmpdir(), 'cuebird-fixtures-'));
    testDirectory = directory;
    onTestFinished(() => {
      testDirectory = null;
      return rm(directory, { recursive: true });
    });
  }
  fileCount += 1;
  return join(testDirectory, `${fileCount}-${name}`);
}

async function renderFile(outputPath, args) {
  await runFfmpeg([...args, outputPath], { timeoutMs: 60_000 });
  return outputPath;
}

/** Runs ffmpeg within a test and returns the path of its output, whose format follows name. */
export function renderFixture(name, args) {
  return renderFile(createFixturePath(name), args);
}

function renderBytes(name, args) {
  return runInTemporaryDirectory(async (directory) =>
    readFile(await renderFile(join(directory, name), args)),
  );
}

export function getPictureInput(durationSec, { size = '64x36', rate = 5 } = {}) {
  return ['-f', 'lavfi', '-i', `testsrc=d=${durationSec}:s=${size}:r=${rate},format=yuv420p`];
}

export function getToneInput(durationSec) {
  return ['-f', 'lavfi', '-i', `sine=d=${durationSec}:r=8000`];
}

export function createVideo(durationSec = 4) {
  const args = [...getPictureInput(durationSec), ...getToneInput(durationSec)];
  return renderBytes('video.mp4', args);
}

export function createAudio(durationSec = 4, extension = 'mp3') {
  return renderBytes(`audio.${extension}`, getToneInput(durationSec));
}

export function createImage(colour, { size = '80x60', extension = 'png' } = {}) {
  const args = ['-f', 'lavfi', '-i', `color=${colour}:s=${size},format=rgba`, '-frames:v', '1'];
  return renderBytes(`image.${extension}`, args);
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
