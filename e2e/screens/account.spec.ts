import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { answerOnboarding, createWrongCode, requestEmailCode } from '../support/signIn';

test('sign-in and onboarding', async ({ openApp, server }) => {
  const page = await openApp();
  await expect(page.getByRole('radio', { name: 'Phone' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  const code = await requestEmailCode(page, server, 'noor@example.com');
  await page.getByLabel('Verification code').fill(createWrongCode(code));
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await captureScreen(page, 'code-refused');

  await page.getByLabel('Verification code').fill(code);
  await answerOnboarding(page, 'British English', (step) =>
    captureScreen(page, `onboarding-${step}`),
  );
  await captureScreen(page, 'onboarding-level');
});
