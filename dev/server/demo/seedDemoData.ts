import type { ServerContext } from '@cuebird/server/context';

import { seedCommunity } from './seedCommunity';
import { seedAccount, TEST_LOGINS } from './testLogins';

/** Creates what is missing of the test logins and the demo community. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  for (const login of Object.values(TEST_LOGINS)) await seedAccount(context, login);
  await seedCommunity(context);
}
