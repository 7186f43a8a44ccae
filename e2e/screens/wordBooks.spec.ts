import { randomUUID } from 'node:crypto';

import { addClipWordsToNotebook, addToNotebook } from '@cuebird/dev/server/testing/notebooks';
import { getLocalDate } from '@cuebird/domain/localDate';
import { listBookWordsEndpoint } from '@cuebird/domain/word-books/endpoints';
import { saveWordPlanEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { mergeWordEvents } from '@cuebird/server/word-plan/wordEvents';

import { captureScreen } from '../support/captureScreen';
import { disconnectFromApi } from '../support/device';
import { expect, test } from '../support/fixtures';

test('shelf and book', async ({ server, openApp }) => {
  const learner = await server.createLearner();
  await learner.call(saveWordPlanEndpoint, { body: { bookId: 'toeic', dailyCount: 20 } });
  const { items } = await learner.call(listBookWordsEndpoint, {
    params: { id: 'toeic' },
    query: { limit: 100 },
  });
  const now = new Date();
  const events = items.slice(1).map((word, index) => ({
    id: randomUUID(),
    wordId: word.id,
    kind: index % 3 ? ('gotIt' as const) : ('known' as const),
    localDate: getLocalDate(now),
    occurredAt: now.toISOString(),
  }));
  await mergeWordEvents(server.context.database, learner.id, events);
  const page = await openApp({ learner, path: '/word-books' });
  await expect(page.getByText('University exams')).toBeVisible();
  await captureScreen(page, 'word-books');

  await page.getByRole('button', { name: /^TOEIC, / }).click();
  await expect(page.getByRole('button', { name: /, Mastered$/ }).first()).toBeVisible();
  await captureScreen(page, 'word-book');

  await page.getByLabel('Search this book').last().fill('zzz');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'word-book-no-match');

  await disconnectFromApi(page);
  await page.reload();
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await captureScreen(page, 'word-book-offline');
});

test('shelf while loading', async ({ server, openApp }) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: '/word-books',
    beforeLoad: (device) => device.route(`${server.url}/wordbooks*`, () => undefined),
  });
  await expect(page.getByRole('heading', { name: 'Word books' })).toBeVisible();
  await captureScreen(page, 'word-books-loading');
});

test('dictionary', async ({ server, openApp }) => {
  const page = await openApp({
    learner: await server.createLearner({ learnLang: 'en-GB' }),
    path: '/dictionary',
  });
  await expect(page.getByText('Look up any word')).toBeVisible();
  await captureScreen(page, 'dictionary-empty');

  await page.getByLabel('Search for a word').fill('har');
  await expect(page.getByRole('button', { name: /^hard, / })).toBeVisible();
  await captureScreen(page, 'dictionary');

  await page.getByRole('button', { name: /^harbour, / }).click();
  await expect(page.getByRole('button', { name: 'Dub this scene' })).toBeVisible();
  await captureScreen(page, 'dictionary-word');
});

test('notebook', async ({ server, openApp }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const page = await openApp({ learner, path: '/notebook' });
  await expect(page.getByText('Your notebook is empty')).toBeVisible();
  await captureScreen(page, 'notebook-empty');

  await addToNotebook(learner, ['serendipity']);
  await addClipWordsToNotebook(learner, 'en-gb-last-ferry-1');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Review as cards' })).toBeVisible();
  await captureScreen(page, 'notebook');

  await page.getByRole('button', { name: /^tonight, / }).click();
  await expect(page.getByRole('button', { name: 'Dub this scene' })).toBeVisible();
  await captureScreen(page, 'notebook-word');
});
