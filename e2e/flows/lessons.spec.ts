import { listLessonsEndpoint } from '@cuebird/domain/lessons/endpoints';

import { pressButton } from '../support/controls';
import { disconnectFromApi, reconnectToApi } from '../support/device';
import { installDeviceVoice } from '../support/deviceVoice';
import { expect, test } from '../support/fixtures';
import { chooseOption, completeExercise, listExercises } from '../support/lessons';

test('a lesson survives a lost connection and a restart', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  const [firstExercise, ...otherExercises] = listExercises('en-US', 'grammar-be');
  const page = await openApp({ learner, path: '/lessons/grammar' });
  await pressButton(page, 'Open the lesson');
  await pressButton(page, 'Start practice');
  await chooseOption(page, 'am');
  await expect(page.getByText('Answer: are')).toBeVisible();

  await disconnectFromApi(page);
  await page.reload();
  await pressButton(page, 'Continue');
  for (const exercise of [...otherExercises, firstExercise]) await completeExercise(page, exercise);
  await expect(page.getByRole('img', { name: 'Score 83' })).toBeVisible();
  await reconnectToApi(page);

  await expect
    .poll(() => learner.call(listLessonsEndpoint, { query: { lang: 'en-US', module: 'grammar' } }))
    .toHaveProperty('items.0.latestResult.score', 83);
});

test('a pronunciation lesson plays minimal pairs and leads to the next lesson', async ({
  openApp,
  server,
}) => {
  const learner = await server.createLearner();
  const page = await openApp({
    learner,
    path: '/lesson/pronunciation-IY',
    beforeLoad: installDeviceVoice,
  });
  await pressButton(page, 'Start practice');

  for (const exercise of listExercises('en-US', 'pronunciation-IY'))
    await completeExercise(page, exercise);

  await expect(page.getByRole('img', { name: 'Score 100' })).toBeVisible();
  await pressButton(page, 'Open the lesson');
  await expect(page.getByRole('heading', { name: '/ɪ/ as in “sit”' })).toBeVisible();
});

test('saying the wrong words gives the lesson a low score', async ({
  openApp,
  server,
  microphone,
}) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: '/lesson/pronunciation-TH',
  });
  await microphone.feedLine('en-gb-just-a-coffee', 0, 300);
  await pressButton(page, 'Start practice');

  await pressButton(page, 'Record');
  await pressButton(page, 'Continue');
  const spokenExercises = listExercises('en-US', 'pronunciation-TH').filter(
    ({ type }) => type === 'speak',
  );
  for (const exercise of spokenExercises.slice(1)) await completeExercise(page, exercise);

  await expect(page.getByRole('heading', { name: 'Keep practising' })).toBeVisible();
});
