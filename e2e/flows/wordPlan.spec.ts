import { addDays, getLocalDate } from '@cuebird/domain/localDate';
import { getDeckEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { saveLevel } from '@cuebird/server/accounts/learners';

import { pressButton } from '../support/controls';
import { disconnectFromApi, reconnectToApi } from '../support/device';
import { blockVideos } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { answerCards, createLearnerWithPlan } from '../support/wordCards';

const DAY_MS = 86_400_000;
const today = getLocalDate(new Date());

const getDeck = async (learner) =>
  (await learner.call(getDeckEndpoint, { query: { localDate: today } })).deck;
const getCountField = (page) => page.getByRole('textbox', { name: 'New words a day' });
const getDaysField = (page) => page.getByRole('textbox', { name: 'Days to finish' });
const getHeadword = (page) => page.getByRole('heading');

test('a book of 3,000 words at 50 a day shows 60 days', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/words' });
  await pressButton(page, 'Make a word plan');

  await getCountField(page).fill('50');

  await expect(getDaysField(page)).toHaveValue('60');
  await pressButton(page, 'Start this plan');
  await expect(page.getByText('Day 1 of 60')).toBeVisible();
  await expect(page.getByText('0 of 3,000 learned')).toBeVisible();
});

test('setup derives the count from days and the book from both', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/words/plan/setup' });

  await getDaysField(page).fill('0');
  await expect(page.getByRole('alert')).toHaveText('Type a number above 0, or keep 150.');

  await getDaysField(page).fill('３６５');
  await expect(getCountField(page)).toHaveValue('9');
  await expect(page.getByText('so you finish in 334 days')).toBeVisible();

  await page.getByRole('radio', { name: '60', exact: true }).click();
  await pressButton(page, 'Increase: Days to finish');
  await expect(getDaysField(page)).toHaveValue('62');

  await pressButton(page, 'Change');
  await expect(page.getByRole('group', { name: 'Fits your time' })).toContainText(
    'Everyday English',
  );
  await page
    .getByRole('group', { name: 'Takes longer' })
    .getByRole('button', { name: /^GRE/ })
    .click();
  await expect(getCountField(page)).toHaveValue('122');
});

test('a preset works straight after an invalid number', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/words/plan/setup' });
  await getCountField(page).fill('-3');

  await page.getByRole('radio', { name: '10', exact: true }).click();

  await expect(getCountField(page)).toHaveValue('10');
});

test('Undo returns to the previous card and cancels its answer', async ({ openApp, server }) => {
  const learner = await createLearnerWithPlan(server);
  const page = await openApp({ learner, path: '/words/cards' });
  const headword = await getHeadword(page).innerText();
  await pressButton(page, 'I already know this word');
  await expect.poll(async () => (await getDeck(learner)).book.masteredCount).toBe(1);

  await pressButton(page, 'Undo');

  await expect(getHeadword(page)).toHaveText(headword);
  await expect.poll(async () => (await getDeck(learner)).book.masteredCount).toBe(0);
});

test('two days of cards survive restarts offline and reach the server', async ({
  openApp,
  server,
}) => {
  const learner = await createLearnerWithPlan(server);
  const page = await openApp({ learner, path: '/words/cards', beforeLoad: blockVideos });
  await expect(page.getByText('0 / 5')).toBeVisible();
  await disconnectFromApi(page);

  await answerCards(page, 1, 'Forgot');
  await answerCards(page, 2);
  await page.reload();
  await expect(page.getByText('2 / 5')).toBeVisible();
  await answerCards(page, 3);
  await expect(page.getByText('Day 1 done!')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await answerCards(page, 6);
  await expect(page.getByRole('img', { name: '2 day streak' })).toBeVisible();
  await reconnectToApi(page);

  await expect
    .poll(() => getDeck(learner))
    .toMatchObject({ book: { learningCount: 10 }, completedDates: [today, addDays(today, 1)] });
});

test('a learner who is behind can keep the finish date', async ({ openApp, server }) => {
  const learner = await createLearnerWithPlan(server, {
    dailyCount: 50,
    localDate: addDays(today, -10),
  });
  const page = await openApp({ learner, path: '/words/plan' });

  await pressButton(page, 'Keep my finish date: 60 a day');

  await expect(page.getByText('Right on track')).toBeVisible();
});

test('a plan that would end after its exam offers a pace in time', async ({ openApp, server }) => {
  const learner = await createLearnerWithPlan(server, { examDate: addDays(today, 30) });
  const page = await openApp({ learner, path: '/words/plan' });

  await pressButton(page, 'Finish in time: 100 a day');

  await expect(page.getByText('Right on track')).toBeVisible();
});

test('a B2 learner who starts a book is offered the quick check', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  const owner = { userId: learner.id, studyLanguage: 'en' as const };
  await saveLevel(server.context.database, { ...owner, level: 'B2', localDate: today });
  const page = await openApp({ learner, path: '/words/plan/setup' });

  await pressButton(page, 'Start this plan');
  await pressButton(page, 'Keep every word');

  await expect(page.getByText('Day 1 of 150')).toBeVisible();
});

test('a word that is marked as known in its book can be learned again', async ({
  openApp,
  server,
}) => {
  const learner = await createLearnerWithPlan(server);
  const page = await openApp({ learner, path: '/word-books/everyday-english' });
  await page.getByRole('button', { name: /^the, / }).click();
  await pressButton(page, 'I know it');
  await expect(page.getByText('Mastered 1')).toBeVisible();

  await pressButton(page, 'Learn again');

  await expect(page.getByText('Mastered 0')).toBeVisible();
});
