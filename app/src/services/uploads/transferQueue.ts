import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { DetailedError } from 'tus-js-client';

import { invalidateEndpoints } from '@/data/endpointHooks';
import { UPLOAD_ENDPOINTS } from '@/data/uploads';
import { reportStorageError } from '@/storage/storedValues';
import { uploadTransfersStore, type Transfer } from '@/storage/uploadTransfers';

import type { Account, AccountService } from '../account';
import { subscribeToReconnect } from '../connectivity';
import type { PickedFile } from './pickFiles';
import { MissingFileError, sendContent } from './sendContent';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface TransferQueue extends AccountService {
  /** Moves the files out of the purgeable cache and starts to send them. */
  addTransfer(upload: { id: string; contentUrl: string }, files: PickedFile[]): Promise<void>;
  pauseTransfer(uploadId: string): void;
  resumeTransfer(uploadId: string): void;
  /** Stops the transfer, if there is one, and deletes its files. */
  removeTransfer(uploadId: string): Promise<void>;
}

function isDeletedOnServer(error: unknown): boolean {
  return error instanceof DetailedError && error.originalResponse?.getStatus() === 404;
}

/** Sends the account's unfinished uploads, starting with those left by the app's previous run. */
export function createTransferQueue(account: Account): TransferQueue {
  const { fileStore } = account.services;
  const store = account.getStore(uploadTransfersStore);
  /** Cancels the running request or the scheduled retry of each upload. */
  const cancelFunctions = new Map<string, () => void>();

  const getDirectory = (uploadId: string): string => `${account.directory}/uploads/${uploadId}`;

  function updateTransfer(uploadId: string, changes: Partial<Transfer>): void {
    store.setState(({ transfers }) => ({
      transfers: transfers.map((transfer) =>
        transfer.uploadId === uploadId ? { ...transfer, ...changes } : transfer,
      ),
    }));
  }

  function cancelAttempt(uploadId: string): void {
    cancelFunctions.get(uploadId)?.();
    cancelFunctions.delete(uploadId);
  }

  async function removeTransfer(uploadId: string): Promise<void> {
    cancelAttempt(uploadId);
    store.setState(({ transfers }) => ({
      transfers: transfers.filter((transfer) => transfer.uploadId !== uploadId),
    }));
    await fileStore.deleteRecursively(getDirectory(uploadId)).catch(reportStorageError);
  }

  function scheduleRetry(uploadId: string, delayMs: number): void {
    cancelAttempt(uploadId);
    updateTransfer(uploadId, { status: 'waiting' });
    const nextDelayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => void attemptTransfer(uploadId, nextDelayMs), delayMs);
    cancelFunctions.set(uploadId, () => clearTimeout(timer));
  }

  /** A locked phone suspends the app, so the screen stays on where the platform allows it. */
  function beginAttempt(uploadId: string): AbortSignal {
    cancelAttempt(uploadId);
    const abortController = new AbortController();
    activateKeepAwakeAsync(uploadId).catch(noop);
    cancelFunctions.set(uploadId, () => {
      abortController.abort();
      deactivateKeepAwake(uploadId).catch(noop);
    });
    return abortController.signal;
  }

  async function attemptTransfer(uploadId: string, delayMs = FIRST_RETRY_DELAY_MS): Promise<void> {
    const transfer = store.getState().transfers.find((stored) => stored.uploadId === uploadId);
    if (!transfer) return;
    const signal = beginAttempt(uploadId);
    let retryDelayMs = delayMs;
    const onProgress = (sentBytes: number): void => {
      if (sentBytes > transfer.sentBytes) retryDelayMs = FIRST_RETRY_DELAY_MS;
      updateTransfer(uploadId, { status: 'sending', sentBytes });
    };

    try {
      await sendContent(account, transfer, { signal, onProgress });
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof MissingFileError) return stopTransfer(uploadId, 'fileMissing');
      if (!isDeletedOnServer(error)) return scheduleRetry(uploadId, retryDelayMs);
    }
    await invalidateEndpoints(account.queryClient, UPLOAD_ENDPOINTS);
    await removeTransfer(uploadId);
  }

  function stopTransfer(uploadId: string, status: 'paused' | 'fileMissing'): void {
    cancelAttempt(uploadId);
    updateTransfer(uploadId, { status });
  }

  function resumeTransfer(uploadId: string): void {
    updateTransfer(uploadId, { status: 'sending' });
    void attemptTransfer(uploadId);
  }

  function attemptTransfers(statuses: Transfer['status'][]): void {
    for (const { uploadId, status } of store.getState().transfers) {
      if (statuses.includes(status)) void attemptTransfer(uploadId);
    }
  }

  attemptTransfers(['sending', 'waiting']);
  const unsubscribe = subscribeToReconnect(() => attemptTransfers(['waiting']));

  return {
    async addTransfer({ id: uploadId, contentUrl }, pickedFiles) {
      const files: Transfer['files'] = [];
      for (const [index, { uri, sizeBytes }] of pickedFiles.entries()) {
        const path = `${getDirectory(uploadId)}/${index}`;
        await fileStore.moveFile(uri, path);
        files.push({ path, sizeBytes });
      }
      const transfer: Transfer = { uploadId, contentUrl, files, sentBytes: 0, status: 'sending' };
      store.setState(({ transfers }) => ({ transfers: [...transfers, transfer] }));
      void attemptTransfer(uploadId);
    },
    pauseTransfer: (uploadId) => stopTransfer(uploadId, 'paused'),
    resumeTransfer,
    removeTransfer,
    stop() {
      unsubscribe();
      [...cancelFunctions.keys()].forEach(cancelAttempt);
    },
  };
}
