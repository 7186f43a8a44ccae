import { describe, expect, it } from 'vitest';

import { calculateFinishDate, calculateSchedule, derivePaceForGoal } from '../schedule';

const plan = { dailyCount: 50, startDate: '2027-01-09', targetFinishDate: '2027-03-09' };
const createPosition = (today, remainingWordCount, learnedTodayCount = 0) => ({
  today,
  remainingWordCount,
  learnedTodayCount,
});

describe('calculateFinishDate', () => {
  it('counts today as the first day', () => {
    expect(calculateFinishDate(createPosition('2027-01-09', 3000), 50)).toBe('2027-03-09');
  });

  it.each([1, 36, 50])("stays the same after %i of today's words", (learnedCount) => {
    const position = createPosition('2027-01-09', 3000 - learnedCount, learnedCount);

    expect(calculateFinishDate(position, 50)).toBe('2027-03-09');
  });
});

describe('derivePaceForGoal', () => {
  it('derives the count that finishes the day before the exam', () => {
    const pace = derivePaceForGoal(createPosition('2027-01-09', 3000), { examDate: '2027-02-08' });

    expect(pace).toMatchObject({ dailyCount: 100, days: 30 });
  });

  it('leaves room for the words already learned today', () => {
    const position = createPosition('2027-01-09', 100, 50);

    const { dailyCount } = derivePaceForGoal(position, { examDate: '2027-01-11' });

    expect(calculateFinishDate(position, dailyCount)).toBe('2027-01-10');
  });

  it('reports an exam date that no allowed count meets', () => {
    const pace = derivePaceForGoal(createPosition('2027-01-09', 3000), { examDate: '2027-01-12' });

    expect(pace).toMatchObject({ dailyCount: 200, days: 15, adjustment: 'loweredToMaximum' });
  });
});

describe('calculateSchedule', () => {
  it('numbers today after the completed days', () => {
    const schedule = calculateSchedule(plan, createPosition('2027-01-10', 2950), ['2027-01-09']);

    expect(schedule).toMatchObject({ dayNumber: 2, totalDayCount: 60, daysAhead: 0 });
  });

  it('moves the finish date by the missed days', () => {
    const schedule = calculateSchedule(plan, createPosition('2027-01-13', 2950), ['2027-01-09']);

    expect(schedule).toMatchObject({ finishDate: '2027-03-12', daysAhead: -3, totalDayCount: 60 });
  });

  it('offers the count that keeps the finish date', () => {
    const schedule = calculateSchedule(plan, createPosition('2027-01-13', 2950), ['2027-01-09']);

    expect(schedule.catchUpDailyCount).toBe(53);
  });

  it('offers no count once the finish date has passed', () => {
    const schedule = calculateSchedule(plan, createPosition('2027-03-10', 10), []);

    expect(schedule.catchUpDailyCount).toBeNull();
  });

  it("is a day ahead after a second day's words", () => {
    expect(calculateSchedule(plan, createPosition('2027-01-09', 2900, 100), []).daysAhead).toBe(1);
  });
});
