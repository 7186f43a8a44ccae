import { addDays, type LocalDate } from '@cuebird/domain/localDate';
import { findPlanOnDate, type PlanRevision } from '@cuebird/domain/study-plan/streak';
import type { StudyDay } from '@cuebird/domain/study-plan/studyDay';
import { and, between, gt, sum } from 'drizzle-orm';
import { groupBy, range } from 'es-toolkit';

import { activityEvents } from '../activity/tables';
import type { Database } from '../database/connection';
import { isOwnedBy, type PlanOwner } from '../word-plan/planOwner';
import { studyPlanRevisions } from './tables';

export async function savePlanRevision(
  database: Database,
  owner: PlanOwner,
  revision: PlanRevision,
): Promise<void> {
  const { userId, studyLanguage, startDate } = studyPlanRevisions;
  await database.transaction(async (transaction) => {
    // After travel to the west, an older revision can have a later startDate.
    await transaction
      .delete(studyPlanRevisions)
      .where(and(isOwnedBy(studyPlanRevisions, owner), gt(startDate, revision.startDate)));
    await transaction
      .insert(studyPlanRevisions)
      .values({ ...owner, ...revision })
      .onConflictDoUpdate({ target: [userId, studyLanguage, startDate], set: revision });
  });
}

export async function listStudyDays(
  database: Database,
  owner: PlanOwner,
  { startDate, dayCount }: { startDate: LocalDate; dayCount: number },
): Promise<StudyDay[]> {
  const { localDate, kind, durationMs } = activityEvents;
  const [revisions, totals] = await Promise.all([
    database
      .select()
      .from(studyPlanRevisions)
      .where(isOwnedBy(studyPlanRevisions, owner))
      .orderBy(studyPlanRevisions.startDate),
    database
      .select({ localDate, kind, durationMs: sum(durationMs).mapWith(Number) })
      .from(activityEvents)
      .where(
        and(
          isOwnedBy(activityEvents, owner),
          between(localDate, startDate, addDays(startDate, dayCount - 1)),
        ),
      )
      .groupBy(localDate, kind),
  ]);

  const totalsByDate = groupBy(totals, (total) => total.localDate);
  return range(dayCount).map((dayIndex) => {
    const date = addDays(startDate, dayIndex);
    const entries = (totalsByDate[date] ?? []).map((total) => [total.kind, total.durationMs]);
    return { date, plan: findPlanOnDate(revisions, date), durations: Object.fromEntries(entries) };
  });
}
