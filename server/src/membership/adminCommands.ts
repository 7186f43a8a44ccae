import { InvalidArgumentError, type Command } from 'commander';
import { DateTime } from 'luxon';
import { z } from 'zod';

import { getUserByRecipient } from '../accounts/adminCommands';
import type { ServerContext } from '../context';
import { getMembershipSummary, grantMembership } from './membership';

const DEFAULT_DAY_COUNT = 30;
const MAX_DAY_COUNT = 3650;
const dayCountSchema = z.coerce.number().int().min(1).max(MAX_DAY_COUNT);

function parseDayCount(text: string): number {
  const result = dayCountSchema.safeParse(text);
  if (!result.success)
    throw new InvalidArgumentError(`It must be an integer from 1 to ${MAX_DAY_COUNT}.`);
  return result.data;
}

export function addMembershipCommands(program: Command, getContext: () => ServerContext): void {
  program
    .command('grant-membership')
    .description('Make an account a member from now. A membership that lasts longer is kept')
    .argument('<recipient>', 'e-mail address or phone number')
    .option('--days <count>', 'length of the membership', parseDayCount, DEFAULT_DAY_COUNT)
    .action(async (recipient: string, { days }: { days: number }) => {
      const context = getContext();
      const user = await getUserByRecipient(context, recipient);
      const memberUntil = DateTime.fromJSDate(context.clock.getNow()).toUTC().plus({ days });
      await grantMembership(context.database, user.id, memberUntil.toJSDate());
      const { subscription } = await getMembershipSummary(context, user.id);
      console.log(`${user.recipient} is a member until ${subscription?.renewsAt}.`);
    });
}
