import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { hasBlock } from '../friends/relations';
import { inboxItems } from './tables';

/** Adds item in place of an identical earlier one. Nothing is delivered across a block. */
export async function addInboxItem(
  transaction: Database,
  item: typeof inboxItems.$inferInsert,
): Promise<void> {
  const { userId, senderId, event } = item;
  if (senderId && (await hasBlock(transaction, userId, senderId))) return;
  const isSameSender = senderId ? eq(inboxItems.senderId, senderId) : isNull(inboxItems.senderId);
  await transaction
    .delete(inboxItems)
    .where(and(eq(inboxItems.userId, userId), isSameSender, eq(inboxItems.event, event)));
  await transaction.insert(inboxItems).values(item);
}
