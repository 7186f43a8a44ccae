import { describe, expect, it } from 'vitest';

import { getLocalDate } from '../../localDate';
import { calculateStreak, listStreakDates } from '../streak';

const getDates = (timeZone, instants) =>
  instants.map((instant) => getLocalDate(new Date(instant), timeZone));

describe('calculateStreak', () => {
  const dates = ['2027-01-07', '2027-01-08'];

  it('holds until local midnight of an unfinished day', () => {
    const [today] = getDates('Asia/Shanghai', ['2027-01-09T23:59:59+08:00']);

    expect(calculateStreak(dates, today)).toBe(2);
  });

  it('breaks at local midnight after a missed day', () => {
    const [today] = getDates('Asia/Shanghai', ['2027-01-10T00:00:00+08:00']);

    expect(calculateStreak(dates, today)).toBe(0);
  });

  it('counts two days for study on both sides of midnight', () => {
    const studyDates = getDates('Asia/Tokyo', ['2027-01-08T23:59+09:00', '2027-01-09T00:01+09:00']);

    expect(calculateStreak(studyDates, '2027-01-09')).toBe(2);
  });

  it('continues across a 23-hour day', () => {
    const studyDates = getDates('America/New_York', [
      '2027-03-13T23:50-05:00',
      '2027-03-14T23:50-04:00',
      '2027-03-15T00:10-04:00',
    ]);

    expect(calculateStreak(studyDates, '2027-03-15')).toBe(3);
  });

  it('continues across a 25-hour day with more than 48 hours between sessions', () => {
    const studyDates = getDates('America/New_York', [
      '2027-11-06T00:10-04:00',
      '2027-11-07T23:50-05:00',
    ]);

    expect(calculateStreak(studyDates, '2027-11-07')).toBe(2);
  });

  it('keeps its length when travel to the west turns the date back', () => {
    const studyDates = [...dates, ...getDates('Asia/Tokyo', ['2027-01-09T00:30+09:00'])];
    const [today] = getDates('Pacific/Honolulu', ['2027-01-09T09:00+09:00']);

    expect([today, calculateStreak(studyDates, today)]).toEqual(['2027-01-08', 3]);
  });

  it('continues when travel to the east shortens a day', () => {
    const studyDates = [
      ...getDates('Europe/London', ['2027-01-08T09:00Z']),
      ...getDates('Asia/Tokyo', ['2027-01-08T23:00Z']),
    ];

    expect(calculateStreak(studyDates, '2027-01-09')).toBe(2);
  });
});

describe('listStreakDates', () => {
  const createRevision = (startDate, dailyMinutes) => ({
    startDate,
    plan: dailyMinutes ? { modules: ['words'], dailyMinutes } : null,
  });
  const createTotal = (date, minutes) => ({ date, durationMs: minutes * 60_000 });

  it('judges each day by the target that was in effect on it', () => {
    const streakDates = listStreakDates({
      revisions: [createRevision('2027-01-01', 20), createRevision('2027-01-09', 30)],
      dailyTotals: [createTotal('2027-01-08', 25), createTotal('2027-01-09', 25)],
      wordPlanDates: [],
    });

    expect(streakDates).toEqual(['2027-01-08']);
  });

  it('follows the word plan until a study plan starts and after it stops', () => {
    const streakDates = listStreakDates({
      revisions: [createRevision('2027-01-06', 20), createRevision('2027-01-08', null)],
      dailyTotals: [],
      wordPlanDates: ['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08'],
    });

    expect(streakDates).toEqual(['2027-01-05', '2027-01-06', '2027-01-08']);
  });
});
