import type { Clock } from '@cuebird/server/context';
import { Duration, type DurationLike } from 'luxon';

/** A clock that stands still until it is set or advanced. */
export interface SettableClock extends Clock {
  setTime(instant: Date | string): void;
  advanceTime(duration: DurationLike): void;
}

export function createSettableClock(): SettableClock {
  let nowMs = Date.now();
  return {
    getNow: () => new Date(nowMs),
    setTime(instant) {
      nowMs = new Date(instant).getTime();
    },
    advanceTime(duration) {
      nowMs += Duration.fromDurationLike(duration).toMillis();
    },
  };
}
