import type { Page, PageQuery } from '@cuebird/domain/api/pages';
import type { StorageUsage } from '@cuebird/domain/uploads/endpoints';
import { MEGABYTE } from '@cuebird/domain/uploads/limits';
import type { Upload, UploadSummary } from '@cuebird/domain/uploads/upload';
import { and, desc, eq, getTableColumns, sql, sum } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import { getLearnerSummaryColumns } from '../accounts/learnerSummaries';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { signMediaUrl, signOptionalMediaUrl } from '../media/mediaUrls';
import { uploads, type UploadRow } from './tables';
import { getOutputCoverKey } from './uploadKeys';

export const timeAndIdCursorSchema = z.tuple([z.iso.datetime(), z.uuid()]);

type UploadSummaryRow = Omit<UploadRow, 'lines'> & { lineCount: number };

/** Leaves out the lines, which can be hundreds of kilobytes for each row. */
export const uploadSummaryColumns = {
  ...omit(getTableColumns(uploads), ['lines']),
  lineCount: sql<number>`jsonb_array_length(${uploads.lines})`,
};

export function convertToUploadSummary(
  context: ServerContext,
  upload: UploadSummaryRow,
): UploadSummary {
  return {
    ...pick(upload, ['id', 'ownerId', 'type', 'title', 'lang', 'level', 'sizeBytes', 'durationMs']),
    ...pick(upload, ['state', 'reason', 'failure', 'revision', 'lineCount']),
    contentUrl: `/uploads/${upload.id}/content`,
    coverUrl: signOptionalMediaUrl(context, getOutputCoverKey(upload, 0)),
    updatedAt: upload.updatedAt.toISOString(),
  };
}

export async function describeUpload(context: ServerContext, upload: UploadRow): Promise<Upload> {
  const [owner] = await context.database
    .select(getLearnerSummaryColumns(users))
    .from(users)
    .where(eq(users.id, upload.ownerId));
  const outputs = upload.outputs.map((output, index) => ({
    ...pick(output, ['id', 'startMs', 'endMs', 'lineCount']),
    mediaUrl: signMediaUrl(context, output.mediaKey),
    coverUrl: signOptionalMediaUrl(context, getOutputCoverKey(upload, index)),
    backgroundUrl: signOptionalMediaUrl(context, output.backgroundKey),
  }));
  return {
    ...convertToUploadSummary(context, { ...upload, lineCount: upload.lines.length }),
    owner,
    fileUrl: outputs.at(0)?.mediaUrl ?? null,
    lines: upload.lines,
    outputs,
  };
}

export async function findUpload(database: Database, id: string): Promise<UploadRow | undefined> {
  const [upload] = await database.select().from(uploads).where(eq(uploads.id, id));
  return upload;
}

/** Returns the row, locked until transaction ends. */
export async function lockUpload(
  transaction: Database,
  id: string,
): Promise<UploadRow | undefined> {
  const [upload] = await transaction.select().from(uploads).where(eq(uploads.id, id)).for('update');
  return upload;
}

export async function getUpload(
  context: ServerContext,
  learner: Learner,
  uploadId: string,
): Promise<Upload> {
  const upload = await findUpload(context.database, uploadId);
  if (!upload || (upload.ownerId !== learner.id && learner.role !== 'moderator')) {
    throw createNotFoundError('upload', uploadId);
  }
  return describeUpload(context, upload);
}

export async function getStorageUsage(
  { config }: ServerContext,
  database: Database,
  ownerId: string,
): Promise<StorageUsage> {
  const [{ usedBytes }] = await database
    .select({ usedBytes: sum(uploads.sizeBytes) })
    .from(uploads)
    .where(eq(uploads.ownerId, ownerId));
  return { usedBytes: Number(usedBytes), quotaBytes: config.UPLOAD_QUOTA_MB * MEGABYTE };
}

export async function listUploads(
  context: ServerContext,
  learner: Learner,
  { cursor, limit }: PageQuery,
): Promise<Page<UploadSummary>> {
  const after = decodeCursor(cursor, timeAndIdCursorSchema);
  const rows = await context.database
    .select(uploadSummaryColumns)
    .from(uploads)
    .where(
      and(
        eq(uploads.ownerId, learner.id),
        after && sql`(${uploads.createdAt}, ${uploads.id}) < ${after}`,
      ),
    )
    .orderBy(desc(uploads.createdAt), desc(uploads.id))
    .limit(limit + 1);
  return createPage(
    rows,
    limit,
    (upload) => convertToUploadSummary(context, upload),
    (upload) => [upload.createdAt, upload.id],
  );
}
