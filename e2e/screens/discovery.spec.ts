import { HARBOUR_CLIP_ID, startWork } from '@cuebird/dev/server/testing/dubbing';
import { createScoredWork } from '@cuebird/dev/server/testing/testClips';
import type { TestServer } from '@cuebird/dev/server/testing/testServer';
import { setClipLikeEndpoint } from '@cuebird/domain/discovery/endpoints';
import { getLocalDate } from '@cuebird/domain/localDate';
import { saveLevel } from '@cuebird/server/accounts/learners';
import { dailySoundScores } from '@cuebird/server/scoring/tables';

import { captureScreen } from '../support/captureScreen';
import { blockVideos, scrollFeed } from '../support/feed';
import { expect, test } from '../support/fixtures';

async function createReturningLearner(server: TestServer) {
  const { database } = server.context;
  const learner = await server.createLearner({ learnLang: 'en-GB', goal: 'travel' });
  const userId = learner.id;
  const day = { userId, studyLanguage: 'en' as const, localDate: getLocalDate(new Date()) };
  await saveLevel(database, { ...day, level: 'B1' });
  await database
    .insert(dailySoundScores)
    .values({ ...day, soundId: 'DH', scoreSum: 150, occurrenceCount: 3 });
  const work = { userId, clipId: 'en-gb-last-ferry-1', speaker: 'Mia', overall: 86 };
  await createScoredWork(server.context, work);
  const like = { params: { id: 'en-gb-lovely-weather' }, body: { isLiked: true } };
  await learner.call(setClipLikeEndpoint, like);
  return learner;
}

test('Home, recommendation and series', async ({ openApp, server }) => {
  const learner = await createReturningLearner(server);
  await startWork(learner, 'en-gb-just-a-coffee');
  const page = await openApp({ learner });
  const seriesCard = page.getByRole('button', { name: 'The Last Ferry, Episode 2 of 3' });
  await expect(seriesCard).toBeVisible();
  await captureScreen(page, 'home');

  await page.getByRole('button', { name: 'Recommend for me' }).click();
  await expect(page.getByText('Why this clip')).toBeVisible();
  await captureScreen(page, 'recommendation');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Lessons: Phonics' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-scrolled');

  await seriesCard.click();
  await expect(page.getByText('Pick your character')).toBeVisible();
  await captureScreen(page, 'series');
});

test('browse', async ({ openApp, server }) => {
  const page = await openApp({ learner: await createReturningLearner(server), path: '/browse' });
  await expect(page.getByRole('button', { name: 'Down to the Harbour' })).toBeVisible();
  await captureScreen(page, 'browse');

  await page.getByRole('textbox').fill('zeppelin');
  await expect(page.getByText('No clips found')).toBeVisible();
  await captureScreen(page, 'browse-empty');

  await page.goto('/liked');
  await expect(page.getByRole('button', { name: 'Lovely Weather' })).toBeVisible();
  await captureScreen(page, 'liked');
});

test('Clip Detail', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const page = await openApp({ learner, path: `/clips/${HARBOUR_CLIP_ID}` });
  await expect(page.getByTestId('subtitle')).toBeVisible();
  await captureScreen(page, 'clip-detail');

  await page.getByRole('button', { name: 'Dub solo' }).click();
  await captureScreen(page, 'clip-detail-roles');

  for (const [path, expectedText, name] of [
    ['/clips/en-gb-lovely-weather', 'Dub solo', 'clip-detail-portrait'],
    ['/clips/ja-haru-ga-kita', 'Sing', 'clip-detail-song'],
    ['/clips/en-gb-my-bonnie', 'Unlock with membership', 'clip-detail-locked'],
    ['/clips/deleted-clip', 'This clip is no longer here', 'clip-detail-missing'],
    ['/liked', 'Nothing liked yet', 'liked-empty'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    await captureScreen(page, name);
  }
});

test('feed', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'zh' });
  const page = await openApp({ learner, path: '/feed' });
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await captureScreen(page, 'feed');

  await page.getByRole('button', { name: 'Add word' }).click();
  await captureScreen(page, 'feed-add-word');

  await page.goto('/feed?clipId=zh-have-you-eaten');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await captureScreen(page, 'feed-landscape-clip');

  await expect(async () => {
    await scrollFeed(page, 10);
    await expect(page.getByRole('button', { name: 'Watch again' })).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'feed-end');
});

test('locked and failed clips in the feed', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner({ learnLang: 'en-GB' }),
    path: '/feed?clipId=en-gb-seagull',
    beforeLoad: blockVideos,
  });
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await captureScreen(page, 'feed-locked');

  await scrollFeed(page, 1);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'feed-video-failed');
});
