import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSession } from '@cuebird/server/accounts/sessions';
import { createRunnerOptions } from '@cuebird/server/jobs/worker';
import { runOnce } from 'graphile-worker';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../databases';
import { seedAccount, type AccountSeed } from '../demo/testLogins';
import { getDevDatabaseUrl } from '../devConfig';
import { startDevServer, type DevServer, type DevServerOptions } from '../devServer';
import { createTestApiClient, type TestApiClient } from './apiClient';
import { getTemplateUrl, ISOLATED_ENVIRONMENT, TEMPLATE_MEDIA_DIRECTORY } from './templateDatabase';

export interface TestLearner extends TestApiClient {
  id: string;
  recipient: string;
  token: string;
}

export interface TestServer extends DevServer {
  /** A client without a session. */
  guest: TestApiClient;
  /** Creates a signed-in, onboarded account. */
  createLearner(seed?: Partial<AccountSeed>): Promise<TestLearner>;
  /** Runs the jobs that are due, and those that they enqueue. */
  runJobs(): Promise<void>;
}

/**
 * Starts the API on a free loopback port, with its own copy of the template database and its own
 * media directory. No worker runs until runJobs or startWorker is called.
 */
export async function startTestServer(options: DevServerOptions = {}): Promise<TestServer> {
  const databaseName = `${getDatabaseName(getDevDatabaseUrl())}_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfAbsent(databaseUrl, getTemplateUrl());
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'cuebird-test-'));
  await symlink(
    path.join(TEMPLATE_MEDIA_DIRECTORY, 'catalogue'),
    path.join(mediaDirectory, 'catalogue'),
  );

  const server = await startDevServer({
    ...options,
    environment: {
      ...ISOLATED_ENVIRONMENT,
      SCORER_THREAD_COUNT: '1',
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      ...options.environment,
    },
  });

  return {
    ...server,
    guest: createTestApiClient(server.url),
    async createLearner(seed) {
      const account = { recipient: `${randomUUID()}@example.com`, displayName: 'Mia', ...seed };
      const id = await seedAccount(server.context, account);
      if (!id) throw new Error(`recipient ${account.recipient} already has an account`);
      const token = await createSession(server.context, id);
      return { id, token, recipient: account.recipient, ...createTestApiClient(server.url, token) };
    },
    runJobs: () => runOnce({ ...createRunnerOptions(server.context), concurrency: 1 }),
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
