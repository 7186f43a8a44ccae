import { delay, identity, noop } from 'es-toolkit';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createTakeQueue } from '../takeQueue';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it.each([
  [900, false],
  [1100, true],
])('reports a wait of %i ms as isOverloaded %s', async (waitMs, expected) => {
  const queue = createTakeQueue(1);
  queue.enqueue(1, () => delay(waitMs));

  const isOverloaded = queue.enqueue(1, identity);
  await vi.advanceTimersByTimeAsync(waitMs);

  expect(await isOverloaded).toBe(expected);
});

it('refuses a take while 100 MB are queued', async () => {
  const queue = createTakeQueue(1);
  queue.enqueue(100_000_000, () => delay(1000));

  await expect(queue.enqueue(1, noop)).rejects.toMatchObject({ statusCode: 503 });
});

it('accepts takes again after one has failed', async () => {
  const queue = createTakeQueue(1);
  await queue.enqueue(100_000_000, () => Promise.reject(new Error('Disk full'))).catch(noop);

  expect(await queue.enqueue(1, async () => 'stored')).toBe('stored');
});
