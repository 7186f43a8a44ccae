import {
  createTestSession,
  reduceTestSession,
  type TestAction,
  type TestSession,
} from '@cuebird/domain/word-tests/testSession';
import type { WordTest } from '@cuebird/domain/word-tests/wordTest';
import { useEffect, useReducer, type Dispatch } from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';

const TICK_INTERVAL_MS = 100;
/** A longer gap means that the app was suspended before it learned so, and is not charged. */
const MAX_TICK_MS = 1000;

/** Runs the test's timer, which stands still while isPaused and while the app is in the background. */
export function useTestSession(
  test: WordTest,
  isPaused: boolean,
): [TestSession, Dispatch<TestAction>] {
  const [session, dispatch] = useReducer(reduceTestSession, test, createTestSession);
  const isRunning = useIsScreenActive() && !isPaused;
  useEffect(() => {
    if (!isRunning) return undefined;
    let previousTickMs = performance.now();
    const interval = setInterval(() => {
      const nowMs = performance.now();
      dispatch({ type: 'timePassed', elapsedMs: Math.min(nowMs - previousTickMs, MAX_TICK_MS) });
      previousTickMs = nowMs;
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);
  return [session, dispatch];
}
