import type { ReminderScheduler } from '@/services/reminderScheduler';

/** A browser cannot schedule notifications, so this stand-in only stores them for tests to read. */
export const browserReminderScheduler: ReminderScheduler = {
  requestPermission: async () => localStorage.getItem('dev/deniesNotifications') === null,
  replaceReminders: async (reminders) =>
    localStorage.setItem('dev/reminders', JSON.stringify(reminders)),
};
