import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { createTestApiClient } from '@cuebird/dev/server/testing/apiClient';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  getConfirmedOffset,
  openUpload,
  SAMPLE_LINES,
  sendChunk,
  sendUnfinishedChunk,
} from '@cuebird/dev/server/testing/uploadClient';
import { previewSubtitlesEndpoint } from '@cuebird/domain/subtitles/endpoints';
import {
  deleteUploadEndpoint,
  getStorageUsageEndpoint,
  listUploadsEndpoint,
} from '@cuebird/domain/uploads/endpoints';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { buildServer } from '../../http/buildServer';
import { createSrt } from '../../subtitles/__tests__/subtitleFiles';
import { cleanUpUploadsJob } from '../deleteUpload';
import { getContentKey } from '../uploadKeys';
import { createUploadSteps, getUpload } from './uploadSteps';

const server = await setUpTestServer();
const { listStoredFiles } = await createUploadSteps(server);
const { mediaStore } = server.context;
const content = randomBytes(1000);
let creator;

beforeEach(async () => {
  creator = await server.createLearner();
});

async function readStoredContent(upload) {
  return buffer(await mediaStore.openReadStream(getContentKey(upload)));
}

/** Sends the first 400 bytes, waits until they are stored, and leaves the request open. */
async function startTransfer(upload) {
  const session = { apiUrl: server.url, token: creator.token };
  const openRequest = await sendUnfinishedChunk(session, upload, 0, content.subarray(0, 400));
  await expect.poll(() => mediaStore.getSize(getContentKey(upload)), { timeout: 30_000 }).toBe(400);
  return openRequest;
}

describe('subtitle preview', () => {
  const previewFile = (file) =>
    creator.call(previewSubtitlesEndpoint, { fields: { lang: 'en-US' }, file });

  it('returns the cues and the lines made from them', async () => {
    expect(await previewFile(Buffer.from(createSrt('MIA: (waves) Hello.')))).toMatchObject({
      cues: [{ startMs: 1000, endMs: 3000, text: 'MIA: (waves) Hello.', speaker: '' }],
      lines: [{ startMs: 1000, endMs: 3000, text: 'Hello.', speaker: 'Mia' }],
    });
  });

  it('refuses a file that is not subtitles', async () => {
    await expect(previewFile(content)).rejects.toMatchObject({ errorCode: 'subtitlesUnreadable' });
  });

  it('refuses a file over 2 MB', async () => {
    await expect(previewFile(Buffer.alloc(2_000_001))).rejects.toMatchObject({ statusCode: 413 });
  });
});

describe('limits', () => {
  it('refuses a 600 MB video with a size message', async () => {
    await expect(openUpload(creator, { fileSizesBytes: [600e6] })).rejects.toMatchObject({
      statusCode: 413,
      errorCode: 'uploadTooLarge',
      message: expect.stringContaining('limit of 500 MB'),
    });
  });

  it('accepts a video of exactly 500 MB', async () => {
    expect((await openUpload(creator, { fileSizesBytes: [500e6] })).state).toBe('uploading');
  });

  it.each([
    ['audio over 100 MB', { type: 'audio', fileSizesBytes: [100e6 + 1] }, 'uploadTooLarge'],
    ['pages over 100 MB', { type: 'picturebook', fileSizesBytes: [60e6, 60e6] }, 'uploadTooLarge'],
    ['101 pages', { type: 'picturebook', fileSizesBytes: Array(101).fill(9) }, 'tooManyPages'],
    ['a page without text', { type: 'picturebook', fileSizesBytes: [9, 9, 9] }, 'invalidRequest'],
    ['an upload without the rights declaration', { hasRights: false }, 'invalidRequest'],
    [
      'a line after 60 minutes',
      { lines: [{ ...SAMPLE_LINES[0], startMs: 3_700_000, endMs: 3_702_000 }] },
      'mediaTooLong',
    ],
  ])('refuses %s', async (_description, overrides, errorCode) => {
    await expect(openUpload(creator, overrides)).rejects.toMatchObject({ errorCode });
  });

  it('holds simultaneous uploads to the storage quota', async () => {
    const requests = Array.from({ length: 5 }, () =>
      openUpload(creator, { fileSizesBytes: [500e6] }),
    );

    const refusals = (await Promise.allSettled(requests)).flatMap(({ reason }) => reason ?? []);

    expect(refusals).toMatchObject([{ statusCode: 413, errorCode: 'storageQuotaExceeded' }]);
  });

  it('refuses more bytes than were declared', async () => {
    const response = await sendChunk(creator, await openUpload(creator), 0, randomBytes(1001));

    expect(response.status).toBe(413);
  });
});

