import { getStudyLanguage, LEARNING_LANGUAGES } from '@cuebird/domain/languages';
import { addDays, getWeekStart, type LocalDate } from '@cuebird/domain/localDate';
import { countActiveMinutes } from '@cuebird/domain/study-plan/studyDay';
import {
  compareSounds,
  REPORT_WEEK_COUNT,
  type WeeklyReport,
} from '@cuebird/domain/study-plan/weeklyReport';
import { and, between, count, eq, inArray, lt, lte, sum } from 'drizzle-orm';
import { chunk, sumBy } from 'es-toolkit';

import { levelRecords } from '../accounts/tables';
import { activityEvents } from '../activity/tables';
import type { Database } from '../database/connection';
import { listSoundAverages } from '../scoring/soundStatistics';
import { isOwnedBy, type PlanOwner } from '../word-plan/planOwner';
import { wordProgress } from '../word-plan/tables';
import { works } from '../works/tables';
import { listStudyDays } from './studyPlans';

const DAYS_PER_WEEK = 7;

interface ReportPeriod extends PlanOwner {
  startDate: LocalDate;
  endDate: LocalDate;
}

export async function getWeeklyReport(
  database: Database,
  owner: PlanOwner,
  localDate: LocalDate,
): Promise<WeeklyReport> {
  const weekStart = getWeekStart(localDate);
  const dayCount = REPORT_WEEK_COUNT * DAYS_PER_WEEK;
  const endDate = addDays(weekStart, DAYS_PER_WEEK - 1);
  const period = { ...owner, startDate: addDays(endDate, 1 - dayCount), endDate };

  const [studyDays, learnedCounts, scoreTotals, levelHistory, sounds, hasEarlierWeek] =
    await Promise.all([
      listStudyDays(database, owner, { startDate: period.startDate, dayCount }),
      countLearnedWordsByDate(database, period),
      sumScoresByDate(database, period),
      listLevelHistory(database, period),
      compareWeekSounds(database, { ...period, startDate: weekStart }),
      hasActivityBefore(database, owner, weekStart),
    ]);

  const days = studyDays.map(({ date, durations }) => ({
    date,
    minutes: countActiveMinutes(durations),
    learnedWordCount: learnedCounts.get(date) ?? 0,
  }));
  const weeks = chunk(days, DAYS_PER_WEEK).map((weekDays) => {
    const weekScores = weekDays.flatMap(({ date }) => scoreTotals.get(date) ?? []);
    const workCount = sumBy(weekScores, (total) => total.workCount);
    const scoreSum = sumBy(weekScores, (total) => total.scoreSum);
    return {
      weekStart: weekDays[0].date,
      minutes: sumBy(weekDays, (day) => day.minutes),
      learnedWordCount: sumBy(weekDays, (day) => day.learnedWordCount),
      averageScore: workCount > 0 ? Math.round(scoreSum / workCount) : null,
    };
  });

  return {
    weeks,
    days: days.slice(-DAYS_PER_WEEK),
    targetMin: studyDays.at(-1)?.plan?.dailyMinutes ?? null,
    levelHistory,
    ...sounds,
    hasEarlierWeek,
  };
}

async function countLearnedWordsByDate(
  database: Database,
  period: ReportPeriod,
): Promise<Map<LocalDate | null, number>> {
  const { learnedDate } = wordProgress;
  const rows = await database
    .select({ learnedDate, wordCount: count() })
    .from(wordProgress)
    .where(
      and(isOwnedBy(wordProgress, period), between(learnedDate, period.startDate, period.endDate)),
    )
    .groupBy(learnedDate);
  return new Map(rows.map((row) => [row.learnedDate, row.wordCount]));
}

async function sumScoresByDate(
  database: Database,
  period: ReportPeriod,
): Promise<Map<LocalDate | null, { scoreSum: number; workCount: number }>> {
  const languages = LEARNING_LANGUAGES.filter(
    (lang) => getStudyLanguage(lang) === period.studyLanguage,
  );
  const rows = await database
    .select({
      date: works.finishedLocalDate,
      scoreSum: sum(works.overall).mapWith(Number),
      workCount: count(),
    })
    .from(works)
    .where(
      and(
        eq(works.userId, period.userId),
        inArray(works.lang, languages),
        inArray(works.status, ['done', 'published']),
        between(works.finishedLocalDate, period.startDate, period.endDate),
      ),
    )
    .groupBy(works.finishedLocalDate);
  return new Map(rows.map((row) => [row.date, row]));
}

function listLevelHistory(
  database: Database,
  period: ReportPeriod,
): Promise<WeeklyReport['levelHistory']> {
  return database
    .select({ level: levelRecords.level, date: levelRecords.localDate })
    .from(levelRecords)
    .where(and(isOwnedBy(levelRecords, period), lte(levelRecords.localDate, period.endDate)))
    .orderBy(levelRecords.id);
}

async function compareWeekSounds(
  database: Database,
  week: ReportPeriod,
): Promise<ReturnType<typeof compareSounds>> {
  const previousWeek = {
    ...week,
    startDate: addDays(week.startDate, -DAYS_PER_WEEK),
    endDate: addDays(week.endDate, -DAYS_PER_WEEK),
  };
  const [averages, previousAverages] = await Promise.all([
    listSoundAverages(database, week),
    listSoundAverages(database, previousWeek),
  ]);
  return compareSounds(averages, previousAverages);
}

async function hasActivityBefore(
  database: Database,
  owner: PlanOwner,
  date: LocalDate,
): Promise<boolean> {
  const rows = await database
    .select({ id: activityEvents.id })
    .from(activityEvents)
    .where(and(isOwnedBy(activityEvents, owner), lt(activityEvents.localDate, date)))
    .limit(1);
  return rows.length > 0;
}
