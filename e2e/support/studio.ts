import { expect, type Page } from '@playwright/test';

/** Records what the microphone was fed, and waits until the recording has stopped by itself. */
export async function recordTake(page: Page) {
  const stopButton = page.getByRole('button', { name: 'Stop', exact: true });
  await page.getByRole('button', { name: /^Record( again)?$/ }).click();
  await expect(stopButton).toBeVisible();
  await expect(stopButton).toBeHidden();
}

/** Waits for the score of the role's line with this number, counted from 1. */
export async function readLineScore(page: Page, lineNumber: number) {
  const label = await page.getByLabel(`Line ${lineNumber}, score`).getAttribute('aria-label');
  return Number(label?.split(' ').at(-1));
}
