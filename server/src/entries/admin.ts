import { Command } from 'commander';

import { parseConfig, readEnvironment } from '../config';
import type { ServerContext } from '../context';
import { closeContext, createContext } from '../createContext';
import { migrateDatabase } from '../database/migrate';
import { FEATURES } from '../features';
import { checkDatabase, runMain } from './process';

// No command sends mail or signs a URL, so only DATABASE_URL and the media settings are required.
const UNUSED_SETTINGS = {
  SIGNING_SECRET: crypto.randomUUID(),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'admin@localhost',
};

await runMain(async () => {
  let context: ServerContext | undefined;

  function getContext(): ServerContext {
    if (!context) throw new Error('getContext was called outside the action of a command');
    return context;
  }

  const program = new Command('npm run admin --').hook('preAction', async () => {
    context = await createContext(parseConfig({ ...readEnvironment(), ...UNUSED_SETTINGS }));
    await checkDatabase(context);
    await migrateDatabase(context);
  });
  program
    .command('migrate')
    .description('Apply pending database migrations, as every other command also does first')
    .action(() => console.log('The database is up to date.'));
  for (const feature of FEATURES) feature.addAdminCommands?.(program, getContext);

  await program.parseAsync();
  if (context) await closeContext(context);
});
