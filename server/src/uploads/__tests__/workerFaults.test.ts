import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { sendUpload } from '@cuebird/dev/server/testing/uploadClient';
import { expect, it, onTestFinished } from 'vitest';

import { recordHeartbeat } from '../../jobs/heartbeat';
import { workerHeartbeats } from '../../jobs/tables';
import { cleanUpUploadsJob } from '../deleteUpload';
import { processUploadJob } from '../processing/processUpload';
import { lockUpload } from '../uploadQueries';
import { createUploadSteps, editUpload, getUpload } from './uploadSteps';

const server = await setUpTestServer();
const { video, listStoredFiles } = await createUploadSteps(server);
const { config, database } = server.context;
const creator = await server.createLearner();

function startWorkerProcess() {
  const { DATABASE_URL, MEDIA_DIRECTORY, SIGNING_SECRET, SMTP_URL, MAIL_FROM } = config;
  const settings = { DATABASE_URL, MEDIA_DIRECTORY, SIGNING_SECRET, SMTP_URL, MAIL_FROM };
  const worker = spawn(process.execPath, ['--import', 'tsx', 'server/src/entries/worker.ts'], {
    env: { ...process.env, ...settings, S3_BUCKET: '', TMPDIR: MEDIA_DIRECTORY },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  onTestFinished(() => worker.kill('SIGKILL'));
  return worker;
}

/** Runs the job's last attempt with a scorer that fails. */
async function failProcessing(upload) {
  const scorer = { analyzeReference: () => Promise.reject(new Error('The scorer is overloaded')) };
  const payload = { uploadId: upload.id, revision: upload.revision };
  const attempt = processUploadJob.run({ ...server.context, scorer }, payload, {
    isLastAttempt: true,
  });
  await expect(attempt).rejects.toThrow('overloaded');
}

it('finishes processing after the worker is killed', async () => {
  const upload = await sendUpload(creator, [video], { type: 'audio' });
  // The row lock stops the worker between storing the media and saving the result.
  await database.transaction(async (transaction) => {
    await lockUpload(transaction, upload.id);
    const worker = startWorkerProcess();
    await expect.poll(() => listStoredFiles(upload), { timeout: 100_000 }).toContain('episode.m4a');
    worker.kill('SIGKILL');
    await once(worker, 'exit');
  });

  await database.update(workerHeartbeats).set({ seenAt: new Date(0) });
  await recordHeartbeat(database, 'next-worker');
  await server.runJobs();

  expect((await getUpload(creator, upload)).state).toBe('pending');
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
  await server.runJobs();

  expect((await getUpload(creator, upload)).state).toBe('pending');
});

it('reports a processing error when no attempt has finished in 6 hours', async () => {
  const upload = await sendUpload(creator, [video]);
  server.clock.advanceTime({ hours: 7 });

  await cleanUpUploadsJob.run(server.context);

  expect((await getUpload(creator, upload)).failure).toEqual({ code: 'processingError' });
});
