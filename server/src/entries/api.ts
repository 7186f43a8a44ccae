import { importContent } from '../catalogue/importContent';
import { parseConfig, readEnvironment } from '../config';
import { closeContext, createContext } from '../createContext';
import { migrateDatabase } from '../database/migrate';
import { buildServer } from '../http/buildServer';
import { startListening, stopListening } from '../http/listen';
import { checkDatabase, checkFfmpeg, runMain, waitForShutdownSignal } from './process';

await runMain(async () => {
  const context = createContext(parseConfig(readEnvironment()));
  await Promise.all([checkFfmpeg(), checkDatabase(context)]);
  await Promise.all([
    context.scorer.start(),
    migrateDatabase(context).then(() => importContent(context)),
  ]);
  const server = await buildServer(context);
  await startListening(server, context.config);

  await waitForShutdownSignal();
  await stopListening(server);
  await closeContext(context);
});
