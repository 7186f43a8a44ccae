import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { enqueueMediaDeletion } from '../media/jobs';
import { getAccountMediaPrefix } from '../media/mediaStore';
import type { Learner } from './learners';
import { users, verificationCodes } from './tables';

/** Deletes the user row, every row that cascades from it, and the account's files. */
export async function deleteAccount(context: ServerContext, learner: Learner): Promise<void> {
  await context.database.transaction(async (transaction) => {
    for (const feature of context.features) {
      await feature.beforeAccountDeleted?.(context, transaction, learner.id);
    }
    await transaction
      .delete(verificationCodes)
      .where(eq(verificationCodes.recipient, learner.recipient));
    await transaction.delete(users).where(eq(users.id, learner.id));
    await enqueueMediaDeletion(transaction, [getAccountMediaPrefix(learner.id)]);
  });
}
