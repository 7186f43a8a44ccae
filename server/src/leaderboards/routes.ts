import { getLeaderboardEndpoint } from '@cuebird/domain/community/leaderboards';

import { defineRoute } from '../http/route';
import { getLeaderboard } from './leaderboards';

export const leaderboardRoutes = [
  defineRoute(getLeaderboardEndpoint, (context, { learner, query }) =>
    getLeaderboard(context, learner, query),
  ),
];
