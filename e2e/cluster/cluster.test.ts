import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { loadCatalogue } from '@cuebird/content/catalogue/loadCatalogue';
import { createTestApiClient } from '@cuebird/dev/server/testing/apiClient';
import { HARBOUR_CLIP_ID, startWork, submitTake } from '@cuebird/dev/server/testing/dubbing';
import { createLineAudio } from '@cuebird/dev/server/testing/lineAudio';
import {
  killProcess,
  spawnServerProcess,
  startApiProcess,
} from '@cuebird/dev/server/testing/serverProcess';
import { startTestServer } from '@cuebird/dev/server/testing/testServer';
import {
  getConfirmedOffset,
  openUpload,
  sendChunk,
} from '@cuebird/dev/server/testing/uploadClient';
import { getUploadEndpoint } from '@cuebird/domain/uploads/endpoints';
import { finishWorkEndpoint, getWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { lockTables, POLLING } from '@cuebird/server/__tests__/tableLocks';
import { afterAll, expect, it } from 'vitest';

import { startObjectStore } from './objectStore';

const objectStore = await startObjectStore();
const server = await startTestServer({ environment: objectStore.environment });
const { config, database } = server.context;
const workerProcesses = [
  spawnServerProcess('worker', config),
  spawnServerProcess('worker', config),
];
const apis = await Promise.all([startApiProcess(config), startApiProcess(config)]);
const processes = [...workerProcesses, ...apis.map((api) => api.apiProcess)];

const { token } = await server.createLearner();
const [first, second] = apis.map(({ apiUrl }) => createTestApiClient(apiUrl, token));

afterAll(async () => {
  await Promise.all(processes.map(killProcess));
  await server.close();
  await objectStore.stop();
});

it('completes a dub whose requests alternate between two API processes', async () => {
  const { id } = await startWork(first);
  for (const lineIndex of [0, 1, 2, 3, 4, 5]) {
    await submitTake(
      lineIndex % 2 ? first : second,
      id,
      lineIndex,
      await createLineAudio(HARBOUR_CLIP_ID, lineIndex),
    );
  }

  await second.call(finishWorkEndpoint, { params: { id }, query: {} });

  const getWork = () => first.call(getWorkEndpoint, { params: { id } });
  await expect.poll(getWork, POLLING).toMatchObject({ status: 'done' });
  const response = await second.fetch((await getWork()).mixUrl, {
    headers: { range: 'bytes=4-7' },
  });
  expect(await response.text()).toBe('ftyp');
});

it('resumes an upload on the other API process and makes a clip that can be dubbed', async () => {
  const catalogue = await loadCatalogue();
  const clip = catalogue.clips.find(({ id }) => id === HARBOUR_CLIP_ID);
  const video = await readFile(path.join(catalogue.directory, clip.mediaFile));
  const lines = clip.lines.map(({ startMs, endMs, text, speaker }) => ({
    startMs,
    endMs,
    text,
    speaker,
    translation: '',
  }));
  const upload = await openUpload(first, { lang: 'en-GB', lines, fileSizesBytes: [video.length] });
  await sendChunk(first, upload, 0, video.subarray(0, 100_000));

  const offset = await getConfirmedOffset(second, upload);
  await sendChunk(second, upload, offset, video.subarray(offset));

  const getUpload = () => first.call(getUploadEndpoint, { params: { id: upload.id } });
  await expect.poll(getUpload, POLLING).toMatchObject({ state: 'pending' });
  const work = await startWork(first, (await getUpload()).outputs[0].id);
  const take = await submitTake(second, work.id, 2, await createLineAudio(HARBOUR_CLIP_ID, 2));
  expect(offset).toBe(100_000);
  expect(take.score).toBeGreaterThanOrEqual(80);
});

it('keeps no learner file on the local disk', async () => {
  expect(await readdir(config.MEDIA_DIRECTORY)).toEqual(['catalogue']);
});

it('finishes a request in progress on SIGTERM, and exits with status 0', async () => {
  const { id } = await startWork(first);
  const lock = await lockTables(database, ['takes']);
  const submission = submitTake(first, id, 0, await createLineAudio(HARBOUR_CLIP_ID, 0));
  await lock.waitForBlockedConnections(1);

  const exits = processes.map((childProcess) => once(childProcess, 'exit'));
  for (const childProcess of processes) childProcess.kill('SIGTERM');
  await expect
    .poll(
      () =>
        first.fetch('/health').then(
          (response) => response.ok,
          () => false,
        ),
      POLLING,
    )
    .toBe(false);
  lock.unlock();

  expect((await submission).status).toBe('scored');
  expect((await Promise.all(exits)).map(([exitCode]) => exitCode)).toEqual([0, 0, 0, 0]);
});
