import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { learningLanguageSchema } from '../languages';
import { localDateSchema } from '../localDate';
import { studyDaySchema } from './studyDay';
import { studyPlanSchema } from './studyPlan';
import { weeklyReportSchema } from './weeklyReport';

const MAX_LISTED_DAY_COUNT = 62;

/** lang defaults to the learner's language. */
const languageQuerySchema = z.object({ lang: learningLanguageSchema.optional() });

export const saveStudyPlanEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/plans/study',
  summary: 'Start or change the study plan from localDate on. localDate defaults to the UTC date',
  access: 'learner',
  body: studyPlanSchema.extend({ localDate: localDateSchema.optional() }),
  response: studyPlanSchema,
});

export const stopStudyPlanEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/plans/study',
  summary: 'Stop the study plan from localDate on. Earlier days keep their ticks',
  access: 'learner',
  query: z.object({ localDate: localDateSchema }),
});

const studyStatusSchema = z.object({
  today: studyDaySchema,
  /** The days that count toward the streak, in any language. */
  streakDates: z.array(localDateSchema),
  streak: z.int(),
});
export type StudyStatus = z.infer<typeof studyStatusSchema>;

export const getStudyStatusEndpoint = defineEndpoint({
  method: 'GET',
  path: '/plans/study',
  summary: 'Get the study plan, the activity on localDate and the streak',
  access: 'learner',
  query: languageQuerySchema.extend({ localDate: localDateSchema }),
  response: studyStatusSchema,
});

export const listStudyDaysEndpoint = defineEndpoint({
  method: 'GET',
  path: '/plans/study/days',
  summary: 'List the plan and the activity of dayCount days from startDate',
  access: 'learner',
  query: languageQuerySchema.extend({
    startDate: localDateSchema,
    dayCount: z.coerce.number<number>().int().min(1).max(MAX_LISTED_DAY_COUNT),
  }),
  response: z.object({ days: z.array(studyDaySchema) }),
});

export const getWeeklyReportEndpoint = defineEndpoint({
  method: 'GET',
  path: '/reports/weekly',
  summary: 'Get the progress report of the week that contains localDate',
  access: 'learner',
  query: languageQuerySchema.extend({ localDate: localDateSchema }),
  response: weeklyReportSchema,
});

/** The calls whose responses change with the study plan and with recorded activity. */
export const STUDY_PROGRESS_ENDPOINTS = [
  getStudyStatusEndpoint,
  listStudyDaysEndpoint,
  getWeeklyReportEndpoint,
];
