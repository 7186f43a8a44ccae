import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { getProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import {
  createReportEndpoint,
  decideReportsEndpoint,
  listDecisionsEndpoint,
  listReportedItemsEndpoint,
} from '@cuebird/domain/moderation/endpoints';
import { deleteUploadEndpoint } from '@cuebird/domain/uploads/endpoints';
import { getWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { beforeEach, describe, expect, it } from 'vitest';

import { createUploadSteps, getFirstClip, getUpload } from '../../uploads/__tests__/uploadSteps';

const server = await setUpTestServer();
const { video, moderator, processUpload, publishUpload, dubUpload } =
  await createUploadSteps(server);
const reporter = await server.createLearner();
const TAKEDOWN = { decision: 'takeDown', reason: 'It is advertising.' };
let author;
let profile;

beforeEach(async () => {
  author = await server.createLearner({ displayName: 'Buy cheap essays' });
  profile = { kind: 'profile', id: author.id };
});

function reportTarget(target, learner = reporter, reason = 'spam') {
  return learner.call(createReportEndpoint, { body: { target, reason } });
}

function decideReports(target, decision) {
  return moderator.call(decideReportsEndpoint, { body: { target, ...decision } });
}

async function reportAndTakeDown(target) {
  await reportTarget(target);
  await decideReports(target, TAKEDOWN);
}

async function findReportedItem(target) {
  const { items } = await moderator.call(listReportedItemsEndpoint, { query: {} });
  return items.find((item) => item.target.id === target.id);
}

describe('reports', () => {
  it('are grouped by target, with one reason for each reporter', async () => {
    await reportTarget(profile);
    await reportTarget(profile);
    await reportTarget(profile, await server.createLearner(), 'harassment');

    expect((await findReportedItem(profile)).reasons).toEqual(['spam', 'harassment']);
  });

  it("show a moderator the clip's media and lines", async () => {
    const target = { kind: 'clip', id: (await publishUpload(author)).outputs[0].id };
    await reportTarget(target);

    const item = await findReportedItem(target);

    expect(item.lines[0].text).toBe('Is the ferry late?');
    expect((await moderator.fetch(item.mediaUrl)).status).toBe(200);
  });

  it('do not reveal that a pending clip exists', async () => {
    const target = { kind: 'clip', id: (await processUpload(author)).outputs[0].id };

    await expect(reportTarget(target)).rejects.toMatchObject({ statusCode: 404 });
  });

  it('close when their target is deleted', async () => {
    const upload = await publishUpload(author);
    const target = { kind: 'clip', id: upload.outputs[0].id };
    await reportTarget(target);

    await author.call(deleteUploadEndpoint, { params: { id: upload.id } });

    expect(await findReportedItem(target)).toBeUndefined();
  });

  it('are not listed for a learner', async () => {
    await expect(reporter.call(listReportedItemsEndpoint, { query: {} })).rejects.toMatchObject({
      statusCode: 403,
    });
  });

  it('change nothing when they are dismissed', async () => {
    await reportTarget(profile);

    await decideReports(profile, { decision: 'dismiss' });

    expect((await author.call(getProfileEndpoint)).displayName).toBe('Buy cheap essays');
  });

  it('cannot be decided twice', async () => {
    await reportTarget(profile);
    await decideReports(profile, { decision: 'dismiss' });

    await expect(decideReports(profile, TAKEDOWN)).rejects.toMatchObject({
      errorCode: 'reportsAlreadyResolved',
    });
  });
});

describe('a takedown', () => {
  it('hides a clip from other learners', async () => {
    const upload = await publishUpload(author);

    await reportAndTakeDown({ kind: 'clip', id: upload.outputs[0].id });

    await expect(getFirstClip(reporter, upload)).rejects.toMatchObject({ statusCode: 404 });
  });

  it("rejects an episode's upload with the reason", async () => {
    const upload = await publishUpload(author, [video], { type: 'audio' });

    await reportAndTakeDown({ kind: 'episode', id: upload.outputs[0].id });

    expect(await getUpload(author, upload)).toMatchObject({
      state: 'rejected',
      reason: TAKEDOWN.reason,
    });
  });

  it('removes a work', async () => {
    const { id } = await dubUpload(author, await publishUpload(author));

    await reportAndTakeDown({ kind: 'work', id });

    expect((await author.call(getWorkEndpoint, { params: { id } })).status).toBe('removed');
  });

  it("replaces a profile's display name", async () => {
    await reportAndTakeDown(profile);

    expect((await author.call(getProfileEndpoint)).displayName).toMatch(/^Learner \w{4}$/);
  });

  it('is recorded with the title that was judged', async () => {
    await reportAndTakeDown(profile);

    const { items } = await moderator.call(listDecisionsEndpoint, { query: { limit: 1 } });

    expect(items).toMatchObject([{ ...TAKEDOWN, title: 'Buy cheap essays' }]);
  });
});
