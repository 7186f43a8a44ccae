import type { Take } from '@cuebird/domain/works/work';

import type { Account } from '@/services/account';

import { getClipCacheDirectory } from './clipCache';

type TakeIdentity = Pick<Take, 'id' | 'workId'>;

export function getTakePath(account: Account, { id, workId }: TakeIdentity): string {
  return `${account.directory}/takes/${workId}/${id}.m4a`;
}

/** Returns the take's file on this device, or else its URL on the server. */
export async function getTakeUri(
  account: Account,
  take: TakeIdentity & { audioUrl?: string },
): Promise<string | null> {
  const fileUri = await account.services.fileStore.getUri(getTakePath(account, take));
  return fileUri ?? (take.audioUrl ? account.api.resolveUrl(take.audioUrl) : null);
}

export async function deleteWorkFiles(
  account: Account,
  work: { id: string; clipId: string },
): Promise<void> {
  await account.services.fileStore.deleteRecursively(`${account.directory}/takes/${work.id}`);
  await account.services.fileStore.deleteRecursively(
    `${getClipCacheDirectory(account)}/${work.clipId}`,
  );
}

export async function shareMix(account: Account, mixUrl: string): Promise<void> {
  const { api, services } = account;
  // The share sheet shows the file's name.
  const path = `${getClipCacheDirectory(account)}/shared/Cuebird.mp4`;
  await services.fileStore.downloadFile(api.resolveUrl(mixUrl), path);
  const fileUri = await services.fileStore.getUri(path);
  if (fileUri) await services.shareVideo(fileUri);
}
