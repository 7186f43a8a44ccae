import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { ERRORS, type Lock, type Locker, type RequestRelease } from '@tus/server';
import { and, eq, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { uploadLocks } from '../tables';

/** The lock of a killed process expires after this time. */
const LEASE_SEC = 10;
const RENEWAL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 100;
const ACQUISITION_TIMEOUT_MS = 30_000;

function createLock({ database, logger }: ServerContext, contentKey: string): Lock {
  const holderId = randomUUID();
  const isResource = eq(uploadLocks.contentKey, contentKey);
  const isOwnLock = and(isResource, eq(uploadLocks.holderId, holderId));
  const expiresAt = sql`now() + make_interval(secs => ${LEASE_SEC})`;
  let renewalTimer: NodeJS.Timeout | undefined;

  async function tryToAcquire(): Promise<boolean> {
    const lease = { holderId, expiresAt, isReleaseRequested: false };
    const rows = await database
      .insert(uploadLocks)
      .values({ contentKey, ...lease })
      .onConflictDoUpdate({
        target: uploadLocks.contentKey,
        set: lease,
        setWhere: lt(uploadLocks.expiresAt, sql`now()`),
      })
      .returning();
    return rows.length > 0;
  }

  async function renewLease(requestRelease: RequestRelease): Promise<void> {
    const [lease] = await database
      .update(uploadLocks)
      .set({ expiresAt })
      .where(isOwnLock)
      .returning()
      .catch((error: unknown) => {
        logger.warn({ err: error }, 'Upload lock renewal failed');
        return [];
      });
    if (!lease || lease.isReleaseRequested) await requestRelease();
  }

  return {
    async lock(signal, requestRelease) {
      const timeoutSignal = AbortSignal.timeout(ACQUISITION_TIMEOUT_MS);
      while (!(await tryToAcquire())) {
        if (signal.aborted || timeoutSignal.aborted) throw ERRORS.ERR_LOCK_TIMEOUT;
        await database.update(uploadLocks).set({ isReleaseRequested: true }).where(isResource);
        await sleep(RETRY_INTERVAL_MS);
      }
      renewalTimer = setInterval(() => void renewLease(requestRelease), RENEWAL_INTERVAL_MS);
    },
    async unlock() {
      clearInterval(renewalTimer);
      await database.delete(uploadLocks).where(isOwnLock);
    },
  };
}

/**
 * Returns a tus locker that works across API processes. A new request ends the one that holds the
 * lock, whose client has usually lost its connection. The lock is a renewed lease because an
 * advisory lock would occupy a database connection for as long as a slow phone sends a chunk.
 */
export function createDatabaseLocker(context: ServerContext): Locker {
  return { newLock: (contentKey) => createLock(context, contentKey) };
}
