import { reduceRecording } from '../recordingState';

const PLAN = { countdownMs: 1000, expectedSpeechMs: 2000 };
const COUNTDOWN_STATE = reduceRecording(
  { phase: 'preparing' },
  { type: 'captureStarted', plan: PLAN },
);

/** Returns the time at which a recording of speech from startMs to endMs stops by itself. */
function findStopMs({ startMs, endMs, noiseDb = -60, speechDb = -20 }) {
  let state = COUNTDOWN_STATE;
  let elapsedMs = 0;
  while (state.phase !== 'stopping') {
    elapsedMs += 50;
    const levelDb = elapsedMs >= startMs && elapsedMs <= endMs ? speechDb : noiseDb;
    state = reduceRecording(state, { type: 'levelMeasured', elapsedMs, levelDb });
  }
  return elapsedMs;
}

it('stops a little after the end of the line', () => {
  expect(findStopMs({ startMs: 1000, endMs: 2500 })).toBe(3500);
});

it.each([
  ['a quiet room', { noiseDb: -65, speechDb: -35 }],
  ['a loud room', { noiseDb: -28, speechDb: -6 }],
])('waits for a slow speaker to finish in %s', (_name, levels) => {
  expect(findStopMs({ startMs: 1000, endMs: 5000, ...levels })).toBe(5800);
});

it('waits for a speaker who starts after the end of the line', () => {
  expect(findStopMs({ startMs: 4000, endMs: 6000 })).toBe(6800);
});

it('stops under a sound that never ends', () => {
  expect(findStopMs({ startMs: 1000, endMs: Infinity })).toBe(9500);
});

it('discards a recording that is stopped during the countdown', () => {
  expect(reduceRecording(COUNTDOWN_STATE, { type: 'stopPressed' })).toEqual({
    phase: 'stopping',
    isDiscarded: true,
  });
});
