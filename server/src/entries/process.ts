import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import type { ServerContext } from '../context';
import { redactError } from '../logger';
import { OperatorError } from '../operatorError';

/** Runs the main function of an entry point, and exits with status 1 if it fails. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : redactError(error));
    process.exit(1);
  }
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}

export async function checkFfmpeg(): Promise<void> {
  await promisify(execFile)('ffmpeg', ['-version']).catch(() => {
    throw new OperatorError('ffmpeg 5 or newer is required, and no ffmpeg was found on PATH.');
  });
}

export async function checkDatabase({ database }: ServerContext): Promise<void> {
  await database.$client.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `PostgreSQL does not answer at DATABASE_URL: ${error.message || error.code}.`,
    );
  });
}
