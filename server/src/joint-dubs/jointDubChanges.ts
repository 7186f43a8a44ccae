import { randomUUID } from 'node:crypto';

import type { InvitationAnswer } from '@cuebird/domain/community/invitations';
import {
  JOINT_DUB_INVITATION_LIFETIME_MS,
  type NewJointDub,
} from '@cuebird/domain/community/jointDubs';
import { and, eq, inArray } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import {
  checkCanAnswer,
  checkClipIsShareable,
  consumeInvitationLimit,
} from '../community/invitations';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { checkAreFriends, checkCanContact } from '../friends/relations';
import { ApiError, createNotFoundError } from '../http/apiError';
import { removeVoicesFromPartnerMixes } from '../mix/jobs';
import { listDubWorkIds, withdrawPublications } from '../publications/visibility';
import { works, type WorkRow } from '../works/tables';
import { checkSpeakerHasLines, createWork } from '../works/workChanges';
import { deleteEmptyDrafts } from '../works/workRows';
import {
  findJointDubOfWork,
  getJointDubState,
  isJointDubOf,
  notifyOtherLearner,
} from './jointDubRows';
import { jointDubs, type JointDubRow } from './tables';

const STATES_BY_ANSWER = { accept: 'accepted', decline: 'declined', cancel: 'cancelled' } as const;

/** Creates an invitation and the host's work, so that the host can record at once. */
export async function createJointDub(
  context: ServerContext,
  learner: Learner,
  newJointDub: NewJointDub,
): Promise<void> {
  const { database } = context;
  const { clipId, guestId, hostSpeaker, guestSpeaker } = newJointDub;
  await checkCanContact(database, learner.id, guestId);
  await checkAreFriends(database, learner.id, guestId);
  await checkClipIsShareable(database, learner, clipId);
  if (hostSpeaker === guestSpeaker)
    throw new ApiError(
      400,
      'rolesMustDiffer',
      `hostSpeaker and guestSpeaker are both ${hostSpeaker}`,
    );
  await checkSpeakerHasLines(database, clipId, guestSpeaker);
  await consumeInvitationLimit(context, learner);

  await database.transaction(async (transaction) => {
    const expiresAt = new Date(context.clock.getNow().getTime() + JOINT_DUB_INVITATION_LIFETIME_MS);
    const [jointDub] = await transaction
      .insert(jointDubs)
      .values({ ...newJointDub, hostId: learner.id, state: 'pending', expiresAt })
      .onConflictDoNothing()
      .returning();
    if (!jointDub) return;
    const hostWork = await createWork(context, transaction, learner, {
      id: randomUUID(),
      clipId,
      speaker: hostSpeaker,
    });
    await transaction
      .update(jointDubs)
      .set({ hostWorkId: hostWork.id })
      .where(eq(jointDubs.id, jointDub.id));
    await notifyOtherLearner(context, transaction, jointDub, learner.id, 'jointDubInvited');
  });
}

async function createGuestWork(
  context: ServerContext,
  transaction: Database,
  guest: Learner,
  jointDub: JointDubRow,
): Promise<void> {
  const { clipId, hostWorkId, guestSpeaker } = jointDub;
  if (!hostWorkId) throw createNotFoundError('joint dub', jointDub.id);
  await checkClipIsShareable(transaction, guest, clipId);
  const { id: guestWorkId } = await createWork(context, transaction, guest, {
    id: randomUUID(),
    clipId,
    speaker: guestSpeaker,
  });

  // If the host published their part alone, that consent and its likes do not pass to the joint dub.
  await withdrawPublications(transaction, [{ id: hostWorkId, partnerWorkId: null }]);
  await transaction
    .update(works)
    .set({ partnerWorkId: guestWorkId })
    .where(eq(works.id, hostWorkId));
  await transaction
    .update(works)
    .set({ partnerWorkId: hostWorkId })
    .where(eq(works.id, guestWorkId));
  await transaction.update(jointDubs).set({ guestWorkId }).where(eq(jointDubs.id, jointDub.id));
}

/** Answers an invitation. Repeating an answer changes nothing. */
export async function answerJointDub(
  context: ServerContext,
  learner: Learner,
  jointDubId: string,
  answer: InvitationAnswer,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const isJointDub = and(eq(jointDubs.id, jointDubId), isJointDubOf(learner.id));
    const [jointDub] = await transaction
      .select()
      .from(jointDubs)
      .where(isJointDub)
      .for('no key update');
    if (!jointDub) throw createNotFoundError('joint dub', jointDubId);
    if (jointDub.state === STATES_BY_ANSWER[answer]) return;
    checkCanAnswer(
      { id: jointDubId, state: getJointDubState(jointDub, context.clock.getNow()) },
      answer,
      jointDub.hostId === learner.id,
    );

    await transaction.update(jointDubs).set({ state: STATES_BY_ANSWER[answer] }).where(isJointDub);
    if (answer === 'accept') await createGuestWork(context, transaction, learner, jointDub);
    else await deleteEmptyDrafts(transaction, [jointDub.hostWorkId]);
    if (answer === 'cancel') return;
    await notifyOtherLearner(
      context,
      transaction,
      jointDub,
      learner.id,
      answer === 'accept' ? 'jointDubAccepted' : 'jointDubDeclined',
    );
  });
}

/** Ends the joint dub of a withdrawn work. The partner keeps their own part as a solo work. */
export async function cancelJointDubOfWork(transaction: Database, work: WorkRow): Promise<void> {
  const jointDub = await findJointDubOfWork(transaction, work.id);
  if (!jointDub) return;
  await transaction
    .update(jointDubs)
    .set({ state: 'cancelled' })
    .where(eq(jointDubs.id, jointDub.id));
  await removeVoicesFromPartnerMixes(transaction, eq(works.id, work.id));
  await transaction
    .update(works)
    .set({ partnerWorkId: null })
    .where(inArray(works.id, listDubWorkIds(work)));
}
