import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import { cancelChallengeOfWork } from '../contests/contestChanges';
import { contestRoutes } from '../contests/routes';
import { isContestOfWork, settleContests, settleOverdueContestsJob } from '../contests/settlement';
import type { Feature } from '../feature';
import { friendRoutes } from '../friends/routes';
import { inboxRoutes } from '../inbox/routes';
import { cancelJointDubOfWork } from '../joint-dubs/jointDubChanges';
import { notifyPartner } from '../joint-dubs/jointDubRows';
import { jointDubRoutes } from '../joint-dubs/routes';
import { leaderboardRoutes } from '../leaderboards/routes';
import { deleteLikes } from '../publications/likes';
import { publicationRoutes } from '../publications/routes';
import { refreshVisibility, withdrawPublications } from '../publications/visibility';
import { works } from '../works/tables';

export const communityFeature: Feature = {
  routes: [
    ...publicationRoutes,
    ...leaderboardRoutes,
    ...friendRoutes,
    ...jointDubRoutes,
    ...contestRoutes,
    ...inboxRoutes,
  ],
  jobs: [settleOverdueContestsJob],
  afterClipsChanged: (_context, transaction, clipIds) =>
    refreshVisibility(transaction, inArray(works.clipId, clipIds)),
  async afterWorkScored(context, transaction, work) {
    await settleContests(context, transaction, isContestOfWork(work.id));
    await notifyPartner(context, transaction, work, 'jointDubPartFinished');
  },
  async beforeWorkWithdrawn(_context, transaction, work) {
    await withdrawPublications(transaction, [work]);
    await cancelChallengeOfWork(transaction, work);
    await cancelJointDubOfWork(transaction, work);
  },
  async beforeAccountDeleted(_context, transaction, userId) {
    const jointWorks = await transaction
      .select()
      .from(works)
      .where(and(eq(works.userId, userId), isNotNull(works.partnerWorkId)));
    await withdrawPublications(transaction, jointWorks);
    await deleteLikes(transaction, userId);
  },
};
