import { getAssumedLevel } from '@cuebird/domain/discovery/learnerLevel';
import {
  CEFR_LEVELS,
  getStudyLanguage,
  type CefrLevel,
  type LearningLanguage,
} from '@cuebird/domain/languages';
import {
  and,
  eq,
  inArray,
  isNotNull,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import type { Learner } from '../accounts/learners';
import { clips } from '../clips/tables';
import { works } from '../works/tables';

export const subqueryBuilder = new QueryBuilder({ casing: 'snake_case' });

export function getLearnerLevel(learner: Learner, lang: LearningLanguage): CefrLevel {
  const studyLanguage = getStudyLanguage(lang);
  return learner.levels[studyLanguage] ?? getAssumedLevel(studyLanguage, learner.identity);
}

export function isPublicIn(lang: LearningLanguage): SQL | undefined {
  return and(eq(clips.lang, lang), eq(clips.status, 'approved'));
}

/** Selects the clips on which learner has a scored work. */
export function selectDubbedClipIds(learner: Learner): SQLWrapper {
  return subqueryBuilder
    .select({ clipId: works.clipId })
    .from(works)
    .where(and(eq(works.userId, learner.id), isNotNull(works.overall)));
}

export function isDubbedBy(learner: Learner): SQL {
  return inArray(clips.id, selectDubbedClipIds(learner));
}

/** Returns the number of CEFR levels between levelColumn and level. */
export function getLevelDistance(levelColumn: Column, level: CefrLevel): SQL<number> {
  const levelIndex = sql`array_position(${sql.param(CEFR_LEVELS)}::text[], ${levelColumn}) - 1`;
  return sql`abs(${levelIndex} - ${CEFR_LEVELS.indexOf(level)})`;
}
