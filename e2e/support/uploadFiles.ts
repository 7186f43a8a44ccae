import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { loadCatalogue } from '@cuebird/content/catalogue/loadCatalogue';
import { sendUpload } from '@cuebird/dev/server/testing/uploadClient';
import { getUploadEndpoint } from '@cuebird/domain/uploads/endpoints';
import { expect, type Page } from '@playwright/test';

export const PROCESSING_TIMEOUT = { timeout: 120_000 };

export function createFile(name: string, content: Buffer | string) {
  const mimeType = name.endsWith('.jpg') ? 'image/jpeg' : 'application/octet-stream';
  return { name, mimeType, buffer: Buffer.from(content) };
}

function formatSrtCue({ startMs, endMs, text }, index: number) {
  const times = [startMs, endMs].map((timeMs) => new Date(timeMs).toISOString().slice(11, 23));
  return `${index + 1}\n${times.join(' --> ').replaceAll('.', ',')}\n${text}\n`;
}

/** Returns a catalogue clip as the files that a creator would have of it. */
export async function loadCreatorFiles(clipId: string) {
  const { directory, clips } = await loadCatalogue();
  const clip = clips.find(({ id }) => id === clipId);
  const readMedia = (filePath) => readFile(path.join(directory, filePath));
  const cues = [
    { startMs: 0, endMs: 300, text: '[gentle music]' },
    ...clip.lines.map((line) => ({
      ...line,
      text: `${line.speaker.toUpperCase()}: ${line.text}\n${line.translations.zh}`,
    })),
  ];
  return {
    clip,
    video: createFile('harbour-day.mp4', await readMedia(clip.mediaFile)),
    cover: createFile(`${clipId}.jpg`, await readMedia(clip.coverFile)),
    subtitles: createFile('harbour-day.srt', cues.map(formatSrtCue).join('\n')),
  };
}

/** Presses the button that opens a picker, and chooses files in it. */
export async function chooseFiles(page: Page, buttonName: string | RegExp, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

/** Fills in the first step of a new video and goes on to its lines. */
export async function fillVideoForm(page: Page, { video, subtitles }) {
  await chooseFiles(page, /^Video file/, video);
  await chooseFiles(page, /^Subtitles/, subtitles);
  await expect(page.getByRole('button', { name: /^Subtitles.*\d lines$/ })).toBeVisible();
  await page.getByRole('checkbox', { name: 'I hold the rights' }).click();
  await page.getByRole('button', { name: 'Check the lines' }).click();
}

/** Returns the video with an MP4 `free` box that makes it longer than two chunks. */
export function padVideo(video) {
  const box = Buffer.alloc(4_500_000);
  box.writeUInt32BE(box.length);
  box.write('free', 4);
  return createFile(video.name, Buffer.concat([video.buffer, box]));
}

/** Cuts the connection of every chunk after the first. Resolves to a function that restores it. */
export async function cutAfterFirstChunk(page: Page) {
  await page.route('**/uploads/*/content', (route) =>
    Number(route.request().headers()['upload-offset']) > 0 ? route.abort() : route.continue(),
  );
  return () => page.unroute('**/uploads/*/content');
}

/** Uploads through the API and waits until the upload has been processed or has failed. */
export async function seedUpload(...parameters: Parameters<typeof sendUpload>) {
  const { id } = await sendUpload(...parameters);
  const getUpload = () => parameters[0].call(getUploadEndpoint, { params: { id } });
  await expect
    .poll(async () => (await getUpload()).state, PROCESSING_TIMEOUT)
    .not.toBe('processing');
  return getUpload();
}
