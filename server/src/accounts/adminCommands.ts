import { ROLES, type Role } from '@cuebird/domain/accounts/profile';
import { parseRecipient } from '@cuebird/domain/accounts/recipient';
import { Argument, type Command } from 'commander';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { OperatorError } from '../operatorError';
import { users, type UserRow } from './tables';

/** Finds the account that an operator named by e-mail address or phone number. */
export async function getUserByRecipient(context: ServerContext, input: string): Promise<UserRow> {
  const address = parseRecipient(input, context.config.DEFAULT_PHONE_COUNTRY)?.address ?? input;
  const [user] = await context.database.select().from(users).where(eq(users.recipient, address));
  if (!user)
    throw new OperatorError(
      `No account has recipient ${address}. The learner must sign in once first.`,
    );
  return user;
}

export function addAccountCommands(program: Command, getContext: () => ServerContext): void {
  program
    .command('grant-role')
    .description('Set the role of an account')
    .argument('<recipient>', 'e-mail address or phone number')
    .addArgument(new Argument('<role>').choices(ROLES))
    .action(async (recipient: string, role: Role) => {
      const context = getContext();
      const user = await getUserByRecipient(context, recipient);
      await context.database.update(users).set({ role }).where(eq(users.id, user.id));
      console.log(`${user.recipient} now has role ${role}.`);
    });
}
