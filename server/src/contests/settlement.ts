import { decideContest, UNDECIDED_STATES } from '@cuebird/domain/community/contests';
import type { InboxEvent } from '@cuebird/domain/community/inbox';
import { and, eq, inArray, lte, or, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { getClipTitle } from '../clips/clipAccess';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { addInboxItem } from '../inbox/inboxItems';
import type { Job } from '../jobs/job';
import { works } from '../works/tables';
import { deleteEmptyDrafts } from '../works/workRows';
import { contests, type ContestRow } from './tables';

type ContestEventKind = Extract<InboxEvent, { contestId: string }>['kind'];

export function isContestOfWork(workId: string): SQL | undefined {
  return or(eq(contests.challengerWorkId, workId), eq(contests.opponentWorkId, workId));
}

export async function notifyContestant(
  context: ServerContext,
  transaction: Database,
  contest: ContestRow,
  userId: string,
  kind: ContestEventKind,
): Promise<void> {
  await addInboxItem(transaction, {
    userId,
    senderId: userId === contest.challengerId ? contest.opponentId : contest.challengerId,
    event: { kind, contestId: contest.id, title: await getClipTitle(transaction, contest.clipId) },
    createdAt: context.clock.getNow(),
  });
}

/** Stores and announces the outcome of each matching contest that can now be decided. */
export async function settleContests(
  context: ServerContext,
  transaction: Database,
  condition: SQL | undefined,
): Promise<void> {
  const undecidedContests = await transaction
    .select()
    .from(contests)
    .where(and(inArray(contests.state, UNDECIDED_STATES), condition))
    .orderBy(contests.id)
    .for('no key update');
  for (const contest of undecidedContests) {
    const workIds = compact([contest.challengerWorkId, contest.opponentWorkId]);
    const entries = await transaction.select().from(works).where(inArray(works.id, workIds));
    const outcome = decideContest(contest, entries, context.clock.getNow());
    if (!outcome) continue;

    await transaction.update(contests).set(outcome).where(eq(contests.id, contest.id));
    await deleteEmptyDrafts(transaction, workIds);
    const kind = outcome.state === 'finished' ? 'contestFinished' : 'contestExpired';
    for (const userId of compact([contest.challengerId, contest.opponentId]))
      await notifyContestant(context, transaction, contest, userId, kind);
  }
}

/** Reads call this first, so that they show a passed deadline even if no job has run. */
export async function settleOverdueContests(
  context: ServerContext,
  condition?: SQL,
): Promise<void> {
  const isOverdue = and(
    inArray(contests.state, UNDECIDED_STATES),
    lte(contests.expiresAt, context.clock.getNow()),
  );
  for (const { id } of await context.database
    .select({ id: contests.id })
    .from(contests)
    .where(and(isOverdue, condition))) {
    await context.database.transaction((transaction) =>
      settleContests(context, transaction, eq(contests.id, id)),
    );
  }
}

export async function findContestOfWork(
  context: ServerContext,
  workId: string,
): Promise<ContestRow | undefined> {
  await settleOverdueContests(context, isContestOfWork(workId));
  const [contest] = await context.database.select().from(contests).where(isContestOfWork(workId));
  return contest;
}

export const settleOverdueContestsJob: Job = {
  name: 'settleOverdueContests',
  schedule: '* * * * *',
  run: (context) => settleOverdueContests(context),
};
