import { randomUUID } from 'node:crypto';

import { createAudioWithScore } from '@cuebird/dev/server/stand-ins/fileSizeScorer';
import { makeFriends, setPublished } from '@cuebird/dev/server/testing/community';
import { completeWork, HARBOUR_CLIP_ID, submitTake } from '@cuebird/dev/server/testing/dubbing';
import { downloadAudio, locateExcerpt, sliceAudio } from '@cuebird/dev/server/testing/mixAudio';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { deleteAccountEndpoint } from '@cuebird/domain/accounts/endpoints';
import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import {
  answerJointDubEndpoint,
  createJointDubEndpoint,
  getJointDubEndpoint,
} from '@cuebird/domain/community/jointDubs';
import { listPublicWorksEndpoint } from '@cuebird/domain/community/publications';
import { deleteWorkEndpoint, getWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { beforeEach, describe, expect, it } from 'vitest';

import { blockLearner, countInboxItems, setLike } from './communitySteps';

const server = await setUpTestServer();

let host, guest;
beforeEach(async () => {
  [host, guest] = [await server.createLearner(), await server.createLearner()];
  await makeFriends(host, guest);
});

function inviteGuest(overrides = {}) {
  const body = {
    id: randomUUID(),
    clipId: HARBOUR_CLIP_ID,
    guestId: guest.id,
    hostSpeaker: 'Mia',
    guestSpeaker: 'Ben',
    ...overrides,
  };
  return host.call(createJointDubEndpoint, { body });
}

function acceptInvitation({ id }) {
  return guest.call(answerJointDubEndpoint, { params: { id }, body: { answer: 'accept' } });
}

/** The host finishes before the guest accepts. */
async function completeJointDub() {
  const invitation = await inviteGuest();
  await completeWork(host, invitation.workId, () => createAudioWithScore(90));
  await server.runJobs();
  await completeWork(guest, (await acceptInvitation(invitation)).workId, () =>
    createAudioWithScore(70),
  );
  await server.runJobs();
  return host.call(getJointDubEndpoint, { params: { id: invitation.id } });
}

async function listPublicWorksOf(learner) {
  return (await host.call(listPublicWorksEndpoint, { query: { learnerId: learner.id } })).items;
}

describe('an invitation', () => {
  it('needs two different roles', async () => {
    await expect(inviteGuest({ guestSpeaker: 'Mia' })).rejects.toMatchObject({
      errorCode: 'rolesMustDiffer',
    });
  });

  it('expires after 7 days', async () => {
    const invitation = await inviteGuest();

    server.clock.advanceTime({ days: 7 });

    await expect(acceptInvitation(invitation)).rejects.toMatchObject({
      errorCode: 'invitationExpired',
    });
  });
});

describe('a joint dub', () => {
  it("refuses a take of the partner's line", async () => {
    const { workId } = await acceptInvitation(await inviteGuest());

    await expect(submitTake(guest, workId, 0, createAudioWithScore(80))).rejects.toMatchObject({
      errorCode: 'lineNotRecordable',
    });
  });

  it('gives each learner a score of their own', async () => {
    expect(await completeJointDub()).toMatchObject({
      host: { overall: 90 },
      guest: { overall: 70 },
      mixUrl: expect.any(String),
    });
  });

  it('stays private while only one learner publishes it', async () => {
    const { workId } = await completeJointDub();

    expect((await setPublished(host, workId)).state).toBe('awaitingPartner');
    expect(await listPublicWorksOf(host)).toEqual([]);
  });

  it('is one public work on both profiles once both publish it', async () => {
    const { workId, partnerWorkId } = await completeJointDub();

    await Promise.all([setPublished(host, workId), setPublished(guest, partnerWorkId)]);

    expect(await listPublicWorksOf(host)).toMatchObject([{ performers: [{}, {}] }]);
    expect(await listPublicWorksOf(guest)).toEqual(await listPublicWorksOf(host));
  });

  it('asks the partner once when it is published repeatedly', async () => {
    const { workId } = await completeJointDub();

    for (const isPublished of [true, false, true]) await setPublished(host, workId, isPublished);

    expect(await countInboxItems(guest, 'jointDubPublishRequested')).toBe(1);
  });

  it('sends nothing to the inbox of a partner who has blocked the learner', async () => {
    const { workId } = await completeJointDub();
    await blockLearner(guest, host);

    await setPublished(host, workId);

    expect(await countInboxItems(guest, 'jointDubPublishRequested')).toBe(0);
  });

  it('passes no likes to the part that remains after the partner deletes theirs', async () => {
    const { workId, partnerWorkId } = await completeJointDub();
    await Promise.all([setPublished(host, workId), setPublished(guest, partnerWorkId)]);
    await setLike(guest, workId);

    await guest.call(deleteWorkEndpoint, { params: { id: partnerWorkId } });
    await server.runJobs();
    await setPublished(host, workId);

    expect(await listPublicWorksOf(host)).toMatchObject([{ likes: 0 }]);
  });

  it.each([
    ['account', () => guest.call(deleteAccountEndpoint)],
    ['work', (id) => guest.call(deleteWorkEndpoint, { params: { id } })],
  ])(
    "is remixed without the partner's voice when they delete their %s",
    async (_name, deleteGuestData) => {
      const jointDub = await completeJointDub();
      const clip = await host.call(getClipEndpoint, { params: { id: HARBOUR_CLIP_ID } });
      const guestLine = clip.lines[1];

      await deleteGuestData(jointDub.partnerWorkId);
      await server.runJobs();

      const work = await host.call(getWorkEndpoint, { params: { id: jointDub.workId } });
      const originalVoice = sliceAudio(await downloadAudio(host, clip.mediaUrl), guestLine);
      expect(work.overall).toBe(90);
      expect((await host.fetch(jointDub.mixUrl)).status).toBe(404);
      expect(
        locateExcerpt(await downloadAudio(host, work.mixUrl), originalVoice, guestLine.startMs)
          .correlation,
      ).toBeGreaterThan(0.95);
    },
  );
});
