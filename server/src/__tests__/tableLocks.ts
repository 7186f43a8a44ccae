import { sql } from 'drizzle-orm';
import { vi } from 'vitest';

export const POLLING = { timeout: 100_000, interval: 100 };

const BLOCKED_CONNECTIONS = sql`from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;

/** Blocks every write to the tables, which holds a transaction at a known point until unlock. */
export async function lockTables(database, tableNames) {
  const client = await database.$client.connect();
  await client.query(`begin; lock table ${tableNames.join()} in exclusive mode`);
  return {
    waitForBlockedConnections: (count) =>
      vi.waitUntil(
        async () => (await database.execute(sql`select ${BLOCKED_CONNECTIONS}`)).rowCount >= count,
        POLLING,
      ),
    terminateBlockedConnections: () =>
      database.execute(sql`select pg_terminate_backend(pid) ${BLOCKED_CONNECTIONS}`),
    unlock: () => client.release(true),
  };
}
