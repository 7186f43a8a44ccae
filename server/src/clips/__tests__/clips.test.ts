import { HARBOUR_CLIP_ID } from '@cuebird/dev/server/testing/dubbing';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { getClipEndpoint, listClipsEndpoint } from '@cuebird/domain/clips/endpoints';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const learner = await server.createLearner({ learnLang: 'en-GB' });

async function getMediaUrl() {
  return (await learner.call(getClipEndpoint, { params: { id: HARBOUR_CLIP_ID } })).mediaUrl;
}

async function listClipIds(query) {
  return (await learner.call(listClipsEndpoint, { query })).items.map((clip) => clip.id);
}

describe('listing clips', () => {
  it('continues each page where the previous one ended', async () => {
    const allIds = await listClipIds({ limit: 4 });

    const { nextCursor } = await learner.call(listClipsEndpoint, { query: { limit: 2 } });

    expect(await listClipIds({ limit: 2, cursor: nextCursor })).toEqual(allIds.slice(2));
  });

  it.each(['harbour', ' HARBOUR  down ', 'ｈａｒｂｏｕｒ', 'half past six'])(
    'finds a clip by the search %j',
    async (search) => {
      expect(await listClipIds({ search })).toContain(HARBOUR_CLIP_ID);
    },
  );

  it.each([
    ['ja', 'ぶちょう', 'ja-after-you'],
    ['zh', 'chi fan', 'zh-have-you-eaten'],
    ['zh', 'chīfàn', 'zh-have-you-eaten'],
  ])('finds a %s clip by the reading %j', async (lang, search, expectedId) => {
    expect(await listClipIds({ lang, search })).toContain(expectedId);
  });

  it.each(['cafe', 'café'])('finds a title with an accent by the search %j', async (search) => {
    expect(await listClipIds({ lang: 'en-US', search })).toContain('en-us-corner-cafe-1');
  });

  it.each(['%', '_', "' or 1=1 --"])('treats %j in a search as text', async (search) => {
    expect(await listClipIds({ search })).toEqual([]);
  });

  it.each([{ cursor: 'not-a-cursor' }, { search: 'a\u0000b' }])(
    'refuses the query %j',
    async (query) => {
      await expect(listClipIds(query)).rejects.toMatchObject({
        statusCode: 400,
        errorCode: 'invalidRequest',
      });
    },
  );
});

describe("a clip's media URL", () => {
  it('answers a byte range', async () => {
    const response = await server.guest.fetch(await getMediaUrl(), {
      headers: { range: 'bytes=4-7' },
    });

    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });

  it('does not serve another file with its signature', async () => {
    const response = await server.guest.fetch((await getMediaUrl()).replace('ferry-2', 'ferry-3'));

    expect(response.status).toBe(403);
  });

  it('expires within 48 hours', async () => {
    const mediaUrl = await getMediaUrl();

    server.clock.advanceTime({ hours: 48 });

    expect((await server.guest.fetch(mediaUrl)).status).toBe(403);
  });
});
