import { HARBOUR_CLIP_ID, startWork } from '@cuebird/dev/server/testing/dubbing';
import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import { listFeedEndpoint } from '@cuebird/domain/discovery/endpoints';
import type { Page } from '@playwright/test';

import { VIEWPORTS } from '../support/browserOptions';
import { getButton } from '../support/controls';
import { disconnectFromApi } from '../support/device';
import { blockVideos, listPlayingUrls, listVideos, scrollFeed } from '../support/feed';
import { test as baseTest, expect } from '../support/fixtures';

const test = baseTest.extend<{ openPath(path: string): Promise<Page> }>({
  openPath: ({ openApp, server }, use) =>
    use(async (path) =>
      openApp({ learner: await server.createLearner({ learnLang: 'en-GB' }), path }),
    ),
});

function expectOnlyPlaying(page: Page, urlPart: string) {
  return expect.poll(() => listPlayingUrls(page)).toEqual([expect.stringContaining(urlPart)]);
}

test('search finds a clip by a line, and a like keeps it on Home', async ({ openPath }) => {
  const page = await openPath('/');

  await getButton(page, 'Search clips').click();
  await expect(getButton(page, /^Down to the Harbour/)).toBeVisible();
  await page.getByRole('textbox').fill(' SHEEP  on the line');
  await expect(getButton(page, /^Down to the Harbour/)).toBeHidden();
  await getButton(page, /^A Slight Delay/).click();
  await getButton(page, 'Like').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Liked' })).toBeVisible();
  await expect(getButton(page, /^A Slight Delay/)).toBeVisible();
});

test('a tapped line plays and stops at its end', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const { lines } = await learner.call(getClipEndpoint, { params: { id: HARBOUR_CLIP_ID } });
  const page = await openApp({ learner, path: `/clips/${HARBOUR_CLIP_ID}` });

  await getButton(page, 'Hear line 3').click();

  await expect.poll(() => listPlayingUrls(page)).toEqual([]);
  const [{ positionMs }] = await listVideos(page);
  expect(positionMs).toBeGreaterThanOrEqual(lines[2].endMs);
  expect(positionMs).toBeLessThan(lines[3].endMs);
});

test('a members-only clip leads to the paywall', async ({ openPath }) => {
  const page = await openPath('/');

  await getButton(page, /^My Bonnie.*For members/).click();
  await getButton(page, 'Unlock with membership').click();

  await expect(page).toHaveURL(/membership\?clipId=en-gb-my-bonnie/);
});

test('Home resumes the latest draft', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const draft = await startWork(learner);
  const page = await openApp({ learner });

  await getButton(page, /^Continue: Down to the Harbour/).click();

  await expect(page).toHaveURL(new RegExp(`workId=${draft.id}`));
});

test('a series starts at the first episode of the chosen character', async ({ openPath }) => {
  const page = await openPath('/');

  await getButton(page, /^The Last Ferry/).click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await getButton(page, 'Dub episode 2 as Ben').click();

  await expect(page.getByText('Ben · Line 1 of 3')).toBeVisible();
});

test('a recommendation says why, and Another gives another clip', async ({ openPath }) => {
  const page = await openPath('/');

  await getButton(page, 'Recommend for me').click();
  await expect(page.getByText('Everyday conversation, your goal')).toBeVisible();
  const [firstVideo] = await listVideos(page);
  await getButton(page, 'Another').click();

  await expect
    .poll(() => listPlayingUrls(page))
    .toEqual([expect.not.stringContaining(firstVideo.url)]);
});

test('the feed plays each page on at most three players, up to its end', async ({
  openApp,
  server,
}) => {
  const learner = await server.createLearner({ learnLang: 'en-GB', isMember: true });
  const { items: clips } = await learner.call(listFeedEndpoint, { query: {} });
  const page = await openApp({ learner, path: '/feed' });

  for (const clip of clips) {
    await expectOnlyPlaying(page, String(clip.mediaUrl));
    expect((await listVideos(page)).length).toBeLessThanOrEqual(3);
    await scrollFeed(page, 1);
  }

  await getButton(page, 'Watch again').click();
  await expectOnlyPlaying(page, clips[0].id);
});

test('rotation keeps the page of the feed', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB', isMember: true });
  const { items: clips } = await learner.call(listFeedEndpoint, { query: {} });
  const page = await openApp({ learner, path: '/feed' });
  await expectOnlyPlaying(page, String(clips[0].mediaUrl));
  await scrollFeed(page, 4);
  await expectOnlyPlaying(page, String(clips[4].mediaUrl));

  await page.setViewportSize(VIEWPORTS['tablet-landscape']);
  await getButton(page, 'Previous clip').click();

  await expectOnlyPlaying(page, String(clips[3].mediaUrl));
});

for (const [name, path] of [
  ['Clip Detail', `/clips/${HARBOUR_CLIP_ID}`],
  ['the detail pane of a series', '/series/en-gb-last-ferry'],
]) {
  test(`rotation keeps a sheet open on ${name}`, async ({ openApp, server }) => {
    const learner = await server.createLearner({ learnLang: 'en-GB' });
    const page = await openApp({ learner, path, viewport: 'tablet-landscape' });
    await getButton(page, 'Invite friend').click();

    await page.setViewportSize(VIEWPORTS['tablet-portrait']);
    await getButton(page, 'Dismiss').click({ position: { x: 20, y: 200 } });

    await expect(getButton(page, 'Invite friend')).toBeVisible();
  });
}

test('the feed adds a word, shows its meaning and opens the Studio', async ({ openPath }) => {
  const page = await openPath('/feed');

  await getButton(page, 'Add word').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'summer' }).click();
  await expect(sheet.getByRole('status')).toContainText(/summer · .*season/);
  await page.keyboard.press('Escape');
  await getButton(page, 'Dub').click();

  await expect(page.getByRole('heading', { name: 'Lovely Weather' })).toBeVisible();
});

test('a feed video that failed plays after Retry', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner({ learnLang: 'en-GB' }),
    path: '/feed',
    beforeLoad: blockVideos,
  });
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expectOnlyPlaying(page, 'en-gb-lovely-weather');
});

test('a like that cannot be saved is undone with a message', async ({ openPath }) => {
  const page = await openPath('/feed');
  await expect(getButton(page, 'Like')).toBeVisible();
  await disconnectFromApi(page);

  await getButton(page, 'Like').click();

  await expect(page.getByRole('status')).toContainText("can't be reached");
  await expect(getButton(page, 'Like')).toBeVisible();
});
