import type { Take } from '@cuebird/domain/works/work';

import type { Account } from '@/services/account';

type TakeIdentity = Pick<Take, 'id' | 'workId'>;

const downloadingPaths = new Set<string>();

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

/** Returns the cached video or backing track of a clip, or starts caching it and returns its URL. */
export async function getClipMediaUri(
  account: Account,
  clipId: string,
  mediaUrl: string,
): Promise<string> {
  const { fileStore } = account.services;
  // The URL's path changes with the file; its query is only a signature.
  const path = `${account.directory}/clips/${clipId}/${mediaUrl.split('?')[0].replaceAll('/', '_')}`;
  const cachedUri = await fileStore.getUri(path);
  if (cachedUri) return cachedUri;
  const url = account.api.resolveUrl(mediaUrl);
  if (!downloadingPaths.has(path)) {
    downloadingPaths.add(path);
    fileStore
      .downloadFile(url, path)
      .catch((error) => console.warn(`Caching clip ${clipId} failed`, error))
      .finally(() => downloadingPaths.delete(path));
  }
  return url;
}

export async function deleteWorkFiles(
  account: Account,
  work: { id: string; clipId: string },
): Promise<void> {
  await account.services.fileStore.deleteRecursively(`${account.directory}/takes/${work.id}`);
  await account.services.fileStore.deleteRecursively(`${account.directory}/clips/${work.clipId}`);
}

export async function shareMix(
  { api, directory, services }: Account,
  mixUrl: string,
): Promise<void> {
  // The share sheet shows the file's name.
  const path = `${directory}/clips/shared/Cuebird.mp4`;
  await services.fileStore.downloadFile(api.resolveUrl(mixUrl), path);
  const fileUri = await services.fileStore.getUri(path);
  if (fileUri) await services.shareVideo(fileUri);
}
