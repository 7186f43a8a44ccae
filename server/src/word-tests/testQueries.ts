import type { Page } from '@cuebird/domain/api/pages';
import { getStudyLanguage } from '@cuebird/domain/languages';
import type { WordTestListQuery } from '@cuebird/domain/word-tests/endpoints';
import type { WordTest, WordTestSummary } from '@cuebird/domain/word-tests/wordTest';
import { and, desc, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import type { Learner } from '../accounts/learners';
import type { Database } from '../database/connection';
import { createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { wordTests } from './tables';

const COLUMNS = getTableColumns(wordTests);
const sortKeySchema = z.object({ finishedAt: z.iso.datetime().regex(/^2/), id: z.uuid() });

export function isTestOf(userId: string, testId: string): SQL | undefined {
  return and(eq(wordTests.userId, userId), eq(wordTests.id, testId));
}

export async function getWordTest(
  database: Database,
  userId: string,
  testId: string,
): Promise<WordTest> {
  const [test] = await database
    .select(pick(COLUMNS, ['id', 'studyLanguage', 'settings', 'questions', 'answers']))
    .from(wordTests)
    .where(isTestOf(userId, testId));
  if (!test) throw createNotFoundError('word test', testId);
  return test;
}

export async function listWordTests(
  database: Database,
  learner: Learner,
  query: WordTestListQuery,
): Promise<Page<WordTestSummary>> {
  const before = decodeCursor(query.cursor, sortKeySchema);
  const rows = await database
    .select(pick(COLUMNS, ['id', 'settings', 'questionCount', 'score', 'finishedAt']))
    .from(wordTests)
    .where(
      and(
        eq(wordTests.userId, learner.id),
        eq(wordTests.studyLanguage, query.studyLanguage ?? getStudyLanguage(learner.learnLang)),
        isNotNull(wordTests.finishedAt),
        before &&
          sql`(${wordTests.finishedAt}, ${wordTests.id}) < (${before.finishedAt}, ${before.id})`,
      ),
    )
    .orderBy(desc(wordTests.finishedAt), desc(wordTests.id))
    .limit(query.limit + 1);
  const summaries = rows.flatMap(({ settings, score, finishedAt, ...test }) =>
    score === null || finishedAt === null
      ? []
      : { ...test, score, range: settings.range, finishedAt: finishedAt.toISOString() },
  );
  return createPage(
    summaries,
    query.limit,
    (summary) => summary,
    (summary) => pick(summary, ['finishedAt', 'id']),
  );
}
