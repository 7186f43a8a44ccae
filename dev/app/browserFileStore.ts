import { checkDownloadSize, type FileStore } from '@/services/fileStore';

const objectUrlsByPath = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('cuebird-files');
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(blob));
  objectUrlsByPath.delete(path);
}

async function listEntries(path: string): Promise<Request[]> {
  const requests = await (await openCache()).keys();
  return requests.filter(({ url }) => `${new URL(url).pathname}/`.startsWith(`/${path}/`));
}

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export const browserFileStore: FileStore = {
  async getUri(path) {
    const response = await (await openCache()).match(`/${path}`);
    if (!response) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await response.blob());
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
  moveFile: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),
  async downloadFile(url, path, options = {}) {
    const response = await fetch(url, { signal: options.signal, cache: 'no-store' });
    if (!response.ok) throw new Error(`Download of ${path} answered ${response.status}`);
    const blob = await response.blob();
    options.onProgress?.(blob.size);
    checkDownloadSize(blob.size, options);
    await writeBlob(path, blob);
  },
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  async readText(path) {
    const response = await (await openCache()).match(`/${path}`);
    return response ? response.text() : null;
  },
  createFormPart: readBlob,
  async readRange(uri, start, length) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(start, start + length).arrayBuffer());
  },
  async deleteRecursively(path) {
    const cache = await openCache();
    for (const request of await listEntries(path)) await cache.delete(request);
  },
  async getDirectoryByteCount(path) {
    const cache = await openCache();
    let byteCount = 0;
    for (const request of await listEntries(path)) {
      const blob = await (await cache.match(request))?.blob();
      byteCount += blob?.size ?? 0;
    }
    return byteCount;
  },
  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
