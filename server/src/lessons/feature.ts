import {
  chooseLevelEndpoint,
  finishLevelTestEndpoint,
  getLessonEndpoint,
  getLevelTestResultEndpoint,
  listLessonsEndpoint,
  listLevelTestsEndpoint,
  recordLessonAttemptEndpoint,
  startLevelTestEndpoint,
} from '@cuebird/domain/lessons/endpoints';

import { saveLevel } from '../accounts/learners';
import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { getLesson, listLessons, recordLessonAttempt } from './lessons';
import { importLevelTestAudio } from './levelTestAudio';
import { finishLevelTest, getLevelTestResult, listLevelTests, startLevelTest } from './levelTests';

export const lessonsFeature: Feature = {
  importContent: importLevelTestAudio,
  routes: [
    defineRoute(listLessonsEndpoint, async (context, { learner, query }) => ({
      items: await listLessons(context, learner.id, query),
      nextCursor: null,
    })),
    defineRoute(getLessonEndpoint, async (_context, { params, query }) =>
      getLesson(query.lang, params.id),
    ),
    defineRoute(recordLessonAttemptEndpoint, ({ database }, { learner, body }) =>
      recordLessonAttempt(database, learner.id, body),
    ),
    defineRoute(startLevelTestEndpoint, (context, { learner, body }) =>
      startLevelTest(context, learner, body.id),
    ),
    defineRoute(finishLevelTestEndpoint, (context, { learner, params, body }) =>
      finishLevelTest(context, learner.id, params.id, body),
    ),
    defineRoute(getLevelTestResultEndpoint, (context, { learner, params }) =>
      getLevelTestResult(context, learner.id, params.id),
    ),
    defineRoute(listLevelTestsEndpoint, (context, { learner, query }) =>
      listLevelTests(context, learner.id, query),
    ),
    defineRoute(chooseLevelEndpoint, async ({ database }, { learner, body }) => {
      if (learner.levels[body.studyLanguage] === body.level) return;
      await database.transaction((transaction) =>
        saveLevel(transaction, { ...body, userId: learner.id }),
      );
    }),
  ],
};
