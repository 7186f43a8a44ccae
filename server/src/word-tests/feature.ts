import {
  createWordTestEndpoint,
  finishWordTestEndpoint,
  getRangeSizeEndpoint,
  getWordTestEndpoint,
  listWordTestsEndpoint,
} from '@cuebird/domain/word-tests/endpoints';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { createWordTest, finishWordTest } from './testChanges';
import { getWordTest, listWordTests } from './testQueries';
import { getRangeSize } from './testRanges';

export const wordTestsFeature: Feature = {
  routes: [
    defineRoute(getRangeSizeEndpoint, ({ database }, { learner, query }) =>
      getRangeSize(database, learner, query),
    ),
    defineRoute(createWordTestEndpoint, (context, { learner, body }) =>
      createWordTest(context, learner, body),
    ),
    defineRoute(getWordTestEndpoint, ({ database }, { learner, params }) =>
      getWordTest(database, learner.id, params.id),
    ),
    defineRoute(finishWordTestEndpoint, (context, { learner, params, body }) =>
      finishWordTest(context, learner.id, params.id, body),
    ),
    defineRoute(listWordTestsEndpoint, ({ database }, { learner, query }) =>
      listWordTests(database, learner, query),
    ),
  ],
};
