import { DateTime } from 'luxon';
import { z } from 'zod';

/** A calendar date on the learner's device, as YYYY-MM-DD. It has no time zone. */
export const localDateSchema = z.iso.date().regex(/^2\d{3}-/, 'year must be from 2000 to 2999');
export type LocalDate = z.infer<typeof localDateSchema>;

const DATE_FORMAT = 'yyyy-MM-dd';
// A device locale can select other digits or another calendar.
const FORMAT_OPTIONS = { locale: 'en-US' };

function parseLocalDate(localDate: LocalDate): DateTime {
  return DateTime.fromISO(localDate, { zone: 'utc', ...FORMAT_OPTIONS });
}

/** Returns the date of instant in timeZone, which defaults to the device's zone. */
export function getLocalDate(instant: Date, timeZone?: string): LocalDate {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat(DATE_FORMAT, FORMAT_OPTIONS);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return parseLocalDate(localDate).plus({ days: dayCount }).toFormat(DATE_FORMAT);
}

/** Returns endDate minus startDate in days; negative when endDate is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return parseLocalDate(endDate).diff(parseLocalDate(startDate), 'days').days;
}

/** Returns the Monday of the week that contains localDate. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return parseLocalDate(localDate).startOf('week').toFormat(DATE_FORMAT);
}
