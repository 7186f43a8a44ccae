import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  getEpisodeEndpoint,
  listChannelsEndpoint,
  listEpisodesEndpoint,
  saveEpisodeProgressEndpoint,
} from '@cuebird/domain/listen/endpoints';
import { applyProgressChange, EMPTY_PROGRESS } from '@cuebird/domain/listen/progress';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { saveLevel } from '../../accounts/learners';
import { blocks } from '../../friends/tables';
import { saveEpisode } from '../saveEpisode';
import { episodes } from '../tables';

const server = await setUpTestServer();
const { database } = server.context;
const createLearner = (seed?) => server.createLearner({ learnLang: 'en-GB', ...seed });
const creator = await createLearner({ displayName: 'Noor' });

// en-GB holds only these episodes; the other languages keep the starter catalogue.
await database.delete(episodes).where(eq(episodes.lang, 'en-GB'));
const EPISODES = [
  { id: 'first', level: 'A1' },
  { id: 'locked', level: 'B2', membersOnly: true },
  { id: 'last', level: 'B1' },
  { id: 'approved', theme: 'community', ownerId: creator.id },
  { id: 'pending', theme: 'community', ownerId: creator.id, status: 'pending' },
];
const LINE = {
  index: 0,
  startMs: 0,
  endMs: 900,
  text: 'Good morning.',
  speaker: '',
  translations: {},
  words: [],
  waveform: [],
};
for (const [sortOrder, episode] of EPISODES.entries()) {
  await saveEpisode(database, {
    title: episode.id,
    lang: 'en-GB',
    theme: 'anime',
    level: 'A1',
    status: 'approved',
    sortOrder,
    durationMs: 60_000,
    mediaKey: `catalogue/${episode.id}.m4a`,
    sizeBytes: 1,
    lines: [LINE],
    ...episode,
  });
}

async function listEpisodes(learner, query = {}) {
  return (await learner.call(listEpisodesEndpoint, { query })).items;
}

function getEpisode(learner, id) {
  return learner.call(getEpisodeEndpoint, { params: { id } });
}

function listChannels(learner) {
  return learner.call(listChannelsEndpoint, { query: {} });
}

function saveProgress(learner, id, change, clockOffsetMs = 0) {
  server.clock.advanceTime({ seconds: 1 });
  const deviceTimeMs = server.clock.getNow().getTime() + clockOffsetMs;
  const body = applyProgressChange(EMPTY_PROGRESS, change, deviceTimeMs);
  return learner.call(saveEpisodeProgressEndpoint, { params: { id }, body });
}

