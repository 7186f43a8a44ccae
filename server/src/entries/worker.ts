import { constants, getPriority, setPriority } from 'node:os';

import { parseConfig, readEnvironment } from '../config';
import { closeContext, createContext } from '../createContext';
import { migrateDatabase } from '../database/migrate';
import { startWorker } from '../jobs/worker';
import { checkDatabase, checkFfmpeg, runMain, waitForShutdownSignal } from './process';

await runMain(async () => {
  // On a machine that it shares with the API, a backlog of jobs must not slow down requests.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const context = await createContext(parseConfig(readEnvironment()));
  await Promise.all([checkFfmpeg(), checkDatabase(context)]);
  await migrateDatabase(context);
  const worker = await startWorker(context);
  context.logger.info('Worker started');

  await waitForShutdownSignal();
  await worker.stop();
  await closeContext(context);
});
