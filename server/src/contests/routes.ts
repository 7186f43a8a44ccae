import {
  answerContestEndpoint,
  createContestEndpoint,
  getContestEndpoint,
  listContestsEndpoint,
} from '@cuebird/domain/community/contests';

import { defineRoute } from '../http/route';
import { answerContest, createContest } from './contestChanges';
import { getContest, listContests } from './contestQueries';

export const contestRoutes = [
  defineRoute(createContestEndpoint, async (context, { learner, body }) => {
    await createContest(context, learner, body);
    return getContest(context, learner, body.id);
  }),
  defineRoute(listContestsEndpoint, (context, { learner, query }) =>
    listContests(context, learner, query),
  ),
  defineRoute(getContestEndpoint, (context, { learner, params }) =>
    getContest(context, learner, params.id),
  ),
  defineRoute(answerContestEndpoint, async (context, { learner, params, body }) => {
    await answerContest(context, learner, params.id, body.answer);
    return getContest(context, learner, params.id);
  }),
];
