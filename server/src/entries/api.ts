import { importContent } from '../catalogue/importContent';
import { parseConfig, readEnvironment } from '../config';
import { closeContext, createContext } from '../createContext';
import { migrateDatabase } from '../database/migrate';
import { buildServer } from '../http/buildServer';
import { startListening, stopListening } from '../http/listen';
import { checkDatabase, checkFfmpeg, runMain, waitForShutdownSignal } from './process';

await runMain(async () => {
  const context = await createContext(parseConfig(readEnvironment()));
  await checkDatabase(context);
  await migrateDatabase(context);
  await Promise.all([checkFfmpeg(), importContent(context)]);
  const server = await buildServer(context);
  await startListening(server, context.config);
  await context.scorer.start();

  await waitForShutdownSignal();
  await stopListening(server);
  await closeContext(context);
});
