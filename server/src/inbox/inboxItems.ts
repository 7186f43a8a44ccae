import type { Database } from '../database/connection';
import { inboxItems } from './tables';

export async function addInboxItem(
  transaction: Database,
  item: typeof inboxItems.$inferInsert,
): Promise<void> {
  await transaction.insert(inboxItems).values(item);
}
