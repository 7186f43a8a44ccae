import { seedDemoData } from '@cuebird/dev/server/demo/seedDemoData';
import { TEST_LOGINS } from '@cuebird/dev/server/demo/testLogins';
import { setPublished } from '@cuebird/dev/server/testing/community';
import { completeWork, HARBOUR_CLIP_ID } from '@cuebird/dev/server/testing/dubbing';
import { answerContestEndpoint, listContestsEndpoint } from '@cuebird/domain/community/contests';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Community', async ({ openApp, server }) => {
  const learner = await server.createLearner(TEST_LOGINS.learner);
  const page = await openApp({ learner, path: '/community' });

  async function captureWhenVisible(text, name) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await captureScreen(page, name);
  }
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  const selectSection = (name) => page.getByRole('radio', { name }).first().click();

  await captureWhenVisible('Nobody has published', 'community-rankings-empty');
  await selectSection('Works');
  await captureWhenVisible('The stage is yours', 'community-works-empty');

  await seedDemoData(server.context);
  const [{ id }] = (await learner.call(listContestsEndpoint, { query: {} })).items;
  await page.goto(`/community/contest/${id}`);
  await captureWhenVisible("You're challenged", 'contest-invitation');
  const { workId } = await learner.call(answerContestEndpoint, {
    params: { id },
    body: { answer: 'accept' },
  });
  await completeWork(learner, workId);
  await expect(page.getByRole('button', { name: 'Your entry' })).toBeEnabled();
  await captureScreen(page, 'contest-result');
  await setPublished(learner, workId);

  await page.goto('/community');
  await captureWhenVisible('Resets in', 'community-rankings');
  await selectSection('Contests');
  await captureWhenVisible('Open challenge', 'community-contests');
  await selectSection('Invites');
  await captureWhenVisible('invited you to dub', 'community-inbox');
  await pressButton('invited you to dub');
  await captureWhenVisible("You're invited", 'joint-dub-invitation');
  await pressButton(/^Back$/);
  await selectSection('Works');
  await captureWhenVisible('Aya', 'community-works');
  await pressButton('by Aya');
  await captureWhenVisible('Dub this too', 'community-work');
  await pressButton(/^Aya/);
  await captureWhenVisible('Best score', 'community-profile');
  await page.goto('/add-friend');
  await captureWhenVisible('Your friends', 'friends');
  await page.goto(`/clips/${HARBOUR_CLIP_ID}`);
  await pressButton('Invite friend');
  await captureWhenVisible('Add a friend', 'invite-sheet');
});
