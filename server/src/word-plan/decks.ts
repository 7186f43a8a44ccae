import { addDays, type LocalDate } from '@cuebird/domain/localDate';
import type { Deck, DeckCard, DeckScope } from '@cuebird/domain/word-plan/deck';
import { getReviewLimit } from '@cuebird/domain/word-plan/pace';
import { and, count, desc, getTableColumns, gte, lt, not, sql } from 'drizzle-orm';
import { clamp, omit } from 'es-toolkit';

import type { Learner } from '../accounts/learners';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { loadWords } from '../dictionary/wordQueries';
import { getBookProgress, isInBook, listUnlearnedWordIds } from './bookQueries';
import { getPlanOwner, isOwnedBy } from './planOwner';
import { completedWordDays, wordProgress, type WordPlanRow } from './tables';
import { convertToWordPlan, findWordPlan } from './wordPlans';

/** A deck covers as many days as this many new words last, which bounds its size on a device. */
const DECK_NEW_WORD_COUNT = 150;
const MIN_DECK_DAY_COUNT = 3;
const MAX_DECK_DAY_COUNT = 7;
/** Replacements for words that the learner already knows. */
const SPARE_NEW_WORD_COUNT = 30;
const MAX_ANSWERED_CARD_COUNT = 2000;
const REVIEW_SCHEDULE_DAY_COUNT = 90;

const PROGRESS_COLUMNS = omit(getTableColumns(wordProgress), [
  'userId',
  'wordId',
  'studyLanguage',
  'state',
]);

type CardState = Omit<DeckCard, 'word'> & { wordId: string };

export async function findDeck(
  context: ServerContext,
  learner: Learner,
  today: LocalDate,
  scope: DeckScope,
): Promise<Deck | null> {
  const { database } = context;
  const plan = await findWordPlan(database, getPlanOwner(learner));
  if (!plan) return null;

  const dayCount = scope === 'today' ? 1 : countOfflineDays(plan.dailyCount);
  const [cards, book, scheduledReviewCounts, completedDays] = await Promise.all([
    loadCards(context, learner, plan, today, dayCount),
    getBookProgress(database, learner.id, plan.bookId),
    countScheduledReviews(database, plan, today),
    database
      .select({ localDate: completedWordDays.localDate })
      .from(completedWordDays)
      .where(isOwnedBy(completedWordDays, plan))
      .orderBy(completedWordDays.localDate),
  ]);
  return {
    plan: convertToWordPlan(plan, book),
    book,
    skippedCount: book.skippedCount,
    scheduledReviewCounts,
    completedDates: completedDays.map((day) => day.localDate),
    cards,
  };
}

function countOfflineDays(dailyCount: number): number {
  return clamp(Math.ceil(DECK_NEW_WORD_COUNT / dailyCount), MIN_DECK_DAY_COUNT, MAX_DECK_DAY_COUNT);
}

async function loadCards(
  context: ServerContext,
  learner: Learner,
  plan: WordPlanRow,
  today: LocalDate,
  dayCount: number,
): Promise<DeckCard[]> {
  const [startedStates, newWordIds] = await Promise.all([
    listStartedCardStates(context.database, plan, today, dayCount),
    listUnlearnedWordIds(context.database, plan, {
      limit: plan.dailyCount * dayCount + SPARE_NEW_WORD_COUNT,
      sceneLang: learner.learnLang,
    }),
  ]);
  const newStates = newWordIds.map((wordId) => ({ wordId, progress: null, isInBook: true }));
  const statesByWordId = new Map<string, CardState>(
    [...startedStates, ...newStates].map((state) => [state.wordId, state]),
  );

  const words = await loadWords(context, learner, [...statesByWordId.keys()]);
  return words.flatMap((word) => {
    const state = statesByWordId.get(word.id);
    return state ? { word, progress: state.progress, isInBook: state.isInBook } : [];
  });
}

/** Lists the words answered today and the reviews of dayCount days, in the order of buildDayQueue. */
async function listStartedCardStates(
  database: Database,
  plan: WordPlanRow,
  today: LocalDate,
  dayCount: number,
): Promise<CardState[]> {
  const { wordId, answeredDate, dueDate, stability, isSkipped } = wordProgress;
  const selection = { wordId, progress: PROGRESS_COLUMNS, isInBook: isInBook(wordId, plan.bookId) };
  const isOwned = isOwnedBy(wordProgress, plan);

  const [answeredStates, dueStates] = await Promise.all([
    database
      .select(selection)
      .from(wordProgress)
      .where(and(isOwned, gte(answeredDate, today), not(isSkipped)))
      .limit(MAX_ANSWERED_CARD_COUNT),
    database
      .select(selection)
      .from(wordProgress)
      .where(and(isOwned, lt(answeredDate, today), lt(dueDate, addDays(today, dayCount))))
      .orderBy(
        sql`greatest(${dueDate}, ${today})`,
        desc(sql`(${today}::date - ${answeredDate}) / ${stability}`),
        wordProgress.answeredAtMs,
      )
      .limit(getReviewLimit(plan.dailyCount) * dayCount),
  ]);
  return [...answeredStates, ...dueStates];
}

async function countScheduledReviews(
  database: Database,
  plan: WordPlanRow,
  today: LocalDate,
): Promise<number[]> {
  const { dueDate } = wordProgress;
  const rows = await database
    .select({ dayOffset: sql<number>`${dueDate} - ${today}::date`, wordCount: count() })
    .from(wordProgress)
    .where(
      and(isOwnedBy(wordProgress, plan), lt(dueDate, addDays(today, REVIEW_SCHEDULE_DAY_COUNT))),
    )
    .groupBy(dueDate);

  const counts = new Array<number>(REVIEW_SCHEDULE_DAY_COUNT).fill(0);
  for (const { dayOffset, wordCount } of rows) counts[Math.max(dayOffset, 0)] += wordCount;
  return counts;
}
