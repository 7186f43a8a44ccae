import { addDays, countDaysBetween, type LocalDate } from '../localDate';
import { derivePace, type Pace, type PaceRequest } from './pace';

/** Where a learner stands in one book on one day. */
export interface BookPosition {
  today: LocalDate;
  remainingWordCount: number;
  learnedTodayCount: number;
}

/** Returns the date of the last new word. Words learned today use up today's dailyCount. */
export function calculateFinishDate(position: BookPosition, dailyCount: number): LocalDate {
  const wordCount = position.remainingWordCount + Math.min(position.learnedTodayCount, dailyCount);
  const { days } = derivePace(wordCount, { dailyCount });
  return addDays(position.today, Math.max(days - 1, 0));
}

/**
 * Derives the pace that finishes on or before finishDate, or today if finishDate has passed.
 * Its adjustment is `loweredToMaximum` when no allowed dailyCount does.
 */
function derivePaceForDate(position: BookPosition, finishDate: LocalDate): Pace {
  const days = Math.max(countDaysBetween(position.today, finishDate), 0) + 1;
  const wordCount = position.remainingWordCount + position.learnedTodayCount;
  const { dailyCount, adjustment } = derivePace(wordCount, { days });
  return { ...derivePace(position.remainingWordCount, { dailyCount }), adjustment };
}

export type PlanGoal = PaceRequest | { examDate: LocalDate };

/** A plan for an exam ends on the day before it. */
export function derivePaceForGoal(position: BookPosition, goal: PlanGoal): Pace {
  return 'examDate' in goal
    ? derivePaceForDate(position, addDays(goal.examDate, -1))
    : derivePace(position.remainingWordCount, goal);
}

interface ScheduledPlan {
  dailyCount: number;
  startDate: LocalDate;
  targetFinishDate: LocalDate;
}

export interface Schedule {
  /** One more than the days completed since startDate and before today. */
  dayNumber: number;
  totalDayCount: number;
  finishDate: LocalDate;
  /** targetFinishDate minus finishDate; negative when the learner is behind. */
  daysAhead: number;
  /** The dailyCount that keeps targetFinishDate; null when not behind or when none does. */
  catchUpDailyCount: number | null;
}

export function calculateSchedule(
  plan: ScheduledPlan,
  position: BookPosition,
  completedDates: LocalDate[],
): Schedule {
  const finishDate = calculateFinishDate(position, plan.dailyCount);
  const daysAhead = countDaysBetween(finishDate, plan.targetFinishDate);
  const dayNumber =
    completedDates.filter((date) => date >= plan.startDate && date < position.today).length + 1;
  return {
    dayNumber,
    totalDayCount: dayNumber + countDaysBetween(position.today, finishDate),
    finishDate,
    daysAhead,
    catchUpDailyCount: daysAhead < 0 ? findCatchUpDailyCount(plan, position) : null,
  };
}

function findCatchUpDailyCount(plan: ScheduledPlan, position: BookPosition): number | null {
  const { dailyCount } = derivePaceForDate(position, plan.targetFinishDate);
  return calculateFinishDate(position, dailyCount) <= plan.targetFinishDate ? dailyCount : null;
}
