import { useEffect, useState } from 'react';

/** Returns the current time in milliseconds, updated every intervalMs. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return nowMs;
}
