import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { SAMPLE_LINES, sendUpload } from '@cuebird/dev/server/testing/uploadClient';
import { deleteAccountEndpoint } from '@cuebird/domain/accounts/endpoints';
import { shiftLines } from '@cuebird/domain/subtitles/lineEditing';
import { deleteUploadEndpoint, setUploadCoverEndpoint } from '@cuebird/domain/uploads/endpoints';
import { getReportEndpoint } from '@cuebird/domain/works/endpoints';
import { beforeEach, describe, expect, it } from 'vitest';

import { createImage } from './mediaFixtures';
import { createUploadSteps, editUpload, getFirstClip } from './uploadSteps';

const server = await setUpTestServer();
const { video, runJobsUntilProcessed, processUpload, publishUpload, dubUpload, listStoredFiles } =
  await createUploadSteps(server);
const stranger = await server.createLearner();
const image = await createImage('red');
const NOT_FOUND = { statusCode: 404 };
let creator;

beforeEach(async () => {
  creator = await server.createLearner();
});

function setCover({ id }, file) {
  return creator.call(setUploadCoverEndpoint, { params: { id }, fields: {}, file });
}

async function editAndProcess(upload, changes) {
  await editUpload(creator, upload, changes);
  return runJobsUntilProcessed(creator, upload);
}

describe('editing', () => {
  it('makes an approved upload private until it is moderated again', async () => {
    const edited = await editUpload(creator, await publishUpload(creator), { title: 'Noon' });

    expect(await getFirstClip(creator, edited)).toMatchObject({ title: 'Noon', status: 'pending' });
    await expect(getFirstClip(stranger, edited)).rejects.toMatchObject(NOT_FOUND);
  });

  it('leaves an upload approved when nothing changed', async () => {
    expect((await editUpload(creator, await publishUpload(creator), {})).state).toBe('approved');
  });

  it('corrects a line within the same clip', async () => {
    const upload = await processUpload(creator);

    await editAndProcess(upload, {
      lines: SAMPLE_LINES.map((line) => ({ ...line, text: 'Yes.' })),
    });

    expect((await getFirstClip(creator, upload)).lines[0].text).toBe('Yes.');
  });

  it('replaces the clip when a line is removed', async () => {
    const upload = await processUpload(creator);

    const edited = await editAndProcess(upload, { lines: SAMPLE_LINES.slice(1) });

    expect((await getFirstClip(creator, edited)).lines).toHaveLength(1);
    await expect(getFirstClip(creator, upload)).rejects.toMatchObject(NOT_FOUND);
  });

  it('keeps no media of the previous revision', async () => {
    const upload = await processUpload(creator);
    const fileCount = listStoredFiles(upload).length;

    await editAndProcess(upload, { lines: SAMPLE_LINES.slice(1) });

    expect(listStoredFiles(upload)).toHaveLength(fileCount);
  });

  it('repairs a failed upload without a new transfer', async () => {
    const failed = await processUpload(creator, [video], { lines: shiftLines(SAMPLE_LINES, 9000) });

    const repaired = await editAndProcess(failed, { lines: SAMPLE_LINES });

    expect(repaired).toMatchObject({ state: 'pending', failure: null });
  });

  it('applies an edit that is made while the upload awaits processing', async () => {
    const edited = await editAndProcess(await sendUpload(creator, [video]), { title: 'Noon' });

    expect((await getFirstClip(creator, edited)).title).toBe('Noon');
  });

  it("refuses lines past the video's end at once", async () => {
    const lines = shiftLines(SAMPLE_LINES, 9000);

    await expect(
      editUpload(creator, await processUpload(creator), { lines }),
    ).rejects.toMatchObject({ errorCode: 'linesPastEnd' });
  });

  it('is refused to another learner', async () => {
    const upload = await sendUpload(creator, [video]);

    await expect(editUpload(stranger, upload, { title: 'Mine' })).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('the cover', () => {
  it('is moderated again', async () => {
    expect((await setCover(await publishUpload(creator), image)).state).toBe('pending');
  });

  it('outlasts an edit that replaces the clip', async () => {
    const upload = await setCover(await processUpload(creator), image);

    const edited = await editAndProcess(upload, { lines: SAMPLE_LINES.slice(1) });

    expect((await getFirstClip(creator, edited)).coverUrl).toBe(upload.coverUrl);
    expect((await creator.fetch(upload.coverUrl)).status).toBe(200);
  });

  it('must be an image', async () => {
    await expect(setCover(await sendUpload(creator, [video]), video)).rejects.toMatchObject({
      errorCode: 'coverUnreadable',
    });
  });
});

describe('deleting', () => {
  it('removes the clip and every file of an upload', async () => {
    const upload = await publishUpload(creator);

    await creator.call(deleteUploadEndpoint, { params: { id: upload.id } });
    await server.runJobs();

    await expect(getFirstClip(stranger, upload)).rejects.toMatchObject(NOT_FOUND);
    expect(listStoredFiles(upload)).toEqual([]);
  });

  it("keeps the report of another learner's work", async () => {
    const upload = await publishUpload(creator);
    const params = { id: (await dubUpload(stranger, upload)).id };

    await creator.call(deleteUploadEndpoint, { params: { id: upload.id } });

    expect((await stranger.call(getReportEndpoint, { params })).work.overall).toBe(80);
  });

  it('removes the uploads and files of a deleted account', async () => {
    const upload = await publishUpload(creator);

    await creator.call(deleteAccountEndpoint);
    await server.runJobs();

    await expect(getFirstClip(stranger, upload)).rejects.toMatchObject(NOT_FOUND);
    expect(listStoredFiles(upload)).toEqual([]);
  });

  it('is refused to another learner', async () => {
    const params = { id: (await sendUpload(creator, [video])).id };

    await expect(stranger.call(deleteUploadEndpoint, { params })).rejects.toMatchObject(NOT_FOUND);
  });
});
