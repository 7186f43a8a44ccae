import { seedStudyHistory } from '@cuebird/dev/server/testing/studyHistory';

import { pressButton } from '../support/controls';
import { disconnectFromApi } from '../support/device';
import { blockVideos } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { answerCards, createLearnerWithPlan } from '../support/wordCards';

test("offline time on cards fills the study plan's words task", async ({ openApp, server }) => {
  const learner = await createLearnerWithPlan(server);
  const page = await openApp({
    learner,
    path: '/study-plan',
    beforeLoad: (page) => Promise.all([page.clock.install(), blockVideos(page)]),
  });
  await pressButton(page, 'Make a study plan');
  await page.getByRole('radio', { name: 'Speak up' }).click();
  await pressButton(page, 'Start this plan');
  await expect(page.getByRole('button', { name: 'Words, 0 of 13 min' })).toBeVisible();
  await disconnectFromApi(page);

  await pressButton(page, 'Study words');
  for (let cardIndex = 0; cardIndex < 2; cardIndex++) {
    await answerCards(page, 1);
    await page.clock.runFor(31_000);
  }
  await pressButton(page, 'Close');

  await expect(page.getByRole('button', { name: 'Words, 1 of 13 min' })).toBeVisible();
});

test('reminders are scheduled while the switch is on', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/study-plan' });
  const listReminderHours = () =>
    page.evaluate(() =>
      JSON.parse(localStorage['dev/reminders'] ?? '[]').map(({ date }) =>
        new Date(date).getHours(),
      ),
    );

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect.poll(listReminderHours).toContain(19);

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect.poll(listReminderHours).toEqual([]);
});

test('the Report Center goes back to the first week of study', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  await seedStudyHistory(server.context.database, learner.id, { dayCount: 7 });
  const page = await openApp({ learner, path: '/progress' });

  await pressButton(page, 'Previous week');

  await expect(
    page.getByRole('img', { name: /^Minutes, (\d+), \1 more than the week before/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});
