import { listReminderTimes } from '@cuebird/domain/study-plan/reminderTimes';
import { identity } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStudyStatusQuery } from '@/data/studyPlan';
import type { ReminderScheduler, Reminder } from '@/services/reminderScheduler';
import { useProfileStore } from '@/storage/deviceStores';
import { studySettingsStore } from '@/storage/studySettingsStore';

import { useAccount, useAccountStore } from './useAccount';
import { useToday } from './useToday';

function replaceReminders(scheduler: ReminderScheduler, reminders: Reminder[]): void {
  scheduler
    .replaceReminders(reminders)
    .catch((error: unknown) => console.warn('Scheduling reminders failed', error));
}

/** Keeps the scheduled reminders in step with the setting, the date and today's progress. */
export function useReminderSync(): void {
  const { t } = useTranslation('studyPlan');
  const { reminderScheduler } = useAccount().services;
  const { isReminderOn, reminderMinuteOfDay } = useAccountStore(studySettingsStore, identity);
  const today = useToday();
  const isTodayDone = useStudyStatusQuery().data?.streakDates.includes(today) ?? false;

  useEffect(() => {
    const options = { minuteOfDay: reminderMinuteOfDay, isTodayDone, now: new Date() };
    const content = {
      title: t('reminder.notificationTitle'),
      body: t('reminder.notificationBody'),
    };
    const dates = isReminderOn ? listReminderTimes(options) : [];
    replaceReminders(
      reminderScheduler,
      dates.map((date) => ({ ...content, date })),
    );
  }, [isReminderOn, isTodayDone, reminderMinuteOfDay, reminderScheduler, t, today]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it closes; only a sign-out ends the reminders.
      if (!useProfileStore.getState().profile) replaceReminders(reminderScheduler, []);
    },
    [reminderScheduler],
  );
}
