import type { NewUpload } from '@cuebird/domain/uploads/endpoints';
import {
  isVideoType,
  MAX_BACKGROUND_BYTES,
  MAX_PAGE_COUNT,
  MAX_UPLOAD_BYTES,
  MEGABYTE,
} from '@cuebird/domain/uploads/limits';
import { eq } from 'drizzle-orm';
import { sum } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rateLimits';
import { uploads, type UploadRow } from './tables';
import { createContentResource } from './transfer/contentStore';
import { arrangeLines } from './uploadLines';
import { findUpload, getStorageUsage } from './uploadQueries';

/** Counts new uploads and edits, since each one costs a transcode or a moderator's time. */
export const SUBMISSION_LIMIT: RateLimit = {
  name: 'Submitting uploads',
  maxCount: 100,
  windowSec: 60 * 60,
  errorCode: 'rateLimited',
};

function checkSize(name: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    const message = `The ${name} size of ${sizeBytes} bytes exceeds the limit of ${maxBytes / MEGABYTE} MB`;
    throw new ApiError(413, 'uploadTooLarge', message);
  }
}

function checkFiles({ type, fileSizesBytes, backgroundSizeBytes }: NewUpload): void {
  checkSize(type, sum(fileSizesBytes), MAX_UPLOAD_BYTES[type]);
  checkSize('background track', backgroundSizeBytes ?? 0, MAX_BACKGROUND_BYTES);
  if (type !== 'picturebook' && fileSizesBytes.length > 1) {
    throw new ApiError(
      400,
      'invalidRequest',
      `fileSizesBytes must have one entry for type ${type}`,
    );
  }
  if (fileSizesBytes.length > MAX_PAGE_COUNT) {
    const message = `A picture book is limited to ${MAX_PAGE_COUNT} pages, got ${fileSizesBytes.length}`;
    throw new ApiError(422, 'tooManyPages', message);
  }
  if (backgroundSizeBytes !== undefined && !isVideoType(type)) {
    throw new ApiError(
      400,
      'invalidRequest',
      `backgroundSizeBytes is not allowed for type ${type}`,
    );
  }
}

/** Reserves storage and opens the tus resource. Repeating the call returns the same upload. */
export async function createUpload(
  context: ServerContext,
  learner: Learner,
  newUpload: NewUpload,
): Promise<UploadRow> {
  checkFiles(newUpload);
  const lines = arrangeLines({ ...newUpload, durationMs: null }, newUpload);
  const sizeBytes = sum(newUpload.fileSizesBytes) + (newUpload.backgroundSizeBytes ?? 0);
  await consumeRateLimit(context, SUBMISSION_LIMIT, learner.id);

  return context.database.transaction(async (transaction) => {
    // The lock keeps two simultaneous uploads from both passing the quota check.
    await transaction.select().from(users).where(eq(users.id, learner.id)).for('no key update');
    const existingUpload = await findUpload(transaction, newUpload.id);
    if (existingUpload?.ownerId === learner.id && existingUpload.sizeBytes === sizeBytes) {
      return existingUpload;
    }
    if (existingUpload) {
      throw new ApiError(409, 'idConflict', `id ${newUpload.id} belongs to another upload`);
    }
    const { usedBytes, quotaBytes } = await getStorageUsage(context, transaction, learner.id);
    const freeBytes = quotaBytes - usedBytes;
    if (sizeBytes > freeBytes) {
      const message = `The size of ${sizeBytes} bytes exceeds the ${freeBytes} bytes left in the storage quota`;
      throw new ApiError(413, 'storageQuotaExceeded', message);
    }

    const now = context.clock.getNow();
    const [upload] = await transaction
      .insert(uploads)
      .values({
        ...newUpload,
        ownerId: learner.id,
        state: 'uploading',
        lines,
        sizeBytes,
        createdAt: now,
        updatedAt: now,
      })
      .returning();
    await createContentResource(context, upload);
    return upload;
  });
}
