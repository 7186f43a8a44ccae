import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 20_000;

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

export function connectDatabase(databaseUrl: string, logger: Logger): PooledDatabase {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a plan with a high estimated cost takes longer than any of our queries runs.
    onConnect: (client) => client.query('set jit = off'),
  });
  // Without these listeners, a lost connection is an uncaught exception.
  const logLostConnection = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return drizzle({ client: pool, casing: 'snake_case' });
}
