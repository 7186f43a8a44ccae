import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { STUDY_MODULES } from '../../activity/endpoints';
import { buildTasks, measureDay, selectNextTask } from '../studyDay';

const MINUTE_MS = 60_000;
const plan = { modules: ['words', 'pronunciation'], dailyMinutes: 20 };

describe('buildTasks', () => {
  it("divides exactly the plan's minutes among its modules", () => {
    const plans = fc.record({
      modules: fc.shuffledSubarray([...STUDY_MODULES], { minLength: 1 }),
      dailyMinutes: fc.integer({ min: 20, max: 30 }),
    });

    const property = fc.property(plans, (anyPlan) => {
      expect(sumBy(buildTasks(anyPlan), (task) => task.targetMin)).toBe(anyPlan.dailyMinutes);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('marks a task done at its target and not a second earlier', () => {
    const tasks = buildTasks(plan, { words: 10 * MINUTE_MS, pronunciation: 10 * MINUTE_MS - 1000 });

    expect(tasks).toEqual([
      { module: 'words', targetMin: 10, doneMin: 10, done: true },
      { module: 'pronunciation', targetMin: 10, doneMin: 9, done: false },
    ]);
  });
});

describe('measureDay', () => {
  it("counts listening and other modules toward the day's total", () => {
    const durations = { listening: 15 * MINUTE_MS, grammar: 5 * MINUTE_MS };

    expect(measureDay(plan, durations)).toEqual({ targetMin: 20, doneMin: 20, done: true });
  });
});

describe('selectNextTask', () => {
  it('starts with words while cards are left', () => {
    expect(selectNextTask(buildTasks(plan), true).module).toBe('words');
  });

  it("moves on from words when the day's cards are finished", () => {
    expect(selectNextTask(buildTasks(plan), false).module).toBe('pronunciation');
  });

  it('returns to words when every other task is done', () => {
    const tasks = buildTasks(plan, { pronunciation: 10 * MINUTE_MS });

    expect(selectNextTask(tasks, false).module).toBe('words');
  });
});
