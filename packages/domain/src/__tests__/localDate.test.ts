import { expect, it } from 'vitest';

import { addDays, getLocalDate, getWeekStart } from '../localDate';

it.each([
  ['Asia/Shanghai', '2027-01-10'],
  ['America/Los_Angeles', '2027-01-09'],
])('gives the date of an instant in %s', (timeZone, expected) => {
  expect(getLocalDate(new Date('2027-01-09T16:00:00Z'), timeZone)).toBe(expected);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each(['2027-01-04', '2027-01-10'])('starts the week of %s on Monday', (localDate) => {
  expect(getWeekStart(localDate)).toBe('2027-01-04');
});
