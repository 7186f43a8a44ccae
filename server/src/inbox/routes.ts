import {
  getUnreadCountEndpoint,
  listInboxEndpoint,
  markInboxReadEndpoint,
} from '@cuebird/domain/community/inbox';
import { and, desc, eq, lt, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { getLearnerSummaryColumns } from '../accounts/learnerSummaries';
import { users } from '../accounts/tables';
import { createPage, decodeCursor } from '../http/cursors';
import { defineRoute } from '../http/route';
import { inboxItems } from './tables';

function isUnreadItemOf(userId: string): SQL | undefined {
  return and(eq(inboxItems.userId, userId), eq(inboxItems.isRead, false));
}

function isAboutInvitation(id: string): SQL {
  return sql`${id} in (${inboxItems.event} ->> 'contestId', ${inboxItems.event} ->> 'jointDubId')`;
}

export const inboxRoutes = [
  defineRoute(listInboxEndpoint, async ({ database }, { learner, query }) => {
    const afterId = decodeCursor(query.cursor, z.int());
    const rows = await database
      .select({ item: inboxItems, sender: getLearnerSummaryColumns(users) })
      .from(inboxItems)
      .leftJoin(users, eq(users.id, inboxItems.senderId))
      .where(
        and(eq(inboxItems.userId, learner.id), afterId ? lt(inboxItems.id, afterId) : undefined),
      )
      .orderBy(desc(inboxItems.id))
      .limit(query.limit + 1);
    return createPage(
      rows,
      query.limit,
      ({ item, sender }) => ({ ...item, sender, createdAt: item.createdAt.toISOString() }),
      ({ item }) => item.id,
    );
  }),
  defineRoute(getUnreadCountEndpoint, async ({ database }, { learner }) => ({
    unreadCount: await database.$count(inboxItems, isUnreadItemOf(learner.id)),
  })),
  defineRoute(markInboxReadEndpoint, async ({ database }, { learner, body }) => {
    const isSeen =
      'lastSeenId' in body
        ? lte(inboxItems.id, body.lastSeenId)
        : isAboutInvitation(body.invitationId);
    await database
      .update(inboxItems)
      .set({ isRead: true })
      .where(and(isUnreadItemOf(learner.id), isSeen));
  }),
];
