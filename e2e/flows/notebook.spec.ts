import { addToNotebook } from '@cuebird/dev/server/testing/notebooks';
import { getNotebookEndpoint } from '@cuebird/domain/notebook/endpoints';

import { disconnectFromApi, reconnectToApi } from '../support/device';
import { expect, test } from '../support/fixtures';

test('tapping "harbour" twice during a dub adds it to the notebook once', async ({
  server,
  openApp,
}) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  const page = await openApp({ learner, path: '/dictionary' });
  await page.getByLabel('Search for a word').fill('harbour');
  await page.getByRole('button', { name: /^harbour, / }).click();
  await page.getByRole('button', { name: 'Dub this scene' }).click();
  const subtitleWord = page
    .getByRole('button', { name: /^harbour\W?$/i })
    .filter({ visible: true });

  await subtitleWord.click();
  await expect(page.getByText('Added “harbour” to your notebook')).toBeVisible();
  await subtitleWord.click();
  await expect(page.getByText('“harbour” is already in your notebook')).toBeVisible();

  await page.goto('/notebook');
  await expect(page.getByRole('button', { name: /^harbour, a sheltered place/ })).toHaveCount(1);
});

test("offline changes survive a restart and merge with another device's", async ({
  server,
  openApp,
}) => {
  const learner = await server.createLearner();
  await addToNotebook(learner, ['ferry', 'ticket']);
  const page = await openApp({ learner, path: '/notebook' });
  await expect(page.getByText('Learning 2')).toBeVisible();

  await disconnectFromApi(page);
  await page.getByRole('button', { name: 'Mark ferry as mastered' }).click();
  await addToNotebook(learner, ['island']);
  await page.reload();
  await expect(page.getByText('Mastered 1')).toBeVisible();
  await reconnectToApi(page);

  await expect(page.getByRole('button', { name: /^island, / })).toBeVisible();
  await expect
    .poll(async () =>
      (await learner.call(getNotebookEndpoint, { query: {} })).items.filter(
        (entry) => entry.isMastered,
      ),
    )
    .toMatchObject([{ text: 'ferry' }]);
});

test('Undo brings a deleted word back for review', async ({ server, openApp }) => {
  const learner = await server.createLearner();
  await addToNotebook(learner, ['ferry']);
  const page = await openApp({ learner, path: '/notebook' });
  await page.getByRole('button', { name: /^ferry, / }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Your notebook is empty')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await page.getByRole('button', { name: 'Review as cards' }).click();
  await expect(page.getByRole('heading', { name: 'ferry' })).toBeVisible();
});
