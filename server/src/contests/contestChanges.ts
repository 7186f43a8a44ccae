import { randomUUID } from 'node:crypto';

import {
  CONTEST_DURATION_MS,
  type ContestState,
  type NewContest,
} from '@cuebird/domain/community/contests';
import type { InvitationAnswer } from '@cuebird/domain/community/invitations';
import { and, eq } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import {
  checkCanAnswer,
  checkClipIsShareable,
  consumeInvitationLimit,
} from '../community/invitations';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { checkCanContact } from '../friends/relations';
import { createNotFoundError } from '../http/apiError';
import type { WorkRow } from '../works/tables';
import { createWork } from '../works/workChanges';
import { deleteEmptyDrafts } from '../works/workRows';
import { checkCanChallenge } from './opponents';
import { notifyContestant, settleOverdueContests } from './settlement';
import { contests, type ContestRow } from './tables';

const STATES_BY_ANSWER: Record<InvitationAnswer, ContestState> = {
  accept: 'active',
  decline: 'declined',
  cancel: 'cancelled',
};

/** The server starts each entry, so that none can be recorded before the invitation. */
async function createEntry(
  context: ServerContext,
  transaction: Database,
  learner: Learner,
  clipId: string,
): Promise<string> {
  const work = await createWork(context, transaction, learner, {
    id: randomUUID(),
    clipId,
    speaker: null,
  });
  return work.id;
}

/** Creates a challenge. Repeating the call changes nothing. */
export async function createContest(
  context: ServerContext,
  learner: Learner,
  newContest: NewContest,
): Promise<void> {
  const { clipId, opponentId } = newContest;
  if (opponentId) await checkCanChallenge(context.database, learner.id, opponentId);
  await checkClipIsShareable(context.database, learner, clipId);
  await consumeInvitationLimit(context, learner);

  await context.database.transaction(async (transaction) => {
    const expiresAt = new Date(context.clock.getNow().getTime() + CONTEST_DURATION_MS);
    const [contest] = await transaction
      .insert(contests)
      .values({
        ...newContest,
        challengerId: learner.id,
        kind: opponentId ? 'direct' : 'open',
        state: 'invited',
        expiresAt,
      })
      .onConflictDoNothing()
      .returning();
    if (!contest) return;
    const challengerWorkId = await createEntry(context, transaction, learner, clipId);
    await transaction.update(contests).set({ challengerWorkId }).where(eq(contests.id, contest.id));
    if (opponentId)
      await notifyContestant(context, transaction, contest, opponentId, 'contestInvited');
  });
}

async function acceptContest(
  context: ServerContext,
  transaction: Database,
  learner: Learner,
  contest: ContestRow,
): Promise<void> {
  await checkCanContact(transaction, learner.id, contest.challengerId);
  await checkClipIsShareable(transaction, learner, contest.clipId);
  const opponentWorkId = await createEntry(context, transaction, learner, contest.clipId);
  const [activeContest] = await transaction
    .update(contests)
    .set({ state: 'active', opponentId: learner.id, opponentWorkId })
    .where(eq(contests.id, contest.id))
    .returning();
  await notifyContestant(
    context,
    transaction,
    activeContest,
    contest.challengerId,
    'contestAccepted',
  );
}

/** Answers a challenge. Repeating an answer changes nothing. */
export async function answerContest(
  context: ServerContext,
  learner: Learner,
  contestId: string,
  answer: InvitationAnswer,
): Promise<void> {
  const isContest = eq(contests.id, contestId);
  await settleOverdueContests(context, isContest);
  await context.database.transaction(async (transaction) => {
    // The lock lets only one of several learners accept an open challenge.
    const [contest] = await transaction
      .select()
      .from(contests)
      .where(isContest)
      .for('no key update');
    const isContestant = [contest?.challengerId, contest?.opponentId].includes(learner.id);
    if (!isContestant && !(contest?.kind === 'open' && answer === 'accept'))
      throw createNotFoundError('contest', contestId);
    if (isContestant && contest.state === STATES_BY_ANSWER[answer]) return;
    checkCanAnswer(contest, answer, contest.challengerId === learner.id);
    if (answer === 'accept') return acceptContest(context, transaction, learner, contest);

    await transaction.update(contests).set({ state: STATES_BY_ANSWER[answer] }).where(isContest);
    await deleteEmptyDrafts(transaction, [contest.challengerWorkId]);
    if (answer === 'decline')
      await notifyContestant(
        context,
        transaction,
        contest,
        contest.challengerId,
        'contestDeclined',
      );
  });
}

/** Cancels the unanswered challenge whose entry is work. In an accepted one the entry is forfeited. */
export async function cancelChallengeOfWork(transaction: Database, work: WorkRow): Promise<void> {
  await transaction
    .update(contests)
    .set({ state: 'cancelled' })
    .where(and(eq(contests.challengerWorkId, work.id), eq(contests.state, 'invited')));
}
