import { HARBOUR_CLIP_ID } from '@cuebird/dev/server/testing/dubbing';
import { getEpisodeEndpoint } from '@cuebird/domain/listen/endpoints';

import { disconnectFromApi, reconnectToApi } from '../support/device';
import { BREAKFAST_EPISODE, getSpokenWord } from '../support/episodes';
import { expect, test } from '../support/fixtures';

const { id, title, secondLine, thirdLine } = BREAKFAST_EPISODE;
const CHANNEL_PATH = '/listen/channels/dailyLife';
const EPISODE_ROW = { name: new RegExp(`^${title}`) };

test('Listen plays while the Studio asks for the denied microphone', async ({
  openApp,
  server,
}) => {
  const page = await openApp({
    learner: await server.createLearner(),
    hasMicrophonePermission: false,
    path: `/studio/${HARBOUR_CLIP_ID}`,
  });
  await expect(page.getByText("Cuebird can't hear you")).toBeVisible();

  await page.goto('/listen');
  await page.getByRole('button', { name: /^Daily life/ }).click();
  await page.getByRole('button', EPISODE_ROW).click();
  await page.getByRole('button', { name: secondLine }).click();

  await expect(getSpokenWord(page, 'scrambled')).toBeVisible();
});

test('a download plays offline after a restart, and is marked heard later', async ({
  openApp,
  server,
}) => {
  const learner = await server.createLearner();
  const page = await openApp({ learner, path: CHANNEL_PATH });
  await page.getByRole('button', { name: `Download ${title}` }).click();
  await expect(page.getByRole('button', { name: `Remove the download of ${title}` })).toBeVisible();

  await disconnectFromApi(page);
  await page.goto('/storage');
  await page.getByRole('button', EPISODE_ROW).click();
  await expect(getSpokenWord(page, 'morning')).toBeVisible();
  await page.getByRole('button', { name: 'Forward 10 seconds' }).click({ clickCount: 4 });
  await expect(page.getByText('· Heard')).toBeVisible();
  await reconnectToApi(page);

  await expect
    .poll(async () => (await learner.call(getEpisodeEndpoint, { params: { id } })).progress.isHeard)
    .toBe(true);
});

test('an episode paused from the mini player resumes after a restart', async ({
  openApp,
  server,
}) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: `/listen/episodes/${id}`,
  });
  await page.getByRole('button', { name: thirdLine }).click();
  await page.getByRole('switch', { name: 'Repeat this sentence' }).click();
  await page.getByRole('button', { name: 'Minimise the player' }).click();
  await page.getByRole('button', { name: 'Pause' }).click();

  await page.goto('/listen');
  await page.getByRole('button', { name: `Continue listening: ${title}` }).click();

  await expect(getSpokenWord(page, 'scrambled').or(getSpokenWord(page, 'morning'))).toBeVisible();
  expect(await getSpokenWord(page, 'morning').count()).toBe(0);
});
