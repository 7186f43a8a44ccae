import type { UploadFailure } from '@cuebird/domain/uploads/upload';
import { and, eq, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Job } from '../../jobs/job';
import { uploads } from '../tables';
import { createUploadKey } from '../uploadKeys';
import { replaceOutputs } from '../uploadOutputs';
import { produceOutputs, type ProducedUpload } from './produceOutputs';
import { UploadFailureError } from './uploadFailureError';

interface ProcessingPayload {
  uploadId: string;
  revision: number;
}

/** Matches the upload unless it was edited, deleted or processed since the job was enqueued. */
function matchAwaitingUpload({ uploadId, revision }: ProcessingPayload): SQL | undefined {
  return and(
    eq(uploads.id, uploadId),
    eq(uploads.revision, revision),
    eq(uploads.state, 'processing'),
  );
}

/** Resolves to false when the upload no longer awaits this result. */
function saveResult(
  context: ServerContext,
  payload: ProcessingPayload,
  { durationMs, outputs, contents }: ProducedUpload,
): Promise<boolean> {
  return context.database.transaction(async (transaction) => {
    const [previous] = await transaction
      .select({ outputs: uploads.outputs })
      .from(uploads)
      .where(matchAwaitingUpload(payload))
      .for('update');
    if (!previous) return false;
    const [upload] = await transaction
      .update(uploads)
      .set({ state: 'pending', durationMs, outputs, updatedAt: context.clock.getNow() })
      .where(eq(uploads.id, payload.uploadId))
      .returning();
    await replaceOutputs(context, transaction, upload, contents, previous.outputs);
    return true;
  });
}

async function saveFailure(
  context: ServerContext,
  payload: ProcessingPayload,
  failure: UploadFailure,
): Promise<void> {
  const durationMs = 'durationMs' in failure ? failure.durationMs : undefined;
  await context.database
    .update(uploads)
    .set({ state: 'failed', failure, durationMs, updatedAt: context.clock.getNow() })
    .where(matchAwaitingUpload(payload));
}

export const processUploadJob: Job<ProcessingPayload> = {
  name: 'processUpload',
  // A learner who waits for a mix or a score goes first.
  priority: 10,
  maxAttempts: 4,
  async run(context, payload, { isLastAttempt }) {
    const [upload] = await context.database
      .select()
      .from(uploads)
      .where(matchAwaitingUpload(payload));
    if (!upload) return;

    const keyPrefix = createUploadKey(upload);
    let isSaved = false;
    try {
      isSaved = await saveResult(
        context,
        payload,
        await produceOutputs(context, upload, keyPrefix),
      );
    } catch (error) {
      if (error instanceof UploadFailureError) {
        await saveFailure(context, payload, error.failure);
        return;
      }
      if (isLastAttempt) await saveFailure(context, payload, { code: 'processingError' });
      throw error;
    } finally {
      if (!isSaved) await context.mediaStore.deleteRecursively(keyPrefix);
    }
  },
};
