import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { addDays } from '../../localDate';
import { buildPlanDay, getWordDayState } from '../planDay';
import { createDeck } from './deckFactories';

const PLAN = { dailyCount: 10, startDate: '2027-01-06', targetFinishDate: '2027-01-08' };

function listWeekStates(pausedDate, pastPauses = []) {
  const deck = { ...createDeck({ wordCount: 20 }), completedDates: ['2027-01-06'] };
  const planDay = buildPlanDay(
    { ...deck, plan: { ...PLAN, pausedDate, pastPauses } },
    '2027-01-09',
  );
  return range(7).map((dayIndex) => getWordDayState(planDay, addDays('2027-01-05', dayIndex)));
}

describe('getWordDayState', () => {
  it('marks each day from the start date to the finish date', () => {
    expect(listWeekStates(null)).toEqual([
      'unplanned',
      'done',
      'missed',
      'missed',
      'today',
      'upcoming',
      'unplanned',
    ]);
  });

  it('marks the days of a pause as paused, not missed', () => {
    expect(listWeekStates('2027-01-08').slice(2, 5)).toEqual(['missed', 'paused', 'paused']);
  });

  it('keeps the days of a pause paused after the plan is resumed', () => {
    const pastPauses = [{ pausedDate: '2027-01-08', resumedDate: '2027-01-09' }];

    expect(listWeekStates(null, pastPauses).slice(2, 5)).toEqual(['missed', 'paused', 'today']);
  });
});
