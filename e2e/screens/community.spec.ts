import { randomUUID } from 'node:crypto';

import { seedDemoData } from '@cuebird/dev/server/demo/seedDemoData';
import { TEST_LOGINS } from '@cuebird/dev/server/demo/testLogins';
import { makeFriends, setPublished } from '@cuebird/dev/server/testing/community';
import { completeWork, HARBOUR_CLIP_ID } from '@cuebird/dev/server/testing/dubbing';
import {
  answerContestEndpoint,
  createContestEndpoint,
  listContestsEndpoint,
} from '@cuebird/domain/community/contests';
import { listJointDubsEndpoint } from '@cuebird/domain/community/jointDubs';

import { captureScreen } from '../support/captureScreen';
import { disconnectFromApi } from '../support/device';
import { expect, test } from '../support/fixtures';

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function selectSection(page, name) {
  return page.getByRole('radio', { name }).first().click();
}

// The empty states need a server on which nothing has been published yet.
test.describe.configure({ mode: 'default' });

test('an empty Community', async ({ openApp, server }) => {
  const page = await openApp({ learner: await server.createLearner(), path: '/community' });
  await captureWhenVisible(page, 'Nobody has published', 'community-rankings-empty');
  await pressButton(page, 'Weekly score');
  await captureWhenVisible(page, 'Weekly dubs', 'community-boards');
  await selectSection(page, 'Weekly dubs');
  for (const [section, text, name] of [
    ['Works', 'The stage is yours', 'works'],
    ['Contests', 'No open challenges', 'contests'],
    ['Invites', 'Nothing new', 'inbox'],
    ['Joint dubs', 'No joint dubs yet', 'joint-dubs'],
  ]) {
    await selectSection(page, section);
    await captureWhenVisible(page, text, `community-${name}-empty`);
  }
  await pressButton(page, 'Friends');
  await page.getByRole('textbox', { name: "A friend's code" }).fill('ZZZZ-2222');
  await pressButton(page, 'Send friend request');
  await captureWhenVisible(page, 'Nobody has that code', 'friends-empty');
});

test('Community while it loads and offline', async ({ openApp, server }) => {
  const holdResponse = (page) => page.route(`${server.url}/leaderboards*`, () => undefined);
  const page = await openApp({
    learner: await server.createLearner(),
    path: '/community',
    beforeLoad: holdResponse,
  });
  await captureWhenVisible(page, 'Rankings', 'community-loading');
  await disconnectFromApi(page);
  await selectSection(page, 'Works');
  await captureWhenVisible(page, "You're offline", 'community-offline');
});

test('a lively Community', async ({ openApp, server }) => {
  const learner = await server.createLearner(TEST_LOGINS.learner);
  await seedDemoData(server.context);
  const [{ id }] = (await learner.call(listContestsEndpoint, { query: {} })).items;
  const page = await openApp({ learner, path: `/community/contest/${id}` });
  await captureWhenVisible(page, "You're challenged", 'contest-invitation');
  const { workId } = await learner.call(answerContestEndpoint, {
    params: { id },
    body: { answer: 'accept' },
  });
  await completeWork(learner, workId);
  await expect(page.getByRole('button', { name: 'Your entry' })).toBeEnabled();
  await captureScreen(page, 'contest-result');

  await setPublished(learner, workId);
  await page.goto('/community');
  await captureWhenVisible(page, 'Resets in', 'community-rankings');
  await selectSection(page, 'Contests');
  await captureWhenVisible(page, 'Open challenge', 'community-contests');
  await selectSection(page, 'Invites');
  await captureWhenVisible(page, 'invited you to dub', 'community-inbox');
  await selectSection(page, 'Joint dubs');
  await captureWhenVisible(page, "You're invited", 'community-joint-dubs');
  await pressButton(page, "You're invited");
  await captureWhenVisible(page, 'The invitation expires', 'joint-dub-invitation');
  await pressButton(page, 'Accept');
  await expect(page.getByRole('button', { name: 'Record part' })).toBeVisible();
  const [jointDub] = (await learner.call(listJointDubsEndpoint, { query: {} })).items;
  await completeWork(learner, jointDub.workId);
  await pressButton(page, 'Publish');
  await captureWhenVisible(page, 'Publish this dub?', 'publish-sheet');
  await pressButton(page, 'Publish to Community');
  await captureWhenVisible(page, 'Unpublish', 'joint-dub-finished');

  await pressButton(page, /^Back$/);
  await selectSection(page, 'Works');
  await expect(page.getByRole('status')).toBeHidden();
  await captureWhenVisible(page, 'Aya', 'community-works');
  await pressButton(page, 'by Aya');
  await captureWhenVisible(page, 'Dub this too', 'community-work');
  await pressButton(page, /^Aya/);
  await captureWhenVisible(page, 'Best score', 'community-profile');
  await pressButton(page, 'Block');
  await captureWhenVisible(page, 'Block Aya?', 'block-sheet');

  await page.goto('/add-friend');
  await captureWhenVisible(page, 'Your friends', 'friends');
  await page.goto(`/clips/${HARBOUR_CLIP_ID}`);
  await pressButton(page, 'Invite friend');
  await captureWhenVisible(page, 'Add a friend', 'invite-sheet');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Challenge');
  await captureWhenVisible(page, 'Add a friend', 'challenge-sheet');
});

test('a challenge on a locked clip', async ({ openApp, server }) => {
  const member = await server.createLearner({
    isMember: true,
    displayName: 'Maximiliane Featherstonehaugh',
    avatarId: 'rosa',
  });
  const learner = await server.createLearner();
  await makeFriends(member, learner);
  const body = { id: randomUUID(), clipId: 'en-us-overnight-success', opponentId: learner.id };
  await member.call(createContestEndpoint, { body });
  const page = await openApp({ learner, path: `/community/contest/${body.id}` });
  await captureWhenVisible(page, 'This scene is for members', 'contest-locked');
});
