import { FileStore } from '@tus/file-store';
import { S3Store } from '@tus/s3-store';
import { ERRORS, Upload, type DataStore } from '@tus/server';
import { memoize, noop } from 'es-toolkit';

import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import { getS3Settings } from '../../media/s3Settings';
import type { UploadRow } from '../tables';
import { getContentKey, getUploadPrefix, type UploadIdentity } from '../uploadKeys';
import { createDatabaseLocker } from './databaseLocker';

/** Returns the tus store. It shares the MediaStore's directory or bucket, and so its keys. */
export const getContentStore = memoize((config: Config): DataStore => {
  const s3ClientConfig = getS3Settings(config);
  return s3ClientConfig
    ? new S3Store({ s3ClientConfig })
    : new FileStore({ directory: config.MEDIA_DIRECTORY });
});

export async function createContentResource(
  context: ServerContext,
  upload: UploadRow,
): Promise<void> {
  const resource = new Upload({ id: getContentKey(upload), size: upload.sizeBytes, offset: 0 });
  await getContentStore(context.config).create(resource);
}

/** Ends a running transfer and deletes every file of the upload, unfinished S3 parts included. */
export async function deleteUploadFiles(
  context: ServerContext,
  upload: UploadIdentity,
): Promise<void> {
  const contentKey = getContentKey(upload);
  const lock = createDatabaseLocker(context).newLock(contentKey);
  await lock.lock(new AbortController().signal, noop);
  try {
    await getContentStore(context.config)
      .remove(contentKey)
      .catch((error: unknown) => {
        // The S3 store also reports a completed upload as not found.
        if (error !== ERRORS.FILE_NOT_FOUND) throw error;
      });
    await context.mediaStore.deleteRecursively(getUploadPrefix(upload));
  } finally {
    await lock.unlock();
  }
}
