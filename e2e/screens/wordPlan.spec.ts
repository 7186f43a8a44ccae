import { seedWordHistory } from '@cuebird/dev/server/testing/studyHistory';
import { getLocalDate } from '@cuebird/domain/localDate';
import { listWordBooksEndpoint } from '@cuebird/domain/word-books/endpoints';
import { saveWordPlanEndpoint, skipEasyWordsEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { getMaskedMeaning } from '@cuebird/domain/word-tests/distractors';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { disconnectFromApi } from '../support/device';
import { blockVideos } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { answerCards, createLearnerWithPlan } from '../support/wordCards';

function skipWords(learner, passedWordCount) {
  const body = {
    id: crypto.randomUUID(),
    passedWordCount,
    missedWordIds: [],
    localDate: getLocalDate(new Date()),
  };
  return learner.call(skipEasyWordsEndpoint, { body });
}

test('word plan setup', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/words' });
  await expect(page.getByText('No word plan yet')).toBeVisible();
  await captureScreen(page, 'words-empty');

  await pressButton(page, 'Make a word plan');
  await page.getByRole('radio', { name: '50', exact: true }).click();
  await captureScreen(page, 'word-plan-setup');

  await page.getByRole('textbox', { name: 'Days to finish' }).fill('3');
  await page.keyboard.press('Enter');
  await page
    .getByRole('heading', { name: 'Your daily load' })
    .evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'word-plan-setup-clamped');

  await pressButton(page, /^Exam date/);
  await captureScreen(page, 'word-plan-exam-date');
  await pressButton(page, 'Next month');
  await page.getByRole('radio', { name: / 28$/ }).click();
  await pressButton(page, 'Change');
  await captureScreen(page, 'word-plan-books');
});

test('living with the word plan', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  await seedWordHistory(learner, {
    bookId: 'everyday-english',
    dailyCount: 50,
    dayCount: 13,
    missedDaysAgo: [3],
  });
  const page = await openApp({ learner, path: '/words' });
  await expect(page.getByText('Day 13 of 60')).toBeVisible();
  await captureScreen(page, 'words');

  await pressButton(page, 'Open your word plan');
  await captureScreen(page, 'word-plan');

  await pressButton(page, 'Pause my plan');
  await pressButton(page, 'Pause');
  await pressButton(page, 'Back');
  await captureScreen(page, 'words-paused');
  await pressButton(page, 'Resume my plan');
  await expect(page.getByText('Day 13 of 60')).toBeVisible();
});

test('daily cards', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await createLearnerWithPlan(server, { bookId: 'toefl' }),
    path: '/words',
  });
  await pressButton(page, "Start today's cards");
  await captureScreen(page, 'card-recall');

  await pressButton(page, 'Show meaning');
  await captureScreen(page, 'card');
  await pressButton(page, 'Say it');
  await captureScreen(page, 'card-say-it');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Forgot');
  await answerCards(page, 5);
  await captureScreen(page, 'day-summary');
  await pressButton(page, 'Done');
  await captureScreen(page, 'words-done');
  await pressButton(page, 'Learn more today');
  await expect(page.getByText('5 / 15')).toBeVisible();
});

test('daily cards offline', async ({ openApp, server }) => {
  const learner = await createLearnerWithPlan(server);
  const page = await openApp({ learner, path: '/words/cards', beforeLoad: blockVideos });
  await pressButton(page, 'Show meaning');
  await disconnectFromApi(page);
  await captureScreen(page, 'card-offline');

  const knownButton = page.getByRole('button', { name: 'I already know this word' });
  while (await knownButton.isVisible()) await knownButton.click();
  await expect(page.getByText('Connect to get more cards')).toBeVisible();
  await captureScreen(page, 'cards-used-up');
});

test('a Japanese card', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'ja' });
  const { items } = await learner.call(listWordBooksEndpoint, { query: {} });
  await learner.call(saveWordPlanEndpoint, { body: { bookId: items[0].id, dailyCount: 10 } });
  const page = await openApp({ learner, path: '/words/cards' });
  await answerCards(page, 3);
  await pressButton(page, 'Show meaning');
  await captureScreen(page, 'card-japanese');
});

test('the last word of a book', async ({ openApp, server }) => {
  const learner = await createLearnerWithPlan(server);
  await skipWords(learner, 2999);
  const page = await openApp({ learner, path: '/words/cards' });
  await pressButton(page, 'Show meaning');
  await captureScreen(page, 'card-without-scene');
  await pressButton(page, 'Got it');
  await captureScreen(page, 'book-finished');
});

test('quick check', async ({ openApp, server }) => {
  const page = await openApp({ learner: await createLearnerWithPlan(server), path: '/words' });
  await pressButton(page, /^Skip words you know/);
  await captureScreen(page, 'quick-check-introduction');

  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/quick-check') && candidate.status() === 200,
  );
  await pressButton(page, 'Start the quick check');
  const { questions } = await (await response).json();
  for (const { word } of questions.slice(0, 10))
    await pressButton(page, getMaskedMeaning(word, 'en'));
  await captureScreen(page, 'quick-check-question');

  await pressButton(page, "I don't know");
  await pressButton(page, "I don't know");
  await captureScreen(page, 'quick-check-result');
  await pressButton(page, 'Skip 600 words');
  await expect(page.getByText('600 of 3,000 learned')).toBeVisible();
});

test('Words while loading and offline', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: '/words',
    beforeLoad: (page) => page.route(`${server.url}/**`, () => {}),
  });
  await expect(page.getByTestId('skeleton').first()).toBeVisible();
  await captureScreen(page, 'words-loading');

  await disconnectFromApi(page);
  await page.reload();
  await expect(page.getByText("You're offline").first()).toBeVisible();
  await captureScreen(page, 'words-offline');
});
