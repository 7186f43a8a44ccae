import { makeFriends } from '@cuebird/dev/server/testing/community';
import { completeWork, HARBOUR_CLIP_ID } from '@cuebird/dev/server/testing/dubbing';
import { createLineAudio } from '@cuebird/dev/server/testing/lineAudio';
import { downloadAudio, locateExcerpt, sliceAudio } from '@cuebird/dev/server/testing/mixAudio';
import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import { getWorkEndpoint, listWorksEndpoint } from '@cuebird/domain/works/endpoints';

import { expect, test } from '../support/fixtures';
import { finishDub, recordLastLine } from '../support/studio';

async function getOnlyWork(learner) {
  const { items } = await learner.call(listWorksEndpoint, { query: {} });
  return learner.call(getWorkEndpoint, { params: { id: items[0].id } });
}

async function recordOwnWork(page, learner, microphone, buttonName) {
  const button = page.getByRole('button', { name: buttonName });
  await expect(button).toBeVisible();
  await recordLastLine(learner, (await getOnlyWork(learner)).id, microphone, () =>
    button.click().then(() => page),
  );
  await finishDub(page);
}

test('two learners become friends and complete a joint dub whose mix holds both voices', async ({
  openApp,
  server,
  microphone,
}) => {
  const host = await server.createLearner({ learnLang: 'en-GB', displayName: 'Rosa' });
  const guest = await server.createLearner({ learnLang: 'en-GB', displayName: 'Otto' });
  const hostPage = await openApp({ learner: host, path: '/add-friend' });
  const guestPage = await openApp({
    learner: guest,
    path: `/add-friend/${await hostPage.getByTestId('friend-code').textContent()}`,
  });
  await guestPage.getByRole('button', { name: 'Send friend request' }).click();
  await expect(guestPage.getByText('Request sent to Rosa.')).toBeVisible();
  await hostPage.reload();
  await hostPage.getByRole('button', { name: 'Accept' }).click();
  await expect(hostPage.getByText('Your friends')).toBeVisible();

  await hostPage.goto(`/clips/${HARBOUR_CLIP_ID}`);
  await hostPage.getByRole('button', { name: 'Invite friend' }).click();
  await hostPage.getByRole('button', { name: 'Otto, Invite' }).click();
  await recordOwnWork(hostPage, host, microphone, 'Record part');
  await guestPage.goto('/community');
  await guestPage.getByRole('radio', { name: 'Invites, 2' }).click();
  await guestPage.getByRole('button', { name: /^Rosa invited you/ }).click();
  await guestPage.getByRole('button', { name: 'Accept' }).click();
  await recordOwnWork(guestPage, guest, microphone, 'Record part');
  await guestPage.getByRole('button', { name: 'See joint dub' }).click();
  await expect(guestPage.getByText('Both parts are in')).toBeVisible();

  const [hostWork, guestWork] = [await getOnlyWork(host), await getOnlyWork(guest)];
  const clip = await host.call(getClipEndpoint, { params: { id: HARBOUR_CLIP_ID } });
  const [mix, original] = [
    await downloadAudio(host, hostWork.mixUrl),
    await downloadAudio(host, clip.mediaUrl),
  ];
  for (const take of [hostWork.takes.at(-1), guestWork.takes.at(-1)]) {
    const speech = sliceAudio(await downloadAudio(host, take.audioUrl), take.speechRange);
    const { startMs } = clip.lines[take.lineIndex];
    expect(locateExcerpt(mix, speech, startMs).correlation).toBeGreaterThan(0.95);
    expect(locateExcerpt(original, speech, startMs).correlation).toBeLessThan(0.9);
  }
});

test('two friends complete a contest and start a rematch', async ({
  openApp,
  server,
  microphone,
}) => {
  const challenger = await server.createLearner({ learnLang: 'en-GB', displayName: 'Rosa' });
  const opponent = await server.createLearner({ learnLang: 'en-GB', displayName: 'Otto' });
  await makeFriends(challenger, opponent);
  const challengerPage = await openApp({
    learner: challenger,
    path: '/clips/en-gb-lovely-weather',
  });
  await challengerPage.getByRole('button', { name: 'Challenge' }).click();
  await challengerPage.getByRole('button', { name: 'Otto, Challenge' }).click();
  await expect(challengerPage.getByText('Your turn')).toBeVisible();
  await completeWork(challenger, (await getOnlyWork(challenger)).id, () =>
    createLineAudio(HARBOUR_CLIP_ID, 0),
  );

  const opponentPage = await openApp({
    learner: opponent,
    path: new URL(challengerPage.url()).pathname,
  });
  await opponentPage.getByRole('button', { name: 'Accept' }).click();
  await recordOwnWork(opponentPage, opponent, microphone, 'Record entry');
  await opponentPage.getByRole('button', { name: 'See contest' }).click();

  await expect(opponentPage.getByText('You won!')).toBeVisible();
  await expect(challengerPage.getByText('Not this time')).toBeVisible();
  await challengerPage.getByRole('button', { name: 'Rematch' }).click();
  await expect(challengerPage.getByRole('button', { name: 'Record entry' })).toBeVisible();
});
