import {
  acceptFriendEndpoint,
  getFriendsEndpoint,
  getPublicProfileEndpoint,
  removeFriendEndpoint,
  requestFriendEndpoint,
  setBlockEndpoint,
} from '@cuebird/domain/community/learners';

import { defineRoute } from '../http/route';
import { blockLearner, unblockLearner } from './blocks';
import {
  acceptFriendRequest,
  getOrCreateFriendCode,
  removeFriendship,
  requestFriendship,
} from './friendships';
import { getPublicProfile } from './publicProfiles';
import { listRelatedLearners } from './relations';

export const friendRoutes = [
  defineRoute(getFriendsEndpoint, async ({ database }, { learner }) => ({
    friendCode: await getOrCreateFriendCode(database, learner.id),
    learners: await listRelatedLearners(database, learner.id),
  })),
  defineRoute(requestFriendEndpoint, (context, { learner, body }) =>
    requestFriendship(context, learner.id, body.friendCode),
  ),
  defineRoute(acceptFriendEndpoint, (context, { learner, params }) =>
    acceptFriendRequest(context, learner.id, params.id),
  ),
  defineRoute(removeFriendEndpoint, ({ database }, { learner, params }) =>
    removeFriendship(database, learner.id, params.id),
  ),
  defineRoute(getPublicProfileEndpoint, (context, { learner, params }) =>
    getPublicProfile(context, learner.id, params.id),
  ),
  defineRoute(setBlockEndpoint, (context, { learner, params, body }) =>
    body.isBlocked
      ? blockLearner(context, learner.id, params.id)
      : unblockLearner(context, learner.id, params.id),
  ),
];
