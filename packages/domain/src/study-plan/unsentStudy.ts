import { sum, union, uniq } from 'es-toolkit';

import type { ActivityEvent } from '../activity/endpoints';
import { addDays, type LocalDate } from '../localDate';
import type { StudyStatus } from './endpoints';
import { calculateStreak, listStreakDates } from './streak';
import type { StudyDay } from './studyDay';

export type UnsentActivity = Pick<ActivityEvent, 'kind' | 'localDate' | 'durationMs'>;

export function addUnsentActivity(day: StudyDay, activity: UnsentActivity[]): StudyDay {
  const durations = { ...day.durations };
  for (const { kind, localDate, durationMs } of activity) {
    if (localDate === day.date) durations[kind] = (durations[kind] ?? 0) + durationMs;
  }
  return { ...day, durations };
}

/** Brings a status, which the server may have sent days ago, up to what the device knows today. */
export function addUnsentStudy(
  status: StudyStatus,
  unsent: { activity: UnsentActivity[]; wordPlanDates: LocalDate[] },
  today: LocalDate,
): StudyStatus {
  const { date: statusDate, plan } = status.today;
  const getDay = (date: LocalDate): StudyDay =>
    addUnsentActivity(
      date === statusDate ? status.today : { date, plan, durations: {} },
      unsent.activity,
    );

  const unsentStreakDates = listStreakDates({
    revisions: [{ startDate: addDays(statusDate, -1), plan }],
    dailyTotals: uniq(unsent.activity.map((event) => event.localDate)).map((date) => ({
      date,
      durationMs: sum(Object.values(getDay(date).durations)),
    })),
    wordPlanDates: unsent.wordPlanDates.filter((date) => date >= statusDate),
  });
  const streakDates = union(status.streakDates, unsentStreakDates);
  return { today: getDay(today), streakDates, streak: calculateStreak(streakDates, today) };
}
