import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

import { runMain, waitForShutdownSignal } from '@cuebird/server/entries/process';

import { runDevServer } from './runDevServer';

const DEFAULT_EXPO_PORT = '8081';

async function runExpo(apiUrl: string): Promise<void> {
  const expoPort = process.env.EXPO_PORT || DEFAULT_EXPO_PORT;
  console.log('\nOn a phone: join this network, then scan the QR code below with Expo Go.');
  console.log(`Browser preview: http://localhost:${expoPort}\n`);

  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [expoCliPath, 'start', '--port', expoPort, ...process.argv.slice(2)],
    {
      cwd: path.resolve(import.meta.dirname, '..'),
      env: { ...process.env, EXPO_PUBLIC_API_PORT: new URL(apiUrl).port },
      stdio: 'inherit',
    },
  );
  await Promise.race([once(expo, 'exit'), waitForShutdownSignal()]);
  expo.kill();
}

await runMain(() => runDevServer(runExpo));
