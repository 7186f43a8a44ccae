import { getStudyLanguage, type StudyLanguage } from '@cuebird/domain/languages';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Learner } from '../accounts/learners';

/** Plans and their history are kept per learner and study language. */
export interface PlanOwner {
  userId: string;
  studyLanguage: StudyLanguage;
}

export function getPlanOwner(learner: Learner, lang = learner.learnLang): PlanOwner {
  return { userId: learner.id, studyLanguage: getStudyLanguage(lang) };
}

export function isOwnedBy(
  table: Record<keyof PlanOwner, PgColumn>,
  owner: PlanOwner,
): SQL | undefined {
  return and(eq(table.userId, owner.userId), eq(table.studyLanguage, owner.studyLanguage));
}
