import { createAudioWithScore } from '@cuebird/dev/server/stand-ins/fileSizeScorer';
import { completeWork, HARBOUR_CLIP_ID, startWork } from '@cuebird/dev/server/testing/dubbing';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import { claimPurchaseEndpoint } from '@cuebird/domain/membership/endpoints';
import { getReportEndpoint } from '@cuebird/domain/works/endpoints';
import { inArray } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { clips } from '../../clips/tables';

const LOCKED_CLIP_ID = 'en-gb-last-ferry-3';
const OTHER_LOCKED_CLIP_ID = 'en-gb-just-a-coffee';

const server = await setUpTestServer();
await server.context.database
  .update(clips)
  .set({ membersOnly: true })
  .where(inArray(clips.id, [LOCKED_CLIP_ID, OTHER_LOCKED_CLIP_ID]));

async function changeSubscription(learner, command) {
  server.fakeStore.runCommand(learner.recipient, command);
  const purchaseToken = server.fakeStore.getPurchase(learner.recipient)?.purchaseId;
  await learner.call(claimPurchaseEndpoint, { body: { purchaseToken } });
}

function getClip(learner, id) {
  return learner.call(getClipEndpoint, { params: { id } });
}

function getReport(learner, id) {
  return learner.call(getReportEndpoint, { params: { id } });
}

async function dubClip(learner, clipId) {
  const { id } = await startWork(learner, clipId);
  return completeWork(learner, id, () => createAudioWithScore(70));
}

describe('a free account', () => {
  it('gets no media URL for a locked clip', async () => {
    const clip = await getClip(await server.createLearner(), LOCKED_CLIP_ID);

    expect(clip).toMatchObject({ isLocked: true, mediaUrl: null });
  });

  it('cannot fetch locked media without a signature', async () => {
    const { mediaUrl } = await getClip(
      await server.createLearner({ isMember: true }),
      LOCKED_CLIP_ID,
    );

    const response = await (await server.createLearner()).fetch(mediaUrl.split('?')[0]);

    expect(response.ok).toBe(false);
  });

  it('cannot start a work on a locked clip', async () => {
    await expect(startWork(await server.createLearner(), LOCKED_CLIP_ID)).rejects.toMatchObject({
      statusCode: 403,
      errorCode: 'membershipRequired',
    });
  });

  it('gets a report without detail or intonation', async () => {
    const learner = await server.createLearner();
    const work = await dubClip(learner, HARBOUR_CLIP_ID);

    expect(await getReport(learner, work.id)).toMatchObject({
      isDetailLocked: true,
      lines: [],
      work: { intonation: null },
    });
  });
});

describe('after a membership is granted', () => {
  it('a locked clip opens', async () => {
    const learner = await server.createLearner();

    await changeSubscription(learner, 'grant');

    const { mediaUrl } = await getClip(learner, LOCKED_CLIP_ID);
    expect((await learner.fetch(mediaUrl, { method: 'HEAD' })).status).toBe(200);
  });

  it('an earlier report shows intonation', async () => {
    const learner = await server.createLearner();
    const work = await dubClip(learner, HARBOUR_CLIP_ID);

    await changeSubscription(learner, 'grant');

    expect(await getReport(learner, work.id)).toMatchObject({
      isDetailLocked: false,
      work: { intonation: expect.any(Number) },
    });
  });
});

describe('when a membership lapses during a dub', () => {
  async function startDubAndLapse() {
    const learner = await server.createLearner();
    await changeSubscription(learner, 'grant');
    const work = await startWork(learner, LOCKED_CLIP_ID);
    await changeSubscription(learner, 'expire');
    return { learner, work };
  }

  it('its clip still plays', async () => {
    const { learner } = await startDubAndLapse();

    expect((await getClip(learner, LOCKED_CLIP_ID)).mediaUrl).not.toBeNull();
  });

  it('the work can be finished', async () => {
    const { learner, work } = await startDubAndLapse();

    const finishedWork = await completeWork(learner, work.id, () => createAudioWithScore(70));

    expect(finishedWork.overall).toBeGreaterThan(0);
  });

  it('other locked clips stay locked', async () => {
    const { learner } = await startDubAndLapse();

    await expect(startWork(learner, OTHER_LOCKED_CLIP_ID)).rejects.toMatchObject({
      errorCode: 'membershipRequired',
    });
  });
});
