import { getStudyLanguage } from '@cuebird/domain/languages';
import {
  getNotebookEndpoint,
  recordNotebookEventsEndpoint,
} from '@cuebird/domain/notebook/endpoints';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { recordNotebookEvents } from './notebookEvents';
import { getNotebook } from './notebookQueries';

export const notebookFeature: Feature = {
  routes: [
    defineRoute(getNotebookEndpoint, (context, { learner, query }) =>
      getNotebook(context, learner, query.studyLanguage ?? getStudyLanguage(learner.learnLang)),
    ),
    defineRoute(recordNotebookEventsEndpoint, (context, { learner, body }) =>
      recordNotebookEvents(context, learner, body.studyLanguage, body.events),
    ),
  ],
};
