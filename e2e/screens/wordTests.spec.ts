import { createWordTest, finishWordTest } from '@cuebird/dev/server/testing/wordTests';
import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { installDeviceVoice } from '../support/deviceVoice';
import { expect, test } from '../support/fixtures';

/** The question timer measures time with performance.now. */
async function stopQuestionTimer(page: Page) {
  await expect(page.getByRole('timer')).toHaveText(/^2\d s$/);
  await page.evaluate(() => {
    const nowMs = performance.now();
    performance.now = () => nowMs;
  });
}

test('builder, history and results', async ({ server, openApp }) => {
  const learner = await server.createLearner();
  const page = await openApp({ learner, path: '/test-builder' });
  await page.getByRole('radio', { name: 'Notebook' }).click();
  await expect(page.getByText('so you need 10 more')).toBeVisible();
  await captureScreen(page, 'test-builder-too-few');

  await finishWordTest(learner, await createWordTest(learner), 0);
  await finishWordTest(
    learner,
    await createWordTest(learner, { range: { kind: 'book', bookId: 'ielts' }, questionCount: 20 }),
    5,
  );
  await installDeviceVoice(page);
  await page.reload();
  await page.getByRole('radio', { name: 'Book', exact: true }).click();
  await captureScreen(page, 'test-builder');

  await page.getByRole('button', { name: 'Past tests' }).click();
  await expect(page.getByRole('button', { name: /^IELTS, / })).toBeVisible();
  await captureScreen(page, 'test-history');

  await page.getByRole('button', { name: /^IELTS, / }).click();
  await expect(page.getByText('15 of 20 correct')).toBeVisible();
  await captureScreen(page, 'test-result');

  await page.goBack();
  await page.getByRole('button', { name: /^Everyday English, / }).click();
  await expect(page.getByText('A perfect score')).toBeVisible();
  await captureScreen(page, 'test-result-perfect');
});

for (const type of ['meaning', 'listening'] as const) {
  test(`${type} question`, async ({ server, openApp }) => {
    const learner = await server.createLearner();
    const { id } = await createWordTest(learner, { types: [type] });
    const page = await openApp({
      learner,
      path: `/word-tests/${id}`,
      beforeLoad: installDeviceVoice,
    });
    await stopQuestionTimer(page);
    await captureScreen(page, `test-${type}`);

    await page.getByText('B', { exact: true }).click();
    await captureScreen(page, `test-${type}-answered`);
  });
}

for (const [learnLang, bookId, keys] of [
  ['en-US', 'toefl', 'con'],
  ['ja', 'japanese-n4', 'ka'],
  ['zh', 'hsk-3', 'sh'],
] as const) {
  test(`spelling question in ${learnLang}`, async ({ server, openApp }) => {
    const learner = await server.createLearner({ learnLang });
    const { id } = await createWordTest(learner, {
      types: ['spelling'],
      range: { kind: 'book', bookId },
    });
    const page = await openApp({ learner, path: `/word-tests/${id}` });
    await stopQuestionTimer(page);
    await page.keyboard.type(keys);
    await captureScreen(page, `test-spelling-${learnLang}`);
  });
}
