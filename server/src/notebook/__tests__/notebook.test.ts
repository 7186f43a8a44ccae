import { addClipWordsToNotebook, addToNotebook } from '@cuebird/dev/server/testing/notebooks';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import type { TestLearner } from '@cuebird/dev/server/testing/testServer';
import { updateProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import {
  getNotebookEndpoint,
  recordNotebookEventsEndpoint,
} from '@cuebird/domain/notebook/endpoints';
import { MAX_NOTEBOOK_SIZE } from '@cuebird/domain/notebook/notebookEntry';
import type { NotebookEvent } from '@cuebird/domain/notebook/notebookEvent';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { clips } from '../../clips/tables';
import { notebookEntries } from '../tables';

const server = await setUpTestServer();
let learner: TestLearner;

beforeEach(async () => {
  learner = await server.createLearner({ learnLang: 'en-GB' });
});

function getNotebook(query = {}) {
  return learner.call(getNotebookEndpoint, { query });
}

function sendEvent(event: NotebookEvent) {
  return learner.call(recordNotebookEventsEndpoint, {
    body: { studyLanguage: 'en', events: [event] },
  });
}

const getNowMs = () => server.clock.getNow().getTime();

it('adds no duplicate of a word', async () => {
  await addToNotebook(learner, ['harbour']);
  await addToNotebook(learner, ['Harbour,']);

  expect((await getNotebook()).items).toMatchObject([{ text: 'harbour' }]);
});

it("gives an inflected form its headword's meaning", async () => {
  await addToNotebook(learner, ['sailed']);

  expect((await getNotebook()).items[0].word?.headword).toBe('sail');
});

it.each([
  ['en', 'accordions', 'instrument'],
  ['ja', '灯台', 'lighthouse'],
  ['zh', '灯塔', 'lighthouse'],
] as const)(
  'finds the meaning of the %s word %s, which is in no book',
  async (studyLanguage, text, meaning) => {
    await addToNotebook(learner, [text], studyLanguage);

    expect((await getNotebook({ studyLanguage })).items[0].word?.meaning.en).toContain(meaning);
  },
);

it('keeps a word that the dictionary lacks', async () => {
  await addToNotebook(learner, ['Zzyzx']);

  expect((await getNotebook()).items).toMatchObject([{ text: 'Zzyzx', word: null }]);
});

it('gives an entry the meaning that the dictionary gained after it was added', async () => {
  await addToNotebook(learner, ['ferry']);
  await server.context.database.update(notebookEntries).set({ wordId: null });

  expect((await getNotebook()).items[0].word?.headword).toBe('ferry');
});

it('keeps the dictionary word that the device named', async () => {
  await addToNotebook(learner, [{ text: 'saw', wordId: 'en:saw' }]);

  expect((await getNotebook()).items[0].wordId).toBe('en:saw');
});

it('is shared by the two English accents', async () => {
  await addToNotebook(learner, ['harbour']);

  await learner.call(updateProfileEndpoint, { body: { learnLang: 'en-US' } });

  expect((await getNotebook()).items[0].word?.headword).toBe('harbor');
});

it('is kept apart for each language', async () => {
  await addToNotebook(learner, ['港'], 'ja');

  expect((await getNotebook()).items).toEqual([]);
});

it('merges what two devices add at the same moment', async () => {
  await Promise.all([
    addToNotebook(learner, ['ferry', 'harbour']),
    addToNotebook(learner, ['harbour', 'ticket']),
  ]);

  expect((await getNotebook()).items.map(({ text }) => text).sort()).toEqual([
    'ferry',
    'harbour',
    'ticket',
  ]);
});

it('leaves a removed word out', async () => {
  await addToNotebook(learner, ['harbour']);

  await sendEvent({ kind: 'remove', text: 'harbour', occurredAtMs: getNowMs() });

  expect((await getNotebook()).items).toEqual([]);
});

it('does not let a clock that runs ahead overrule later changes', async () => {
  const event = { kind: 'setMastered' as const, text: 'harbour' };
  await addToNotebook(learner, ['harbour']);
  await sendEvent({ ...event, isMastered: false, occurredAtMs: getNowMs() + 86_400_000 });
  server.clock.advanceTime({ minutes: 1 });

  await sendEvent({ ...event, isMastered: true, occurredAtMs: getNowMs() });

  expect((await getNotebook()).items[0].isMastered).toBe(true);
});

it('serves the media of a source line', async () => {
  await addClipWordsToNotebook(learner, 'en-gb-last-ferry-1');

  const [media] = (await getNotebook()).media;

  expect((await learner.fetch(media.mediaUrl, { method: 'HEAD' })).status).toBe(200);
});

it.each([
  ['en-gb-just-a-coffee', { membersOnly: true }],
  ['en-gb-lovely-weather', { status: 'rejected' as const }],
])('withholds the media of %s once it has %o', async (clipId, change) => {
  await addClipWordsToNotebook(learner, clipId);

  await server.context.database.update(clips).set(change).where(eq(clips.id, clipId));

  expect((await getNotebook()).media).toEqual([]);
});

it('refuses a text without a letter', async () => {
  await expect(addToNotebook(learner, ['…'])).rejects.toMatchObject({
    errorCode: 'invalidRequest',
  });
});

it('refuses a word past the size limit', async () => {
  await addToNotebook(
    learner,
    range(MAX_NOTEBOOK_SIZE).map((index) => `word${index}`),
  );

  await expect(addToNotebook(learner, ['harbour'])).rejects.toMatchObject({
    errorCode: 'notebookFull',
  });
});
