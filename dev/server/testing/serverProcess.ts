import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import type { Config } from '@cuebird/server/config';
import { pickBy, retry } from 'es-toolkit';

const ENTRY_DIRECTORY = path.resolve(import.meta.dirname, '../../../server/src/entries');
const HEALTH_POLLING = { delay: 100, retries: 1200 };

/** Starts a production entry point as a process of its own, on the database and media of config. */
export function spawnServerProcess(
  entry: 'api' | 'worker',
  config: Config,
  port = 0,
): ChildProcess {
  const textSettings = pickBy(config, (value) => typeof value === 'string') as NodeJS.ProcessEnv;
  const entryPath = path.join(ENTRY_DIRECTORY, `${entry}.ts`);
  return spawn(process.execPath, ['--import', 'tsx', entryPath], {
    // This directory has no .env, so the process has no settings but these.
    cwd: ENTRY_DIRECTORY,
    env: {
      ...textSettings,
      PATH: process.env.PATH,
      PORT: String(port),
      SCORER_THREAD_COUNT: String(config.SCORER_THREAD_COUNT),
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts an API process and waits until it answers. */
export async function startApiProcess(
  config: Config,
): Promise<{ apiUrl: string; apiProcess: ChildProcess }> {
  const port = await findFreePort();
  const apiProcess = spawnServerProcess('api', config, port);
  const apiUrl = `http://127.0.0.1:${port}`;
  await retry(() => fetch(`${apiUrl}/health`), HEALTH_POLLING);
  return { apiUrl, apiProcess };
}

export async function killProcess(childProcess: ChildProcess): Promise<void> {
  if (childProcess.kill('SIGKILL')) await once(childProcess, 'exit');
}
