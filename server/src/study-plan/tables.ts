import type { StudyLanguage } from '@cuebird/domain/languages';
import type { StudyPlan } from '@cuebird/domain/study-plan/studyPlan';
import { date, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

/** Each past day is judged by the revision that was in effect on it. */
export const studyPlanRevisions = pgTable(
  'study_plan_revisions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studyLanguage: text().$type<StudyLanguage>().notNull(),
    startDate: date().notNull(),
    /** Null when the learner stopped the plan on startDate. */
    plan: jsonb().$type<StudyPlan>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.studyLanguage, table.startDate] })],
);
