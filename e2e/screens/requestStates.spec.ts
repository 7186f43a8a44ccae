import { randomUUID } from 'node:crypto';

import { HARBOUR_CLIP_ID } from '@cuebird/dev/server/testing/dubbing';

import { captureScreen } from '../support/captureScreen';
import { disconnectFromApi } from '../support/device';
import { expect, test } from '../support/fixtures';

const SCREEN_PATHS = {
  home: '/',
  browse: '/browse',
  recommendation: '/recommendation',
  series: '/series/en-gb-last-ferry',
  'clip-detail': `/clips/${HARBOUR_CLIP_ID}`,
  feed: '/feed',
  studio: `/studio/${HARBOUR_CLIP_ID}`,
  report: `/reports/${randomUUID()}`,
  'my-works': '/my-works',
  listen: '/listen',
  'listen-channel': '/listen/channels/anime',
};

for (const [name, path] of Object.entries(SCREEN_PATHS)) {
  test(`${name} while loading and offline`, async ({ openApp, server }) => {
    const page = await openApp({
      learner: await server.createLearner(),
      path,
      beforeLoad: (newPage) => newPage.route(`${server.url}/**`, () => undefined),
    });
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await disconnectFromApi(page);
    await page.reload();
    await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
    await captureScreen(page, `${name}-offline`);
  });
}

test('a server error', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: SCREEN_PATHS['clip-detail'],
    beforeLoad: (newPage) =>
      newPage.route(`${server.url}/clips/*`, (route) => route.fulfill({ status: 503 })),
  });
  await expect(page.getByRole('heading', { name: "That didn't load" })).toBeVisible();
  await captureScreen(page, 'server-error');
});

test('a screen that throws', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: '/words/plan/setup',
    beforeLoad: (newPage) =>
      newPage.addInitScript(() => Reflect.deleteProperty(Date.prototype, 'toLocaleDateString')),
  });
  await expect(page.getByText('Cuebird lost its place')).toBeVisible();
  await captureScreen(page, 'recovery');
});
