import { range } from 'es-toolkit';

import { pressButton } from '../support/controls';
import { disconnectFromApi, reconnectToApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { answerItem, chooseOption } from '../support/lessons';

test('7 of 12 correct answers show B2, and Me then shows B2', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/me' });
  await page.getByRole('button', { name: /^Your level/ }).click();
  await pressButton(page, 'Start the test');

  for (const itemNumber of range(1, 13)) await answerItem(page, itemNumber, itemNumber <= 7);

  await expect(page.getByRole('img', { name: 'Your estimated level: B2' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: /^Your level: B2/ })).toBeVisible();
});

test('the test ends after five minutes with the answers given so far', async ({
  openApp,
  server,
}) => {
  const learner = await server.createLearner();
  const page = await openApp({
    learner,
    path: '/level-test',
    beforeLoad: ({ clock }) => clock.install(),
  });
  await pressButton(page, 'Start the test');
  await answerItem(page, 1, true);

  await page.clock.fastForward('05:00');

  await expect(page.getByText('1 of 12 correct')).toBeVisible();
  await expect(page.getByText('Time ran out')).toBeVisible();
});

test('a lost connection and a restart lose no answer', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/level-test' });
  await pressButton(page, 'Start the test');
  await answerItem(page, 1, true);

  await disconnectFromApi(page);
  await page.reload();
  await pressButton(page, 'Resume the test');
  for (const itemNumber of range(2, 13)) await answerItem(page, itemNumber, true);
  await expect(page.getByText('Your answers are saved')).toBeVisible();
  await reconnectToApi(page);

  await expect(page.getByText('12 of 12 correct')).toBeVisible();
});

test('a learner of Japanese chooses a level from can-do descriptions', async ({
  openApp,
  server,
}) => {
  const page = await openApp({
    learner: await server.createLearner({ learnLang: 'ja' }),
    path: '/me',
  });
  await page.getByRole('button', { name: /^Your level/ }).click();

  await chooseOption(page, 'A2 · Elementary');
  await pressButton(page, 'Save my level');

  await expect(page.getByRole('button', { name: /^Your level: A2/ })).toBeVisible();
});
