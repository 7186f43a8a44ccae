import { createHash } from 'node:crypto';
import path from 'node:path';

import { importContent } from '@cuebird/server/catalogue/importContent';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '@cuebird/server/database/migrate';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
  listDatabaseNames,
  replaceDatabaseName,
} from '../databases';
import { getDevDatabaseUrl } from '../devConfig';
import { startDevServer } from '../devServer';

export const TEMPLATE_MEDIA_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../.cache/test-media',
);

/** Keeps a developer's `.env` from directing tests at a real port or media store. */
export const ISOLATED_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'error',
  LEADERBOARD_TIME_ZONE: undefined,
  UPLOAD_QUOTA_MB: undefined,
  S3_BUCKET: undefined,
  S3_ENDPOINT: undefined,
  S3_ACCESS_KEY_ID: undefined,
  S3_SECRET_ACCESS_KEY: undefined,
};

function getTemplatePrefix(): string {
  return `${getDatabaseName(getDevDatabaseUrl())}_template_`;
}

export function getTemplateUrl(): string {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const schemaHash = createHash('sha256')
    .update(JSON.stringify(migrations))
    .digest('hex')
    .slice(0, 8);
  return replaceDatabaseName(getDevDatabaseUrl(), getTemplatePrefix() + schemaHash);
}

async function dropOutdatedTemplates(templateUrl: string): Promise<void> {
  for (const name of await listDatabaseNames(templateUrl)) {
    if (name.startsWith(getTemplatePrefix()) && name !== getDatabaseName(templateUrl)) {
      await dropDatabase(replaceDatabaseName(templateUrl, name));
    }
  }
}

/** Creates or updates the database, with all starter content, that each test server clones. */
export async function prepareTemplateDatabase(): Promise<void> {
  const templateUrl = getTemplateUrl();
  await dropOutdatedTemplates(templateUrl);
  await createDatabaseIfAbsent(templateUrl);
  const server = await startDevServer({
    environment: {
      ...ISOLATED_ENVIRONMENT,
      DATABASE_URL: templateUrl,
      MEDIA_DIRECTORY: TEMPLATE_MEDIA_DIRECTORY,
    },
    async prepareData(context) {
      await migrateDatabase(context);
      await importContent(context);
    },
  });
  await server.close();
}
