import { randomUUID } from 'node:crypto';

import { createScoredWork, createTestSeries } from '@cuebird/dev/server/testing/testClips';
import type { TestLearner } from '@cuebird/dev/server/testing/testServer';
import {
  getHomeEndpoint,
  getSeriesEndpoint,
  listFeedEndpoint,
  listLikedClipsEndpoint,
  recordFeedViewEndpoint,
  setClipLikeEndpoint,
  type FeedQuery,
} from '@cuebird/domain/discovery/endpoints';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { setClipStatus } from '../../clips/clipChanges';
import { setUpEmptyCatalogue } from './emptyCatalogue';

const { server, createClips } = await setUpEmptyCatalogue();
const { context } = server;
const learner = await server.createLearner();

function listIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}

function dubClip(clipId: string, overall: number, speaker: string | null = null) {
  server.clock.advanceTime({ minutes: 1 });
  return createScoredWork(context, { userId: learner.id, clipId, overall, speaker });
}

describe('Home', () => {
  const getHome = () => learner.call(getHomeEndpoint, { query: {} });

  it("has a row for each kind with a public clip in the learner's language", async () => {
    await createClips(
      { id: 'scene' },
      { id: 'song', kind: 'song' },
      { id: 'pending-book', kind: 'book', status: 'pending', ownerId: learner.id },
      { id: 'british-words', kind: 'vocab', lang: 'en-GB' },
    );

    expect((await getHome()).rows.map((row) => row.kind)).toEqual(['song', 'dub']);
  });

  it("starts a row with new clips near the learner's level", async () => {
    await createClips({ id: 'dubbed' }, { id: 'far', level: 'C1' }, { id: 'near', level: 'B1' });
    await dubClip('dubbed', 70);

    expect(listIds((await getHome()).rows[0].clips)).toEqual(['near', 'far', 'dubbed']);
  });

  it('lists a locked clip after those that the learner can open', async () => {
    await createClips({ id: 'locked', membersOnly: true }, { id: 'far', level: 'C1' });

    expect(listIds((await getHome()).rows[0].clips)).toEqual(['far', 'locked']);
  });

  it('leaves a poor fit out of a row that better clips fill', async () => {
    const nearClips = range(12).map((index) => ({ id: `near-${index}` }));
    await createClips({ id: 'far', level: 'C1' }, ...nearClips);

    expect((await getHome()).rows[0].clips).toMatchObject(nearClips);
  });

  it('lists series in progress first and completed series last', async () => {
    for (const id of ['completed', 'new', 'started']) await createTestSeries(context, id, [{}, {}]);
    for (const id of ['completed-1', 'completed-2', 'started-1']) await dubClip(id, 80);

    expect((await getHome()).series).toMatchObject([
      { id: 'started', dubbedEpisodeCount: 1, episodeCount: 2, nextEpisode: { id: 'started-2' } },
      { id: 'new', dubbedEpisodeCount: 0 },
      { id: 'completed', dubbedEpisodeCount: 2 },
    ]);
  });
});

describe('series', () => {
  const getSeries = (id = 'ferry') => learner.call(getSeriesEndpoint, { params: { id } });

  beforeEach(async () => {
    const lines = ['Mia', 'Ben', 'Mia'].map((speaker) => ({ speaker, text: 'Hello.' }));
    await createTestSeries(context, 'ferry', [{ lines }, { lines }]);
  });

  it('gives the best score to the role that was dubbed', async () => {
    await dubClip('ferry-1', 88, 'Ben');
    await dubClip('ferry-1', 60, 'Ben');

    expect((await getSeries()).episodes[0].roles).toMatchObject([
      { name: 'Mia', lineCount: 2, bestScore: null },
      { name: 'Ben', lineCount: 1, bestScore: 88 },
    ]);
  });

  it('counts a dub of all lines for every role', async () => {
    await dubClip('ferry-2', 75);

    expect((await getSeries()).episodes[1].roles.map((role) => role.bestScore)).toEqual([75, 75]);
  });

  it('remembers the role of the latest work', async () => {
    await dubClip('ferry-1', 80, 'Mia');
    await dubClip('ferry-2', 80, 'Ben');

    expect((await getSeries()).lastSpeaker).toBe('Ben');
  });

  it('answers 404 for an unknown series', async () => {
    await expect(getSeries('unknown')).rejects.toMatchObject({ statusCode: 404 });
  });
});

