import { decideUploadEndpoint } from '@cuebird/domain/moderation/endpoints';
import { shiftLines } from '@cuebird/domain/subtitles/lineEditing';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { disconnectFromApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  chooseFiles,
  createFile,
  cutAfterFirstChunk,
  loadCreatorFiles,
  padVideo,
  PROCESSING_TIMEOUT,
  seedUpload,
} from '../support/uploadFiles';

const [ferry, coffee, homework] = await Promise.all(
  ['en-gb-last-ferry-1', 'en-gb-just-a-coffee', 'en-us-my-homework'].map(loadCreatorFiles),
);

async function captureAfterPress(page, buttonName, screenName) {
  await pressButton(page, buttonName);
  await captureScreen(page, screenName);
}

test('a new video', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/uploads' });
  await expect(page.getByText('Dub anything you like')).toBeVisible();
  await captureScreen(page, 'creation-empty');
  await captureAfterPress(page, 'New video', 'upload-form');

  await chooseFiles(page, /^Subtitles/, createFile('notes.srt', 'No times here'));
  await expect(page.getByText('No timed lines')).toBeVisible();
  await captureAfterPress(page, 'Check the lines', 'upload-form-errors');
  await captureAfterPress(page, 'Close', 'upload-form-discard');
  await pressButton(page, 'Keep editing');

  await chooseFiles(page, /^Video file/, padVideo(ferry.video));
  await chooseFiles(page, /^Subtitles/, ferry.subtitles);
  await chooseFiles(page, /^Cover/, ferry.cover);
  await page.getByRole('checkbox', { name: 'I hold the rights' }).click();
  await captureScreen(page, 'upload-form-filled');

  await pressButton(page, 'Check the lines');
  await captureAfterPress(page, 'Play line 1', 'upload-lines');
  await captureAfterPress(page, 'See why', 'upload-dropped-cues');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Shift times');
  await captureAfterPress(page, '+0.1', 'upload-shift');
  await pressButton(page, 'Done');
  await captureAfterPress(page, 'Speakers', 'upload-speakers');
  await pressButton(page, 'Done');
  await captureAfterPress(page, /^Edit line 1:/, 'upload-line');
  await captureAfterPress(page, 'Split', 'upload-split');
  await pressButton(page, 'Split here');

  const restoreConnection = await cutAfterFirstChunk(page);
  await pressButton(page, 'Upload');
  await expect(page.getByText('Waiting for a connection').first()).toBeVisible();
  await captureAfterPress(page, 'Pause upload', 'creation-paused');
  await restoreConnection();
  await pressButton(page, 'Resume upload');
  await page.getByRole('button', { name: 'Harbour day, Pending review' }).click(PROCESSING_TIMEOUT);
  await expect(page.getByRole('button', { name: 'Dub it' })).toBeEnabled();
  await captureScreen(page, 'upload-pending');
  await captureAfterPress(page, 'Delete upload', 'upload-delete');
});

test('a new picture book', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: '/uploads/new/picturebook',
  });
  await page.getByLabel('Title').fill("Mia's day out");
  await page.getByRole('checkbox', { name: 'I hold the rights' }).click();
  await captureAfterPress(page, 'Add the pages', 'upload-pages-empty');
  await chooseFiles(page, 'Add pictures', [ferry.cover, coffee.cover, homework.cover]);
  await page.getByLabel('Text of page 1').fill('Mia goes down to the harbour.');
  await captureAfterPress(page, 'Upload', 'upload-pages');
});

test('uploads in every state', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  const moderator = await server.createLearner({ role: 'moderator' });
  const seedVideo = ({ video, clip }, title, overrides = {}) =>
    seedUpload(learner, [video.buffer], { title, lines: clip.lines, ...overrides });
  const decideUpload = ({ id }, body) =>
    moderator.call(decideUploadEndpoint, { params: { id }, body });
  await decideUpload(await seedVideo(ferry, 'A morning at the harbour'), { decision: 'approve' });
  await decideUpload(await seedVideo(homework, 'The dog ate it', { type: 'short' }), {
    decision: 'reject',
    reason: "The lines don't match what is said. Please check their words and times.",
  });
  await seedVideo(coffee, 'Ordering coffee like a local, part two', {
    type: 'audio',
    lines: shiftLines(coffee.clip.lines, 15_000),
  });

  const page = await openApp({ learner, path: '/uploads' });
  await expect(page.getByText('The dog ate it')).toBeVisible();
  await captureScreen(page, 'creation-center');
  await captureAfterPress(page, 'The dog ate it, Rejected', 'upload-rejected');
  await captureAfterPress(page, /^Edit,/, 'upload-edit');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureAfterPress(page, /, Failed$/, 'upload-failed');
  await captureAfterPress(page, 'Fix the lines', 'upload-lines-past-end');
});

test('the Creation Center while it loads and offline', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  const holdResponse = (page) => page.route(`${server.url}/uploads`, () => undefined);
  const loadingPage = await openApp({ learner, path: '/uploads', beforeLoad: holdResponse });
  await expect(loadingPage.getByText('My uploads')).toBeVisible();
  await captureScreen(loadingPage, 'creation-loading');

  const offlinePage = await openApp({ learner, path: '/uploads', beforeLoad: disconnectFromApi });
  await expect(offlinePage.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(offlinePage, 'creation-offline');
});
