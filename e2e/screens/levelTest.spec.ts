import { range } from 'es-toolkit';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { disconnectFromApi, reconnectToApi } from '../support/device';
import { expect, test } from '../support/fixtures';
import { answerItem, chooseOption, getShownItem } from '../support/lessons';

test('level test', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: '/level-test?isOnboarding=true',
  });
  await expect(page.getByText('Find your English level')).toBeVisible();
  await captureScreen(page, 'level-test-intro');

  await pressButton(page, 'Start the test');
  for (const itemNumber of range(1, 8)) await answerItem(page, itemNumber, true);
  await pressButton(page, "I don't know");
  await pressButton(page, 'Close');
  await captureScreen(page, 'level-test-paused');

  await pressButton(page, 'Resume the test');
  await disconnectFromApi(page);
  for (const itemNumber of range(9, 13)) {
    const { skill, options } = await getShownItem(page, itemNumber);
    await chooseOption(page, options[1]);
    await captureScreen(page, `level-test-${skill}`);
    await answerItem(page, itemNumber, false);
  }
  await expect(page.getByText('Your answers are saved')).toBeVisible();
  await captureScreen(page, 'level-test-offline');

  await reconnectToApi(page);
  await expect(page.getByText('7 of 12 correct')).toBeVisible();
  await captureScreen(page, 'level-test-result');
  await page
    .getByText(/^10 · /)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'level-test-corrections');

  await page.goto('/level-test');
  await expect(page.getByText('Earlier results')).toBeVisible();
  await captureScreen(page, 'level-test-history');
});

test('self-assessment', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner({ learnLang: 'ja' }),
    path: '/level-test',
  });
  await chooseOption(page, 'A2 · Elementary');
  await captureScreen(page, 'level-self-assessment');
});
