import { union } from 'es-toolkit';

import { addDays, type LocalDate } from '../localDate';
import { measureProgress } from './studyDay';
import type { StudyPlan } from './studyPlan';

/** A plan applies from startDate until the next revision. A null plan stops the study plan. */
export interface PlanRevision {
  startDate: LocalDate;
  plan: StudyPlan | null;
}

/** revisions must be in ascending order of startDate. */
export function findPlanOnDate(revisions: PlanRevision[], date: LocalDate): StudyPlan | null {
  return revisions.findLast((revision) => revision.startDate <= date)?.plan ?? null;
}

/** The history of one study language. */
interface StudyHistory {
  revisions: PlanRevision[];
  dailyTotals: { date: LocalDate; durationMs: number }[];
  wordPlanDates: LocalDate[];
}

/**
 * Returns the days that count toward the streak: completed days of the study plan, and completed
 * days of the word plan where there was no study plan. On a study plan's first day either counts,
 * so that starting one never takes today's tick away.
 */
export function listStreakDates(history: StudyHistory): LocalDate[] {
  const { revisions, dailyTotals, wordPlanDates } = history;
  const studyPlanDates = dailyTotals
    .filter(({ date, durationMs }) => {
      const plan = findPlanOnDate(revisions, date);
      return plan !== null && measureProgress(durationMs, plan.dailyMinutes).done;
    })
    .map(({ date }) => date);
  const hadPlanBefore = (date: LocalDate): boolean =>
    Boolean(revisions.findLast((revision) => revision.startDate < date)?.plan);

  return union(
    studyPlanDates,
    wordPlanDates.filter((date) => !hadPlanBefore(date) || !findPlanOnDate(revisions, date)),
  );
}

/** Returns the length of the run of streakDates that ends today, or yesterday while today is open. */
export function calculateStreak(streakDates: LocalDate[], today: LocalDate): number {
  const dates = new Set(streakDates);
  const countRun = (startDate: LocalDate, step: 1 | -1): number => {
    let dayCount = 0;
    while (dates.has(addDays(startDate, dayCount * step))) dayCount += 1;
    return dayCount;
  };
  // After travel to the west, the run can continue past today.
  return countRun(addDays(today, -1), -1) + countRun(today, 1);
}
