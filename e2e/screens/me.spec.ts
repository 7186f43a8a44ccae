import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { saveLevel } from '@cuebird/server/accounts/learners';

function clickButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

test('Me and Settings', async ({ openApp, server }) => {
  const learner = await server.createLearner({
    recipient: 'mia.chen@example.com',
    role: 'moderator',
  });
  await saveLevel(server.context.database, {
    userId: learner.id,
    studyLanguage: 'en',
    level: 'B2',
    localDate: '2027-01-01',
  });
  const page = await openApp({ learner, path: '/me' });
  await expect(page.getByRole('button', { name: 'Your level' })).toBeVisible();
  await captureScreen(page, 'me');

  await clickButton(page, 'Edit profile');
  await captureScreen(page, 'me-edit-profile');

  await clickButton(page, /^Back$/);
  await clickButton(page, 'Sign out');
  await captureScreen(page, 'me-sign-out');
  await clickButton(page, /^Cancel$/);
  await clickButton(page, 'Delete account');
  await captureScreen(page, 'me-delete-account');

  await clickButton(page, /^Cancel$/);
  await clickButton(page, 'Settings');
  await captureScreen(page, 'settings');

  await clickButton(page, 'Privacy Policy');
  await captureScreen(page, 'privacy');

  await clickButton(page, /^Back$/);
  await clickButton(page, 'Licences');
  await captureScreen(page, 'licences');
});

test('membership', async ({ openApp, server }) => {
  const learner = await server.createLearner();
  const page = await openApp({ learner, path: '/membership' });
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await captureScreen(page, 'paywall');

  server.fakeStore.runCommand(learner.recipient, 'decline');
  await clickButton(page, 'Subscribe');
  await expect(page.getByText('Your payment was declined')).toBeVisible();
  await captureScreen(page, 'paywall-declined');

  for (const [command, heading] of [
    ['grant', "You're a member"],
    ['cancel', 'Renewal is cancelled'],
    ['grace', "Your renewal didn't go through"],
    ['expire', 'Your membership has ended'],
  ] as const) {
    server.fakeStore.runCommand(learner.recipient, command);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `membership-${command}`);
  }

  await page.route('**/dev/store/products', (route) => route.fulfill({ json: [] }));
  await page.reload();
  await expect(page.getByText('Purchases are not open yet')).toBeVisible();
  await captureScreen(page, 'paywall-not-open');
});
