import {
  createWorkEndpoint,
  deleteWorkEndpoint,
  finishWorkEndpoint,
  getReportEndpoint,
  getWorkEndpoint,
  listWorksEndpoint,
  rescoreTakeEndpoint,
  restoreTakeEndpoint,
  scoreUtteranceEndpoint,
  submitTakeEndpoint,
} from '@cuebird/domain/works/endpoints';

import { defineRoute } from '../http/route';
import { getReport } from './reports';
import { rescoreOwnTake, restoreTake, submitTake } from './takeChanges';
import { scoreUtterance } from './utterances';
import { createWork, deleteWork, finishWork } from './workChanges';
import { getWork, listWorks } from './workQueries';

export const workRoutes = [
  defineRoute(createWorkEndpoint, async (context, { learner, body }) => {
    await createWork(context, context.database, learner, body);
    return getWork(context, learner, body.id);
  }),
  defineRoute(listWorksEndpoint, (context, { learner, query }) =>
    listWorks(context, learner, query),
  ),
  defineRoute(getWorkEndpoint, (context, { learner, params }) =>
    getWork(context, learner, params.id),
  ),
  defineRoute(deleteWorkEndpoint, (context, { learner, params }) =>
    deleteWork(context, learner, params.id),
  ),
  defineRoute(finishWorkEndpoint, async (context, { learner, params, query }) => {
    await finishWork(context, learner, params.id, query.localDate);
    return getWork(context, learner, params.id);
  }),
  defineRoute(getReportEndpoint, (context, { learner, params }) =>
    getReport(context, learner, params.id),
  ),
  defineRoute(submitTakeEndpoint, (context, { learner, fields, file }) =>
    submitTake(context, learner, fields, file.bytes),
  ),
  defineRoute(rescoreTakeEndpoint, (context, { learner, params }) =>
    rescoreOwnTake(context, learner, params.id),
  ),
  defineRoute(restoreTakeEndpoint, (context, { learner, params }) =>
    restoreTake(context, learner, params.id),
  ),
  defineRoute(scoreUtteranceEndpoint, (context, { learner, fields, file }) =>
    scoreUtterance(context, learner, fields, file.bytes),
  ),
];
