import { addDays, countDaysBetween, getLocalDate, type LocalDate } from '@cuebird/domain/localDate';
import type { WordBook } from '@cuebird/domain/word-books/wordBook';
import { countRemainingWords, type Pause, type WordPlan } from '@cuebird/domain/word-plan/deck';
import type { WordPlanRequest } from '@cuebird/domain/word-plan/endpoints';
import { derivePace } from '@cuebird/domain/word-plan/pace';
import {
  calculateFinishDate,
  derivePaceForGoal,
  type PlanGoal,
} from '@cuebird/domain/word-plan/schedule';
import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { ApiError } from '../http/apiError';
import { getBookProgress, isInBook } from './bookQueries';
import { isOwnedBy, type PlanOwner } from './planOwner';
import { wordPlans, wordProgress, type WordPlanRow } from './tables';

const MAX_PAST_PAUSE_COUNT = 200;

export async function findWordPlan(
  database: Database,
  owner: PlanOwner,
): Promise<WordPlanRow | undefined> {
  const [plan] = await database.select().from(wordPlans).where(isOwnedBy(wordPlans, owner));
  return plan;
}

export async function getWordPlan(database: Database, owner: PlanOwner): Promise<WordPlanRow> {
  const plan = await findWordPlan(database, owner);
  if (plan) return plan;
  throw new ApiError(404, 'wordPlanMissing', `No word plan in language ${owner.studyLanguage}`);
}

export function convertToWordPlan(plan: WordPlanRow, book: WordBook): WordPlan {
  const { days } = derivePace(countRemainingWords(book), { dailyCount: plan.dailyCount });
  return { ...plan, days };
}

/** Returns the pauses of plan as they are when it is running again on resumedDate. */
function listPastPauses({ pausedDate, pastPauses }: WordPlanRow, resumedDate: LocalDate): Pause[] {
  if (!pausedDate || pausedDate >= resumedDate) return pastPauses;
  return [...pastPauses, { pausedDate, resumedDate }].slice(-MAX_PAST_PAUSE_COUNT);
}

/** Starts or changes the plan of the book's language. Word progress is never touched. */
export async function saveWordPlan(
  context: ServerContext,
  userId: string,
  request: WordPlanRequest,
): Promise<WordPlan> {
  const { database, clock } = context;
  const today = request.localDate ?? getLocalDate(clock.getNow(), 'utc');
  const goal = selectGoal(request, today);
  const book = await getBookProgress(database, userId, request.bookId);
  const owner = { userId, studyLanguage: book.lang };
  const previousPlan = await findWordPlan(database, owner);
  const position = {
    today,
    remainingWordCount: countRemainingWords(book),
    learnedTodayCount: await countWordsLearnedOn(database, userId, book.id, today),
  };

  const { dailyCount } = derivePaceForGoal(position, goal);
  const plan = {
    ...owner,
    bookId: book.id,
    dailyCount,
    startDate: previousPlan?.bookId === book.id ? previousPlan.startDate : today,
    targetFinishDate: calculateFinishDate(position, dailyCount),
    examDate: request.examDate ?? null,
    pausedDate: null,
    pastPauses: previousPlan ? listPastPauses(previousPlan, today) : [],
  };
  await database
    .insert(wordPlans)
    .values(plan)
    .onConflictDoUpdate({ target: [wordPlans.userId, wordPlans.studyLanguage], set: plan });
  return convertToWordPlan(plan, book);
}

function selectGoal({ dailyCount, days, examDate }: WordPlanRequest, today: LocalDate): PlanGoal {
  if (examDate && examDate <= today) {
    throw new ApiError(400, 'examDateTooEarly', `examDate ${examDate} must be after ${today}`);
  }
  if (dailyCount) return { dailyCount };
  if (days) return { days };
  if (examDate) return { examDate };
  throw new ApiError(400, 'invalidRequest', 'One of dailyCount, days and examDate is required');
}

async function countWordsLearnedOn(
  database: Database,
  userId: string,
  bookId: string,
  date: LocalDate,
): Promise<number> {
  return database.$count(
    wordProgress,
    and(
      eq(wordProgress.userId, userId),
      eq(wordProgress.learnedDate, date),
      isInBook(wordProgress.wordId, bookId),
    ),
  );
}

export async function setWordPlanPaused(
  context: ServerContext,
  owner: PlanOwner,
  { isPaused, localDate }: { isPaused: boolean; localDate: LocalDate },
): Promise<WordPlan> {
  const plan = await getWordPlan(context.database, owner);
  const pausedDate = plan.pausedDate ?? localDate;
  const pausedDayCount = Math.max(countDaysBetween(pausedDate, localDate), 0);
  const changes = isPaused
    ? { pausedDate }
    : {
        pausedDate: null,
        pastPauses: listPastPauses(plan, localDate),
        targetFinishDate: addDays(plan.targetFinishDate, pausedDayCount),
      };

  await context.database.update(wordPlans).set(changes).where(isOwnedBy(wordPlans, owner));
  const book = await getBookProgress(context.database, owner.userId, plan.bookId);
  return convertToWordPlan({ ...plan, ...changes }, book);
}
