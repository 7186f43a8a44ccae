import { FileStore } from '@tus/file-store';
import { ERRORS, Upload, type DataStore } from '@tus/server';
import { memoize, noop } from 'es-toolkit';

import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import { getS3Settings } from '../../media/s3Settings';
import type { UploadRow } from '../tables';
import { getContentKey, getUploadPrefix, type UploadIdentity } from '../uploadKeys';
import { createDatabaseLocker } from './databaseLocker';

/** Returns the tus store. It shares the MediaStore's directory or bucket, and so its keys. */
export const getContentStore = memoize(async (config: Config): Promise<DataStore> => {
  const s3ClientConfig = getS3Settings(config);
  if (!s3ClientConfig) return new FileStore({ directory: config.MEDIA_DIRECTORY });
  // The AWS SDK is slow to load.
  const { S3Store } = await import('@tus/s3-store');
  return new S3Store({ s3ClientConfig });
});

export async function createContentResource(
  context: ServerContext,
  upload: UploadRow,
): Promise<void> {
  const resource = new Upload({ id: getContentKey(upload), size: upload.sizeBytes, offset: 0 });
  const contentStore = await getContentStore(context.config);
  await contentStore.create(resource);
}

/** Ends a running transfer and deletes every file of the upload, unfinished S3 parts included. */
export async function deleteUploadFiles(
  context: ServerContext,
  upload: UploadIdentity,
): Promise<void> {
  const contentStore = await getContentStore(context.config);
  const contentKey = getContentKey(upload);
  const lock = createDatabaseLocker(context).newLock(contentKey);
  await lock.lock(new AbortController().signal, noop);
  try {
    await contentStore.remove(contentKey).catch((error: unknown) => {
      // The S3 store also reports a completed upload as not found.
      if (error !== ERRORS.FILE_NOT_FOUND) throw error;
    });
    await context.mediaStore.deleteRecursively(getUploadPrefix(upload));
  } finally {
    await lock.unlock();
  }
}
