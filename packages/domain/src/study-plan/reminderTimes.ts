import { range } from 'es-toolkit';
import { DateTime } from 'luxon';

/** Reminders stop when the app has not been opened for this many days. */
const REMINDER_DAY_COUNT = 14;
/** iOS rejects a trigger whose time has passed when the call reaches it. */
const MIN_LEAD_TIME_MS = 30_000;

interface ReminderOptions {
  minuteOfDay: number;
  isTodayDone: boolean;
  now: Date;
  /** Defaults to the device's zone. */
  timeZone?: string;
}

/** Lists the next daily reminders at a local time of day. A day that is done gets none. */
export function listReminderTimes({
  minuteOfDay,
  isTodayDone,
  now,
  timeZone,
}: ReminderOptions): Date[] {
  const today = DateTime.fromJSDate(now, { zone: timeZone }).startOf('day');
  const time = { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
  return range(isTodayDone ? 1 : 0, REMINDER_DAY_COUNT)
    .map((days) => today.plus({ days }).set(time).toJSDate())
    .filter((date) => date.getTime() >= now.getTime() + MIN_LEAD_TIME_MS);
}
