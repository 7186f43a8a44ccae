import { randomUUID } from 'node:crypto';

import { createTestApiClient } from '@cuebird/dev/server/testing/apiClient';
import {
  completeWork,
  HARBOUR_CLIP_ID,
  recordAllLines,
  startWork,
  submitTake,
} from '@cuebird/dev/server/testing/dubbing';
import { createLineAudio } from '@cuebird/dev/server/testing/lineAudio';
import {
  killProcess,
  spawnServerProcess,
  startApiProcess,
} from '@cuebird/dev/server/testing/serverProcess';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  getConfirmedOffset,
  openUpload,
  sendChunk,
} from '@cuebird/dev/server/testing/uploadClient';
import { getUploadEndpoint } from '@cuebird/domain/uploads/endpoints';
import { recordPlanEventsEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { finishWorkEndpoint, getWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { recordHeartbeat } from '../jobs/heartbeat';
import { workerHeartbeats } from '../jobs/tables';
import { createAudio } from '../uploads/__tests__/mediaFixtures';
import { wordEvents } from '../word-plan/tables';
import { createCardAnswers } from './accountData';
import { lockTables } from './tableLocks';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { database, config } = server.context;
const takeAudio = await createLineAudio(HARBOUR_CLIP_ID, 0);
const uploadContent = await createAudio();

const startLocalApi = async () => ({ apiUrl: server.url });

describe.each([
  ['the connection is cut', startLocalApi, () => server.httpServer.server.closeAllConnections()],
  [
    'the database connection is lost',
    startLocalApi,
    ({ lock }) => lock.terminateBlockedConnections(),
  ],
  ['the API is killed', () => startApiProcess(config), ({ apiProcess }) => killProcess(apiProcess)],
])(
  'when %s in the middle of a request, and the app repeats the request',
  (_name, startApi, causeFault) => {
    let learner, draft, finishedWork, upload;

    beforeAll(async () => {
      learner = await server.createLearner();
      [draft, finishedWork] = [
        await startWork(learner),
        await startWork(learner, HARBOUR_CLIP_ID, 'Mia'),
      ];
      await recordAllLines(learner, finishedWork.id, () => takeAudio);
      upload = await openUpload(learner, { type: 'audio', fileSizesBytes: [uploadContent.length] });
      const events = await createCardAnswers(learner, 5);
      const takeId = randomUUID();
      const requests = [
        (client) => submitTake(client, draft.id, 0, takeAudio, takeId),
        (client) => client.call(finishWorkEndpoint, { params: { id: finishedWork.id }, query: {} }),
        (client) => client.call(recordPlanEventsEndpoint, { body: { events } }),
        async (client) => {
          const offset = await getConfirmedOffset(client, upload);
          if (offset < uploadContent.length)
            await sendChunk(client, upload, offset, uploadContent.subarray(offset));
        },
      ];

      const { apiUrl, apiProcess } = await startApi();
      const lock = await lockTables(database, [
        'daily_sound_scores',
        'contests',
        'word_progress',
        'graphile_worker._private_jobs',
      ]);
      const interruptedRequests = Promise.allSettled(
        requests.map((sendRequest) => sendRequest(createTestApiClient(apiUrl, learner.token))),
      );
      await lock.waitForBlockedConnections(requests.length);
      await causeFault({ lock, apiProcess });
      lock.unlock();
      await interruptedRequests;

      for (const sendRequest of requests) await sendRequest(learner);
      await server.runJobs();
    });

    it('scores the take once', async () => {
      expect(
        (await learner.call(getWorkEndpoint, { params: { id: draft.id } })).takes,
      ).toMatchObject([{ status: 'scored' }]);
    });

    it('mixes the finished work', async () => {
      expect(
        (await learner.call(getWorkEndpoint, { params: { id: finishedWork.id } })).status,
      ).toBe('done');
    });

    it('stores each card answer once', async () => {
      expect(await database.$count(wordEvents, eq(wordEvents.userId, learner.id))).toBe(5);
    });

    it('processes the upload once', async () => {
      expect(await learner.call(getUploadEndpoint, { params: { id: upload.id } })).toMatchObject({
        state: 'pending',
        outputs: [{}],
      });
    });
  },
);

it('lets another worker finish a mix after its worker is killed', async () => {
  const learner = await server.createLearner();
  const { id } = await completeWork(
    learner,
    (await startWork(learner, HARBOUR_CLIP_ID, 'Mia')).id,
    () => takeAudio,
  );
  const lock = await lockTables(database, ['works']);
  const workerProcess = spawnServerProcess('worker', config);
  await lock.waitForBlockedConnections(1);
  await killProcess(workerProcess);
  lock.unlock();

  await database.update(workerHeartbeats).set({ seenAt: new Date(Date.now() - 31_000) });
  await recordHeartbeat(database, 'another-worker');
  await server.runJobs();

  expect((await learner.call(getWorkEndpoint, { params: { id } })).status).toBe('done');
});
