import { DateTime } from 'luxon';
import { z } from 'zod';

const yearCheck = z.regex(/^2\d{3}-/, 'year must be from 2000 to 2999');

/** A calendar date on the learner's device, as YYYY-MM-DD. It has no time zone. */
export const localDateSchema = z.iso.date().check(yearCheck);
export type LocalDate = z.infer<typeof localDateSchema>;

/** An instant from the clock of the learner's device. */
export const deviceTimeSchema = z.iso.datetime().check(yearCheck);

const DAY_MS = 24 * 60 * 60 * 1000;

// Date parses YYYY-MM-DD as midnight UTC, where every day has 24 hours.
function formatUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the date of instant in timeZone, which defaults to the device's zone. */
export function getLocalDate(instant: Date, timeZone?: string): LocalDate {
  const offsetMin = DateTime.fromJSDate(instant, { zone: timeZone }).offset;
  return formatUtcDate(instant.getTime() + offsetMin * 60_000);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(localDate) + dayCount * DAY_MS);
}

/** Returns endDate minus startDate in days; negative when endDate is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the Monday of the week that contains localDate. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  const daysSinceMonday = (new Date(localDate).getUTCDay() + 6) % 7;
  return addDays(localDate, -daysSinceMonday);
}
