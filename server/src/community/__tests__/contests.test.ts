import { randomUUID } from 'node:crypto';

import { createAudioWithScore } from '@cuebird/dev/server/stand-ins/fileSizeScorer';
import { makeFriends, setPublished } from '@cuebird/dev/server/testing/community';
import { completeWork } from '@cuebird/dev/server/testing/dubbing';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  answerContestEndpoint,
  createContestEndpoint,
  getContestEndpoint,
  listContestsEndpoint,
} from '@cuebird/domain/community/contests';
import { listInboxEndpoint, markInboxReadEndpoint } from '@cuebird/domain/community/inbox';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { clips } from '../../clips/tables';
import { blockLearner, countInboxItems } from './communitySteps';

const CLIP_ID = 'en-gb-lovely-weather';
const LOCKED_CLIP_ID = 'en-gb-last-ferry-3';

const server = await setUpTestServer();
const { clock } = server;
await server.context.database
  .update(clips)
  .set({ membersOnly: true })
  .where(eq(clips.id, LOCKED_CLIP_ID));

let mia, ben;
beforeEach(async () => {
  [mia, ben] = [
    await server.createLearner({ isMember: true }),
    await server.createLearner({ learnLang: 'en-GB' }),
  ];
  await makeFriends(mia, ben);
});

function createContest(overrides = {}) {
  return mia.call(createContestEndpoint, {
    body: { id: randomUUID(), clipId: CLIP_ID, opponentId: ben.id, ...overrides },
  });
}

function answerContest(learner, { id }, answer = 'accept') {
  return learner.call(answerContestEndpoint, { params: { id }, body: { answer } });
}

function getContest(learner, { id }) {
  return learner.call(getContestEndpoint, { params: { id } });
}

async function createActiveContest() {
  return answerContest(ben, await createContest());
}

async function submitEntry(learner, contest, score) {
  clock.advanceTime({ seconds: 1 });
  return completeWork(learner, (await getContest(learner, contest)).workId, () =>
    createAudioWithScore(score),
  );
}

describe('the result of a contest', () => {
  it('goes to the higher overall score', async () => {
    const contest = await createActiveContest();

    await submitEntry(mia, contest, 70);
    await submitEntry(ben, contest, 71);

    expect(await getContest(mia, contest)).toMatchObject({ state: 'finished', winnerId: ben.id });
  });

  it('goes to the earlier finish in a tie', async () => {
    const contest = await createActiveContest();

    await submitEntry(ben, contest, 70);
    await submitEntry(mia, contest, 70);

    expect((await getContest(mia, contest)).winnerId).toBe(ben.id);
  });

  it('goes to the only entry after 48 hours', async () => {
    const contest = await createActiveContest();
    await submitEntry(ben, contest, 40);

    clock.advanceTime({ hours: 48 });

    expect(await getContest(mia, contest)).toMatchObject({ state: 'finished', winnerId: ben.id });
  });

  it('ignores an entry that is finished after the deadline', async () => {
    const contest = await createActiveContest();
    await submitEntry(mia, contest, 40);
    clock.advanceTime({ hours: 48 });

    await completeWork(ben, contest.workId, () => createAudioWithScore(99));

    expect((await getContest(mia, contest)).winnerId).toBe(mia.id);
  });

  it('is announced once when both entries arrive at the same time', async () => {
    const contest = await createActiveContest();

    await Promise.all([submitEntry(mia, contest, 70), submitEntry(ben, contest, 80)]);

    expect(await countInboxItems(mia, 'contestFinished')).toBe(1);
  });
});

describe('expiry', () => {
  it('expires an unanswered contest after 48 hours, without a job', async () => {
    const contest = await createContest();

    clock.advanceTime({ hours: 48 });

    expect((await getContest(mia, contest)).state).toBe('expired');
  });

  it('keeps a contest open until the 48 hours have passed', async () => {
    const contest = await createContest();

    clock.advanceTime({ hours: 48, seconds: -1 });

    expect((await getContest(mia, contest)).state).toBe('invited');
  });

  it('expires an accepted contest without entries', async () => {
    const contest = await createActiveContest();

    clock.advanceTime({ hours: 48 });

    expect((await getContest(ben, contest)).state).toBe('expired');
  });

  it('refuses to accept an expired challenge', async () => {
    const contest = await createContest();
    clock.advanceTime({ hours: 48 });

    await expect(answerContest(ben, contest)).rejects.toMatchObject({
      errorCode: 'invitationExpired',
    });
  });
});

describe('an entry before the other is in', () => {
  it('is hidden from the opponent', async () => {
    const contest = await createActiveContest();

    await submitEntry(mia, contest, 70);

    expect(await getContest(ben, contest)).toMatchObject({
      challenger: { hasSubmitted: true, overall: null },
      results: [],
    });
  });

  it('cannot be published', async () => {
    const work = await submitEntry(mia, await createActiveContest(), 70);
    await server.runJobs();

    await expect(setPublished(mia, work.id)).rejects.toMatchObject({
      errorCode: 'contestEntryHidden',
    });
  });
});