describe('resuming', () => {
  it('continues from the confirmed offset after a cut connection', async () => {
    const upload = await openUpload(creator);
    (await startTransfer(upload)).destroy();

    const offset = await getConfirmedOffset(creator, upload);
    await sendChunk(creator, upload, offset, content.subarray(offset));

    expect(offset).toBe(400);
    expect(await readStoredContent(upload)).toEqual(content);
  });

  it('continues on another API instance while the first still holds a dead connection', async () => {
    const otherServer = await buildServer(server.context);
    onTestFinished(() => otherServer.close());
    const otherUrl = await otherServer.listen({ host: '127.0.0.1', port: 0 });
    const otherClient = createTestApiClient(otherUrl, creator.token);
    const upload = await openUpload(creator);
    await startTransfer(upload);

    const offset = await getConfirmedOffset(otherClient, upload);
    await sendChunk(otherClient, upload, offset, content.subarray(offset));

    expect(await readStoredContent(upload)).toEqual(content);
  });

  it('keeps the received bytes when the upload is opened again', async () => {
    const upload = await openUpload(creator);
    await sendChunk(creator, upload, 0, content.subarray(0, 400));

    await openUpload(creator, { id: upload.id });

    expect(await getConfirmedOffset(creator, upload)).toBe(400);
  });

  it('refuses a chunk at the wrong offset', async () => {
    const response = await sendChunk(creator, await openUpload(creator), 400, randomBytes(600));

    expect(response.status).toBe(409);
  });

  it('confirms the whole content to a client that lost the last response', async () => {
    const upload = await openUpload(creator);
    await sendChunk(creator, upload, 0, content);

    expect(await getConfirmedOffset(creator, upload)).toBe(content.length);
  });

  it('starts processing when the API stopped just after storing the last byte', async () => {
    const upload = await openUpload(creator);
    await mediaStore.writeFile(getContentKey(upload), content);

    await getConfirmedOffset(creator, upload);

    expect((await getUpload(creator, upload)).state).toBe('processing');
  });
});

describe('access', () => {
  it("refuses a chunk for another learner's upload", async () => {
    const upload = await openUpload(creator);

    expect((await sendChunk(await server.createLearner(), upload, 0, content)).status).toBe(404);
  });

  it('refuses a chunk without a session', async () => {
    expect((await sendChunk(server.guest, await openUpload(creator), 0, content)).status).toBe(401);
  });

  it('never serves the uploaded content', async () => {
    const upload = await openUpload(creator);
    await sendChunk(creator, upload, 0, content);

    expect((await creator.fetch(upload.contentUrl)).status).toBe(404);
  });
});

describe('cleaning up', () => {
  it('frees the files and the quota of an upload that is cancelled in transfer', async () => {
    const upload = await openUpload(creator);
    await startTransfer(upload);

    await creator.call(deleteUploadEndpoint, { params: { id: upload.id } });
    await server.runJobs();

    expect(listStoredFiles(upload)).toEqual([]);
    expect((await creator.call(getStorageUsageEndpoint)).usedBytes).toBe(0);
  });

  it('deletes only the uploads that have been inactive for 7 days', async () => {
    await openUpload(creator);
    const activeUpload = await openUpload(creator);
    server.clock.advanceTime({ days: 6 });
    await sendChunk(creator, activeUpload, 0, content.subarray(0, 400));
    server.clock.advanceTime({ days: 2 });

    await cleanUpUploadsJob.run(server.context);

    const { items } = await creator.call(listUploadsEndpoint, { query: {} });
    expect(items).toMatchObject([{ id: activeUpload.id }]);
  });
});

it('lists an upload with its line count', async () => {
  await openUpload(creator);

  const { items } = await creator.call(listUploadsEndpoint, { query: {} });

  expect(items).toMatchObject([{ lineCount: SAMPLE_LINES.length }]);
});

it('lists uploads from the newest, page by page', async () => {
  const older = await openUpload(creator);
  server.clock.advanceTime({ minutes: 1 });
  const newer = await openUpload(creator);

  const firstPage = await creator.call(listUploadsEndpoint, { query: { limit: 1 } });
  const query = { cursor: firstPage.nextCursor };
  const secondPage = await creator.call(listUploadsEndpoint, { query });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { id: newer.id },
    { id: older.id },
  ]);
});
