import { listInboxEndpoint } from '@cuebird/domain/community/inbox';
import { setBlockEndpoint } from '@cuebird/domain/community/learners';
import { setWorkLikeEndpoint } from '@cuebird/domain/community/publications';

export function blockLearner(blocker, blocked) {
  return blocker.call(setBlockEndpoint, { params: { id: blocked.id }, body: { isBlocked: true } });
}

export function setLike(learner, id, isLiked = true) {
  return learner.call(setWorkLikeEndpoint, { params: { id }, body: { isLiked } });
}

export async function countInboxItems(learner, kind) {
  const { items } = await learner.call(listInboxEndpoint, { query: {} });
  return items.filter(({ event }) => event.kind === kind).length;
}
