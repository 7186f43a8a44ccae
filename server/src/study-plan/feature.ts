import { getLocalDate } from '@cuebird/domain/localDate';
import {
  getStudyStatusEndpoint,
  getWeeklyReportEndpoint,
  listStudyDaysEndpoint,
  saveStudyPlanEndpoint,
  stopStudyPlanEndpoint,
} from '@cuebird/domain/study-plan/endpoints';
import { calculateStreak } from '@cuebird/domain/study-plan/streak';
import { uniq } from 'es-toolkit';

import type { Feature } from '../feature';
import { defineRoute } from '../http/route';
import { getPlanOwner } from '../word-plan/planOwner';
import { loadStreakDates } from './streakDates';
import { listStudyDays, savePlanRevision } from './studyPlans';
import { getWeeklyReport } from './weeklyReports';

export const studyPlanFeature: Feature = {
  routes: [
    defineRoute(saveStudyPlanEndpoint, async ({ database, clock }, { learner, body }) => {
      const plan = { modules: uniq(body.modules), dailyMinutes: body.dailyMinutes };
      const startDate = body.localDate ?? getLocalDate(clock.getNow(), 'utc');
      await savePlanRevision(database, getPlanOwner(learner), { startDate, plan });
      return plan;
    }),
    defineRoute(stopStudyPlanEndpoint, ({ database }, { learner, query }) =>
      savePlanRevision(database, getPlanOwner(learner), { startDate: query.localDate, plan: null }),
    ),
    defineRoute(getStudyStatusEndpoint, async ({ database }, { learner, query }) => {
      const period = { startDate: query.localDate, dayCount: 1 };
      const [[today], streakDates] = await Promise.all([
        listStudyDays(database, getPlanOwner(learner, query.lang), period),
        loadStreakDates(database, learner.id),
      ]);
      return { today, streakDates, streak: calculateStreak(streakDates, query.localDate) };
    }),
    defineRoute(listStudyDaysEndpoint, async ({ database }, { learner, query }) => ({
      days: await listStudyDays(database, getPlanOwner(learner, query.lang), query),
    })),
    defineRoute(getWeeklyReportEndpoint, ({ database }, { learner, query }) =>
      getWeeklyReport(database, getPlanOwner(learner, query.lang), query.localDate),
    ),
  ],
};