describe('challenges', () => {
  it('refuses to challenge oneself', async () => {
    await expect(createContest({ opponentId: mia.id })).rejects.toMatchObject({
      errorCode: 'cannotInviteSelf',
    });
  });

  it('refuses to challenge a learner who has blocked the challenger', async () => {
    await blockLearner(ben, mia);

    await expect(createContest()).rejects.toMatchObject({ errorCode: 'learnerUnavailable' });
  });

  it("names the challenger's own block as the cause of a refusal", async () => {
    await blockLearner(mia, ben);

    await expect(createContest()).rejects.toMatchObject({ errorCode: 'learnerBlocked' });
  });

  it('refuses to challenge a stranger', async () => {
    await expect(
      createContest({ opponentId: (await server.createLearner()).id }),
    ).rejects.toMatchObject({ errorCode: 'notFriends' });
  });

  it('asks a free learner for membership to accept a locked clip', async () => {
    const contest = await createContest({ clipId: LOCKED_CLIP_ID });

    await expect(answerContest(ben, contest)).rejects.toMatchObject({
      errorCode: 'membershipRequired',
    });
  });

  it('refuses a second, different answer', async () => {
    const contest = await answerContest(ben, await createContest(), 'decline');

    await expect(answerContest(ben, contest)).rejects.toMatchObject({
      errorCode: 'invitationAnswered',
    });
  });

  it('creates one entry for a double tap on Challenge', async () => {
    const id = randomUUID();

    const [first, second] = await Promise.all([createContest({ id }), createContest({ id })]);

    expect(second).toEqual(first);
  });

  it('creates one entry for a double tap on Accept', async () => {
    const contest = await createContest();

    const [first, second] = await Promise.all([
      answerContest(ben, contest),
      answerContest(ben, contest),
    ]);

    expect(second).toEqual(first);
  });
});

describe('the lobby', () => {
  it('lists an open challenge to other learners of its language', async () => {
    const { id } = await createContest({ opponentId: null });

    expect(
      (await ben.call(listContestsEndpoint, { query: { scope: 'lobby' } })).items,
    ).toContainEqual(expect.objectContaining({ id }));
  });

  it('gives an open challenge to exactly one of two learners who accept at once', async () => {
    const contest = await createContest({ opponentId: null });
    const stranger = await server.createLearner();

    const outcomes = await Promise.allSettled([
      answerContest(ben, contest),
      answerContest(stranger, contest),
    ]);

    expect(outcomes.map(({ value, reason }) => value?.state ?? reason.errorCode).sort()).toEqual([
      'active',
      'invitationAnswered',
    ]);
  });
});

describe('a rematch', () => {
  let stranger;
  beforeEach(async () => {
    stranger = await server.createLearner();
  });

  async function acceptOpenChallenge() {
    return answerContest(stranger, await createContest({ opponentId: null }));
  }

  async function finishOpenContest() {
    const contest = await acceptOpenChallenge();
    await submitEntry(mia, contest, 70);
    await submitEntry(stranger, contest, 80);
    return contest;
  }

  it('is allowed with an opponent from the lobby', async () => {
    const contest = await finishOpenContest();

    expect((await getContest(mia, contest)).canRematch).toBe(true);
    expect((await createContest({ opponentId: stranger.id })).state).toBe('invited');
  });

  it('is allowed after a contest from the lobby expired', async () => {
    const contest = await acceptOpenChallenge();

    clock.advanceTime({ hours: 48 });

    expect((await getContest(mia, contest)).canRematch).toBe(true);
    expect((await createContest({ opponentId: stranger.id })).state).toBe('invited');
  });

  it('is not offered after a block', async () => {
    const contest = await finishOpenContest();

    await blockLearner(stranger, mia);

    expect((await getContest(mia, contest)).canRematch).toBe(false);
  });
});

it("withholds the mix of a blocked opponent's entry", async () => {
  const contest = await createActiveContest();
  await submitEntry(mia, contest, 70);
  await submitEntry(ben, contest, 80);
  await server.runJobs();

  await blockLearner(mia, ben);

  expect((await getContest(mia, contest)).results).toMatchObject([
    { userId: mia.id, mixUrl: expect.any(String) },
    { userId: ben.id, mixUrl: null },
  ]);
});

it("marks only the opened contest's inbox items as read", async () => {
  const { id } = await createContest();
  await createContest();

  await ben.call(markInboxReadEndpoint, { body: { invitationId: id } });

  const { items } = await ben.call(listInboxEndpoint, { query: {} });
  expect(items.filter(({ isRead }) => isRead)).toMatchObject([{ event: { contestId: id } }]);
});
