import { getEpisodeEndpoint } from '@cuebird/domain/listen/endpoints';
import { episodeSummarySchema, type EpisodeSummary } from '@cuebird/domain/listen/episode';
import { omit } from 'es-toolkit';
import PQueue from 'p-queue';
import { createStore } from 'zustand';

import type { Account, AccountService } from '@/services/account';
import { subscribeToReconnect } from '@/services/connectivity';
import { downloadsStore, selectDownload, type Download } from '@/storage/listenStores';
import { reportStorageError } from '@/storage/storedValues';

import { classifyRequestFailure, diagnoseMediaFailure, getEpisodePaths } from './episodeSources';

// Room for takes, and for the stores that hold unsent work.
const RESERVED_BYTE_COUNT = 20_000_000;

/** Downloads episodes one at a time, and resumes its queue after a restart or a reconnection. */
export class DownloadManager implements AccountService {
  /** From 0 to 1, for the episode in transfer. */
  readonly progressStore = createStore<Partial<Record<string, number>>>(() => ({}));
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly abortControllers = new Map<string, AbortController>();
  private readonly unsubscribeFromReconnect = subscribeToReconnect(() => this.resumeDownloads());

  constructor(private readonly account: Account) {
    void this.findDeletedFiles()
      .catch(reportStorageError)
      .then(() => this.resumeDownloads());
  }

  downloadEpisode(listedEpisode: EpisodeSummary): void {
    const episode = episodeSummarySchema.parse(listedEpisode);
    const store = this.account.getStore(downloadsStore);
    const download = selectDownload(store.getState(), episode.id);
    if (download?.status === 'downloaded' || this.abortControllers.has(episode.id)) return;
    if (download) this.setStatus(episode.id, 'queued');
    else store.setState({ downloads: [{ episode, status: 'queued' }, ...this.listDownloads()] });

    const abortController = new AbortController();
    this.abortControllers.set(episode.id, abortController);
    void this.queue.add(() => this.runDownload(episode.id, abortController.signal));
  }

  /** Cancels or deletes the downloads of episodeIds. */
  async removeDownloads(episodeIds: string[]): Promise<void> {
    const downloads = this.listDownloads().filter(
      ({ episode }) => !episodeIds.includes(episode.id),
    );
    this.account.getStore(downloadsStore).setState({ downloads });
    for (const episodeId of episodeIds) {
      this.abortControllers.get(episodeId)?.abort();
      this.abortControllers.delete(episodeId);
    }
    await Promise.all(episodeIds.map((episodeId) => this.deleteFiles(episodeId)));
  }

  stop(): void {
    this.unsubscribeFromReconnect();
    this.queue.pause();
    this.abortControllers.forEach((abortController) => abortController.abort());
  }

  private listDownloads(): Download[] {
    return this.account.getStore(downloadsStore).getState().downloads;
  }

  private setStatus(episodeId: string, status: Download['status']): void {
    const downloads = this.listDownloads().map((download) =>
      download.episode.id === episodeId ? { ...download, status } : download,
    );
    this.account.getStore(downloadsStore).setState({ downloads });
  }

  /** A restored backup can hold the list of downloads without their files. */
  private async findDeletedFiles(): Promise<void> {
    for (const { episode, status } of this.listDownloads()) {
      const { audioPath } = getEpisodePaths(this.account, episode.id);
      if (status === 'downloaded' && !(await this.account.services.fileStore.getUri(audioPath)))
        this.setStatus(episode.id, 'interrupted');
    }
  }

  private resumeDownloads(): void {
    for (const { episode, status } of this.listDownloads().toReversed()) {
      if (status === 'queued' || status === 'interrupted') this.downloadEpisode(episode);
    }
  }

  private deleteFiles(episodeId: string): Promise<void> {
    const { directory } = getEpisodePaths(this.account, episodeId);
    return this.account.services.fileStore.deleteRecursively(directory).catch(reportStorageError);
  }

  private async hasFreeSpace(byteCount: number): Promise<boolean> {
    const freeByteCount = await this.account.services.fileStore.getFreeByteCount();
    return freeByteCount >= byteCount + RESERVED_BYTE_COUNT;
  }

  private async runDownload(episodeId: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const status = await this.transferFiles(episodeId, signal).catch(classifyRequestFailure);
    if (status !== 'downloaded' || signal.aborted) await this.deleteFiles(episodeId);
    this.progressStore.setState((progressById) => omit(progressById, [episodeId]), true);
    if (signal.aborted) return;
    this.abortControllers.delete(episodeId);
    this.setStatus(episodeId, status);
  }

  private async transferFiles(episodeId: string, signal: AbortSignal): Promise<Download['status']> {
    const { api, services } = this.account;
    // The list's signed URL may have expired while the download was queued.
    const episode = await api.call(getEpisodeEndpoint, { params: { id: episodeId } });
    if (!(await this.hasFreeSpace(episode.sizeBytes))) return 'diskFull';

    const audioUrl = api.resolveUrl(episode.audioUrl);
    const { audioPath, manifestPath } = getEpisodePaths(this.account, episodeId);
    try {
      await services.fileStore.writeText(manifestPath, JSON.stringify(episode));
      await services.fileStore.downloadFile(audioUrl, audioPath, {
        signal,
        expectedByteCount: episode.sizeBytes,
        onProgress: (byteCount) =>
          this.progressStore.setState({ [episodeId]: byteCount / episode.sizeBytes }),
      });
      return 'downloaded';
    } catch {
      if (!(await this.hasFreeSpace(episode.sizeBytes))) return 'diskFull';
      return diagnoseMediaFailure(this.account, audioUrl);
    }
  }
}

export function createDownloadManager(account: Account): DownloadManager {
  return new DownloadManager(account);
}
