import { listEpisodesEndpoint } from '@cuebird/domain/listen/endpoints';

import { captureScreen } from '../support/captureScreen';
import { addEpisode, BREAKFAST_EPISODE } from '../support/episodes';
import { expect, test } from '../support/fixtures';

const { id, title, thirdLine } = BREAKFAST_EPISODE;

function clickButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

test('Listen, the player and storage', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/listen' });
  await expect(page.getByText('Picked for your level')).toBeVisible();
  await captureScreen(page, 'listen');

  await clickButton(page, /^Daily life/);
  await clickButton(page, new RegExp(`^${title}`));
  await clickButton(page, `Download ${title}`);
  await clickButton(page, thirdLine);
  await clickButton(page, 'Pause');
  await captureScreen(page, 'listen-player');

  await clickButton(page, 'Player options');
  await captureScreen(page, 'listen-player-options');

  await page.keyboard.press('Escape');
  await clickButton(page, 'Minimise the player');
  await captureScreen(page, 'listen-channel');

  await clickButton(page, /^Back$/);
  await captureScreen(page, 'listen-mini-player');

  await clickButton(page, 'Downloads and storage');
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await captureScreen(page, 'storage');

  await clickButton(page, 'Remove all');
  await clickButton(page, /^Remove$/);
  await captureScreen(page, 'storage-empty');
});

test('Listen failures', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const page = await openApp({ learner, path: '/listen/channels/community' });
  await expect(page.getByText('Share it with other learners')).toBeVisible();
  await captureScreen(page, 'listen-channel-empty');

  const upload = { lang: 'en-GB', theme: 'community', ownerId: learner.id } as const;
  await addEpisode(server, {
    ...upload,
    title: 'My First Week in a New City, and What Went Wrong',
    status: 'pending',
  });
  await addEpisode(server, { ...upload, title: 'The Lost Tape', mediaKey: 'catalogue/absent.m4a' });
  const lockedEpisodeId = await addEpisode(server, {
    ...upload,
    title: 'A Night at the Opera',
    membersOnly: true,
  });
  await page.reload();
  await clickButton(page, 'Download The Lost Tape');
  await expect(page.getByText('audio is missing')).toBeVisible();
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
  await clickButton(page, 'Download My First Week');
  await expect(page.getByText('Not enough space')).toBeVisible();
  await captureScreen(page, 'listen-download-failures');

  await clickButton(page, /^The Lost Tape/);
  await expect(page.getByRole('heading', { name: "This episode isn't available" })).toBeVisible();
  await captureScreen(page, 'listen-player-missing');

  await page.goto(`/listen/episodes/${lockedEpisodeId}`);
  await expect(page.getByRole('heading', { name: 'This episode is for members' })).toBeVisible();
  await captureScreen(page, 'listen-player-locked');
});

test('the player while loading', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: `/listen/episodes/${id}`,
    beforeLoad: (newPage) => newPage.route(`${server.url}/episodes/*`, () => undefined),
  });
  await expect(page.getByRole('button', { name: 'Minimise the player' })).toBeVisible();
  await captureScreen(page, 'listen-player-loading');
});

for (const learnLang of ['ja', 'zh'] as const) {
  test(`the player in ${learnLang}`, async ({ openApp, server }) => {
    const learner = await server.createLearner({ learnLang });
    const { items } = await learner.call(listEpisodesEndpoint, { query: { theme: 'dailyLife' } });
    const page = await openApp({ learner, path: `/listen/episodes/${items[0].id}` });
    await clickButton(page, 'Pause');
    await clickButton(page, 'Forward 10 seconds');
    await captureScreen(page, `listen-player-${learnLang}`);
  });
}