describe('the starter catalogue', () => {
  it('lists an episode with its channel, audio and transcript', async () => {
    const items = await listEpisodes(creator, { lang: 'en-US' });

    expect(items.find(({ id }) => id === 'en-us-ordering-breakfast')).toMatchObject({
      channelId: 'en-US-dailyLife',
      audioUrl: expect.stringMatching(/^\/media\//),
      transcript: expect.stringMatching(/.+\n.+/),
      durationSec: expect.any(Number),
    });
  });

  it('serves audio of exactly sizeBytes', async () => {
    const episode = await getEpisode(creator, 'en-us-ordering-breakfast');

    const audio = await (await server.guest.fetch(episode.audioUrl)).arrayBuffer();

    expect(audio.byteLength).toBe(episode.sizeBytes);
  });
});

describe('episode lists', () => {
  it('continues after a cursor', async () => {
    const { nextCursor } = await creator.call(listEpisodesEndpoint, { query: { limit: 2 } });

    const items = await listEpisodes(creator, { limit: 2, cursor: nextCursor });

    expect(items.map(({ id }) => id)).toEqual(['last', 'approved']);
  });

  it("shows others only approved uploads, with their creator's name", async () => {
    const items = await listEpisodes(await createLearner(), { theme: 'community' });

    expect(items).toMatchObject([{ id: 'approved', ownerName: 'Noor' }]);
  });

  it('hides the uploads of a blocked learner', async () => {
    const learner = await createLearner();

    await database.insert(blocks).values({ blockerId: learner.id, blockedId: creator.id });

    expect(await listEpisodes(learner, { theme: 'community' })).toEqual([]);
  });

  it('shows a creator their own pending upload', async () => {
    const items = await listEpisodes(creator, { theme: 'community' });

    expect(items.map(({ status }) => status)).toEqual(['approved', 'pending']);
  });

  it("answers 404 for another learner's pending upload", async () => {
    await expect(getEpisode(await createLearner(), 'pending')).rejects.toMatchObject({
      statusCode: 404,
    });
  });
});

describe('a members-only episode', () => {
  it('is listed for a free learner without audio or transcript', async () => {
    const [, locked] = await listEpisodes(creator);

    expect(locked).toMatchObject({ isLocked: true, audioUrl: null, transcript: '' });
  });

  it('is refused to a free learner', async () => {
    await expect(getEpisode(creator, 'locked')).rejects.toMatchObject({
      statusCode: 403,
      errorCode: 'membershipRequired',
    });
  });

  it('opens for a member', async () => {
    const episode = await getEpisode(await createLearner({ isMember: true }), 'locked');

    expect(episode.lines).toEqual([LINE]);
  });

  it.each([
    [false, 'last'],
    [true, 'locked'],
  ])('is next in its channel only for a member (isMember %s)', async (isMember, expectedId) => {
    const episode = await getEpisode(await createLearner({ isMember }), 'first');

    expect(episode.nextEpisodeId).toBe(expectedId);
  });
});

describe('progress', () => {
  it('is private to each learner', async () => {
    await saveProgress(await createLearner(), 'first', { positionMs: 9000 });

    expect((await getEpisode(await createLearner(), 'first')).progress).toEqual(EMPTY_PROGRESS);
  });

  it('keeps a newer position when an older one arrives late', async () => {
    const learner = await createLearner();
    await saveProgress(learner, 'first', { positionMs: 9000 });

    await saveProgress(learner, 'first', { positionMs: 30_000 }, -60_000);

    expect((await getEpisode(learner, 'first')).progress.positionMs).toBe(9000);
  });

  it('does not let a clock that is ahead outrank later changes', async () => {
    const learner = await createLearner();
    await saveProgress(learner, 'first', { isHeard: true }, 86_400_000);

    expect((await saveProgress(learner, 'first', { isHeard: false })).isHeard).toBe(false);
  });

  it('keeps both of two concurrent changes', async () => {
    const learner = await createLearner();

    await Promise.all([
      saveProgress(learner, 'first', { positionMs: 9000 }),
      saveProgress(learner, 'first', { isHeard: true }),
    ]);

    expect((await getEpisode(learner, 'first')).progress).toMatchObject({
      positionMs: 9000,
      isHeard: true,
    });
  });

  it('is refused for an episode that the learner cannot see', async () => {
    await expect(
      saveProgress(await createLearner(), 'pending', { isHeard: true }),
    ).rejects.toMatchObject({ statusCode: 404 });
  });
});

describe('channels', () => {
  it('count their episodes and those heard', async () => {
    const learner = await createLearner();
    await saveProgress(learner, 'first', { isHeard: true });
    await saveProgress(learner, 'last', { positionMs: 9000 });

    expect((await listChannels(learner)).items).toContainEqual({
      id: 'en-GB-anime',
      lang: 'en-GB',
      theme: 'anime',
      episodeCount: 3,
      heardCount: 1,
    });
  });

  it('suggest the episode that was left unfinished last', async () => {
    const learner = await createLearner();
    await saveProgress(learner, 'first', { positionMs: 9000 });
    await saveProgress(learner, 'last', { positionMs: 5000 });

    expect((await listChannels(learner)).suggestedEpisode?.id).toBe('last');
  });

  it("suggest the unlocked episode nearest to the learner's level", async () => {
    const learner = await createLearner();
    await saveLevel(database, {
      userId: learner.id,
      studyLanguage: 'en',
      level: 'B2',
      localDate: '2027-01-01',
    });

    expect((await listChannels(learner)).suggestedEpisode?.id).toBe('last');
  });

  it('suggest no episode that has been heard', async () => {
    const learner = await createLearner();
    await saveProgress(learner, 'first', { isHeard: true });

    expect((await listChannels(learner)).suggestedEpisode?.id).toBe('last');
  });
});
