import { ABANDONED_UPLOAD_DAYS } from '@cuebird/domain/uploads/limits';
import { and, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/apiError';
import { enqueueJob, type Job } from '../jobs/job';
import { uploads } from './tables';
import { deleteUploadFiles } from './transfer/contentStore';
import type { UploadIdentity } from './uploadKeys';
import { deleteOutputs } from './uploadOutputs';

/** An upload stays `processing` this long only when its job's last attempt was killed. */
const PROCESSING_TIMEOUT_HOURS = 6;

export const deleteUploadFilesJob: Job<UploadIdentity> = {
  name: 'deleteUploadFiles',
  run: deleteUploadFiles,
};

async function deleteUploads(
  context: ServerContext,
  transaction: Database,
  conditions: [SQL, ...SQL[]],
): Promise<number> {
  const deletedUploads = await transaction
    .delete(uploads)
    .where(and(...conditions))
    .returning();
  for (const upload of deletedUploads) {
    await deleteOutputs(context, transaction, upload, upload.outputs);
    await enqueueJob(transaction, deleteUploadFilesJob, { id: upload.id, ownerId: upload.ownerId });
  }
  return deletedUploads.length;
}

export async function deleteUpload(
  context: ServerContext,
  ownerId: string,
  uploadId: string,
): Promise<void> {
  const deletedCount = await context.database.transaction((transaction) =>
    deleteUploads(context, transaction, [eq(uploads.id, uploadId), eq(uploads.ownerId, ownerId)]),
  );
  if (deletedCount === 0) throw createNotFoundError('upload', uploadId);
}

export async function deleteUploadsOfAccount(
  context: ServerContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  await deleteUploads(context, transaction, [eq(uploads.ownerId, userId)]);
}

export const cleanUpUploadsJob: Job = {
  name: 'cleanUpUploads',
  schedule: '23 * * * *',
  async run(context) {
    const now = DateTime.fromJSDate(context.clock.getNow());
    await context.database.transaction(async (transaction) => {
      await deleteUploads(context, transaction, [
        inArray(uploads.state, ['uploading', 'failed']),
        eq(uploads.outputs, []),
        lt(uploads.updatedAt, now.minus({ days: ABANDONED_UPLOAD_DAYS }).toJSDate()),
      ]);
      await transaction
        .update(uploads)
        .set({ state: 'failed', failure: { code: 'processingError' }, updatedAt: now.toJSDate() })
        .where(
          and(
            eq(uploads.state, 'processing'),
            lt(uploads.updatedAt, now.minus({ hours: PROCESSING_TIMEOUT_HOURS }).toJSDate()),
          ),
        );
    });
  },
};
