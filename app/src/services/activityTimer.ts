const IDLE_TIMEOUT_MS = 60_000;
const TICK_INTERVAL_MS = 1_000;
const REPORT_INTERVAL_MS = 30_000;
// A longer gap between ticks means that the app was suspended or the clock was changed.
const MAX_TICK_GAP_MS = 5_000;

let lastInteractionMs = 0;

/** Restarts the idle timeout. The app's root calls this on every touch. */
export function markInteraction(): void {
  lastInteractionMs = Date.now();
}

/** Reports active time in spans, and returns a function that reports the rest and stops. */
export function startActivityTimer(reportSpan: (durationMs: number) => void): () => void {
  markInteraction();
  let lastTickMs = Date.now();
  let unreportedMs = 0;

  function countActiveTime(minSpanMs: number): void {
    const nowMs = Date.now();
    const elapsedMs = nowMs - lastTickMs;
    lastTickMs = nowMs;
    const isActive = nowMs - lastInteractionMs <= IDLE_TIMEOUT_MS;
    if (isActive && elapsedMs > 0 && elapsedMs <= MAX_TICK_GAP_MS) unreportedMs += elapsedMs;
    if (unreportedMs < minSpanMs) return;
    reportSpan(unreportedMs);
    unreportedMs = 0;
  }

  const interval = setInterval(() => countActiveTime(REPORT_INTERVAL_MS), TICK_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    countActiveTime(TICK_INTERVAL_MS);
  };
}
