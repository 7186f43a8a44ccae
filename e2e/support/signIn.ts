import type { TestServer } from '@cuebird/dev/server/testing/testServer';
import { expect, type Page } from '@playwright/test';

/** Asks for a code on the sign-in screen and returns the code that was sent. */
export async function requestEmailCode(page: Page, server: TestServer, address: string) {
  await page.getByLabel('E-mail address').fill(address);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Enter your code')).toBeVisible();
  return String(server.codeInbox.getLatestCode(address));
}

export function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Answers every onboarding step, calling afterAnswer with the step's name before leaving it. */
export async function answerOnboarding(
  page: Page,
  languageName: string,
  afterAnswer?: (step: string) => Promise<void>,
) {
  const answers = {
    language: () => page.getByRole('radio', { name: languageName }).click(),
    name: () => page.getByLabel('Your name').fill('Noor'),
    identity: () => page.getByRole('radio', { name: 'University' }).click(),
    goal: () => page.getByRole('radio', { name: 'Travel' }).click(),
  };
  for (const [step, giveAnswer] of Object.entries(answers)) {
    await giveAnswer();
    await afterAnswer?.(step);
    await page.getByRole('button', { name: 'Continue' }).click();
  }
}
