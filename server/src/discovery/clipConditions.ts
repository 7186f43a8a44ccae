import { getAssumedLevel } from '@cuebird/domain/discovery/learnerLevel';
import {
  CEFR_LEVELS,
  getStudyLanguage,
  type CefrLevel,
  type LearningLanguage,
} from '@cuebird/domain/languages';
import { and, eq, inArray, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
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

/** True for a clip on which learner has a scored work. */
export function isDubbedBy(learner: Learner, clipIdColumn: Column = clips.id): SQL {
  const dubbedClipIds = subqueryBuilder
    .select({ clipId: works.clipId })
    .from(works)
    .where(and(eq(works.userId, learner.id), isNotNull(works.overall)));
  return inArray(clipIdColumn, dubbedClipIds);
}

/** Returns the number of CEFR levels between a clip's level and level. */
export function getLevelDistance(level: CefrLevel): SQL<number> {
  const clipLevelIndex = sql`array_position(${sql.param(CEFR_LEVELS)}::text[], ${clips.level}) - 1`;
  return sql`abs(${clipLevelIndex} - ${CEFR_LEVELS.indexOf(level)})`;
}
