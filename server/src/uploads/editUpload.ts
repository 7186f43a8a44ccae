import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { UploadFields, UploadState } from '@cuebird/domain/uploads/upload';
import { FfmpegExitError } from '@cuebird/scorer/audio/ffmpeg';
import { isEqual } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError, createNotFoundError } from '../http/apiError';
import { enqueueMediaDeletion } from '../media/jobs';
import { runInTemporaryDirectory } from '../media/localFiles';
import { consumeRateLimit } from '../rate-limits/rateLimits';
import { SUBMISSION_LIMIT } from './createUpload';
import { convertCover } from './processing/convertImages';
import type { UploadRow } from './tables';
import { changeUpload } from './uploadChanges';
import { createUploadKey } from './uploadKeys';
import { arrangeLines } from './uploadLines';
import { lockUpload } from './uploadQueries';

async function lockOwnUpload(
  transaction: Database,
  learner: Learner,
  uploadId: string,
): Promise<UploadRow> {
  const upload = await lockUpload(transaction, uploadId);
  if (upload?.ownerId !== learner.id) throw createNotFoundError('upload', uploadId);
  return upload;
}

function getStateAfterEdit(state: UploadState, haveLinesChanged: boolean): UploadState {
  if (state === 'uploading') return 'uploading';
  const needsProcessing = haveLinesChanged || state === 'processing' || state === 'failed';
  return needsProcessing ? 'processing' : 'pending';
}

/** Saves fields and submits the upload for review again. Unchanged fields retry a failed upload. */
export async function editUpload(
  context: ServerContext,
  learner: Learner,
  uploadId: string,
  fields: UploadFields,
): Promise<UploadRow> {
  await consumeRateLimit(context, SUBMISSION_LIMIT, learner.id);
  return context.database.transaction(async (transaction) => {
    const upload = await lockOwnUpload(transaction, learner, uploadId);
    const lines = arrangeLines(upload, fields);
    const haveLinesChanged = fields.lang !== upload.lang || !isEqual(lines, upload.lines);
    const hasChanged =
      haveLinesChanged || fields.title !== upload.title || fields.level !== upload.level;
    if (!hasChanged && upload.state !== 'failed') return upload;

    return changeUpload(context, transaction, upload, {
      ...fields,
      lines,
      state: getStateAfterEdit(upload.state, haveLinesChanged),
      revision: upload.revision + 1,
    });
  });
}

function readCover(image: Buffer): Promise<Buffer> {
  return runInTemporaryDirectory(async (directory) => {
    const imagePath = join(directory, 'cover');
    await writeFile(imagePath, image);
    return convertCover(imagePath).catch((error: unknown) => {
      throw error instanceof FfmpegExitError
        ? new ApiError(422, 'coverUnreadable', 'image is not a readable JPEG, PNG or WebP file')
        : error;
    });
  });
}

export async function setUploadCover(
  context: ServerContext,
  learner: Learner,
  uploadId: string,
  image: Buffer,
): Promise<UploadRow> {
  // Checks ownership before the image is decoded.
  await lockOwnUpload(context.database, learner, uploadId);
  await consumeRateLimit(context, SUBMISSION_LIMIT, learner.id);
  const cover = await readCover(image);
  return context.database.transaction(async (transaction) => {
    const upload = await lockOwnUpload(transaction, learner, uploadId);
    const coverKey = createUploadKey(upload, '.jpg');
    await context.mediaStore.writeFile(coverKey, cover);
    await enqueueMediaDeletion(transaction, [upload.coverKey]);
    return changeUpload(context, transaction, upload, {
      coverKey,
      outputs: upload.outputs.map((output, index) =>
        index === 0 ? { ...output, frameKey: null } : output,
      ),
      state: getStateAfterEdit(upload.state, false),
      revision: upload.revision + 1,
    });
  });
}
