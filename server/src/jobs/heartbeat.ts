import { lt, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { workerHeartbeats } from './tables';

export const HEARTBEAT_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT_SEC = 30;

/**
 * Marks poolId as alive and releases the jobs of workers whose heartbeat has stopped.
 * graphile-worker alone keeps the jobs of a killed worker locked for four hours.
 */
export async function recordHeartbeat(database: Database, poolId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction
      .insert(workerHeartbeats)
      .values({ poolId })
      .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { seenAt: sql`now()` } });
    const stoppedWorkers = await transaction
      .delete(workerHeartbeats)
      .where(
        lt(workerHeartbeats.seenAt, sql`now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SEC})`),
      )
      .returning();
    for (const worker of stoppedWorkers) {
      await transaction.execute(
        sql`select graphile_worker.force_unlock_workers(array[${worker.poolId}])`,
      );
    }
  });
}
