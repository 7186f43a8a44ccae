import { makeFriends, sendFriendRequest } from '@cuebird/dev/server/testing/community';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  getUnreadCountEndpoint,
  listInboxEndpoint,
  markInboxReadEndpoint,
} from '@cuebird/domain/community/inbox';
import {
  acceptFriendEndpoint,
  getFriendsEndpoint,
  getPublicProfileEndpoint,
  removeFriendEndpoint,
  requestFriendEndpoint,
} from '@cuebird/domain/community/learners';
import { beforeEach, describe, expect, it } from 'vitest';

import { blockLearner } from './communitySteps';

const server = await setUpTestServer();

let mia, ben;
beforeEach(async () => {
  [mia, ben] = [await server.createLearner(), await server.createLearner({ displayName: 'Ben' })];
});

async function listRelations(learner) {
  return (await learner.call(getFriendsEndpoint)).learners.map(({ relation }) => relation);
}

describe('friendship', () => {
  it('stays a request until the other learner accepts', async () => {
    await sendFriendRequest(mia, ben);

    await mia.call(acceptFriendEndpoint, { params: { id: ben.id } });

    expect([await listRelations(mia), await listRelations(ben)]).toEqual([
      ['requestSent'],
      ['requestReceived'],
    ]);
  });

  it('forms once when two learners request each other at the same time', async () => {
    await Promise.all([sendFriendRequest(mia, ben), sendFriendRequest(ben, mia)]);

    expect([await listRelations(mia), await listRelations(ben)]).toEqual([['friend'], ['friend']]);
  });

  it.each([
    [
      'in lower case with a hyphen',
      (code) => ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
    ],
    ['inside a shared message', (code) => `Dub with me on Cuebird! cuebird://add-friend/${code}`],
  ])('accepts a friend code %s', async (_name, writeCode) => {
    const { friendCode } = await ben.call(getFriendsEndpoint);

    expect(
      await mia.call(requestFriendEndpoint, { body: { friendCode: writeCode(friendCode) } }),
    ).toMatchObject({ displayName: 'Ben' });
  });

  it('refuses an unknown code', async () => {
    await expect(
      mia.call(requestFriendEndpoint, { body: { friendCode: 'NOPE' } }),
    ).rejects.toMatchObject({ errorCode: 'friendCodeUnknown' });
  });

  it("refuses the learner's own code", async () => {
    await expect(sendFriendRequest(mia, mia)).rejects.toMatchObject({
      errorCode: 'cannotInviteSelf',
    });
  });

  it('ends for both when one removes it', async () => {
    await makeFriends(mia, ben);

    await ben.call(removeFriendEndpoint, { params: { id: mia.id } });

    expect(await listRelations(mia)).toEqual([]);
  });
});

describe('blocking', () => {
  it('ends the friendship', async () => {
    await makeFriends(mia, ben);

    await blockLearner(ben, mia);

    expect([await listRelations(mia), await listRelations(ben)]).toEqual([[], ['blocked']]);
  });

  it('refuses a request from the blocked learner', async () => {
    await blockLearner(ben, mia);

    await expect(sendFriendRequest(mia, ben)).rejects.toMatchObject({
      errorCode: 'learnerUnavailable',
    });
  });

  it('hides the profile from the blocked learner', async () => {
    await blockLearner(ben, mia);

    await expect(
      mia.call(getPublicProfileEndpoint, { params: { id: ben.id } }),
    ).rejects.toMatchObject({ statusCode: 404 });
  });
});

it('keeps the e-mail address out of a public profile', async () => {
  const profileText = await (await mia.fetch(`/learners/${ben.id}`)).text();

  expect(profileText).toContain('Ben');
  expect(profileText).not.toContain(ben.recipient);
});

describe('the inbox', () => {
  it('announces a repeated friend request once, with its sender', async () => {
    await sendFriendRequest(ben, mia);
    await sendFriendRequest(ben, mia);

    const { items } = await mia.call(listInboxEndpoint, { query: {} });

    expect(items).toMatchObject([
      { event: { kind: 'friendRequested' }, sender: { displayName: 'Ben' }, isRead: false },
    ]);
  });

  it('leaves an item unread that arrived after the list was seen', async () => {
    await sendFriendRequest(ben, mia);
    const { items } = await mia.call(listInboxEndpoint, { query: {} });
    await sendFriendRequest(await server.createLearner(), mia);

    await mia.call(markInboxReadEndpoint, { body: { lastSeenId: items[0].id } });

    expect(await mia.call(getUnreadCountEndpoint)).toEqual({ unreadCount: 1 });
  });
});
