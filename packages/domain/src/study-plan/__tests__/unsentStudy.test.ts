import { describe, expect, it } from 'vitest';

import { addUnsentStudy } from '../unsentStudy';

const PLAN = { modules: ['words'], dailyMinutes: 20 };

const createStatus = (plan) => ({
  today: { date: '2027-01-09', plan, durations: { words: 900_000 } },
  streakDates: ['2027-01-08'],
});
const createActivity = (localDate, minutes) => ({
  kind: 'words',
  localDate,
  durationMs: minutes * 60_000,
});

describe('addUnsentStudy', () => {
  it("does not carry yesterday's minutes into an offline day", () => {
    const unsent = { activity: [createActivity('2027-01-10', 1)], wordPlanDates: [] };

    const { today } = addUnsentStudy(createStatus(PLAN), unsent, '2027-01-10');

    expect(today).toEqual({ date: '2027-01-10', plan: PLAN, durations: { words: 60_000 } });
  });

  it('extends the streak over days that reached their target offline', () => {
    const activity = [createActivity('2027-01-09', 5), createActivity('2027-01-10', 20)];

    const status = addUnsentStudy(
      createStatus(PLAN),
      { activity, wordPlanDates: [] },
      '2027-01-11',
    );

    expect(status.streak).toBe(3);
  });

  it('counts a completed word day only without a study plan', () => {
    const unsent = { activity: [], wordPlanDates: ['2027-01-09'] };

    const streaks = [null, PLAN].map(
      (plan) => addUnsentStudy(createStatus(plan), unsent, '2027-01-09').streak,
    );

    expect(streaks).toEqual([2, 1]);
  });
});
