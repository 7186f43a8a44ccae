import type { Page, PageQuery } from '@cuebird/domain/api/pages';
import type { DecisionRecord } from '@cuebird/domain/moderation/decision';
import { desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../http/cursors';
import { moderationDecisions } from './tables';

export async function recordDecision(
  context: ServerContext,
  transaction: Database,
  record: Omit<typeof moderationDecisions.$inferSelect, 'id' | 'createdAt'>,
): Promise<void> {
  await transaction
    .insert(moderationDecisions)
    .values({ ...record, createdAt: context.clock.getNow() });
}

export async function listDecisions(
  context: ServerContext,
  { cursor, limit }: PageQuery,
): Promise<Page<DecisionRecord>> {
  const lastId = decodeCursor(cursor, z.int());
  const rows = await context.database
    .select({ record: moderationDecisions, moderatorName: users.displayName })
    .from(moderationDecisions)
    .leftJoin(users, eq(users.id, moderationDecisions.moderatorId))
    .where(lastId === undefined ? undefined : lt(moderationDecisions.id, lastId))
    .orderBy(desc(moderationDecisions.id))
    .limit(limit + 1);
  return createPage(
    rows,
    limit,
    ({ record, moderatorName }) => ({
      ...record,
      moderatorName,
      createdAt: record.createdAt.toISOString(),
    }),
    ({ record }) => record.id,
  );
}
