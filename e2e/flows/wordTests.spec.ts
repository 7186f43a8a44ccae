import { createWordTest } from '@cuebird/dev/server/testing/wordTests';
import { getWordTestEndpoint, listWordTestsEndpoint } from '@cuebird/domain/word-tests/endpoints';
import type { Page } from '@playwright/test';

import { disconnectFromApi, reconnectToApi } from '../support/device';
import { installDeviceVoice } from '../support/deviceVoice';
import { expect, test } from '../support/fixtures';

async function pauseClock(page: Page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
}

function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('10 spelling questions at 5 s advance every 5 s, and the result lists the missed words', async ({
  server,
  openApp,
}) => {
  const learner = await server.createLearner();
  const page = await openApp({
    learner,
    path: '/test-builder',
    beforeLoad: (device) => device.clock.install(),
  });
  await page.getByRole('checkbox', { name: 'Meaning' }).click();
  await page.getByRole('checkbox', { name: 'Listening' }).click();
  await page.getByRole('button', { name: 'Questions: fewer' }).click({ clickCount: 2 });
  await page.getByRole('button', { name: 'Seconds per question: fewer' }).click({ clickCount: 10 });
  await expect(page.getByText('10 questions · up to 1 min')).toBeVisible();
  await pauseClock(page);
  const creation = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/word-tests'),
  );
  await page.getByRole('button', { name: 'Start the test' }).click();
  await creation;
  await expect(async () => {
    await page.clock.runFor(100);
    expect(page.url()).toContain('/word-tests/');
  }).toPass();
  const id = String(page.url().split('/').at(-1));
  const { questions } = await learner.call(getWordTestEndpoint, { params: { id } });

  await page.clock.runFor(200);
  await page.keyboard.type(questions[0].word.headword);
  for (let number = 2; number <= 10; number++) {
    await page.clock.runFor(4000);
    await expect(page.getByText(`${number - 1} / 10`, { exact: true })).toBeVisible();
    await page.clock.runFor(1000);
    await expect(page.getByText(`${number} / 10`, { exact: true })).toBeVisible();
  }
  await page.getByRole('button', { name: 'q', exact: true }).click();
  await page.clock.runFor(5000);
  await page.clock.resume();

  await expect(page.getByText('1 of 10 correct')).toBeVisible();
  await expect(page.getByRole('button', { name: /No answer$|You answered: q$/ })).toContainText(
    questions.slice(1).map(({ word }) => word.headword),
  );
});

test('the timer waits for playback and stands still in the background', async ({
  server,
  openApp,
}) => {
  const learner = await server.createLearner();
  const { id } = await createWordTest(learner, { types: ['listening'], secondsPerQuestion: 30 });
  const page = await openApp({
    learner,
    path: `/word-tests/${id}`,
    beforeLoad: (device) =>
      Promise.all([device.clock.install(), installDeviceVoice(device, 600_000)]),
  });
  await expect(page.getByRole('timer')).toHaveText('30 s');
  await pauseClock(page);

  await page.clock.runFor(3000);
  await expect(page.getByRole('timer')).toHaveText('30 s');
  await page.clock.fastForward(600_000);
  await page.clock.runFor(2500);
  await expect(page.getByRole('timer')).toHaveText(/^2[78] s$/);
  await setVisibility(page, 'hidden');
  await page.clock.runFor(10_000);

  await expect(page.getByRole('timer')).toHaveText(/^2[78] s$/);
});

test('a test that is finished offline is scored at once and kept later', async ({
  server,
  openApp,
}) => {
  const learner = await server.createLearner();
  const { id } = await createWordTest(learner, { types: ['meaning'], secondsPerQuestion: 5 });
  const page = await openApp({
    learner,
    path: `/word-tests/${id}`,
    beforeLoad: (device) => device.clock.install(),
  });
  await expect(page.getByRole('timer')).toBeVisible();

  await disconnectFromApi(page);
  await page.clock.runFor(51_000);
  await expect(page.getByText('0 of 10 correct')).toBeVisible();
  await reconnectToApi(page);

  await expect
    .poll(() => learner.call(listWordTestsEndpoint, { query: {} }))
    .toMatchObject({ items: [{ id, score: 0 }] });
  await page.getByRole('button', { name: 'Retest missed words' }).click();
  await expect(page.getByText('1 / 10', { exact: true })).toBeVisible();
});
