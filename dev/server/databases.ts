import { OperatorError } from '@cuebird/server/operatorError';
import pg from 'pg';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function queryServer(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { username, host } = new URL(databaseUrl);
    throw new OperatorError(
      `PostgreSQL at ${host} refused role "${username}" (${error.message || error.code}): start it and create the role as the README shows, or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function listDatabaseNames(databaseUrl: string): Promise<string[]> {
  const result = await queryServer(databaseUrl, 'select datname from pg_database');
  return result.rows.map((row) => row.datname);
}

export async function createDatabaseIfAbsent(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  if ((await listDatabaseNames(databaseUrl)).includes(getDatabaseName(databaseUrl))) return;
  const source = templateUrl ? quoteDatabaseName(templateUrl) : "template0 encoding 'UTF8'";
  await queryServer(
    databaseUrl,
    `create database ${quoteDatabaseName(databaseUrl)} template ${source}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(databaseUrl, `drop database if exists ${quoteDatabaseName(databaseUrl)}`);
}
