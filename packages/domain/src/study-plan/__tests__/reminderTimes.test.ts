import { describe, expect, it } from 'vitest';

import { listReminderTimes } from '../reminderTimes';

function listEveningReminders(now, isTodayDone = false) {
  const options = { minuteOfDay: 19 * 60 + 30, timeZone: 'America/New_York' };
  return listReminderTimes({ ...options, isTodayDone, now: new Date(now) });
}

describe('listReminderTimes', () => {
  it('starts tomorrow when today is done', () => {
    const [firstTime] = listEveningReminders('2027-01-09T08:00-05:00', true);

    expect(firstTime).toEqual(new Date('2027-01-10T19:30-05:00'));
  });

  it("starts tomorrow when today's time has passed", () => {
    const [firstTime] = listEveningReminders('2027-01-09T19:30-05:00');

    expect(firstTime).toEqual(new Date('2027-01-10T19:30-05:00'));
  });

  it('keeps the local time across a change to daylight saving', () => {
    expect(listEveningReminders('2027-03-13T08:00-05:00').slice(0, 2)).toEqual([
      new Date('2027-03-13T19:30-05:00'),
      new Date('2027-03-14T19:30-04:00'),
    ]);
  });
});