describe('feed', () => {
  const getFeed = (query: Partial<FeedQuery> = {}) => learner.call(listFeedEndpoint, { query });
  const watchClip = (clipId: string, visitId: string) =>
    learner.call(recordFeedViewEndpoint, { body: { clipId, visitId } });

  beforeEach(() =>
    createClips(
      { id: 'short-scene' },
      { id: 'long-scene', durationMs: 61_000 },
      { id: 'song', kind: 'song' },
      { id: 'free', kind: 'feed' },
      { id: 'locked', kind: 'feed', membersOnly: true },
    ),
  );

  it('lists feed clips, then short scenes', async () => {
    expect(listIds((await getFeed()).items)).toEqual(['free', 'locked', 'short-scene']);
  });

  it('withholds the media of a locked clip', async () => {
    const [freeClip, lockedClip] = (await getFeed()).items;

    expect(freeClip.mediaUrl).toContain('/media/');
    expect(lockedClip).toMatchObject({ isLocked: true, mediaUrl: null, backgroundUrl: null });
  });

  it('starts at firstClipId and lists it once', async () => {
    const { items } = await getFeed({ firstClipId: 'locked' });

    expect(listIds(items)).toEqual(['locked', 'free', 'short-scene']);
  });

  it('moves the clips watched in an earlier visit to the end', async () => {
    await watchClip('free', randomUUID());

    const { items } = await getFeed({ visitId: randomUUID() });

    expect(listIds(items)).toEqual(['locked', 'short-scene', 'free']);
  });

  it('does not repeat a clip that is watched between two pages of one visit', async () => {
    const visitId = randomUUID();
    const { nextCursor } = await getFeed({ visitId, limit: 2 });
    await watchClip('free', visitId);

    const lastPage = await getFeed({ visitId, limit: 2, cursor: String(nextCursor) });

    expect(lastPage).toMatchObject({ items: [{ id: 'short-scene' }], nextCursor: null });
  });
});

describe('likes', () => {
  const setLike = (caller: TestLearner, id: string, isLiked = true) =>
    caller.call(setClipLikeEndpoint, { params: { id }, body: { isLiked } });

  beforeEach(() => createClips({ id: 'first' }, { id: 'second' }));

  it('counts each learner once', async () => {
    await setLike(await server.createLearner(), 'first');
    await setLike(learner, 'first');

    expect(await setLike(learner, 'first')).toEqual({ isLiked: true, likeCount: 2 });
  });

  it("removes only the learner's own like", async () => {
    await setLike(await server.createLearner(), 'first');
    await setLike(learner, 'first');

    expect(await setLike(learner, 'first', false)).toEqual({ isLiked: false, likeCount: 1 });
  });

  it('pages liked clips from the latest like', async () => {
    await setLike(learner, 'first');
    await setLike(learner, 'second');

    const page = await learner.call(listLikedClipsEndpoint, { query: { limit: 1 } });
    const cursor = String(page.nextCursor);
    const nextPage = await learner.call(listLikedClipsEndpoint, { query: { cursor } });

    expect(listIds([...page.items, ...nextPage.items])).toEqual(['second', 'first']);
  });

  it('hides a liked clip that was taken down', async () => {
    await setLike(learner, 'first');

    await setClipStatus(context, context.database, ['first'], 'rejected');

    expect((await learner.call(listLikedClipsEndpoint, { query: {} })).items).toEqual([]);
  });

  it("refuses a like on another learner's unapproved clip", async () => {
    await createClips({ id: 'pending', status: 'pending' });

    await expect(setLike(learner, 'pending')).rejects.toMatchObject({ statusCode: 404 });
  });
});
