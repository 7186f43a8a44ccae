import { expect, it } from 'vitest';

import { isRunFinished, reduceRun, startRun } from '../levelTestRun';

const applyEvents = (...events) =>
  events.reduce(reduceRun, startRun({ id: 'id', items: [{}, {}] }));
const passTime = (durationMs) => ({ type: 'timePassed', durationMs });
const answerItem = (optionIndex) => ({ type: 'answered', optionIndex });

it('stamps an answer with the time used', () => {
  expect(applyEvents(passTime(4000), answerItem(2)).answers).toEqual([
    { optionIndex: 2, elapsedMs: 4000 },
  ]);
});

it('finishes with the last answer', () => {
  expect(isRunFinished(applyEvents(answerItem(0)))).toBe(false);
  expect(isRunFinished(applyEvents(answerItem(0), answerItem(null)))).toBe(true);
});

it('finishes at five minutes', () => {
  expect(isRunFinished(applyEvents(passTime(299_999)))).toBe(false);
  expect(isRunFinished(applyEvents(passTime(300_000)))).toBe(true);
});

it('keeps the option that is selected at the timeout', () => {
  const run = applyEvents({ type: 'selected', optionIndex: 3 }, passTime(400_000));

  expect(run.answers).toEqual([{ optionIndex: 3, elapsedMs: 300_000 }]);
});

it('accepts no answer after the timeout', () => {
  expect(applyEvents(passTime(300_000), answerItem(1)).answers).toEqual([]);
});
