import { readFile, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { FfmpegExitError } from '@cuebird/scorer/audio/ffmpeg';
import { expect, it } from 'vitest';

import {
  createFixturePath,
  getPictureInput,
  getToneInput,
  renderFixture,
} from '../../__tests__/mediaFixtures';
import { probeMedia, selectAudioStream } from '../probeMedia';
import { transcodeVideo } from '../transcodeMedia';

const INPUTS = [...getPictureInput(2), ...getToneInput(2)];

async function transcodeWhole(filePath) {
  const media = await probeMedia(filePath);
  const source = { ...media, audioStream: selectAudioStream(media, 'en') };
  const outputPath = createFixturePath('output.mp4');
  await transcodeVideo(source, { startMs: 0, endMs: media.durationMs }, outputPath);
  return probeMedia(outputPath);
}

it.each([
  ['h264.mp4', []],
  ['prores.mov', ['-c:v', 'prores', '-c:a', 'pcm_s16le']],
  ['h264.mkv', []],
  ['no-duration.webm', ['-c:v', 'libvpx', '-live', '1']],
  ['odd-size.webm', ['-c:v', 'libvpx', '-s', '63x35']],
  ['hdr.mov', ['-c:v', 'libx265', '-pix_fmt', 'yuv420p10le', '-color_primaries', 'bt2020']],
])('transcodes %s to H.264 and AAC of the same duration', async (name, args) => {
  const output = await transcodeWhole(await renderFixture(name, [...INPUTS, ...args]));

  expect(output).toMatchObject({
    videoStream: { codec_name: 'h264', pix_fmt: 'yuv420p' },
    audioStreams: [{ codec_name: 'aac' }],
  });
  expect(Math.abs(output.durationMs - 2000)).toBeLessThan(250);
});

it('turns a rotated phone video upright', async () => {
  const landscapePath = await renderFixture('landscape.mp4', INPUTS);
  const bytes = await readFile(landscapePath);
  // The display matrix of a 90 degree rotation, written into the video track's header.
  const matrixOffset = bytes.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    bytes.writeInt32BE(value, matrixOffset + index * 4),
  );
  await writeFile(landscapePath, bytes);

  const output = await transcodeWhole(landscapePath);

  expect(output.videoStream).toMatchObject({ width: 36, height: 64 });
});

it('scales a large frame down to 1280 pixels', async () => {
  const filePath = await renderFixture('large.mp4', getPictureInput(0.2, { size: '1920x1080' }));

  const output = await transcodeWhole(filePath);

  expect(output.videoStream).toMatchObject({ width: 1280, height: 720 });
});

it('gives a video without audio a silent track', async () => {
  const output = await transcodeWhole(await renderFixture('silent.mp4', getPictureInput(2)));

  expect(output.audioStreams).toHaveLength(1);
});

it('removes the metadata of the source', async () => {
  const filePath = await renderFixture('home.mp4', [
    ...INPUTS,
    '-metadata',
    'comment=12 Pier Road',
  ]);

  const output = await transcodeWhole(filePath);

  expect((await readFile(output.filePath)).includes('12 Pier Road')).toBe(false);
});

it("selects the audio stream in the upload's language", async () => {
  const filePath = await renderFixture('dual-audio.mkv', [
    ...[...INPUTS, '-map', '0', '-map', '1', '-map', '1'],
    ...['-metadata:s:a:0', 'language=eng', '-metadata:s:a:1', 'language=jpn'],
  ]);

  expect(selectAudioStream(await probeMedia(filePath), 'ja').index).toBe(2);
});

it('refuses a playlist that refers to another file', async () => {
  const videoPath = await renderFixture('other.mp4', INPUTS);
  const playlistPath = createFixturePath('playlist');
  await writeFile(playlistPath, `ffconcat version 1.0\nfile ${basename(videoPath)}\n`);

  await expect(probeMedia(playlistPath)).rejects.toThrow(FfmpegExitError);
});
