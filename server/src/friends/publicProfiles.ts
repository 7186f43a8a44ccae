import type { PublicProfile } from '@cuebird/domain/community/learners';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { and, count, eq, max, sum } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { getLearner } from '../accounts/learners';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/apiError';
import { works } from '../works/tables';
import { listRelatedLearners } from './relations';
import { blocks } from './tables';

export async function getPublicProfile(
  context: ServerContext,
  viewerId: string,
  learnerId: string,
): Promise<PublicProfile> {
  const { database } = context;
  const isViewerBlocked =
    (await database.$count(
      blocks,
      and(eq(blocks.blockerId, learnerId), eq(blocks.blockedId, viewerId)),
    )) > 0;
  if (isViewerBlocked) throw createNotFoundError('learner', learnerId);

  const learner = await getLearner(context, learnerId);
  const relatedLearner = (await listRelatedLearners(database, viewerId)).find(
    ({ id }) => id === learnerId,
  );
  const [totals] = await database
    .select({ workCount: count(), likeCount: sum(works.likes), bestScore: max(works.overall) })
    .from(works)
    .where(and(eq(works.userId, learnerId), eq(works.status, 'published')));
  return {
    ...pick(learner, ['id', 'displayName', 'avatarId', 'learnLang']),
    ...totals,
    likeCount: Number(totals.likeCount),
    cefrLevel: learner.levels[getStudyLanguage(learner.learnLang)] ?? null,
    relation: learnerId === viewerId ? 'self' : (relatedLearner?.relation ?? 'none'),
  };
}
