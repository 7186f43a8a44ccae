import type { InboxEvent } from '@cuebird/domain/community/inbox';
import type { JointDubState } from '@cuebird/domain/community/jointDubs';
import { eq, or, type SQL } from 'drizzle-orm';

import { getClipTitle } from '../clips/clipAccess';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { addInboxItem } from '../inbox/inboxItems';
import type { WorkRow } from '../works/tables';
import { jointDubs, type JointDubRow } from './tables';

type JointDubEventKind = Extract<InboxEvent, { jointDubId: string }>['kind'];

export function getJointDubState({ state, expiresAt }: JointDubRow, now: Date): JointDubState {
  return state === 'pending' && now >= expiresAt ? 'expired' : state;
}

export function isJointDubOf(userId: string): SQL | undefined {
  return or(eq(jointDubs.hostId, userId), eq(jointDubs.guestId, userId));
}

export async function findJointDubOfWork(
  database: Database,
  workId: string,
): Promise<JointDubRow | undefined> {
  const [jointDub] = await database
    .select()
    .from(jointDubs)
    .where(or(eq(jointDubs.hostWorkId, workId), eq(jointDubs.guestWorkId, workId)));
  return jointDub;
}

/** Tells the other learner of a joint dub what senderId did. */
export async function notifyOtherLearner(
  context: ServerContext,
  transaction: Database,
  jointDub: JointDubRow,
  senderId: string,
  kind: JointDubEventKind,
): Promise<void> {
  await addInboxItem(transaction, {
    userId: senderId === jointDub.hostId ? jointDub.guestId : jointDub.hostId,
    senderId,
    event: {
      kind,
      jointDubId: jointDub.id,
      title: await getClipTitle(transaction, jointDub.clipId),
    },
    createdAt: context.clock.getNow(),
  });
}

/** Does nothing for a work without a partner. */
export async function notifyPartner(
  context: ServerContext,
  transaction: Database,
  work: WorkRow,
  kind: JointDubEventKind,
): Promise<void> {
  const jointDub = work.partnerWorkId && (await findJointDubOfWork(transaction, work.id));
  if (jointDub) await notifyOtherLearner(context, transaction, jointDub, work.userId, kind);
}
