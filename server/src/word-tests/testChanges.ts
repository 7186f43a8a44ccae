import { getStudyLanguage } from '@cuebird/domain/languages';
import type { NewWordTest, TestSubmission } from '@cuebird/domain/word-tests/endpoints';
import { gradeTest } from '@cuebird/domain/word-tests/grading';
import { needsScenes, type WordTest } from '@cuebird/domain/word-tests/wordTest';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import { loadWords } from '../dictionary/wordQueries';
import { ApiError } from '../http/apiError';
import { rescheduleMissedWords } from '../word-plan/wordEvents';
import { createQuestions } from './questions';
import { wordTests } from './tables';
import { getWordTest, isTestOf } from './testQueries';
import { drawWordIds } from './testRanges';

/** A test that was finished offline can still be submitted for this long. */
const UNFINISHED_TEST_RETENTION_MS = 90 * 24 * 60 * 60 * 1000;

async function deleteAbandonedTests(context: ServerContext, userId: string): Promise<void> {
  const oldestKept = new Date(context.clock.getNow().getTime() - UNFINISHED_TEST_RETENTION_MS);
  await context.database
    .delete(wordTests)
    .where(
      and(
        eq(wordTests.userId, userId),
        isNull(wordTests.finishedAt),
        lt(wordTests.createdAt, oldestKept),
      ),
    );
}

export async function createWordTest(
  context: ServerContext,
  learner: Learner,
  request: NewWordTest,
): Promise<WordTest> {
  const { database } = context;
  const { id, settings, hasVoice } = request;
  const wordIds = await drawWordIds(database, learner, settings.range, {
    wordCount: settings.questionCount,
    needsScene: needsScenes(settings.types, hasVoice),
  });
  const requiredCount = settings.range.kind === 'missed' ? 1 : settings.questionCount;
  if (wordIds.length < requiredCount) {
    throw new ApiError(
      422,
      'tooFewWords',
      `range has ${wordIds.length} usable words; ${requiredCount - wordIds.length} more are needed`,
    );
  }

  const testWords = await loadWords(context, learner, wordIds);
  const questions = await createQuestions(database, learner.learnLang, testWords, request);
  await deleteAbandonedTests(context, learner.id);
  await database
    .insert(wordTests)
    .values({
      userId: learner.id,
      id,
      studyLanguage: getStudyLanguage(learner.learnLang),
      settings,
      questions,
      questionCount: questions.length,
      createdAt: context.clock.getNow(),
    })
    .onConflictDoNothing();
  return getWordTest(database, learner.id, id);
}

export async function finishWordTest(
  { database, clock }: ServerContext,
  userId: string,
  testId: string,
  { answers, localDate, finishedAt: deviceTime }: TestSubmission,
): Promise<WordTest> {
  const test = await getWordTest(database, userId, testId);
  if (answers.length !== test.questions.length) {
    const message = `answers must have ${test.questions.length} items, got ${answers.length}`;
    throw new ApiError(400, 'invalidRequest', message);
  }
  const { score, misses } = gradeTest(test, answers);
  const missedWordIds = misses.map(({ question }) => question.word.id);
  const now = clock.getNow().toISOString();

  await database.transaction(async (transaction) => {
    const [finishedTest] = await transaction
      .update(wordTests)
      .set({
        answers,
        score,
        finishedAt: sql`greatest(${wordTests.createdAt}, least(${deviceTime}, ${now}::timestamptz))`,
      })
      .where(and(isTestOf(userId, testId), isNull(wordTests.finishedAt)))
      .returning({ finishedAt: wordTests.finishedAt });
    const finishedAt = finishedTest?.finishedAt;
    if (!finishedAt) return;
    await rescheduleMissedWords(transaction, userId, missedWordIds, {
      testId,
      localDate,
      finishedAt,
    });
  });
  return getWordTest(database, userId, testId);
}
