import { readFile } from 'node:fs/promises';

import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { SAMPLE_LINES } from '@cuebird/dev/server/testing/uploadClient';
import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import { listFeedEndpoint } from '@cuebird/domain/discovery/endpoints';
import { getEpisodeEndpoint } from '@cuebird/domain/listen/endpoints';
import { describe, expect, it } from 'vitest';

import {
  createAudio,
  createImage,
  createVideo,
  getPictureInput,
  renderFixture,
} from './mediaFixtures';
import { createUploadSteps, getFirstClip } from './uploadSteps';

const server = await setUpTestServer();
const { video, processUpload, publishUpload, dubUpload } = await createUploadSteps(server);
const creator = await server.createLearner();
const [audio, page] = await Promise.all([createAudio(), createImage('red')]);
const textFile = Buffer.from('This is a shopping list.');

function createLine(startMs, text = 'Is the ferry late?') {
  return { startMs, endMs: startMs + 2000, text };
}

describe('a video', () => {
  it('becomes a clip to dub, with its speakers and words', async () => {
    const clip = await getFirstClip(creator, await processUpload(creator));

    expect(clip).toMatchObject({
      kind: 'dub',
      durationSec: 4,
      speakers: [{ name: 'Mia' }, { name: 'Ben' }],
    });
    expect(clip.lines[1].words.map((word) => word.text)).toEqual(['It', 'left', 'at', 'noon']);
  });

  it('gets one of its frames as the cover', async () => {
    const response = await creator.fetch((await processUpload(creator)).coverUrl);

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  it('keeps a Chinese translation for the Chinese interface', async () => {
    const lines = [{ ...createLine(0), translation: '船晚点了吗？' }];

    const clip = await getFirstClip(creator, await processUpload(creator, [video], { lines }));

    expect(clip.lines[0].translations).toEqual({ zh: '船晚点了吗？' });
  });

  it('keeps its background track', async () => {
    const upload = await processUpload(creator, [video], { background: audio });

    expect((await creator.fetch(upload.outputs[0].backgroundUrl)).status).toBe(200);
  });

  it('ends its last line with the video', async () => {
    const upload = await processUpload(creator, [video], { lines: [createLine(3000)] });

    expect((await getFirstClip(creator, upload)).lines[0].endMs).toBe(upload.durationMs);
  });

  it('becomes scenes with their own timelines when it is longer than 3 minutes', async () => {
    const lines = [createLine(10_000), createLine(190_000, 'It left at noon.')];

    const { outputs } = await processUpload(creator, [await createVideo(200)], { lines });

    expect(await creator.call(getClipEndpoint, { params: { id: outputs[1].id } })).toMatchObject({
      title: 'The late ferry (2/2)',
      durationSec: 5,
      lines: [{ index: 0, startMs: 1500, endMs: 3500, text: 'It left at noon.' }],
    });
  });
});

it('shows an approved short video in the Feed', async () => {
  const upload = await publishUpload(creator, [video], { type: 'short' });

  const { items } = await creator.call(listFeedEndpoint, { query: { limit: 30 } });

  expect(items.find(({ id }) => id === upload.outputs[0].id)).toMatchObject({ kind: 'feed' });
});

it.each(['mp3', 'm4a', 'wav'])('makes an episode with a transcript from %s', async (extension) => {
  const upload = await processUpload(creator, [await createAudio(4, extension)], { type: 'audio' });

  const episode = await creator.call(getEpisodeEndpoint, { params: { id: upload.outputs[0].id } });

  expect(episode.lines).toMatchObject(SAMPLE_LINES.map(({ text }) => ({ text })));
  expect((await creator.fetch(episode.audioUrl)).status).toBe(200);
});

it('makes a book with one line for each page, and no original voice', async () => {
  const pages = [page, await createImage('blue', { size: '30x90', extension: 'jpg' })];

  const upload = await processUpload(creator, pages, { type: 'picturebook' });

  expect(await getFirstClip(creator, upload)).toMatchObject({
    kind: 'book',
    durationSec: 6,
    lines: [
      { startMs: 500, endMs: 2500, waveform: [] },
      { startMs: 3500, endMs: 5500, waveform: [] },
    ],
  });
});

it.each([
  ['video', [video]],
  ['picturebook', [page, page]],
])('lets the owner dub a pending %s', async (type, files) => {
  const work = await dubUpload(creator, await processUpload(creator, files, { type }));

  expect(work).toMatchObject({ status: 'done', overall: 80, mixUrl: expect.any(String) });
});

describe('a failed upload names its cause', () => {
  it.each([
    ['a text file as video', [textFile], {}, { code: 'mediaUnreadable' }],
    ['an image as video', [page], {}, { code: 'mediaUnreadable' }],
    ['audio as video', [audio], {}, { code: 'videoTrackMissing' }],
    [
      'a text file as background',
      [video],
      { background: textFile },
      { code: 'backgroundUnreadable' },
    ],
    [
      'a text file as the second page',
      [page, textFile],
      { type: 'picturebook' },
      { code: 'pageUnreadable', pageNumber: 2 },
    ],
    [
      "subtitles past the video's end",
      [video],
      { lines: [createLine(9000)] },
      { code: 'linesPastEnd', durationMs: 4000 },
    ],
    [
      'lines with nothing to pronounce',
      [video],
      { lines: [createLine(0, '…')] },
      { code: 'linesNotPronounceable' },
    ],
  ])('for %s', async (_description, files, overrides, failure) => {
    expect(await processUpload(creator, files, overrides)).toMatchObject({
      state: 'failed',
      failure,
    });
  });

  it('for a silent video as audio', async () => {
    const silentVideo = await readFile(await renderFixture('silent.mp4', getPictureInput(4)));

    const upload = await processUpload(creator, [silentVideo], { type: 'audio' });

    expect(upload.failure).toEqual({ code: 'audioTrackMissing' });
  });

  it('for a video of 61 minutes', async () => {
    const longVideoPath = await renderFixture('long.mp4', getPictureInput(3660, { rate: 1 }));

    const upload = await processUpload(creator, [await readFile(longVideoPath)]);

    expect(upload.failure.code).toBe('mediaTooLong');
  });

  it('for a truncated file whose header states the full duration', async () => {
    const whole = await readFile(await renderFixture('whole.mkv', getPictureInput(60)));

    const upload = await processUpload(creator, [whole.subarray(0, whole.length / 2)], {
      lines: [createLine(55_000)],
    });

    expect(upload.failure.code).toBe('linesPastEnd');
  });
});
