import PQueue from 'p-queue';

import { removeSignature } from '@/data/mediaUrls';
import type { Account } from '@/services/account';

// Two concurrent downloads of one path would share a staging file.
const downloadQueue = new PQueue({ concurrency: 1 });

/** Everything below this directory can be downloaded again. */
export function getClipCacheDirectory(account: Account): string {
  return `${account.directory}/clips`;
}

/** Returns the cached video or backing track of a clip, or starts caching it and returns its URL. */
export async function getClipMediaUri(
  account: Account,
  clipId: string,
  mediaUrl: string,
): Promise<string> {
  const { fileStore } = account.services;
  const fileName = removeSignature(mediaUrl).replaceAll('/', '_');
  const path = `${getClipCacheDirectory(account)}/${clipId}/${fileName}`;
  const cachedUri = await fileStore.getUri(path);
  if (cachedUri) return cachedUri;

  const url = account.api.resolveUrl(mediaUrl);
  downloadQueue
    .add(async () => {
      if (!(await fileStore.getUri(path))) await fileStore.downloadFile(url, path);
    })
    .catch((error) => console.warn(`Caching clip ${clipId} failed`, error));
  return url;
}
