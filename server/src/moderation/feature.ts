import {
  createReportEndpoint,
  decideReportsEndpoint,
  decideUploadEndpoint,
  listDecisionsEndpoint,
  listQueuedUploadsEndpoint,
  listReportedItemsEndpoint,
} from '@cuebird/domain/moderation/endpoints';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { describeUpload } from '../uploads/uploadQueries';
import { listDecisions } from './decisionLog';
import { createReport, decideReports, listReportedItems } from './reports';
import { decideUpload, listQueuedUploads } from './uploadReview';

export const moderationFeature: Feature = {
  routes: [
    defineRoute(listQueuedUploadsEndpoint, (context, { query }) =>
      listQueuedUploads(context, query),
    ),
    defineRoute(decideUploadEndpoint, async (context, { learner, params, body }) =>
      describeUpload(context, await decideUpload(context, learner, params.id, body)),
    ),
    defineRoute(createReportEndpoint, (context, { learner, body }) =>
      createReport(context, learner, body),
    ),
    defineRoute(listReportedItemsEndpoint, (context, { query }) =>
      listReportedItems(context, query),
    ),
    defineRoute(decideReportsEndpoint, (context, { learner, body }) =>
      decideReports(context, learner, body),
    ),
    defineRoute(listDecisionsEndpoint, (context, { query }) => listDecisions(context, query)),
  ],
};
