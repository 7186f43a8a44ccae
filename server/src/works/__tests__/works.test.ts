import { createAudioWithScore } from '@cuebird/dev/server/stand-ins/fileSizeScorer';
import {
  completeWork,
  HARBOUR_CLIP_ID,
  recordAllLines,
  startWork,
  submitTake,
} from '@cuebird/dev/server/testing/dubbing';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  createWorkEndpoint,
  deleteWorkEndpoint,
  finishWorkEndpoint,
  getReportEndpoint,
  getWorkEndpoint,
  listWorksEndpoint,
  rescoreTakeEndpoint,
  restoreTakeEndpoint,
} from '@cuebird/domain/works/endpoints';
import { eq, sum } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { dailySoundScores } from '../../scoring/tables';

const server = await setUpTestServer();

let learner;
beforeEach(async () => {
  learner = await server.createLearner();
});

const getWork = (id) => learner.call(getWorkEndpoint, { params: { id } });
const getReport = (id) => learner.call(getReportEndpoint, { params: { id } });
const finishWork = (id) => learner.call(finishWorkEndpoint, { params: { id }, query: {} });

async function dubWithScore(score) {
  const { id } = await startWork(learner);
  return completeWork(learner, id, () => createAudioWithScore(score));
}

async function submitWhileScorerFails(workId, lineIndex, score) {
  server.fileSizeScorer.isFailing = true;
  const take = await submitTake(learner, workId, lineIndex, createAudioWithScore(score));
  server.fileSizeScorer.isFailing = false;
  return take;
}

describe('starting a work', () => {
  it('returns the same work for a repeated id', async () => {
    const work = await startWork(learner);

    expect(
      await learner.call(createWorkEndpoint, { body: { id: work.id, clipId: work.clipId } }),
    ).toEqual(work);
  });

  it("refuses the id of another learner's work", async () => {
    const { id, clipId } = await startWork(await server.createLearner());

    await expect(learner.call(createWorkEndpoint, { body: { id, clipId } })).rejects.toMatchObject({
      errorCode: 'idConflict',
    });
  });

  it('refuses a speaker who is not in the clip', async () => {
    await expect(startWork(learner, HARBOUR_CLIP_ID, 'Nobody')).rejects.toMatchObject({
      errorCode: 'speakerUnknown',
    });
  });

  it('lists a draft with its progress through the role', async () => {
    const { id } = await startWork(learner, HARBOUR_CLIP_ID, 'Mia');
    await submitTake(learner, id, 0, createAudioWithScore(70));
    await submitTake(learner, id, 0, createAudioWithScore(80));

    const { items } = await learner.call(listWorksEndpoint, { query: { stage: 'unfinished' } });

    expect(items).toMatchObject([
      { id, status: 'recording', recordedLineCount: 1, roleLineCount: 3 },
    ]);
  });
});

describe('finishing a work', () => {
  it('is refused while a line is unrecorded', async () => {
    const { id } = await startWork(learner);
    for (const lineIndex of [0, 1, 2, 4, 5])
      await submitTake(learner, id, lineIndex, createAudioWithScore(90));

    await expect(finishWork(id)).rejects.toMatchObject({
      errorCode: 'linesUnrecorded',
      message: 'No take for lineIndex 3',
    });
  });

  it('counts the latest take of each line', async () => {
    const { id } = await startWork(learner, HARBOUR_CLIP_ID, 'Mia');
    await recordAllLines(learner, id, () => createAudioWithScore(90));

    const work = await completeWork(learner, id, () => createAudioWithScore(60));

    expect(work.overall).toBe(60);
  });

  it('counts restored takes in place of later ones', async () => {
    const { id } = await startWork(learner, HARBOUR_CLIP_ID, 'Mia');
    await recordAllLines(learner, id, () => createAudioWithScore(90));
    const earlierTakes = (await getWork(id)).takes;
    await recordAllLines(learner, id, () => createAudioWithScore(60));

    for (const take of earlierTakes)
      await learner.call(restoreTakeEndpoint, { params: { id: take.id } });

    expect((await finishWork(id)).overall).toBe(90);
  });

  it('is done once the mix is stored', async () => {
    const { id } = await dubWithScore(85);

    await server.runJobs();

    expect(await getWork(id)).toMatchObject({
      status: 'done',
      mixUrl: expect.stringContaining('.mp4'),
    });
  });

  it('changes nothing when it is repeated', async () => {
    const work = await dubWithScore(85);

    server.clock.advanceTime({ minutes: 1 });

    expect((await finishWork(work.id)).finishedAt).toBe(work.finishedAt);
  });

  it('closes the work to new takes', async () => {
    const { id } = await dubWithScore(85);

    await expect(submitTake(learner, id, 0, createAudioWithScore(99))).rejects.toMatchObject({
      errorCode: 'workAlreadyFinished',
    });
  });
});

