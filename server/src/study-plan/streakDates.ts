import { studyLanguageSchema } from '@cuebird/domain/languages';
import type { LocalDate } from '@cuebird/domain/localDate';
import { listStreakDates } from '@cuebird/domain/study-plan/streak';
import { eq, sum } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { activityEvents } from '../activity/tables';
import type { Database } from '../database/connection';
import { completedWordDays } from '../word-plan/tables';
import { studyPlanRevisions } from './tables';

/** There is one streak, so a day that counts in any language counts. */
export async function loadStreakDates(database: Database, userId: string): Promise<LocalDate[]> {
  const { studyLanguage, localDate, durationMs } = activityEvents;
  const [revisions, dailyTotals, wordDays] = await Promise.all([
    database
      .select()
      .from(studyPlanRevisions)
      .where(eq(studyPlanRevisions.userId, userId))
      .orderBy(studyPlanRevisions.startDate),
    database
      .select({ studyLanguage, date: localDate, durationMs: sum(durationMs).mapWith(Number) })
      .from(activityEvents)
      .where(eq(activityEvents.userId, userId))
      .groupBy(localDate, studyLanguage),
    database.select().from(completedWordDays).where(eq(completedWordDays.userId, userId)),
  ]);

  const streakDates = studyLanguageSchema.options.flatMap((language) => {
    const isInLanguage = (row: { studyLanguage: string }): boolean =>
      row.studyLanguage === language;
    return listStreakDates({
      revisions: revisions.filter(isInLanguage),
      dailyTotals: dailyTotals.filter(isInLanguage),
      wordPlanDates: wordDays.filter(isInLanguage).map((day) => day.localDate),
    });
  });
  return uniq(streakDates).sort();
}
