import { randomUUID } from 'node:crypto';

import { addDays, getLocalDate, type LocalDate } from '@cuebird/domain/localDate';
import { STUDY_PLAN_PRESETS } from '@cuebird/domain/study-plan/studyPlan';
import { getDeckEndpoint, saveWordPlanEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { saveLevel } from '@cuebird/server/accounts/learners';
import { activityEvents } from '@cuebird/server/activity/tables';
import { clips } from '@cuebird/server/clips/tables';
import type { Database } from '@cuebird/server/database/connection';
import { dailySoundScores } from '@cuebird/server/scoring/tables';
import { savePlanRevision } from '@cuebird/server/study-plan/studyPlans';
import { works } from '@cuebird/server/works/tables';
import { range } from 'es-toolkit';

import type { TestApiClient } from './apiClient';
import { sendPlanEvents, simulateCardSession } from './cardSessions';

const ACTIVITY_SPAN_MS = 30_000;
const WORKS_PER_DAY = 3;
const BASE_SOUND_SCORES = { TH: 48, R: 58, V: 66, IH: 74, L: 85, S: 88, M: 90, T: 86 };

interface HistoryOptions {
  /** The history ends yesterday. */
  dayCount: number;
  /** Days without study, counted back from today. */
  missedDaysAgo?: number[];
}

function listStudyDates({ dayCount, missedDaysAgo = [] }: HistoryOptions): LocalDate[] {
  return range(dayCount, 0, -1)
    .filter((daysAgo) => !missedDaysAgo.includes(daysAgo))
    .map((daysAgo) => addDays(getLocalDate(new Date()), -daysAgo));
}

/** Starts a word plan dayCount days ago and answers each day's cards through the API. */
export async function seedWordHistory(
  client: TestApiClient,
  { bookId, dailyCount, ...options }: HistoryOptions & { bookId: string; dailyCount: number },
): Promise<void> {
  const dates = listStudyDates(options);
  await client.call(saveWordPlanEndpoint, { body: { bookId, dailyCount, localDate: dates[0] } });
  for (const localDate of dates) {
    const { deck } = await client.call(getDeckEndpoint, { query: { localDate } });
    if (!deck) throw new Error(`bookId ${bookId} is not in the learner's language`);
    const { events } = simulateCardSession(deck, { startedAt: new Date(localDate) });
    await sendPlanEvents(client, events);
  }
}

/** Stores an English study plan with daily minutes, works, sound scores and two levels. */
export async function seedStudyHistory(
  database: Database,
  userId: string,
  options: HistoryOptions,
): Promise<void> {
  const owner = { userId, studyLanguage: 'en' as const };
  const dates = listStudyDates(options);
  const plan = STUDY_PLAN_PRESETS.foundations;
  const [clip] = await database.select({ id: clips.id }).from(clips).limit(1);
  await savePlanRevision(database, owner, { startDate: dates[0], plan });
  await saveLevel(database, { ...owner, level: 'A2', localDate: dates[0] });
  await saveLevel(database, { ...owner, level: 'B1', localDate: dates[dates.length - 1] });

  for (const [dayIndex, localDate] of dates.entries()) {
    const historyShare = dayIndex / dates.length;
    const spanCount = 2 * (plan.dailyMinutes + ((dayIndex * 7) % 11));
    await database.insert(activityEvents).values(
      range(spanCount).map((spanIndex) => ({
        ...owner,
        id: randomUUID(),
        kind: plan.modules[spanIndex % plan.modules.length],
        localDate,
        durationMs: ACTIVITY_SPAN_MS,
      })),
    );
    await database.insert(works).values(
      range(WORKS_PER_DAY).map(() => ({
        id: randomUUID(),
        userId,
        clipId: clip.id,
        lang: 'en-US' as const,
        status: 'done' as const,
        startedAsMember: false,
        overall: Math.round(64 + 14 * historyShare + (dayIndex % 12)),
        createdAt: new Date(localDate),
        finishedAt: new Date(localDate),
        finishedLocalDate: localDate,
      })),
    );
    await database.insert(dailySoundScores).values(
      Object.entries(BASE_SOUND_SCORES).map(([soundId, baseScore]) => ({
        ...owner,
        localDate,
        soundId,
        scoreSum: Math.round(baseScore + (90 - baseScore) * 0.6 * historyShare ** 3),
        occurrenceCount: 1,
      })),
    );
  }
}
