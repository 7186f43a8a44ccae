import { disconnectFromApi } from '../support/device';
import { expect, test } from '../support/fixtures';

test('a learner edits the profile and changes the app language', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/me' });

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Your name').fill(' Noor ');
  await page.getByRole('radio', { name: 'Japanese' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Noor, Edit profile' })).toContainText('Japanese');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: '简体中文' }).click();

  await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
});

test('signing out with unsent changes warns first', async ({ openApp, server }) => {
  const page = await openApp({
    learner: await server.createLearner(),
    path: '/listen',
    viewport: 'tablet-landscape',
  });
  const heardMark = page.getByRole('checkbox', { name: /^Heard/ }).first();
  await heardMark.waitFor();
  await disconnectFromApi(page);
  await heardMark.click();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change is only on this device')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('deleting the account ends its session', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  const page = await openApp({ learner, path: '/me' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await learner.fetch('/me')).status).toBe(401);
});
