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
  sendUnfinishedChunk,
  sendUpload,
} from '@cuebird/dev/server/testing/uploadClient';
import { expect, it, onTestFinished } from 'vitest';

import { recordHeartbeat } from '../../jobs/heartbeat';
import { workerHeartbeats } from '../../jobs/tables';
import { cleanUpUploadsJob } from '../deleteUpload';
import { processUploadJob } from '../processing/processUpload';
import { uploadLocks } from '../tables';
import { getContentKey } from '../uploadKeys';
import { lockUpload } from '../uploadQueries';
import { createUploadSteps, editUpload, getUpload } from './uploadSteps';

const server = await setUpTestServer();
const { video, runJobsUntilProcessed, listStoredFiles } = await createUploadSteps(server);
const { config, database, mediaStore } = server.context;
const creator = await server.createLearner();

/** Runs the job's last attempt with a scorer that fails. */
async function failProcessing(upload) {
  const scorer = { analyzeReference: () => Promise.reject(new Error('The scorer is overloaded')) };
  const payload = { uploadId: upload.id, revision: upload.revision };
  const attempt = processUploadJob.run({ ...server.context, scorer }, payload, {
    isLastAttempt: true,
  });
  await expect(attempt).rejects.toThrow('overloaded');
}

it('resumes a transfer after the API is killed within a chunk', async () => {
  const { apiUrl, apiProcess } = await startApiProcess(config);
  onTestFinished(() => killProcess(apiProcess));
  const upload = await openUpload(creator, { fileSizesBytes: [video.length] });
  await sendUnfinishedChunk({ apiUrl, token: creator.token }, upload, 0, video.subarray(0, 400));
  await expect.poll(() => mediaStore.getSize(getContentKey(upload)), { timeout: 30_000 }).toBe(400);
  await killProcess(apiProcess);

  await database.update(uploadLocks).set({ expiresAt: new Date(0) });
  const offset = await getConfirmedOffset(creator, upload);
  await sendChunk(creator, upload, offset, video.subarray(offset));

  expect(offset).toBe(400);
  expect((await runJobsUntilProcessed(creator, upload)).state).toBe('pending');
});

it('finishes processing after the worker is killed', async () => {
  const upload = await sendUpload(creator, [video], { type: 'audio' });
  // The row lock stops the worker between storing the media and saving the result.
  await database.transaction(async (transaction) => {
    await lockUpload(transaction, upload.id);
    const worker = spawnServerProcess('worker', config);
    onTestFinished(() => killProcess(worker));
    await expect.poll(() => listStoredFiles(upload), { timeout: 100_000 }).toContain('episode.m4a');
    await killProcess(worker);
  });

  await database.update(workerHeartbeats).set({ seenAt: new Date(0) });
  await recordHeartbeat(database, 'next-worker');

  expect((await runJobsUntilProcessed(creator, upload)).state).toBe('pending');
});

it('reports a processing error after the last attempt', async () => {
  const upload = await sendUpload(creator, [video]);

  await failProcessing(upload);

  expect((await getUpload(creator, upload)).failure).toEqual({ code: 'processingError' });
});

it('processes a failed upload again when its owner retries', async () => {
  const upload = await sendUpload(creator, [video]);
  await failProcessing(upload);

  await editUpload(creator, upload, {});

  expect((await runJobsUntilProcessed(creator, upload)).state).toBe('pending');
});

it('reports a processing error when no attempt has finished in 6 hours', async () => {
  const upload = await sendUpload(creator, [video]);
  server.clock.advanceTime({ hours: 7 });

  await cleanUpUploadsJob.run(server.context);

  expect((await getUpload(creator, upload)).failure).toEqual({ code: 'processingError' });
});
