import type { Page, PageQuery } from '@cuebird/domain/api/pages';
import type { LevelTestSubmission } from '@cuebird/domain/lessons/endpoints';
import {
  calculateLevel,
  countCorrect,
  gradeAnswer,
  type LevelTestItem,
  type LevelTestResult,
  type LevelTestSummary,
} from '@cuebird/domain/lessons/levelTest';
import { and, desc, eq, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { saveLevel, type Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/cursors';
import { signOptionalMediaUrl } from '../media/mediaUrls';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rateLimits';
import { drawItems } from './drawItems';
import { levelTests, type DrawnItem, type LevelTestRow } from './tables';

/** The bank has three items of each level and skill, so two tests leave one of each unseen. */
const RECENT_TEST_COUNT = 2;

const START_LIMIT: RateLimit = {
  name: 'Starting level tests',
  maxCount: 100,
  windowSec: 24 * 60 * 60,
  errorCode: 'rateLimited',
};

function matchTest(userId: string, id: string): SQL | undefined {
  return and(eq(levelTests.userId, userId), eq(levelTests.id, id));
}

async function getTestRow(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<LevelTestRow> {
  const [row] = await context.database.select().from(levelTests).where(matchTest(userId, id));
  if (!row) throw createNotFoundError('level test', id);
  return row;
}

function withholdAnswer(context: ServerContext, item: DrawnItem): LevelTestItem {
  const { skill, passage, question, options } = item;
  return {
    skill,
    passage,
    question,
    options,
    audioUrl: signOptionalMediaUrl(context, item.audioKey),
  };
}

function gradeTest(
  context: ServerContext,
  { id, items, submission }: LevelTestRow,
): LevelTestResult {
  if (!submission) throw createNotFoundError('finished level test', id);
  const corrections = items.map((item, index) => {
    const answer = submission.answers.at(index);
    const outcome = gradeAnswer(answer, item.answerIndex);
    return {
      ...withholdAnswer(context, item),
      outcome,
      chosenIndex: answer && outcome !== 'unanswered' ? answer.optionIndex : null,
      answerIndex: item.answerIndex,
      transcript: item.transcript,
      explanation: item.explanation,
    };
  });
  const correctCount = countCorrect(corrections);
  return {
    id,
    level: calculateLevel(correctCount),
    correctCount,
    localDate: submission.localDate,
    corrections,
  };
}

export async function startLevelTest(
  context: ServerContext,
  learner: Learner,
  id: string,
): Promise<{ id: string; items: LevelTestItem[] }> {
  await consumeRateLimit(context, START_LIMIT, learner.id);
  const recentTests = await context.database
    .select({ items: levelTests.items })
    .from(levelTests)
    .where(eq(levelTests.userId, learner.id))
    .orderBy(desc(levelTests.sequenceNumber))
    .limit(RECENT_TEST_COUNT);
  const items = drawItems(
    learner.learnLang === 'en-GB' ? 'en-GB' : 'en-US',
    recentTests.flatMap((test) => test.items.map((item) => item.bankItemId)),
  );
  await context.database
    .insert(levelTests)
    .values({ userId: learner.id, id, items })
    .onConflictDoNothing();

  const test = await getTestRow(context, learner.id, id);
  return { id, items: test.items.map((item) => withholdAnswer(context, item)) };
}

export async function getLevelTestResult(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<LevelTestResult> {
  return gradeTest(context, await getTestRow(context, userId, id));
}

export async function finishLevelTest(
  context: ServerContext,
  userId: string,
  id: string,
  submission: LevelTestSubmission,
): Promise<LevelTestResult> {
  await context.database.transaction(async (transaction) => {
    const [test] = await transaction
      .update(levelTests)
      .set({ submission, finishedAt: context.clock.getNow() })
      .where(and(matchTest(userId, id), isNull(levelTests.finishedAt)))
      .returning();
    if (!test) return;
    const { level, localDate } = gradeTest(context, test);
    await saveLevel(transaction, { userId, studyLanguage: 'en', level, localDate });
  });
  return getLevelTestResult(context, userId, id);
}

export async function listLevelTests(
  context: ServerContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LevelTestSummary>> {
  const lastSequenceNumber = decodeCursor(cursor, z.int32());
  const rows = await context.database
    .select()
    .from(levelTests)
    .where(
      and(
        eq(levelTests.userId, userId),
        isNotNull(levelTests.finishedAt),
        lastSequenceNumber === undefined
          ? undefined
          : lt(levelTests.sequenceNumber, lastSequenceNumber),
      ),
    )
    .orderBy(desc(levelTests.sequenceNumber))
    .limit(limit + 1);
  return createPage(
    rows,
    limit,
    (row) => gradeTest(context, row),
    (row) => row.sequenceNumber,
  );
}
