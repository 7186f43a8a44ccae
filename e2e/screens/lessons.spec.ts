import { randomUUID } from 'node:crypto';

import { loadLessons } from '@cuebird/content/lessons/loadLessons';
import { recordLessonAttemptEndpoint } from '@cuebird/domain/lessons/endpoints';
import { addDays, getLocalDate } from '@cuebird/domain/localDate';
import { dailySoundScores } from '@cuebird/server/scoring/tables';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { disconnectFromApi } from '../support/device';
import { installDeviceVoice } from '../support/deviceVoice';
import { expect, test } from '../support/fixtures';
import { chooseOption, completeExercise, listExercises } from '../support/lessons';

const localDate = addDays(getLocalDate(new Date()), -1);

async function recordScores(learner, lang, module, scores) {
  const lessons = loadLessons(lang).filter((lesson) => lesson.module === module);
  for (const [index, score] of scores.entries()) {
    const body = { id: randomUUID(), lang, lessonId: lessons[index].id, score, localDate };
    await learner.call(recordLessonAttemptEndpoint, { body });
  }
}

test('grammar lesson', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  await recordScores(learner, 'en-US', 'grammar', [100, 71]);
  const page = await openApp({ learner, path: '/lessons/grammar', beforeLoad: installDeviceVoice });
  await expect(page.getByText('Up next')).toBeVisible();
  await captureScreen(page, 'lessons-grammar');

  await pressButton(page, 'Open the lesson');
  await expect(page.getByText('Remember', { exact: true }).last()).toBeVisible();
  await captureScreen(page, 'lesson-grammar');

  await pressButton(page, 'Start practice');
  await chooseOption(page, 'work');
  await captureScreen(page, 'lesson-wrong-answer');
  await pressButton(page, 'Continue');
  const exercises = listExercises('en-US', 'grammar-present-simple');
  for (const exercise of [...exercises.slice(1), exercises[0]]) {
    if (exercise.type === 'order') {
      await pressButton(page, 'Where');
      await captureScreen(page, 'lesson-order');
      await pressButton(page, 'Remove Where');
    }
    await completeExercise(page, exercise);
  }
  await captureScreen(page, 'lesson-result');
});

test('pronunciation lesson', async ({ openApp, server, microphone }) => {
  const learner = await server.createLearner({ learnLang: 'en-GB' });
  await recordScores(learner, 'en-GB', 'pronunciation', [96, 88, 70]);
  const day = { userId: learner.id, studyLanguage: 'en', localDate, occurrenceCount: 1 } as const;
  await server.context.database.insert(dailySoundScores).values([
    { ...day, soundId: 'TH', scoreSum: 48 },
    { ...day, soundId: 'V', scoreSum: 66 },
  ]);
  const page = await openApp({
    learner,
    path: '/lessons/pronunciation',
    beforeLoad: installDeviceVoice,
  });
  await expect(page.getByText('Your weak sounds')).toBeVisible();
  await captureScreen(page, 'lessons-pronunciation');

  await pressButton(page, 'Open the lesson');
  await expect(page.getByText('How to make it').last()).toBeVisible();
  await captureScreen(page, 'lesson-sound');

  await pressButton(page, 'Start practice');
  await captureScreen(page, 'lesson-listen');
  for (const exercise of listExercises('en-GB', 'pronunciation-TH')) {
    if (exercise.type === 'listen') await completeExercise(page, exercise);
  }
  await captureScreen(page, 'lesson-speak');
  await microphone.feedLine('en-gb-just-a-coffee', 0, 300);
  await pressButton(page, 'Record');
  await expect(page.getByRole('img', { name: /^Score/ })).toBeVisible();
  await captureScreen(page, 'lesson-speak-scored');
});

test('kana lesson without a voice', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner({ learnLang: 'ja' }),
    path: '/lesson/alphabet-hiragana-ka-sa',
  });
  await expect(page.getByText('install a voice')).toBeVisible();
  await captureScreen(page, 'lesson-kana');

  await pressButton(page, 'Start practice');
  await chooseOption(page, 'ka');
  await captureScreen(page, 'lesson-right-answer');
  await pressButton(page, 'Show the explanation');
  await captureScreen(page, 'lesson-explanation-sheet');
});

test('review, loading and offline', async ({ openApp, server }) => {
  const learner = await server.createLearner({ learnLang: 'zh' });
  await recordScores(learner, 'zh', 'phonics', [52, 75, 100, 90, 86, 100, 95]);
  const page = await openApp({ learner, path: '/lessons/phonics', beforeLoad: installDeviceVoice });
  await expect(page.getByText('Review your weakest')).toBeVisible();
  await captureScreen(page, 'lessons-review');

  await page.goto('/lesson/pronunciation-tone3');
  await expect(page.getByText('How to make it')).toBeVisible();
  await captureScreen(page, 'lesson-tone');

  await page.route(`${server.url}/lessons*`, () => undefined);
  await page.goto('/lessons/grammar');
  await expect(page.getByRole('radio', { name: 'Grammar' })).toBeVisible();
  await captureScreen(page, 'lessons-loading');

  await disconnectFromApi(page);
  await page.reload();
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await captureScreen(page, 'lessons-offline');
});
