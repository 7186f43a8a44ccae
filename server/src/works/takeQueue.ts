import { Semaphore } from 'es-toolkit';

import { ApiError } from '../http/apiError';

const OVERLOAD_DELAY_MS = 1000;
const MAX_QUEUED_BYTE_COUNT = 100_000_000;

/** Limits the takes in progress, so that other requests get CPU time and database connections. */
export interface TakeQueue {
  /**
   * Runs handleTake in arrival order. isOverloaded is true when the take waited longer than
   * OVERLOAD_DELAY_MS. Past MAX_QUEUED_BYTE_COUNT it throws 503, and the app sends the take again.
   */
  enqueue<Result>(
    byteCount: number,
    handleTake: (isOverloaded: boolean) => Promise<Result>,
  ): Promise<Result>;
}

export function createTakeQueue(concurrency: number): TakeQueue {
  const semaphore = new Semaphore(concurrency);
  let queuedByteCount = 0;

  return {
    async enqueue(byteCount, handleTake) {
      if (queuedByteCount + byteCount > MAX_QUEUED_BYTE_COUNT) {
        const message = `Queued takes exceed ${MAX_QUEUED_BYTE_COUNT} bytes`;
        throw new ApiError(503, 'serviceUnavailable', message);
      }
      const enqueuedAtMs = performance.now();
      queuedByteCount += byteCount;
      await semaphore.acquire();
      try {
        return await handleTake(performance.now() - enqueuedAtMs > OVERLOAD_DELAY_MS);
      } finally {
        queuedByteCount -= byteCount;
        semaphore.release();
      }
    },
  };
}
