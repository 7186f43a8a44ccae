import { loadLessons } from '@cuebird/content/lessons/loadLessons';
import { loadItemBank } from '@cuebird/content/level-test/itemBank';
import type { LearningLanguage } from '@cuebird/domain/languages';
import type { Exercise } from '@cuebird/domain/lessons/lesson';
import { expect, type Page } from '@playwright/test';

import { pressButton } from './controls';

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Finds the bank item on screen by its options. */
export async function getShownItem(page: Page, itemNumber: number) {
  await expect(page.getByText(`Question ${itemNumber} of 12`)).toBeVisible();
  const labels = await page
    .getByRole('radio')
    .evaluateAll((radios) => radios.map((radio) => radio.ariaLabel));
  const item = loadItemBank().find(({ options }) =>
    options.every((option) => labels.includes(option)),
  );
  if (!item) throw new Error(`No bank item has the options ${labels.join(', ')}`);
  return item;
}

export async function answerItem(page: Page, itemNumber: number, isCorrect: boolean) {
  const { options } = await getShownItem(page, itemNumber);
  await chooseOption(page, options[isCorrect ? 0 : 1]);
  await pressButton(page, itemNumber === 12 ? 'Finish' : 'Next');
}

export function listExercises(lang: LearningLanguage, lessonId: string) {
  return loadLessons(lang).flatMap((lesson) => (lesson.id === lessonId ? lesson.exercises : []));
}

/** Answers a question correctly, or skips a spoken exercise. Listening needs installDeviceVoice. */
export async function completeExercise(page: Page, exercise: Exercise) {
  if (exercise.type === 'speak') return pressButton(page, "Can't speak now");
  if (exercise.type === 'order') {
    for (const { text } of exercise.options) await pressButton(page, text);
    await pressButton(page, 'Check');
  } else if (exercise.type === 'listen') {
    await pressButton(page, 'Play again');
    const spokenText = await page.locator('body').getAttribute('data-spoken-text');
    await chooseOption(
      page,
      exercise.options.filter(({ speech }) => speech === spokenText)[0].text,
    );
  } else {
    await chooseOption(page, exercise.options[0].text);
  }
  await expect(page.getByText('Correct!')).toBeVisible();
  return pressButton(page, 'Continue');
}
