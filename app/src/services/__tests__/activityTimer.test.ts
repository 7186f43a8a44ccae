import { sum } from 'es-toolkit';

import { markInteraction, startActivityTimer } from '../activityTimer';

let spansMs;
let stopTimer;

beforeEach(() => {
  jest.useFakeTimers();
  spansMs = [];
  stopTimer = startActivityTimer((durationMs) => spansMs.push(durationMs));
});

afterEach(() => jest.useRealTimers());

it('reports a span every 30 seconds, and the rest when it stops', () => {
  jest.advanceTimersByTime(45_000);
  stopTimer();

  expect(spansMs).toEqual([30_000, 15_000]);
});

it('stops counting 60 seconds after the last interaction', () => {
  jest.advanceTimersByTime(300_000);
  stopTimer();

  expect(sum(spansMs)).toBe(60_000);
});

it('counts again from the next interaction', () => {
  jest.advanceTimersByTime(300_000);

  markInteraction();
  jest.advanceTimersByTime(10_000);
  stopTimer();

  expect(sum(spansMs)).toBe(70_000);
});

it('does not count the time that the app was suspended', () => {
  jest.setSystemTime(Date.now() + 20_000);
  stopTimer();

  expect(spansMs).toEqual([]);
});
