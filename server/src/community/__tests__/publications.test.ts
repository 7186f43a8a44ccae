import { createAudioWithScore } from '@cuebird/dev/server/stand-ins/fileSizeScorer';
import { setPublished } from '@cuebird/dev/server/testing/community';
import { completeWork, startWork } from '@cuebird/dev/server/testing/dubbing';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { getLeaderboardEndpoint } from '@cuebird/domain/community/leaderboards';
import {
  getPublicWorkEndpoint,
  listPublicWorksEndpoint,
} from '@cuebird/domain/community/publications';
import { deleteWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { and, eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { users } from '../../accounts/tables';
import { setClipStatus } from '../../clips/clipChanges';
import { clips } from '../../clips/tables';
import { works } from '../../works/tables';
import { blockLearner, setLike } from './communitySteps';

const server = await setUpTestServer({ environment: { LEADERBOARD_TIME_ZONE: 'Asia/Shanghai' } });
const { clock, context } = server;
const { database } = context;
const [firstClip, secondClip] = await database
  .select()
  .from(clips)
  .where(and(eq(clips.lang, 'en-GB'), eq(clips.membersOnly, false)))
  .orderBy(clips.durationMs);

let mia, ben, member;
beforeEach(async () => {
  await database.delete(users);
  await database
    .update(clips)
    .set({ status: 'approved', membersOnly: false })
    .where(eq(clips.id, firstClip.id));
  clock.setTime('2027-01-06T12:00:00+08:00');
  mia = await server.createLearner({ learnLang: 'en-GB' });
  ben = await server.createLearner({ learnLang: 'en-GB', displayName: 'Ben' });
  member = await server.createLearner({
    learnLang: 'en-GB',
    displayName: 'Member',
    isMember: true,
  });
});

async function dubClip(learner, score, clip = firstClip) {
  const { id } = await startWork(learner, clip.id);
  await completeWork(learner, id, () => createAudioWithScore(score));
  await server.runJobs();
  return id;
}

async function publishDub(learner, score, clip?) {
  const workId = await dubClip(learner, score, clip);
  await setPublished(learner, workId);
  return workId;
}

async function listFeedIds(query = {}) {
  return (await mia.call(listPublicWorksEndpoint, { query })).items.map((work) => work.id);
}

async function listRanking(query = {}) {
  return (await mia.call(getLeaderboardEndpoint, { query })).items.map(({ learner, value }) => [
    learner.displayName,
    value,
  ]);
}

describe('publishing', () => {
  it('keeps a work private until it is published', async () => {
    const id = await dubClip(ben, 80);

    await expect(mia.call(getPublicWorkEndpoint, { params: { id } })).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it('lets other learners play a published work', async () => {
    const { mixUrl } = await mia.call(getPublicWorkEndpoint, {
      params: { id: await publishDub(ben, 80) },
    });

    expect((await mia.fetch(mixUrl, { method: 'HEAD' })).status).toBe(200);
  });

  it('refuses an unfinished work', async () => {
    await expect(setPublished(mia, (await startWork(mia)).id)).rejects.toMatchObject({
      errorCode: 'workNotPublishable',
    });
  });

  it('refuses a work on a clip that is not approved', async () => {
    const workId = await dubClip(mia, 80);
    await setClipStatus(context, database, [firstClip.id], 'pending');

    await expect(setPublished(mia, workId)).rejects.toMatchObject({ errorCode: 'clipNotPublic' });
  });

  it('withholds the mix of a members-only clip from a free learner', async () => {
    await database.update(clips).set({ membersOnly: true }).where(eq(clips.id, firstClip.id));

    const work = await mia.call(getPublicWorkEndpoint, {
      params: { id: await publishDub(member, 80) },
    });

    expect(work.mixUrl).toBeNull();
  });

  it.each([
    ['it is unpublished', (id) => setPublished(ben, id, false)],
    ['it is deleted', (id) => ben.call(deleteWorkEndpoint, { params: { id } })],
    ['its clip is taken down', () => setClipStatus(context, database, [firstClip.id], 'rejected')],
    ['its author is blocked', () => blockLearner(mia, ben)],
  ])('removes a work from the feed and the ranking when %s', async (_name, withdrawWork) => {
    await withdrawWork(await publishDub(ben, 80));

    expect([await listFeedIds(), await listRanking()]).toEqual([[], []]);
  });
});

describe('the works feed', () => {
  it("weights a member's work by 1.2", async () => {
    const [muchBetterId, slightlyBetterId, boostedId] = [
      await publishDub(ben, 86),
      await publishDub(ben, 83),
      await publishDub(member, 70),
    ];

    expect(await listFeedIds()).toEqual([muchBetterId, boostedId, slightlyBetterId]);
  });

  it('puts a new work above a somewhat better one from yesterday', async () => {
    const olderId = await publishDub(ben, 95);
    clock.advanceTime({ days: 1 });
    const newerId = await publishDub(ben, 70);

    expect(await listFeedIds()).toEqual([newerId, olderId]);
  });

  it('raises a liked work', async () => {
    const [betterId, likedId] = [await publishDub(ben, 90), await publishDub(ben, 70)];

    await setLike(mia, likedId);

    expect(await listFeedIds()).toEqual([likedId, betterId]);
  });

  it('counts a double tap as one like', async () => {
    const workId = await publishDub(ben, 80);

    const [, work] = await Promise.all([setLike(mia, workId), setLike(mia, workId)]);

    expect(work).toMatchObject({ likes: 1, isLiked: true });
  });

  it('repeats no work on the next page after a like is taken back', async () => {
    const [betterId, likedId] = [await publishDub(ben, 90), await publishDub(ben, 70)];
    await setLike(mia, likedId);
    const { nextCursor } = await mia.call(listPublicWorksEndpoint, { query: { limit: 1 } });

    await setLike(mia, likedId, false);

    expect(await listFeedIds({ cursor: nextCursor })).toEqual([betterId]);
  });
});

describe('leaderboards', () => {
  async function publishThreeDubs() {
    await publishDub(ben, 60);
    await publishDub(ben, 80);
    await publishDub(ben, 70, secondClip);
  }

  it.each([
    ['the weekly score as the sum of the best score on each clip', { board: 'weeklyScore' }, 150],
    ['the weekly number of works', { board: 'weeklyWorks' }, 3],
    ['the best score on one clip', { clipId: firstClip.id }, 80],
  ])('ranks by %s', async (_name, query, expected) => {
    await publishThreeDubs();

    expect(await listRanking(query)).toEqual([['Ben', expected]]);
  });

  it.each([{ board: 'weeklyScore' }, { clipId: firstClip.id }])(
    'never lets the boost change a score rank (%j)',
    async (query) => {
      await publishDub(member, 80);
      await publishDub(ben, 81);

      expect(await listRanking(query)).toEqual([
        ['Ben', 81],
        ['Member', 80],
      ]);
    },
  );

  it('ranks the learner after an equal score that was reached earlier', async () => {
    await publishDub(ben, 80);
    clock.advanceTime({ seconds: 1 });
    await publishDub(mia, 80);

    expect((await mia.call(getLeaderboardEndpoint, { query: {} })).ownEntry).toMatchObject({
      rank: 2,
      value: 80,
    });
  });

  it('resets on Monday at 00:00 in the configured time zone', async () => {
    await publishDub(ben, 80);

    clock.setTime('2027-01-10T23:59:59+08:00');
    const sundayBoard = await mia.call(getLeaderboardEndpoint, { query: {} });
    clock.advanceTime({ seconds: 1 });

    expect(sundayBoard).toMatchObject({
      items: [{ value: 80 }],
      resetsAt: '2027-01-10T16:00:00.000Z',
    });
    expect(await listRanking()).toEqual([]);
  });

  it("does not count last week's work when it is published again", async () => {
    const workId = await publishDub(ben, 80);
    clock.advanceTime({ weeks: 1 });

    await setPublished(ben, workId, false);
    await setPublished(ben, workId);

    expect(await listRanking()).toEqual([]);
  });

  it('does not rank a work with a copied take', async () => {
    const workId = await dubClip(ben, 100);
    await database.update(works).set({ hasCopiedTake: true }).where(eq(works.id, workId));

    await setPublished(ben, workId);

    expect(await listRanking()).toEqual([]);
  });
});
