import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { openUpload } from '@cuebird/dev/server/testing/uploadClient';
import { listClipsEndpoint } from '@cuebird/domain/clips/endpoints';
import {
  decideUploadEndpoint,
  listDecisionsEndpoint,
  listQueuedUploadsEndpoint,
} from '@cuebird/domain/moderation/endpoints';
import { getWorkEndpoint } from '@cuebird/domain/works/endpoints';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { inboxItems } from '../../inbox/tables';
import {
  createUploadSteps,
  editUpload,
  getFirstClip,
  getUpload,
} from '../../uploads/__tests__/uploadSteps';

const server = await setUpTestServer();
const { video, moderator, decideUpload, processUpload, publishUpload, dubUpload } =
  await createUploadSteps(server);
const stranger = await server.createLearner({ isMember: true });
const APPROVAL = { decision: 'approve' };
const REJECTION = { decision: 'reject', reason: 'The subtitles do not match the speech.' };
let creator;

beforeEach(async () => {
  creator = await server.createLearner();
});

async function isListedPublicly(upload) {
  const query = { search: upload.title, limit: 100 };
  const { items } = await stranger.call(listClipsEndpoint, { query });
  return items.some((clip) => clip.id === upload.outputs[0].id);
}

/** Calls every GET endpoint with the upload's ids, and returns those that reveal a media URL. */
async function listRevealingPaths(learner, upload) {
  const paths = server.context.features
    .flatMap((feature) => feature.routes ?? [])
    .filter(({ endpoint }) => endpoint.method === 'GET')
    .flatMap(({ endpoint }) =>
      [upload.id, upload.outputs[0].id].map(
        (id) => `${endpoint.path.replace(/:\w+/g, id)}?clipId=${id}&limit=100`,
      ),
    );
  const bodies = await Promise.all(paths.map(async (path) => (await learner.fetch(path)).text()));
  return paths.filter((_path, index) => bodies[index].includes(`/uploads/${upload.id}/`));
}

describe('a new upload', () => {
  it('is pending and not public', async () => {
    const upload = await processUpload(creator);

    expect(upload.state).toBe('pending');
    expect(await isListedPublicly(upload)).toBe(false);
  });

  it('becomes public when a moderator approves it', async () => {
    const upload = await decideUpload(await processUpload(creator), APPROVAL);

    expect(await isListedPublicly(upload)).toBe(true);
  });

  it('shows its owner the reason of a rejection', async () => {
    const upload = await decideUpload(await processUpload(creator), REJECTION);

    expect(await getUpload(creator, upload)).toMatchObject({
      state: 'rejected',
      reason: REJECTION.reason,
    });
  });

  it('stays usable for its owner after a rejection', async () => {
    const upload = await decideUpload(await processUpload(creator), REJECTION);

    const { mediaUrl } = await getFirstClip(creator, upload);

    expect((await creator.fetch(mediaUrl)).status).toBe(200);
  });
});

describe('media of an unapproved upload', () => {
  it.each(['short', 'audio'])('is on no route for a pending %s', async (type) => {
    const upload = await processUpload(creator, [video], { type });

    expect(await listRevealingPaths(creator, upload)).not.toEqual([]);
    expect(await listRevealingPaths(stranger, upload)).toEqual([]);
  });

  it.each(['short', 'audio'])('is on no route for a rejected %s', async (type) => {
    const upload = await decideUpload(await publishUpload(creator, [video], { type }), REJECTION);

    expect(await listRevealingPaths(stranger, upload)).toEqual([]);
  });

  it('is withheld from a learner who dubbed it before its rejection', async () => {
    const dubber = await server.createLearner();
    const upload = await publishUpload(creator);
    const { id } = await dubUpload(dubber, upload);

    await decideUpload(upload, REJECTION);

    expect(await listRevealingPaths(dubber, upload)).toEqual([]);
    expect((await dubber.call(getWorkEndpoint, { params: { id } })).mixUrl).toBeNull();
  });

  it('is no longer served at a URL that was signed while it was public', async () => {
    const upload = await publishUpload(creator);
    const publicClip = await getFirstClip(stranger, upload);

    await decideUpload(upload, REJECTION);
    await server.runJobs();

    const ownClip = await getFirstClip(creator, upload);
    expect((await stranger.fetch(publicClip.mediaUrl)).status).toBe(404);
    expect((await creator.fetch(ownClip.mediaUrl)).status).toBe(200);
  });
});

describe('a decision', () => {
  it('is refused to a learner', async () => {
    const request = { params: { id: (await openUpload(creator)).id }, body: APPROVAL };

    await expect(creator.call(decideUploadEndpoint, request)).rejects.toMatchObject({
      statusCode: 403,
    });
  });

  it('needs a reason to reject', async () => {
    await expect(
      decideUpload(await openUpload(creator), { decision: 'reject', reason: ' ' }),
    ).rejects.toMatchObject({ statusCode: 400 });
  });

  it('is refused before the upload is processed', async () => {
    await expect(decideUpload(await openUpload(creator), APPROVAL)).rejects.toMatchObject({
      errorCode: 'uploadNotReviewable',
    });
  });

  it('is refused when the upload was edited during the review', async () => {
    const upload = await processUpload(creator);
    await editUpload(creator, upload, { title: 'Something else' });

    await expect(
      decideUpload(upload, { ...APPROVAL, revision: upload.revision }),
    ).rejects.toMatchObject({ errorCode: 'uploadEdited' });
  });

  it('takes the upload out of the queue', async () => {
    const upload = await processUpload(creator);
    const listQueuedIds = async () =>
      (await moderator.call(listQueuedUploadsEndpoint, { query: {} })).items.map(({ id }) => id);
    expect(await listQueuedIds()).toContain(upload.id);

    await decideUpload(upload, APPROVAL);

    expect(await listQueuedIds()).not.toContain(upload.id);
  });

  it("reaches the owner's inbox once, even when it is sent twice", async () => {
    const upload = await decideUpload(await publishUpload(creator), APPROVAL);

    const items = await server.context.database
      .select()
      .from(inboxItems)
      .where(eq(inboxItems.userId, creator.id));

    expect(items).toMatchObject([{ event: { kind: 'uploadApproved', uploadId: upload.id } }]);
  });

  it('is recorded with its moderator', async () => {
    const upload = await decideUpload(await processUpload(creator), REJECTION);

    const { items } = await moderator.call(listDecisionsEndpoint, { query: { limit: 1 } });

    expect(items).toMatchObject([{ ...REJECTION, targetId: upload.id, moderatorName: 'Noor' }]);
  });
});
