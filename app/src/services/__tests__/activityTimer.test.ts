import { sum } from 'es-toolkit';

import { markInteraction, startActivityTimer } from '../activityTimer';

let reportedDurations;
let stopTimer;

beforeEach(() => {
  jest.useFakeTimers();
  reportedDurations = [];
  stopTimer = startActivityTimer((durationMs) => reportedDurations.push(durationMs));
});

function stopAndSumMs() {
  stopTimer();
  return sum(reportedDurations);
}

it('stops counting 60 seconds after the last touch', () => {
  jest.advanceTimersByTime(300_000);

  expect(stopAndSumMs()).toBe(60_000);
});

it('counts again after the next touch', () => {
  jest.advanceTimersByTime(300_000);

  markInteraction();
  jest.advanceTimersByTime(10_000);

  expect(stopAndSumMs()).toBe(70_000);
});

it('does not count the time during which the app was suspended', () => {
  jest.advanceTimersByTime(5_000);

  jest.setSystemTime(Date.now() + 30_000);

  expect(stopAndSumMs()).toBe(5_000);
});
