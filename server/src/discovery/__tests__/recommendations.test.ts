import { randomUUID } from 'node:crypto';

import { createScoredWork, createTestSeries } from '@cuebird/dev/server/testing/testClips';
import type { TestLearner } from '@cuebird/dev/server/testing/testServer';
import { recommendClipEndpoint, setClipLikeEndpoint } from '@cuebird/domain/discovery/endpoints';
import type { StudyLanguage } from '@cuebird/domain/languages';
import { getLocalDate } from '@cuebird/domain/localDate';
import { describe, expect, it } from 'vitest';

import { saveLevel } from '../../accounts/learners';
import { dailySoundScores } from '../../scoring/tables';
import { mergeWordEvents } from '../../word-plan/wordEvents';
import { setUpEmptyCatalogue } from './emptyCatalogue';

const { server, createClips } = await setUpEmptyCatalogue();
const { context, clock } = server;

function requestRecommendation(learner: TestLearner, localDate?: string) {
  clock.advanceTime({ seconds: 1 });
  return learner.call(recommendClipEndpoint, { body: { localDate } });
}

async function listRecommendedIds(learner: TestLearner, callCount: number) {
  const clipIds = [];
  while (clipIds.length < callCount) clipIds.push((await requestRecommendation(learner)).clip.id);
  return clipIds;
}

async function addWeakSound(learner: TestLearner, studyLanguage: StudyLanguage, soundId: string) {
  const localDate = getLocalDate(clock.getNow(), 'utc');
  const day = { userId: learner.id, studyLanguage, localDate };
  await context.database
    .insert(dailySoundScores)
    .values({ ...day, soundId, scoreSum: 120, occurrenceCount: 3 });
}

function createLines(text: string) {
  return [{ speaker: 'Mia', text }];
}

describe('choice', () => {
  it('follows the saved level', async () => {
    await createClips({ id: 'easy', level: 'A2' }, { id: 'advanced', level: 'C1' });
    const learner = await server.createLearner();
    await saveLevel(context.database, {
      userId: learner.id,
      studyLanguage: 'en',
      level: 'C1',
      localDate: '2027-01-09',
    });

    expect(await requestRecommendation(learner)).toMatchObject({
      clip: { id: 'advanced' },
      reasons: [{ kind: 'level', fit: 'same', level: 'C1' }],
    });
  });

  it('follows the goal', async () => {
    await createClips({ id: 'dinner', tags: ['food'] }, { id: 'airport', tags: ['travel'] });
    const learner = await server.createLearner({ goal: 'travel' });

    const { clip, reasons } = await requestRecommendation(learner);

    expect([clip.id, reasons[0]]).toEqual(['airport', { kind: 'goal', goal: 'travel' }]);
  });

  it('practises a weak sound', async () => {
    await createClips({ id: 'plain' }, { id: 'th', lines: createLines('I think three are thin.') });
    const learner = await server.createLearner();
    await addWeakSound(learner, 'en', 'TH');

    const { clip, reasons } = await requestRecommendation(learner);

    expect(clip.id).toBe('th');
    expect(reasons[0]).toEqual({ kind: 'weakSound', soundId: 'TH', occurrenceCount: 3 });
  });

  it('practises a weak Mandarin tone', async () => {
    await createClips(
      { id: 'first-tone', lang: 'zh', lines: createLines('今天喝咖啡。') },
      { id: 'fourth-tone', lang: 'zh', lines: createLines('再见。') },
    );
    const learner = await server.createLearner({ learnLang: 'zh' });
    await addWeakSound(learner, 'zh', 'tone4');

    expect(await listRecommendedIds(learner, 1)).toEqual(['fourth-tone']);
  });

  it("names a due word in the learner's spelling", async () => {
    await createClips(
      { id: 'plain', lang: 'en-GB' },
      { id: 'paint', lang: 'en-GB', lines: createLines('What a colour!') },
    );
    const learner = await server.createLearner({ learnLang: 'en-GB' });
    const answer = { localDate: '2027-01-09', occurredAt: '2027-01-09T08:00:00.000Z' };
    await mergeWordEvents(context.database, learner.id, [
      { id: randomUUID(), kind: 'forgot', wordId: 'en:color', ...answer },
    ]);

    const { reasons } = await requestRecommendation(learner, '2027-01-10');

    expect(reasons[0]).toEqual({ kind: 'dueWords', headwords: ['colour'] });
  });

  it('prefers a liked clip', async () => {
    await createClips({ id: 'plain' }, { id: 'liked' });
    const learner = await server.createLearner();
    await learner.call(setClipLikeEndpoint, { params: { id: 'liked' }, body: { isLiked: true } });

    expect(await listRecommendedIds(learner, 1)).toEqual(['liked']);
  });

  it('continues a series with its next episode', async () => {
    await createClips({ id: 'a-scene' });
    await createTestSeries(context, 'ferry', [{}, {}, {}]);
    const learner = await server.createLearner();
    await createScoredWork(context, { userId: learner.id, clipId: 'ferry-1', overall: 85 });

    const { clip, reasons } = await requestRecommendation(learner);

    expect([clip.id, reasons[0]]).toEqual(['ferry-2', { kind: 'nextEpisode' }]);
  });

  it('never skips ahead in a series', async () => {
    await createTestSeries(context, 'ferry', [{}, {}]);

    const clipIds = await listRecommendedIds(await server.createLearner(), 2);

    expect(clipIds).toEqual(['ferry-1', 'ferry-1']);
  });

  it('offers no clip that is locked, unapproved or in another language', async () => {
    await createClips(
      { id: 'locked', membersOnly: true },
      { id: 'pending', status: 'pending' },
      { id: 'british', lang: 'en-GB' },
    );

    await expect(requestRecommendation(await server.createLearner())).rejects.toMatchObject({
      errorCode: 'nothingToRecommend',
    });
  });

  it('offers a members-only clip to a member', async () => {
    await createClips({ id: 'exclusive', membersOnly: true });
    const member = await server.createLearner({ isMember: true });

    expect(await listRecommendedIds(member, 1)).toEqual(['exclusive']);
  });
});

describe('repeated calls', () => {
  it('gives every other clip before repeating one', async () => {
    await createClips({ id: 'a' }, { id: 'b' }, { id: 'c' });

    const clipIds = await listRecommendedIds(await server.createLearner(), 5);

    expect(clipIds).toEqual(['a', 'b', 'c', 'a', 'b']);
  });

  it('starts from the best clip again the next day', async () => {
    await createClips({ id: 'best' }, { id: 'harder', level: 'B1' });
    const learner = await server.createLearner();
    await requestRecommendation(learner);

    clock.advanceTime({ days: 1 });

    expect(await listRecommendedIds(learner, 1)).toEqual(['best']);
  });
});
