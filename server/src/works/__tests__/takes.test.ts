import { randomBytes, randomUUID } from 'node:crypto';

import { HARBOUR_CLIP_ID, startWork, submitTake } from '@cuebird/dev/server/testing/dubbing';
import { createLineAudio, createSilence, encodeAudio } from '@cuebird/dev/server/testing/lineAudio';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { getWorkEndpoint, scoreUtteranceEndpoint } from '@cuebird/domain/works/endpoints';
import { selectCurrentTakes } from '@cuebird/domain/works/work';
import { meanBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

const HARBOUR_LINE_INDEX = 2;

const server = await setUpTestServer({ usesRealScorer: true });
const learner = await server.createLearner();
const harbourAudio = await createLineAudio(HARBOUR_CLIP_ID, HARBOUR_LINE_INDEX);

let workId;
beforeEach(async () => {
  workId = (await startWork(learner)).id;
});

function submitHarbourTake(audio, id?) {
  return submitTake(learner, workId, HARBOUR_LINE_INDEX, audio, id);
}

async function listTakes() {
  return (await learner.call(getWorkEndpoint, { params: { id: workId } })).takes;
}

describe('scoring a take', () => {
  it.each(['m4a', 'webm', 'ogg', 'wav'])(
    'scores the right line 80 or more from %s',
    async (format) => {
      const take = await submitHarbourTake(
        await createLineAudio(HARBOUR_CLIP_ID, HARBOUR_LINE_INDEX, { format }),
      );

      expect(take.score).toBeGreaterThanOrEqual(80);
    },
  );

  it('scores a different sentence 30 or less', async () => {
    const take = await submitHarbourTake(await createLineAudio(HARBOUR_CLIP_ID, 5));

    expect(take.score).toBeLessThanOrEqual(30);
  });

  it('gives a line the mean of its phoneme scores', async () => {
    const take = await submitHarbourTake(harbourAudio);

    expect(take.score).toBe(Math.round(meanBy(take.phonemeScores, ({ score }) => score)));
  });

  it.each([
    ['silence', () => createSilence(3000)],
    [
      'noise',
      () =>
        encodeAudio(
          ['-f', 'lavfi', '-i', 'anoisesrc=color=pink:amplitude=0.2:duration=3:seed=1'],
          'm4a',
        ),
    ],
  ])('gives %s no score', async (_name, createAudio) => {
    expect(await submitHarbourTake(await createAudio())).toMatchObject({
      status: 'noSpeech',
      score: null,
    });
  });

  it('keeps the previous take after a silent one', async () => {
    const spokenTake = await submitHarbourTake(harbourAudio);

    await submitHarbourTake(await createSilence(2000));

    expect(selectCurrentTakes(await listTakes()).get(HARBOUR_LINE_INDEX).id).toBe(spokenTake.id);
  });

  it('stores a take once when it is sent twice at the same time', async () => {
    const id = randomUUID();

    const responses = await Promise.all([
      submitHarbourTake(harbourAudio, id),
      submitHarbourTake(harbourAudio, id),
    ]);

    expect(await listTakes()).toEqual([responses[0]]);
    expect(responses[1]).toEqual(responses[0]);
  });

  it('serves the stored audio unchanged', async () => {
    const take = await submitHarbourTake(harbourAudio);

    const response = await server.guest.fetch(take.audioUrl);

    expect(Buffer.from(await response.arrayBuffer()).equals(harbourAudio)).toBe(true);
  });
});

describe('bad takes', () => {
  it.each([
    ['an empty file', 'audioUnreadable', () => Buffer.alloc(0)],
    ['a text file', 'audioUnreadable', () => Buffer.from('I think I can see the harbour')],
    ['a truncated m4a', 'audioUnreadable', () => harbourAudio.subarray(0, 2000)],
    ['a take over 60 seconds', 'takeTooLong', () => createSilence(61_000)],
    ['a take over 10 MB', 'payloadTooLarge', () => randomBytes(10_000_001)],
  ])('refuses %s with %s and stores nothing', async (_name, errorCode, createAudio) => {
    await expect(submitHarbourTake(await createAudio())).rejects.toMatchObject({ errorCode });
    expect(await listTakes()).toEqual([]);
  });

  it.each([
    [6, 'lineNotRecordable'],
    [-1, 'invalidRequest'],
    [1.5, 'invalidRequest'],
    ['', 'invalidRequest'],
  ])('refuses lineIndex %j with %s', async (lineIndex, errorCode) => {
    await expect(submitTake(learner, workId, lineIndex, harbourAudio)).rejects.toMatchObject({
      statusCode: 400,
      errorCode,
    });
  });

  it("refuses a take on another learner's work", async () => {
    const stranger = await server.createLearner();

    await expect(submitTake(stranger, workId, 0, harbourAudio)).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it('refuses the id of a take on another line', async () => {
    const take = await submitHarbourTake(harbourAudio);

    await expect(submitTake(learner, workId, 0, harbourAudio, take.id)).rejects.toMatchObject({
      errorCode: 'idConflict',
    });
  });
});

describe('scoring an utterance', () => {
  function scoreUtterance(text) {
    return learner.call(scoreUtteranceEndpoint, {
      fields: { lang: 'en-GB', text },
      file: harbourAudio,
    });
  }

  it('scores a phrase outside any work', async () => {
    expect(
      (await scoreUtterance('I think I can see the harbour from here.')).score,
    ).toBeGreaterThanOrEqual(80);
  });

  it('refuses a text with nothing to pronounce', async () => {
    await expect(scoreUtterance('♪ …')).rejects.toMatchObject({
      errorCode: 'textNotPronounceable',
    });
  });
});
