import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import type { ServerContext } from '../context';
import { createJobLogger } from '../jobs/jobLogger';

export const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../../migrations');

/** Runs operation while no other process migrates or imports content. */
export async function runWithSetupLock(
  context: ServerContext,
  operation: () => Promise<void>,
): Promise<void> {
  const client = await context.database.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('cuebird setup'))");
    await operation();
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

export async function migrateDatabase(context: ServerContext): Promise<void> {
  await runWithSetupLock(context, async () => {
    await migrate(context.database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({
      pgPool: context.database.$client,
      logger: createJobLogger(context.logger),
    });
  });
}
