import { writeFile } from 'node:fs/promises';

import { FfmpegExitError } from '@cuebird/scorer/audio/ffmpeg';
import { expect, it } from 'vitest';

import {
  createFixturePath,
  createImage,
  createVideo,
  getToneInput,
  readBrightChannels,
  renderFixture,
} from '../../__tests__/mediaFixtures';
import {
  convertCover,
  convertPage,
  extractCover,
  measurePageFrame,
  renderBookVideo,
} from '../convertImages';

/** An Exif segment whose only tag is orientation 6: rotate 90 degrees clockwise. */
const ROTATED_EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function writeFixture(bytes, name = 'image') {
  const filePath = createFixturePath(name);
  await writeFile(filePath, bytes);
  return filePath;
}

it.each(['jpg', 'png', 'webp'])('converts a %s cover', async (extension) => {
  const cover = await convertCover(await writeFixture(await createImage('red', { extension })));

  expect(await readBrightChannels(await writeFixture(cover))).toBe('r');
});

it('draws a transparent image on white', async () => {
  const cover = await convertCover(await writeFixture(await createImage('black@0')));

  expect(await readBrightChannels(await writeFixture(cover))).toBe('rgb');
});

it('refuses a video as an image', async () => {
  const videoPath = await writeFixture(await createVideo(1));

  await expect(convertCover(videoPath)).rejects.toThrow(FfmpegExitError);
});

it('turns a photo upright by its Exif orientation', async () => {
  const jpeg = await createImage('red', { size: '80x60', extension: 'jpg' });
  const photo = Buffer.concat([jpeg.subarray(0, 2), ROTATED_EXIF_SEGMENT, jpeg.subarray(2)]);

  expect(await measurePageFrame(await writeFixture(photo))).toEqual({ width: 60, height: 80 });
});

it('shows each page of a book for its duration', async () => {
  const createPage = async (colour, durationMs) => {
    const imagePath = await writeFixture(await createImage(colour));
    const jpeg = await convertPage(imagePath, { width: 80, height: 60 });
    return { jpegPath: await writeFixture(jpeg, 'page.jpg'), durationMs };
  };
  const videoPath = createFixturePath('book.mp4');

  await renderBookVideo([await createPage('red', 3000), await createPage('blue', 4000)], videoPath);

  const channels = [2500, 3000, 6500].map((timeMs) => readBrightChannels(videoPath, timeMs));
  expect(await Promise.all(channels)).toEqual(['r', 'b', 'b']);
});

it.each([
  [500, 'r'],
  [1500, 'b'],
  [3500, 'b'],
])('takes the frame that is on screen at %i ms as the cover', async (timeMs, expectedChannels) => {
  const picture = 'color=red:d=1:s=64x36[a];color=blue:d=1:s=64x36[b];[a][b]concat';
  const videoPath = await renderFixture('slides.mp4', [
    '-f',
    'lavfi',
    '-i',
    picture,
    ...getToneInput(4),
  ]);

  const cover = await extractCover(videoPath, timeMs);

  expect(await readBrightChannels(await writeFixture(cover))).toBe(expectedChannels);
});
