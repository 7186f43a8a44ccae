import {
  answerJointDubEndpoint,
  createJointDubEndpoint,
  getJointDubEndpoint,
  listJointDubsEndpoint,
} from '@cuebird/domain/community/jointDubs';

import { defineRoute } from '../http/route';
import { answerJointDub, createJointDub } from './jointDubChanges';
import { getJointDub, listJointDubs } from './jointDubQueries';

export const jointDubRoutes = [
  defineRoute(createJointDubEndpoint, async (context, { learner, body }) => {
    await createJointDub(context, learner, body);
    return getJointDub(context, learner, body.id);
  }),
  defineRoute(listJointDubsEndpoint, (context, { learner, query }) =>
    listJointDubs(context, learner, query),
  ),
  defineRoute(getJointDubEndpoint, (context, { learner, params }) =>
    getJointDub(context, learner, params.id),
  ),
  defineRoute(answerJointDubEndpoint, async (context, { learner, params, body }) => {
    await answerJointDub(context, learner, params.id, body.answer);
    return getJointDub(context, learner, params.id);
  }),
];
