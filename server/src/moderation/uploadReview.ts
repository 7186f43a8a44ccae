import type { Page, PageQuery } from '@cuebird/domain/api/pages';
import type { QueuedUpload, UploadDecision } from '@cuebird/domain/moderation/endpoints';
import { isProcessed } from '@cuebird/domain/uploads/upload';
import { and, asc, eq, sql } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import { getLearnerSummaryColumns } from '../accounts/learnerSummaries';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError, createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { addInboxItem } from '../inbox/inboxItems';
import { uploads, type UploadRow } from '../uploads/tables';
import { changeUpload } from '../uploads/uploadChanges';
import {
  convertToUploadSummary,
  lockUpload,
  timeAndIdCursorSchema,
  uploadSummaryColumns,
} from '../uploads/uploadQueries';
import { recordDecision } from './decisionLog';

export async function listQueuedUploads(
  context: ServerContext,
  { cursor, limit }: PageQuery,
): Promise<Page<QueuedUpload>> {
  const after = decodeCursor(cursor, timeAndIdCursorSchema);
  const rows = await context.database
    .select({ upload: uploadSummaryColumns, owner: getLearnerSummaryColumns(users) })
    .from(uploads)
    .innerJoin(users, eq(users.id, uploads.ownerId))
    .where(
      and(
        eq(uploads.state, 'pending'),
        after && sql`(${uploads.updatedAt}, ${uploads.id}) > ${after}`,
      ),
    )
    .orderBy(asc(uploads.updatedAt), asc(uploads.id))
    .limit(limit + 1);
  return createPage(
    rows,
    limit,
    ({ upload, owner }) => ({ ...convertToUploadSummary(context, upload), owner }),
    ({ upload }) => [upload.updatedAt, upload.id],
  );
}

/** Rejects a locked upload, or approves it when rejectionReason is null, and tells its owner. */
export async function applyReview(
  context: ServerContext,
  transaction: Database,
  upload: UploadRow,
  rejectionReason: string | null,
): Promise<UploadRow> {
  const subject = { uploadId: upload.id, title: upload.title };
  await addInboxItem(transaction, {
    userId: upload.ownerId,
    event:
      rejectionReason === null
        ? { kind: 'uploadApproved', ...subject }
        : { kind: 'uploadRejected', ...subject, reason: rejectionReason },
    createdAt: context.clock.getNow(),
  });
  return changeUpload(context, transaction, upload, {
    state: rejectionReason === null ? 'approved' : 'rejected',
    reason: rejectionReason,
  });
}

/** Approves or rejects an upload. A decision can be reversed, and repeating one changes nothing. */
export function decideUpload(
  context: ServerContext,
  moderator: Learner,
  uploadId: string,
  request: UploadDecision,
): Promise<UploadRow> {
  return context.database.transaction(async (transaction) => {
    const upload = await lockUpload(transaction, uploadId);
    if (!upload) throw createNotFoundError('upload', uploadId);
    if (request.revision !== undefined && request.revision !== upload.revision) {
      const message = `revision ${request.revision} was replaced by revision ${upload.revision}`;
      throw new ApiError(409, 'uploadEdited', message);
    }
    if (!isProcessed(upload.state)) {
      throw new ApiError(409, 'uploadNotReviewable', `Upload ${uploadId} is ${upload.state}`);
    }
    const reason = request.decision === 'reject' ? request.reason : null;
    if (upload.state !== 'pending' && upload.reason === reason) return upload;

    await recordDecision(context, transaction, {
      decision: request.decision,
      targetKind: 'upload',
      targetId: upload.id,
      title: upload.title,
      reason,
      authorId: upload.ownerId,
      moderatorId: moderator.id,
    });
    return applyReview(context, transaction, upload, reason);
  });
}
