import type { SkipRequest } from '@cuebird/domain/word-plan/endpoints';
import type { WordEvent } from '@cuebird/domain/word-plan/planEvent';
import {
  MIN_QUICK_CHECK_WORD_COUNT,
  QUESTIONS_PER_BAND,
  splitIntoBands,
  type QuickCheck,
} from '@cuebird/domain/word-plan/quickCheck';
import { selectDistractors } from '@cuebird/domain/word-tests/distractors';
import { and, eq } from 'drizzle-orm';
import { difference, sampleSize, shuffle } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { loadWordsWithoutScenes } from '../dictionary/wordQueries';
import { ApiError } from '../http/apiError';
import { isInBook, listUnlearnedWordIds } from './bookQueries';
import { getPlanOwner, type PlanOwner } from './planOwner';
import { wordEvents } from './tables';
import { lockWordProgress, mergeWordEvents, rebuildProgress } from './wordEvents';
import { getWordPlan } from './wordPlans';

const DISTRACTOR_POOL_SIZE = 200;

export async function drawQuickCheck(database: Database, learner: Learner): Promise<QuickCheck> {
  const plan = await getWordPlan(database, getPlanOwner(learner));
  const wordIds = await listUnlearnedWordIds(database, plan);
  if (wordIds.length < MIN_QUICK_CHECK_WORD_COUNT) {
    const message = `Needs ${MIN_QUICK_CHECK_WORD_COUNT} unlearned words, found ${wordIds.length}`;
    throw new ApiError(409, 'quickCheckUnavailable', message);
  }

  const bands = splitIntoBands(wordIds);
  const askedIds = bands.flatMap((band) => sampleSize(band, QUESTIONS_PER_BAND));
  const poolIds = shuffle(difference(wordIds, askedIds)).slice(0, DISTRACTOR_POOL_SIZE);
  const [askedWords, pool] = await Promise.all([
    loadWordsWithoutScenes(database, learner.learnLang, askedIds),
    loadWordsWithoutScenes(database, learner.learnLang, poolIds),
  ]);
  const questions = askedWords.map((word) => ({
    word,
    options: shuffle([word, ...selectDistractors(word, pool)]),
  }));
  return { bandWordCount: bands[0].length, questions };
}

/** A repeated request.id skips nothing more. */
export async function skipEasyWords(
  { database, clock }: ServerContext,
  owner: PlanOwner,
  { id, passedWordCount, missedWordIds, localDate }: SkipRequest,
): Promise<void> {
  const plan = await getWordPlan(database, owner);
  await database.transaction(async (transaction) => {
    await lockWordProgress(transaction, owner.userId);
    const isSameRequest = and(eq(wordEvents.userId, owner.userId), eq(wordEvents.id, id));
    if ((await transaction.$count(wordEvents, isSameRequest)) > 0) return;

    const passedIds = await listUnlearnedWordIds(transaction, plan, { limit: passedWordCount });
    const occurredAt = clock.getNow().toISOString();
    const events = difference(passedIds, missedWordIds).map((wordId): WordEvent => ({
      id,
      kind: 'skipped',
      wordId,
      localDate,
      occurredAt,
    }));
    await mergeWordEvents(transaction, owner.userId, events);
  });
}

export async function restoreSkippedWords(database: Database, owner: PlanOwner): Promise<void> {
  const plan = await getWordPlan(database, owner);
  await database.transaction(async (transaction) => {
    await lockWordProgress(transaction, owner.userId);
    const deletedEvents = await transaction
      .delete(wordEvents)
      .where(
        and(
          eq(wordEvents.userId, owner.userId),
          eq(wordEvents.kind, 'skipped'),
          isInBook(wordEvents.wordId, plan.bookId),
        ),
      )
      .returning({ wordId: wordEvents.wordId });
    const wordIds = deletedEvents.map((event) => event.wordId);
    await rebuildProgress(transaction, owner.userId, wordIds);
  });
}
