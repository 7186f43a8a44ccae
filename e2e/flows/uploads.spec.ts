import { truncate, writeFile } from 'node:fs/promises';

import { listClipsEndpoint } from '@cuebird/domain/clips/endpoints';

import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  chooseFiles,
  cutAfterFirstChunk,
  fillVideoForm,
  loadCreatorFiles,
  padVideo,
  PROCESSING_TIMEOUT,
  seedUpload,
} from '../support/uploadFiles';

const files = await loadCreatorFiles('en-gb-last-ferry-1');

test('a 600 MB video is refused with a size message', async ({ openApp, server }, testInfo) => {
  const videoPath = testInfo.outputPath('film.mp4');
  await writeFile(videoPath, '');
  await truncate(videoPath, 600_000_000);
  const page = await openApp({ learner: await server.createLearner(), path: '/uploads/new/video' });

  await chooseFiles(page, /^Video file/, videoPath);

  await expect(page.getByText('This file is 600 MB, which is over the 500 MB limit')).toBeVisible();
});

test('an upload is pending, and public only after approval', async ({ openApp, server }) => {
  const moderator = await server.createLearner({ role: 'moderator' });
  const listPublicClips = async () =>
    (await moderator.call(listClipsEndpoint, { query: { search: 'all aboard now' } })).items;
  const page = await openApp({ learner: await server.createLearner(), path: '/uploads' });
  await pressButton(page, 'New video');
  await fillVideoForm(page, files);
  await pressButton(page, /^Edit line 1:/);
  await page.getByLabel('What is said').fill('All aboard now!');
  await pressButton(page, 'Save line');
  await pressButton(page, 'Upload');
  await expect(page.getByText('Pending review')).toBeVisible(PROCESSING_TIMEOUT);
  expect(await listPublicClips()).toEqual([]);

  const tablet = await openApp({
    learner: moderator,
    path: '/moderation',
    viewport: 'tablet-landscape',
  });
  await pressButton(tablet, 'Harbour day');
  await pressButton(tablet, 'Approve');

  await expect.poll(listPublicClips).toMatchObject([{ title: 'Harbour day' }]);
});

test.describe('edited lines', () => {
  let page;
  test.beforeEach(async ({ openApp, server }) => {
    page = await openApp({ learner: await server.createLearner(), path: '/uploads/new/video' });
    await fillVideoForm(page, files);
    await pressButton(page, /^Edit line 1:/);
    await page.getByLabel('What is said').fill('All aboard now!');
    await pressButton(page, 'Save line');
    await pressButton(page, 'Back');
  });

  test('survive a change of language', async () => {
    await page.getByRole('radio', { name: 'Mandarin' }).click();
    await expect(page.getByRole('button', { name: /^Subtitles.*\d lines$/ })).toBeVisible();
    await pressButton(page, 'Check the lines');

    await expect(page.getByText('All aboard now!')).toBeVisible();
  });

  test('return with Undo after a subtitle file replaces them', async () => {
    await chooseFiles(page, /^Subtitles/, files.subtitles);
    await pressButton(page, 'Undo');
    await pressButton(page, 'Check the lines');

    await expect(page.getByText('All aboard now!')).toBeVisible();
  });
});

test('a rejected upload shows its owner the reason', async ({ openApp, server }) => {
  const creator = await server.createLearner();
  const upload = await seedUpload(creator, [files.video.buffer], { type: 'audio' });
  const moderatorPage = await openApp({
    learner: await server.createLearner({ role: 'moderator' }),
    path: `/moderation/uploads/${upload.id}`,
  });
  await pressButton(moderatorPage, 'Reject');
  await moderatorPage
    .getByRole('textbox', { name: 'Reason' })
    .fill('The second line is not spoken.');
  await pressButton(moderatorPage, 'Reject upload');
  await expect(moderatorPage.getByText('Rejected: The late ferry')).toBeVisible();

  const page = await openApp({ learner: creator, path: '/uploads' });

  await expect(page.getByText('The second line is not spoken.')).toBeVisible();
});

test('an interrupted upload resumes after the app restarts', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/uploads/new/short' });
  const restoreConnection = await cutAfterFirstChunk(page);
  await fillVideoForm(page, { ...files, video: padVideo({ ...files.video, name: 'quay.mp4' }) });
  await pressButton(page, 'Upload');
  await expect(page.getByText('Waiting for a connection')).toBeVisible();

  await page.reload();
  const firstChunk = page.waitForRequest((request) => request.method() === 'PATCH');
  await restoreConnection();

  expect((await firstChunk).headers()['upload-offset']).toBe('2000000');
  await expect(page.getByText('Pending review')).toBeVisible(PROCESSING_TIMEOUT);
});

test('pictures with their text become a book', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  const page = await openApp({ learner, path: '/uploads/new/picturebook' });
  await page.getByLabel('Title').fill('Two boats');
  await page.getByRole('checkbox', { name: 'I hold the rights' }).click();
  await pressButton(page, 'Add the pages');
  await chooseFiles(page, 'Add pictures', [files.cover, { ...files.cover, name: 'second.jpg' }]);
  await page.getByLabel('Text of page 1').fill('One boat is red.');
  await page.getByLabel('Text of page 2').fill('One boat is blue.');

  await pressButton(page, 'Upload');

  await expect(page.getByText('Pending review')).toBeVisible(PROCESSING_TIMEOUT);
  await expect(page.getByText('Picture book · 2 pages')).toBeVisible();
});
