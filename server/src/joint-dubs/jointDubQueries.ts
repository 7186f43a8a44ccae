import type { Page, PageQuery } from '@cuebird/domain/api/pages';
import type { JointDub } from '@cuebird/domain/community/jointDubs';
import { and, desc, eq, gt, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Learner } from '../accounts/learners';
import { getLearnerSummaryColumns } from '../accounts/learnerSummaries';
import { users } from '../accounts/tables';
import { convertToClipSummary, getClipSummaryColumns } from '../clips/clipSummaries';
import { clips } from '../clips/tables';
import { createInvitationPage, isAfterCursor } from '../community/invitations';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/apiError';
import { signOptionalMediaUrl } from '../media/mediaUrls';
import { works } from '../works/tables';
import { getJointDubState, isJointDubOf } from './jointDubRows';
import { jointDubs } from './tables';

const guests = alias(users, 'guests');
const guestWorks = alias(works, 'guest_works');

async function selectOwnJointDubs(
  context: ServerContext,
  learner: Learner,
  condition: SQL | undefined,
  limit: number,
): Promise<JointDub[]> {
  const rows = await context.database
    .select({
      ...getClipSummaryColumns(learner),
      jointDub: jointDubs,
      host: getLearnerSummaryColumns(users),
      guest: getLearnerSummaryColumns(guests),
      hostWork: works,
      guestWork: guestWorks,
    })
    .from(jointDubs)
    .innerJoin(clips, eq(clips.id, jointDubs.clipId))
    .innerJoin(users, eq(users.id, jointDubs.hostId))
    .innerJoin(guests, eq(guests.id, jointDubs.guestId))
    .leftJoin(works, eq(works.id, jointDubs.hostWorkId))
    .leftJoin(guestWorks, eq(guestWorks.id, jointDubs.guestWorkId))
    .where(and(isJointDubOf(learner.id), condition))
    .orderBy(desc(jointDubs.expiresAt), desc(jointDubs.id))
    .limit(limit);

  return rows.map(({ jointDub, host, guest, hostWork, guestWork, ...clipRow }) => {
    const [ownWork, partnerWork] =
      learner.id === host.id ? [hostWork, guestWork] : [guestWork, hostWork];
    // Until the second part is mixed, the first has a mix of its own voice only.
    const hasJointMix =
      jointDub.state === 'accepted' && partnerWork?.mixKey && clipRow.clip.status === 'approved';
    return {
      id: jointDub.id,
      clip: convertToClipSummary(context, learner, clipRow),
      state: getJointDubState(jointDub, context.clock.getNow()),
      host: { ...host, speaker: jointDub.hostSpeaker, overall: hostWork?.overall ?? null },
      guest: { ...guest, speaker: jointDub.guestSpeaker, overall: guestWork?.overall ?? null },
      workId: ownWork?.id ?? null,
      partnerWorkId: ownWork?.partnerWorkId ?? null,
      mixUrl: hasJointMix && ownWork ? signOptionalMediaUrl(context, ownWork.mixKey) : null,
      expiresAt: jointDub.expiresAt.toISOString(),
    };
  });
}

export async function listJointDubs(
  context: ServerContext,
  learner: Learner,
  query: PageQuery,
): Promise<Page<JointDub>> {
  const isPending = and(
    eq(jointDubs.state, 'pending'),
    gt(jointDubs.expiresAt, context.clock.getNow()),
  );
  const condition = and(
    or(isPending, eq(jointDubs.state, 'accepted')),
    isAfterCursor(jointDubs, query.cursor),
  );
  const rows = await selectOwnJointDubs(context, learner, condition, query.limit + 1);
  return createInvitationPage(rows, query.limit);
}

export async function getJointDub(
  context: ServerContext,
  learner: Learner,
  jointDubId: string,
): Promise<JointDub> {
  const [jointDub] = await selectOwnJointDubs(context, learner, eq(jointDubs.id, jointDubId), 1);
  if (!jointDub) throw createNotFoundError('joint dub', jointDubId);
  return jointDub;
}