describe('when scoring fails', () => {
  it('keeps the take as unscored', async () => {
    const take = await submitWhileScorerFails((await startWork(learner)).id, 0, 75);

    expect(take).toMatchObject({ status: 'unscored', score: null });
  });

  it('scores the take on Retry', async () => {
    const { id } = await submitWhileScorerFails((await startWork(learner)).id, 0, 75);

    expect(await learner.call(rescoreTakeEndpoint, { params: { id } })).toMatchObject({
      status: 'scored',
      score: 75,
    });
  });

  it('counts the sounds of a take once when Retry and the job both score it', async () => {
    const { id } = await submitWhileScorerFails((await startWork(learner)).id, 0, 75);

    const retry = () => learner.call(rescoreTakeEndpoint, { params: { id } });
    const [take] = await Promise.all([retry(), retry(), server.runJobs()]);

    const [{ soundCount }] = await server.context.database
      .select({ soundCount: sum(dailySoundScores.occurrenceCount).mapWith(Number) })
      .from(dailySoundScores)
      .where(eq(dailySoundScores.userId, learner.id));
    expect(soundCount).toBe(take.phonemeScores.length);
  });

  it('keeps a finished work in scoring until its last take is scored', async () => {
    const { id } = await startWork(learner, HARBOUR_CLIP_ID, 'Mia');
    await recordAllLines(learner, id, () => createAudioWithScore(75));
    await submitWhileScorerFails(id, 0, 75);
    expect(await finishWork(id)).toMatchObject({ status: 'scoring', overall: null });

    await server.runJobs();

    expect(await getWork(id)).toMatchObject({ status: 'done', overall: 75 });
  });
});

describe('the report', () => {
  it('gives a free learner the overall score and 3 weak points, with the detail withheld', async () => {
    const report = await getReport((await dubWithScore(55)).id);

    expect(report.weakPoints).toHaveLength(3);
    expect(report).toMatchObject({
      isDetailLocked: true,
      lines: [],
      work: { overall: 55, accuracy: null, fluency: null, completeness: null, intonation: null },
    });
  });

  it('gives a member the sub-scores and every line', async () => {
    learner = await server.createLearner({ isMember: true });

    const report = await getReport((await dubWithScore(55)).id);

    expect(report.work).toMatchObject({
      accuracy: 55,
      fluency: 55,
      completeness: 55,
      intonation: 55,
    });
    expect(report.lines.map(({ line }) => line.index)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('invents no weak point for a clear dub', async () => {
    expect((await getReport((await dubWithScore(95)).id)).weakPoints).toEqual([]);
  });

  it('names the score of the previous work on the clip', async () => {
    await dubWithScore(70);
    server.clock.advanceTime({ minutes: 5 });

    expect((await getReport((await dubWithScore(76)).id)).previousOverall).toBe(70);
  });
});

describe('deleting a work', () => {
  it('deletes its mix', async () => {
    const { id } = await dubWithScore(85);
    await server.runJobs();
    const { mixUrl } = await getWork(id);

    await learner.call(deleteWorkEndpoint, { params: { id } });
    await server.runJobs();

    expect((await learner.fetch(mixUrl)).status).toBe(404);
  });
});
