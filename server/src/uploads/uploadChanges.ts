import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { enqueueJob } from '../jobs/job';
import { processUploadJob } from './processing/processUpload';
import { revokeMediaUrlsJob } from './revokeMediaUrls';
import { uploads, type UploadRow } from './tables';
import { updateOutputs } from './uploadOutputs';

/**
 * Saves changes to a locked upload, carries them over to its clips or episode, and enqueues the
 * jobs that its new state needs.
 */
export async function changeUpload(
  context: ServerContext,
  transaction: Database,
  upload: UploadRow,
  changes: Partial<UploadRow>,
): Promise<UploadRow> {
  const [changed] = await transaction
    .update(uploads)
    .set({ reason: null, failure: null, ...changes, updatedAt: context.clock.getNow() })
    .where(eq(uploads.id, upload.id))
    .returning();
  await updateOutputs(context, transaction, changed);

  if (upload.state === 'approved' && changed.state !== 'approved') {
    await enqueueJob(transaction, revokeMediaUrlsJob, { uploadId: upload.id });
  }
  if (changed.state === 'processing') {
    // One queue for each creator, so that nobody's uploads occupy every worker.
    const options = { queueName: `uploads:${upload.ownerId}` };
    const payload = { uploadId: upload.id, revision: changed.revision };
    await enqueueJob(transaction, processUploadJob, payload, options);
  }
  return changed;
}
