import { importContent } from '@cuebird/server/catalogue/importContent';
import { migrateDatabase } from '@cuebird/server/database/migrate';
import { checkFfmpeg } from '@cuebird/server/entries/process';
import { startWorker } from '@cuebird/server/jobs/worker';

import { createDatabaseIfAbsent } from './databases';
import { seedDemoData } from './demo/seedDemoData';
import { TEST_LOGINS } from './demo/testLogins';
import { getDevDatabaseUrl } from './devConfig';
import { startDevServer } from './devServer';

/** Runs the API and the worker on the development database until waitUntilStopped resolves. */
export async function runDevServer(
  waitUntilStopped: (apiUrl: string) => Promise<unknown>,
): Promise<void> {
  await checkFfmpeg();
  await createDatabaseIfAbsent(getDevDatabaseUrl());
  const server = await startDevServer({
    onCode: (recipient, code) => console.log(`Verification code for ${recipient}: ${code}`),
    async prepareData(context) {
      console.log('Migrating the database and loading the catalogue...');
      await migrateDatabase(context);
      await importContent(context);
    },
  });
  await server.context.scorer.start();
  const worker = await startWorker(server.context);
  await seedDemoData(server.context);

  console.log(`\nThe Cuebird API is ready at ${server.url}`);
  console.log(
    'Sign in with any e-mail address or mobile number; each code is printed here. Test logins:',
  );
  for (const [kind, login] of Object.entries(TEST_LOGINS))
    console.log(`  ${kind.padEnd(10)} ${login.recipient}`);

  await waitUntilStopped(server.url);
  await worker.stop();
  await server.close();
}
