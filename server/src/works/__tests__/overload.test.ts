import { createAudioWithScore } from '@cuebird/dev/server/stand-ins/fileSizeScorer';
import { startWork, submitTake } from '@cuebird/dev/server/testing/dubbing';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { getWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { delay, range } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';

import { lockTables } from '../../__tests__/tableLocks';

const TAKE_COUNT = 30;

const server = await setUpTestServer();
const learner = await server.createLearner();
const { id } = await startWork(learner);

describe('when takes arrive faster than they are stored', () => {
  let healthStatus, submittedTakes;

  beforeAll(async () => {
    const lock = await lockTables(server.context.database, ['takes']);
    const submissions = range(TAKE_COUNT).map(() =>
      submitTake(learner, id, 0, createAudioWithScore(70)),
    );
    await lock.waitForBlockedConnections(1);
    await delay(2000);
    healthStatus = (await server.guest.fetch('/health')).status;
    lock.unlock();
    submittedTakes = await Promise.all(submissions);
  });

  it('keeps database connections free for other calls', () => {
    expect(healthStatus).toBe(200);
  });

  it('answers the takes that waited as unscored', () => {
    expect(submittedTakes.map((take) => take.status)).toContain('unscored');
  });

  it('scores every take later', async () => {
    await server.runJobs();

    const { takes } = await learner.call(getWorkEndpoint, { params: { id } });
    expect(takes.map((take) => take.score)).toEqual(Array(TAKE_COUNT).fill(70));
  });
});
