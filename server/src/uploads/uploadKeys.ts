import { randomUUID } from 'node:crypto';

import { getAccountMediaPrefix } from '../media/mediaStore';
import type { UploadRow } from './tables';

export type UploadIdentity = Pick<UploadRow, 'id' | 'ownerId'>;

export function getUploadPrefix(upload: UploadIdentity): string {
  return `${getAccountMediaPrefix(upload.ownerId)}/uploads/${upload.id}`;
}

/** Returns the key of the bytes as they were uploaded, which no URL is ever signed for. */
export function getContentKey(upload: UploadIdentity): string {
  return `${getUploadPrefix(upload)}/content`;
}

/** Returns an unused key or key prefix among the upload's files. */
export function createUploadKey(upload: UploadIdentity, extension = ''): string {
  return `${getUploadPrefix(upload)}/${randomUUID()}${extension}`;
}

/** The creator's cover goes on the first clip. Later scenes keep their own frames. */
export function getOutputCoverKey(
  upload: Pick<UploadRow, 'coverKey' | 'outputs'>,
  outputIndex: number,
): string | null {
  const frameKey = upload.outputs.at(outputIndex)?.frameKey ?? null;
  return outputIndex === 0 ? (upload.coverKey ?? frameKey) : frameKey;
}
