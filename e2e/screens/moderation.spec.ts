import { createReportEndpoint, decideUploadEndpoint } from '@cuebird/domain/moderation/endpoints';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { loadCreatorFiles, seedUpload } from '../support/uploadFiles';

test('moderation', async ({ openApp, server }) => {
  const moderator = await server.createLearner({ role: 'moderator', displayName: 'Noor' });
  const creator = await server.createLearner({ displayName: 'Leo', avatarId: 'leo' });
  const advertiser = await server.createLearner({
    displayName: 'Cheap essays here',
    avatarId: 'otto',
  });
  const seedVideo = async (clipId, title, type = 'video') => {
    const { video, clip } = await loadCreatorFiles(clipId);
    return seedUpload(creator, [video.buffer], { title, type, lang: clip.lang, lines: clip.lines });
  };
  const reportTarget = (target, reason) =>
    moderator.call(createReportEndpoint, { body: { target, reason } });

  await seedVideo('en-gb-last-ferry-1', 'A morning at the harbour');
  await seedVideo('ja-nice-to-meet-you', 'はじめての自己紹介', 'audio');
  const published = await seedVideo('en-gb-just-a-coffee', 'Coffee shop scene');
  await moderator.call(decideUploadEndpoint, {
    params: { id: published.id },
    body: { decision: 'approve' },
  });
  await reportTarget({ kind: 'clip', id: published.outputs[0].id }, 'copyright');
  await reportTarget({ kind: 'profile', id: advertiser.id }, 'spam');

  const page = await openApp({ learner: moderator, path: '/moderation' });
  await expect(page.getByText('A morning at the harbour')).toBeVisible();
  await captureScreen(page, 'moderation-queue');
  await pressButton(page, 'A morning at the harbour');
  await pressButton(page, 'Play line 2');
  await captureScreen(page, 'moderation-upload');
  await pressButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Wrong lines' }).click();
  await captureScreen(page, 'moderation-reason');
  await pressButton(page, 'Reject upload');

  await page.getByRole('radio', { name: 'Reports' }).click();
  await captureScreen(page, 'moderation-reports');
  await pressButton(page, 'Coffee shop scene');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Cheap essays here');
  await captureScreen(page, 'moderation-report');
  await pressButton(page, 'Reset name');
  await page.getByRole('radio', { name: 'Advertising' }).click();
  await pressButton(page.getByRole('dialog'), 'Reset name');
  await expect(page.getByText('No open reports')).toBeVisible();
  await captureScreen(page, 'moderation-empty');

  await page.getByRole('radio', { name: 'Decisions' }).click();
  await captureScreen(page, 'moderation-decisions');

  await page.goto(`/clips/${published.outputs[0].id}`);
  await pressButton(page, 'Report this clip');
  await page.getByRole('radio', { name: 'Copied without permission' }).click();
  await captureScreen(page, 'moderation-report-sheet');
});

test('moderation for a learner', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/moderation' });
  await expect(page.getByText('For moderators only')).toBeVisible();
  await captureScreen(page, 'moderation-locked');
});
