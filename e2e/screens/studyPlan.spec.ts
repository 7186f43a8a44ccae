import { seedStudyHistory, seedWordHistory } from '@cuebird/dev/server/testing/studyHistory';
import { recordActivityEndpoint } from '@cuebird/domain/activity/endpoints';
import { getLocalDate } from '@cuebird/domain/localDate';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { disconnectFromApi } from '../support/device';
import { expect, test } from '../support/fixtures';

test('before any study', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/study-plan' });
  await expect(page.getByText('Build a daily habit')).toBeVisible();
  await captureScreen(page, 'study-plan-empty');

  await page.evaluate(() => localStorage.setItem('dev/deniesNotifications', 'true'));
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByText('Notifications are off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminder-denied');

  await pressButton(page, 'Make a study plan');
  await captureScreen(page, 'study-plan-setup');

  await page.goto('/progress');
  await expect(page.getByText('Your first week starts here')).toBeVisible();
  await captureScreen(page, 'progress-empty');
});

test('after five weeks of study', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  const history = { dayCount: 35, missedDaysAgo: [3, 9, 10, 20] };
  await seedStudyHistory(server.context.database, learner.id, history);
  await seedWordHistory(learner, { ...history, bookId: 'everyday-english', dailyCount: 20 });
  const events = Object.entries({ words: 9, pronunciation: 4, listening: 3 }).map(
    ([kind, minutes]) => ({
      id: crypto.randomUUID(),
      studyLanguage: 'en',
      kind,
      localDate: getLocalDate(new Date()),
      durationMs: minutes * 60_000,
    }),
  );
  await learner.call(recordActivityEndpoint, { body: { events } });

  const page = await openApp({ learner });
  await expect(page.getByText('9 minutes to go')).toBeVisible();
  await captureScreen(page, 'home-with-plans');
  await pressButton(page, "Today's plan: 9 minutes to go");
  await captureScreen(page, 'study-plan');

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await pressButton(page, /^Remind me at/);
  await captureScreen(page, 'reminder-time');
  await pressButton(page, 'Save');

  await pressButton(page, 'Previous month');
  await page.getByRole('radio', { name: /Done$/ }).last().click();
  await captureScreen(page, 'study-plan-past-day');

  await page.goto('/progress');
  await expect(page.getByText('Minutes a day')).toBeVisible();
  await captureScreen(page, 'progress');
  await page.getByText('Practise sounds').scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-sounds');

  await disconnectFromApi(page);
  await pressButton(page, 'Previous week');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'progress-offline');
});
